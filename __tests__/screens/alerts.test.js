import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {advanceTimers, press, renderApp} from '../support/renderApp';
import {buildDays, repeatCount} from '../utils/anomalies/buildLogs';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});

const tabbyBlood = buildVisit({
  catId: tabby.id,
  at: '2027-03-30T08:00:00Z',
  kind: 'poop',
  conditions: ['blood'],
});

const renderPaidApp = (entries, now = '2027-03-30T12:00:00Z') =>
  renderApp({now, tier: 'paid', cats: [tabby, miso], entries});

const queryHeading = name => screen.queryByRole('heading', {name});

describe('with blood for Tabby and a newer no_pee for Miso', () => {
  beforeEach(async () => {
    const {resumeAt} = await renderPaidApp([
      tabbyBlood,
      buildVisit({catId: miso.id, at: '2027-03-29T13:00:00Z'}),
    ]);
    await resumeAt('2027-03-30T14:00:00Z');
  });

  test('the banner shows only the newest', () => {
    expect(queryHeading('No pee logged for Miso')).toBeVisible();
    expect(queryHeading('Blood logged for Tabby')).toBeNull();
  });

  test('the count opens and closes the other', async () => {
    await press('Show 1 urgent alert');
    expect(queryHeading('Blood logged for Tabby')).toBeVisible();

    await press('Show fewer alerts');
    expect(queryHeading('Blood logged for Tabby')).toBeNull();
  });

  test('dismissing the newest shows the other', async () => {
    await press('Dismiss');

    expect(queryHeading('No pee logged for Miso')).toBeNull();
    expect(queryHeading('Blood logged for Tabby')).toBeVisible();
  });
});

test('of two anomalies detected together, the banner shows the more urgent', async () => {
  await renderPaidApp([
    tabbyBlood,
    buildVisit({catId: miso.id, at: '2027-03-29T08:00:00Z'}),
  ]);

  expect(queryHeading('No pee logged for Miso')).toBeVisible();
});

test('no_pee appears while the app stays open', async () => {
  const {services} = await renderPaidApp([
    buildVisit({catId: miso.id, at: '2027-03-29T12:00:30Z'}),
  ]);
  expect(queryHeading('No pee logged for Miso')).toBeNull();

  services.clock.advance(30_000);
  await advanceTimers(30_000);

  expect(queryHeading('No pee logged for Miso')).toBeVisible();
});

test('the figures follow a new pee', async () => {
  const {resumeAt} = await renderPaidApp(
    buildDays('2027-03-14', [...repeatCount(2, 14), 6, 6, 6], {
      catId: tabby.id,
    }),
    '2027-03-30T20:00:00Z',
  );

  await resumeAt('2027-03-30T21:00:00Z');
  await press('Pee');
  await press('Save');

  expect(
    screen.getByText(/^6\.3 pees a day logged since Mar 28/),
  ).toBeVisible();
});

test('new blood after a dismissal shows the banner with the episode’s onset', async () => {
  const {resumeAt} = await renderPaidApp([tabbyBlood]);
  await press('Dismiss');

  await resumeAt('2027-04-03T12:00:00Z');
  await press('Pee');
  await press('Blood', 'checkbox');
  await press('Save');

  expect(
    screen.getByText(
      'Blood logged once, on Apr 3. The first signs date from Mar 30. Please book a vet visit today.',
    ),
  ).toBeVisible();
});

test('screen readers get the straining card and then the banner in one announcement', async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await renderPaidApp([
    tabbyBlood,
    buildVisit({catId: miso.id, kind: 'attempt'}),
  ]);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith(
    'Miso may be straining to pee. A cat that cannot pee needs emergency care. Call a vet now. Blood logged for Tabby. Please book a vet visit today.',
    {queue: true},
  );
});

describe('the straining card on the free tier', () => {
  const attempt = buildVisit({
    catId: tabby.id,
    at: '2027-03-30T08:00:00Z',
    kind: 'attempt',
  });

  test('says to call a vet now', async () => {
    await renderApp({cats: [tabby], entries: [attempt]});

    expect(
      screen.getByText(/Mar 30 at 8:00 AM.*Call a vet now\.$/),
    ).toBeVisible();
  });

  test('cannot be dismissed', async () => {
    await renderApp({cats: [tabby], entries: [attempt]});

    expect(queryHeading('Tabby may be straining to pee')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Dismiss'})).toBeNull();
  });

  test('disappears after a normal pee', async () => {
    await renderApp({cats: [tabby], entries: [attempt]});
    expect(queryHeading('Tabby may be straining to pee')).toBeVisible();

    await press('Pee');
    await press('Save');

    expect(queryHeading('Tabby may be straining to pee')).toBeNull();
  });

  test('shows for a read-only cat', async () => {
    await renderApp({
      cats: [tabby, miso],
      entries: [
        attempt,
        buildVisit({catId: miso.id, at: '2027-03-30T11:00:00Z'}),
      ],
    });

    expect(
      screen.getByRole('radio', {name: /^Tabby.*read-only/i}),
    ).toBeVisible();
    expect(queryHeading('Tabby may be straining to pee')).toBeVisible();
  });
});
