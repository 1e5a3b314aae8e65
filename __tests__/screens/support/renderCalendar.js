import {buildCat} from '../../support/buildRecords';
import {openTab, renderApp} from '../../support/renderApp';

export const tabby = buildCat({name: 'Tabby'});

/** Opens Tabby's calendar at noon UTC on 2027-03-30, unless `options` differ. */
export const renderCalendar = async options => {
  const app = await renderApp({
    now: '2027-03-30T12:00:00Z',
    cats: [tabby],
    ...options,
  });
  await openTab('Calendar');
  return app;
};
