import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createPhone} from '../support/phone';
import {launchApp, openTab, press} from '../support/renderApp';
import {delayRead} from './support/delayRead';

const tabby = buildCat({name: 'Tabby'});
const JANUARY_KEY = `entries/${tabby.id}/2027-01`;

const createServices = () =>
  createPhone({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [tabby],
    entries: ['2027-01-31T08:00:00Z', '2027-02-20T08:00:00Z'].map(at =>
      buildVisit({catId: tabby.id, at, conditions: ['vomit']}),
    ),
  });

/** Opens Calendar with January's read pending, and returns `finishRead()`. */
const renderWithPendingRead = async () => {
  const services = await createServices();
  const finishRead = delayRead(services, JANUARY_KEY);
  await launchApp(services);
  await openTab('Calendar');
  return finishRead;
};

test('the latest page shows while older months load', async () => {
  await renderWithPendingRead();

  expect(screen.getByLabelText('March 1, no logs')).toBeVisible();
});

test('an older page shows progress, not blank days, until its months load', async () => {
  const finishRead = await renderWithPendingRead();

  await press('Earlier days');
  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(screen.queryByLabelText(/^January 31/)).toBeNull();

  await finishRead();
  expect(screen.getByLabelText('January 31, watch, 1 pee')).toBeVisible();
});

test('History states no onset until every month has loaded', async () => {
  const finishRead = await renderWithPendingRead();

  await press('History');
  await press('Vomit', 'radio');
  expect(screen.queryByText(/^Vomit: /)).toBeNull();

  await finishRead();
  expect(screen.getByText('Vomit: first logged on Jan 31')).toBeVisible();
});

test('History shows progress, not an empty state, while months load', async () => {
  await renderWithPendingRead();

  await press('History');
  await press('Blood', 'radio');

  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(screen.queryByText('No matching entries')).toBeNull();
});

test('History marks the onset as uncertain when a month is unreadable', async () => {
  const services = await createServices();
  services.storage.values.set(JANUARY_KEY, '[{');
  await launchApp(services);

  await openTab('Calendar');
  await press('History');
  await press('Vomit', 'radio');

  expect(screen.getByText('A month of logs could not be read')).toBeVisible();
  expect(
    screen.getByText('Vomit: may have started before Feb 20'),
  ).toBeVisible();
});
