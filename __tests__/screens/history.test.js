import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';
import {openTab, press, renderApp} from '../support/renderApp';
import {renderCalendar, tabby} from './support/renderCalendar';

const catId = tabby.id;

const buildVomits = dates =>
  dates.map(date =>
    buildVisit({
      catId,
      kind: 'symptom',
      conditions: ['vomit'],
      at: `${date}T08:00:00Z`,
    }),
  );

const renderHistory = async options => {
  await renderCalendar(options);
  await press('History');
};

const listEntryLabels = () =>
  screen.getAllByLabelText(/\d [AP]M/).map(row => row.props.accessibilityLabel);

const mixedEntries = [
  ...buildVomits(['2027-03-28']),
  buildWeight({catId, at: '2027-03-29T09:00:00Z', grams: 4200}),
  buildVisit({catId, at: '2027-03-29T10:00:00Z'}),
  buildVisit({catId: null, at: '2027-03-29T11:00:00Z', conditions: ['vomit']}),
];

test('History lists the cat’s visits and weights by day, newest first', async () => {
  await renderHistory({entries: mixedEntries});

  expect(screen.getByRole('heading', {name: 'Monday, Mar 29'})).toBeVisible();
  expect(listEntryLabels()).toEqual([
    'Pee, 10:00 AM',
    'Weight, 9:00 AM, 4.2 kg',
    'Vomit, 8:00 AM',
  ]);
});

test('a symptom filter keeps only the matching entries', async () => {
  await renderHistory({entries: mixedEntries});

  await press('Vomit', 'radio');

  expect(listEntryLabels()).toEqual(['Vomit, 8:00 AM']);
});

test('a filter without matches says so', async () => {
  await renderHistory({entries: mixedEntries});

  await press('Diarrhea', 'radio');

  expect(screen.getByText('No matching entries')).toBeVisible();
});

describe('a cat that vomited years ago and again since last week', () => {
  const entries = buildVomits([
    '2023-06-02',
    '2027-03-23',
    '2027-03-26',
    '2027-03-30',
  ]);

  test('has last week as the onset, with the old entry apart', async () => {
    await renderHistory({tier: 'paid', entries});

    await press('Vomit', 'radio');

    expect(screen.getByText('Vomit: started again on Mar 23')).toBeVisible();
    expect(
      screen.getByText(
        'Logged 3 times from Mar 23 to Mar 30. 2 times in the last 7 days. Before that: once, on Jun 2, 2023.',
      ),
    ).toBeVisible();
  });

  test('has an uncertain onset and no hidden date on the free tier', async () => {
    await renderHistory({entries});

    await press('Vomit', 'radio');

    expect(
      screen.getByText('Vomit: may have started before Mar 23'),
    ).toBeVisible();
    expect(screen.queryByText(/2023/)).toBeNull();
  });
});

test('on the free tier an entry 29 days old is a certain onset', async () => {
  await renderHistory({entries: buildVomits(['2027-03-01'])});

  await press('Vomit', 'radio');

  expect(screen.getByText('Vomit: first logged on Mar 1')).toBeVisible();
  expect(screen.queryByText('Older entries are hidden')).toBeNull();
});

test('an entry 30 days old is reported as hidden until the user upgrades', async () => {
  await renderHistory({entries: buildVomits(['2027-02-28'])});
  expect(screen.getByText('Older entries are hidden')).toBeVisible();
  expect(screen.queryByText('Sunday, Feb 28')).toBeNull();

  await press('Upgrade');
  await press('Subscribe');

  expect(screen.getByText('Sunday, Feb 28')).toBeVisible();
});

test('an archived cat’s History leads to Export PDF for that cat', async () => {
  const miso = buildCat({name: 'Miso', archived: true});
  await renderApp({tier: 'paid', cats: [tabby, miso]});
  await openTab('Cats');
  await press('Miso');
  await press('History');

  await press('Export PDF');

  expect(screen.getByRole('radio', {name: 'Miso (archived)'})).toBeChecked();
});
