import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {openTab, press, renderApp} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby'});

test('check 4: a visit 40 days old is hidden on the free tier and visible after upgrading', async () => {
  await renderApp({
    now: '2027-03-30T12:00:00Z',
    cats: [tabby],
    entries: [buildVisit({catId: tabby.id, at: '2027-02-18T12:00:00Z'})],
  });

  await openTab('Calendar');
  expect(screen.getAllByRole('button', {name: /, no logs$/})).toHaveLength(30);
  expect(screen.queryByRole('button', {name: /^February 18/})).toBeNull();

  await press('Earlier days');
  await press('Subscribe');
  await press('Earlier days');
  await press('February 18, usual, 1 pee');
  expect(screen.getByRole('button', {name: 'Pee, 12:00 PM'})).toBeVisible();
});

test('check 5: a day with blood is red', async () => {
  await renderApp({now: '2027-03-30T12:00:00Z', cats: [tabby]});
  await press('Pee');
  await press('Blood', 'checkbox');
  await press('Save');

  await openTab('Calendar');

  const cell = screen.getByRole('button', {name: 'March 30, concern, 1 pee'});
  const [, cellFill] = cell.findAllByType('View');
  expect(cellFill).toHaveStyle({backgroundColor: '#C02525'});
});
