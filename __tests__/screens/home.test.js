import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createPhone} from '../support/phone';
import {
  actAndFlush,
  advanceTimers,
  launchApp,
  openTab,
  press,
  renderApp,
} from '../support/renderApp';
import {delayRead} from './support/delayRead';

const tabby = buildCat({name: 'Tabby'});

const renderWithPee = (at = '2027-03-30T08:00:00Z', options) =>
  renderApp({
    now: '2027-03-30T12:00:00Z',
    cats: [tabby],
    entries: [buildVisit({catId: tabby.id, at})],
    ...options,
  });

test('a cat with no visits shows "No logs yet"', async () => {
  await renderApp({cats: [tabby]});

  expect(screen.getByRole('radio', {name: 'Tabby, No logs yet'})).toBeVisible();
});

test('the cat picker shows “Loading…” until the last visit has loaded', async () => {
  const services = await createPhone({
    cats: [tabby],
    entries: [buildVisit({catId: tabby.id, at: '2026-06-10T08:00:00Z'})],
  });
  delayRead(services, `entries/${tabby.id}/2026-06`);
  await launchApp(services);

  await press(/^Choose a cat/);

  expect(screen.getByRole('radio', {name: 'Tabby'})).toHaveAccessibilityValue({
    text: 'Loading…',
  });
});

test('a tap is stored before the sheet is saved', async () => {
  const {restartApp} = await renderWithPee();

  await press('Poop');
  await restartApp();

  expect(screen.getByText('Pee 4h · Poop 0h')).toBeVisible();
});

test.each([
  [999, '1 pee · 0 poops'],
  [1000, '2 pees · 0 poops'],
])('two taps %d ms apart log %s', async (intervalMs, expected) => {
  const {services, restartApp} = await renderApp({cats: [tabby]});
  const peeButton = screen.getByRole('button', {name: 'Pee'});

  await actAndFlush(() => {
    fireEvent.press(peeButton);
    services.clock.advance(intervalMs);
    fireEvent.press(peeButton);
  });
  await restartApp();

  expect(screen.getByText(expected)).toBeVisible();
});

test('undo closes the sheet and restores the timer', async () => {
  await renderWithPee();

  await press('Pee');
  await press('Undo');

  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  expect(screen.getByText('4h')).toBeVisible();
});

test('undo disappears after 5 seconds', async () => {
  await renderWithPee();
  await press('Pee');

  // `press` has already advanced the timers by 1000 ms.
  await advanceTimers(3000);
  expect(screen.getByRole('button', {name: 'Undo'})).toBeVisible();

  await advanceTimers(1000);
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test.each(['Tried, nothing came out', 'Vomit'])(
  '"%s" does not reset the timer',
  async name => {
    await renderWithPee();

    await press(name);
    await press('Save');

    expect(screen.getByText('4h')).toBeVisible();
  },
);

test('a tile refreshes within a minute', async () => {
  const {services} = await renderWithPee();

  services.clock.setNow(Date.parse('2027-03-30T13:00:00Z'));
  await advanceTimers(60_000);

  expect(screen.getByText('5h')).toBeVisible();
});

test('a tile refreshes on return to the foreground', async () => {
  const {resumeAt} = await renderWithPee();

  await resumeAt('2027-03-30T18:00:00Z');

  expect(screen.getByText('10h')).toBeVisible();
});

test('the timer reads a visit that the free tier hides', async () => {
  await renderWithPee('2026-12-20T12:00:00Z');

  expect(screen.getByText('2400h')).toBeVisible();
});

test('after travel an entry keeps the clock time at which it was logged', async () => {
  const {services, resumeAt} = await renderApp({
    now: '2027-03-30T09:00:00+02:00',
    timeZone: 'Europe/Berlin',
    cats: [tabby],
  });
  await press('Pee');
  await press('Save');

  services.clock.setTimeZone('America/New_York');
  await resumeAt('2027-03-30T15:00:00-04:00');

  expect(
    screen.getByRole('button', {name: 'Pee, 9:00 AM (UTC+02:00)'}),
  ).toBeVisible();
});

describe('with six cats', () => {
  const cats = ['Ada', 'Bo', 'Cleo', 'Dot', 'Eli', 'Fig'].map(name =>
    buildCat({name}),
  );

  // Ada's last visit is 5 hours old, Bo's 10, and so on to Fig's 30.
  const entries = cats.map((cat, index) =>
    buildVisit({
      catId: cat.id,
      kind: 'poop',
      at: Date.parse('2027-03-30T07:00:00Z') - index * 5 * 3_600_000,
    }),
  );
  const renderSixCats = () =>
    renderApp({now: '2027-03-30T12:00:00Z', tier: 'paid', cats, entries});
  const listTileNames = () =>
    screen
      .getAllByRole('radio')
      .map(tile => tile.props.accessibilityLabel.split(',')[0]);

  const replaceFigWithAda = async () => {
    await press(/^Choose a cat/);
    await press('Fig', 'checkbox');
    await press('Ada', 'checkbox');
    await press('Close');
  };

  test('the tiles are the four longest without a visit', async () => {
    await renderSixCats();

    expect(listTileNames()).toEqual(['Fig', 'Eli', 'Dot', 'Cleo']);
  });

  test('the selector chooses other tiles', async () => {
    await renderSixCats();

    await replaceFigWithAda();

    expect(listTileNames()).toEqual(['Eli', 'Dot', 'Cleo', 'Ada']);
  });

  test('the selector warns of a red cat without a tile', async () => {
    await renderSixCats();

    await replaceFigWithAda();

    expect(
      screen.getByRole('button', {name: /A cat that is not shown/}),
    ).toBeVisible();
  });

  test('a tap on a tile selects the cat to log for', async () => {
    await renderSixCats();

    await press(/^Dot/, 'radio');
    await press('Pee');

    expect(screen.getByText('Pee logged for Dot')).toBeVisible();
  });

  test('a tap on a notification opens its cat on Home', async () => {
    const {services} = await renderSixCats();
    await openTab('Settings');

    await actAndFlush(() =>
      services.notifications.emit({type: 'open', catId: cats[4].id}),
    );

    expect(screen.getByRole('heading', {name: 'Log for Eli'})).toBeVisible();
  });
});

test('a double tap in the cat picker logs nothing through the closing sheet', async () => {
  await renderApp({cats: [tabby]});
  await press(/^Choose a cat/);

  await userEvent.press(screen.getByRole('radio', {name: 'Tabby'}));
  await press('Pee');

  expect(screen.getByText('No logs yet')).toBeVisible();
});

test('a tile warns of an overdue pee although a poop has reset the timer', async () => {
  await renderWithPee('2027-03-29T06:00:00Z');

  await press('Poop');
  await press('Save');

  expect(
    screen.getByRole('radio', {name: /^Tabby, 0 hours.*pee overdue$/}),
  ).toBeVisible();
});

test('a new alert scrolls Home to the top', async () => {
  await renderWithPee();
  const {scrollTo} = ScrollView.prototype;
  scrollTo.mockClear();

  await press('Tried, nothing came out');

  expect(scrollTo).toHaveBeenCalledWith({y: 0, animated: false});
});
