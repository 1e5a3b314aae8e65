import {launchApp, openTab, press} from '../../support/renderApp';

/** Launches the app on `services`, and presses "Export PDF" on Calendar. */
export const openExport = async services => {
  await launchApp(services);
  await openTab('Calendar');
  await press('Export PDF');
  return services;
};
