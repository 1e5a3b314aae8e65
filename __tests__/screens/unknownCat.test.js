import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {press, renderApp} from '../support/renderApp';

const cats = [buildCat({name: 'Tabby'}), buildCat({name: 'Miso'})];

const logForUnknownCat = async () => {
  const app = await renderApp({tier: 'paid', cats});
  await press(/^Choose a cat/);
  await press('Not sure which cat', 'radio');
  await press('Pee');
  return app;
};

test('with one cat the selector does not offer "Not sure which cat"', async () => {
  await renderApp({cats: [cats[0]]});

  await press(/^Choose a cat/);

  expect(screen.getByRole('heading', {name: 'Choose a cat'})).toBeVisible();
  expect(screen.queryByRole('radio', {name: 'Not sure which cat'})).toBeNull();
});

test('an entry of an unknown cat resets no timer', async () => {
  await logForUnknownCat();

  await press('Save');

  expect(screen.getAllByText('No logs yet')).toHaveLength(2);
});

test('blood from an unknown cat gets the advice to call a vet', async () => {
  await logForUnknownCat();

  await press('Blood', 'checkbox');

  expect(screen.getByRole('alert', {name: /call your vet/})).toBeVisible();
});

test('Home counts the unassigned entries after a restart', async () => {
  const {restartApp} = await logForUnknownCat();

  await restartApp();

  expect(
    screen.getByRole('button', {name: '1 entry has no cat. Assign'}),
  ).toBeVisible();
});

test.each([{conditions: ['blood']}, {color: 'red'}, {kind: 'attempt'}])(
  'an unassigned entry with %j shows in red',
  async fields => {
    await renderApp({
      tier: 'paid',
      cats,
      entries: [buildVisit({catId: null, ...fields})],
    });

    expect(
      screen.getByRole('button', {name: /^1 entry has no cat/}),
    ).toHaveStyle({backgroundColor: '#C02525'});
  },
);

test("assigning an entry starts that cat's timer at the entry's time", async () => {
  const entries = [buildVisit({catId: null, at: '2027-03-30T08:00:00Z'})];
  await renderApp({now: '2027-03-30T12:00:00Z', tier: 'paid', cats, entries});

  await press(/^1 entry has no cat/);
  await press('Miso', 'radio');
  await press('Back');

  expect(screen.getByRole('radio', {name: /^Miso, 4 hours/})).toBeVisible();
});

test('returning to the app selects a real cat again', async () => {
  const {resumeAt} = await logForUnknownCat();
  await press('Save');

  await resumeAt('2027-03-30T18:00:00Z');

  expect(screen.getByRole('heading', {name: 'Log for Tabby'})).toBeVisible();
});
