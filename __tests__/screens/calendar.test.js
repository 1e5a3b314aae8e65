import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';
import {actAndFlush, press} from '../support/renderApp';
import {renderCalendar, tabby} from './support/renderCalendar';

const catId = tabby.id;

const getHeading = name => screen.getByRole('heading', {name});

describe('paging', () => {
  test('stops at the page that holds today', async () => {
    await renderCalendar({tier: 'paid'});

    expect(screen.getByRole('button', {name: 'Later days'})).toBeDisabled();
  });

  test('moves 30 days at a time', async () => {
    await renderCalendar({tier: 'paid'});

    await press('Earlier days');
    await press('Earlier days');
    expect(getHeading('Dec 31, 2026 – Jan 29')).toBeVisible();

    await press('Later days');
    expect(getHeading('Jan 30 – Feb 28')).toBeVisible();
  });

  test('“Back to today” returns to the last 30 days', async () => {
    await renderCalendar({tier: 'paid'});
    await press('Earlier days');
    await press('Earlier days');

    await press('Back to today');

    expect(getHeading('Mar 1 – Mar 30')).toBeVisible();
  });

  test('returns to the last 30 days when the subscription lapses', async () => {
    const {services} = await renderCalendar({tier: 'paid'});
    await press('Earlier days');

    await actAndFlush(() => services.billing.setEntitlement({tier: 'free'}));

    expect(getHeading('Mar 1 – Mar 30')).toBeVisible();
  });
});

test('Export PDF opens Upgrade on the free tier', async () => {
  await renderCalendar();

  await press('Export PDF');

  expect(getHeading('Upgrade')).toBeVisible();
});

test('a day counts only the selected cat, never the unknown cat', async () => {
  const miso = buildCat({name: 'Miso'});
  await renderCalendar({
    tier: 'paid',
    cats: [tabby, miso],
    entries: [
      buildVisit({catId: miso.id, at: '2027-03-20T08:00:00Z'}),
      buildVisit({catId: null, at: '2027-03-20T09:00:00Z', color: 'red'}),
    ],
  });
  expect(screen.getByLabelText('March 20, no logs')).toBeVisible();

  await press(/Tabby/);
  await press(/^Miso/, 'radio');

  expect(screen.getByLabelText('March 20, usual, 1 pee')).toBeVisible();
});

describe('days that the free tier hides', () => {
  const hiddenPees = ['26', '26', '27', '27', '28', '28'].map(date =>
    buildVisit({catId, at: `2027-02-${date}T08:00:00Z`}),
  );
  beforeEach(() =>
    renderCalendar({
      entries: [...hiddenPees, buildVisit({catId, at: '2027-03-01T08:00:00Z'})],
    }),
  );

  test('set the usual level', () => {
    expect(screen.getByLabelText('March 1, watch, 1 pee')).toBeVisible();
  });

  test('stay out of the chart', () => {
    expect(
      screen.getByLabelText(
        'Pees a day, Mar 1 to Mar 30: 1 on the only logged day',
      ),
    ).toBeVisible();
  });
});

describe('time zones', () => {
  test.each([
    ['the cat', catId],
    ['an unknown cat', null],
  ])(
    'an entry of %s dated tomorrow further east is reachable',
    async (_description, entryCatId) => {
      await renderCalendar({
        now: '2027-03-30T10:00:00-07:00',
        timeZone: 'America/Los_Angeles',
        entries: [
          buildVisit({
            catId: entryCatId,
            at: '2027-03-31T01:00:00+09:00',
            utcOffsetMinutes: 540,
          }),
        ],
      });
      expect(getHeading('Mar 1 – Mar 31')).toBeVisible();

      await press(/^March 31/);

      expect(screen.getByRole('button', {name: /^Pee, 1:00 AM/})).toBeVisible();
    },
  );

  test('an entry keeps its date when the phone changes zone', async () => {
    const {services, resumeAt} = await renderCalendar({
      timeZone: 'America/New_York',
      entries: [
        buildVisit({
          catId,
          at: '2027-03-13T23:30:00-05:00',
          utcOffsetMinutes: -300,
        }),
      ],
    });

    services.clock.setTimeZone('Asia/Tokyo');
    await resumeAt('2027-03-31T08:00:00+09:00');

    expect(getHeading('Mar 2 – Mar 31')).toBeVisible();
    expect(screen.getByLabelText('March 13, usual, 1 pee')).toBeVisible();
  });
});

describe('the weight trend', () => {
  const entries = [
    buildWeight({catId, at: '2027-01-04T08:00:00Z', grams: 4300}),
    buildWeight({catId, at: '2027-03-01T08:00:00Z', grams: 4150}),
    buildWeight({catId, at: '2027-03-28T08:00:00Z', grams: 4200}),
  ];

  test('compares the latest weight with the first of 180 days', async () => {
    await renderCalendar({tier: 'paid', entries});

    expect(getHeading('Weight 4.2 kg')).toBeVisible();
    expect(screen.getByText('Down 0.1 kg since Jan 4')).toBeVisible();
  });

  test('uses no hidden weight on the free tier', async () => {
    await renderCalendar({entries});

    expect(screen.getByText('Up 0.05 kg since Mar 1')).toBeVisible();
  });

  test('follows the region', async () => {
    await renderCalendar({
      entries,
      region: {weightUnit: 'lb', decimalSeparator: ',', isDayBeforeMonth: true},
    });

    expect(screen.getByText('Up 0,11 lb since 1 Mar')).toBeVisible();
  });

  test('reports a change that rounds to zero as the same weight', async () => {
    await renderCalendar({
      entries: [
        buildWeight({catId, at: '2027-03-01T08:00:00Z', grams: 4202}),
        buildWeight({catId, at: '2027-03-28T08:00:00Z', grams: 4200}),
      ],
    });

    expect(screen.getByText('Same as on Mar 1')).toBeVisible();
  });
});
