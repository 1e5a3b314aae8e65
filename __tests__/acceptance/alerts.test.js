import {screen} from '@testing-library/react-native';
import {buildCat} from '../support/buildRecords';
import {openTab, press, renderApp} from '../support/renderApp';
import {buildDays, repeatCount} from '../utils/anomalies/buildLogs';

const tabby = buildCat({name: 'Tabby'});

const renderWithPeeCounts = counts =>
  renderApp({
    now: '2027-03-30T20:00:00Z',
    tier: 'paid',
    cats: [tabby],
    entries: buildDays('2027-03-14', counts, {catId: tabby.id}),
  });

test('check 6: 14 days at 2 pees and 3 days at 6 show a freq_rise banner with vet advice', async () => {
  await renderWithPeeCounts([...repeatCount(2, 14), 6, 6, 6]);

  expect(
    screen.getByRole('heading', {name: 'Tabby is peeing more often'}),
  ).toBeVisible();
  expect(
    screen.getByText(
      '6 pees a day logged since Mar 28, up from the usual 2. Please book a vet visit.',
    ),
  ).toBeVisible();
});

test('the day on which a rise is detected is red', async () => {
  await renderWithPeeCounts([...repeatCount(2, 14), 5, 5, 5]);

  await openTab('Calendar');

  expect(screen.getByRole('button', {name: /March 30, concern/})).toBeVisible();
});

test('undoing a mistaken blood entry removes its banner and its red day', async () => {
  await renderWithPeeCounts(repeatCount(2, 17));
  await press('Pee');
  await press('Blood', 'checkbox');
  await press('Save');
  expect(screen.getByText('Blood logged for Tabby')).toBeVisible();

  await press('Undo');
  expect(screen.queryByText('Blood logged for Tabby')).toBeNull();

  await openTab('Calendar');
  expect(
    screen.getByRole('button', {name: 'March 30, 2 pees so far'}),
  ).toBeVisible();
});
