import {deleteEntry} from '../../../src/store/entries/entryThunks';
import {parseDay} from '../../support/buildRecords';
import {
  BLOOD,
  buildTabbyVisit,
  startAlertPhone,
  VOMIT,
} from './startAlertPhone';

const startWithDismissedBlood = async () => {
  const phone = await startAlertPhone({now: '2027-03-01T12:00:00Z'});
  await phone.logEntry(BLOOD);
  await phone.dismissBanner();
  return phone;
};

const startWithDismissedNoPee = async () => {
  const phone = await startAlertPhone({
    now: '2027-03-02T12:00:00Z',
    entries: [buildTabbyVisit('2027-03-01T08:00:00Z')],
  });
  await phone.dismissBanner();
  return phone;
};

test('one blood entry gives one anomaly over its three days', async () => {
  const phone = await startAlertPhone({now: '2027-03-01T12:00:00Z'});

  await phone.logEntry(BLOOD);
  await phone.resumeAt('2027-03-02T12:00:00Z');
  await phone.resumeAt('2027-03-04T11:59:00Z');

  expect(phone.getAnomalies()).toMatchObject([
    {type: 'blood', detectedDay: parseDay('2027-03-01'), dismissed: false},
  ]);
});

test('an anomaly that no longer holds leaves the banner and stays stored', async () => {
  const phone = await startAlertPhone({now: '2027-03-01T12:00:00Z'});

  await phone.logEntry(BLOOD);
  await phone.resumeAt('2027-03-04T12:00:00Z');

  expect(phone.getBannerTypes()).toEqual([]);
  expect(phone.getAnomalies()).toHaveLength(1);
});

test('a dismissal survives a restart', async () => {
  const phone = await startWithDismissedBlood();

  const restarted = await phone.restartAt('2027-03-02T12:00:00Z');

  expect(restarted.getBannerTypes()).toEqual([]);
});

test.each([
  ['a new', '2027-03-02T12:00:00Z'],
  ['a backdated', '2027-03-01T06:00:00Z'],
])('%s blood entry shows the dismissed episode again', async (title, time) => {
  const phone = await startWithDismissedBlood();

  await phone.resumeAt('2027-03-02T12:00:00Z');
  await phone.logEntry({...BLOOD, at: Date.parse(time)});

  expect(phone.getBannerTypes()).toEqual(['blood']);
  expect(phone.getAnomalies()).toHaveLength(1);
});

test('an entry without blood keeps the dismissal', async () => {
  const phone = await startWithDismissedBlood();

  await phone.logEntry({kind: 'pee'});

  expect(phone.getBannerTypes()).toEqual([]);
});

test('undoing a second blood entry restores the dismissed anomaly', async () => {
  const phone = await startWithDismissedBlood();
  const anomaliesBefore = phone.getAnomalies();

  await phone.resumeAt('2027-03-01T12:01:00Z');
  const mistake = await phone.logEntry(BLOOD);
  await phone.dispatch(deleteEntry(mistake.id));

  expect(phone.getBannerTypes()).toEqual([]);
  expect(phone.getAnomalies()).toEqual(anomaliesBefore);
});

test('a fourth vomit shows a dismissed banner again', async () => {
  const phone = await startAlertPhone({
    entries: ['2027-03-25', '2027-03-27', '2027-03-29'].map(date =>
      buildTabbyVisit(date, VOMIT),
    ),
  });
  await phone.dismissBanner();

  await phone.logEntry(VOMIT);

  expect(phone.getBannerTypes()).toEqual(['repeated_vomit']);
});

test.each([
  ['2027-03-07T11:59:59.999Z', 1],
  ['2027-03-07T12:00:00.000Z', 2],
  ['2027-03-08T12:00:00.000Z', 2],
])(
  'with the app closed since March 1, blood at %s makes %i episodes',
  async (time, expectedCount) => {
    const phone = await startWithDismissedBlood();

    const restarted = await phone.restartAt(time);
    await restarted.logEntry(BLOOD);

    expect(restarted.getAnomalies()).toHaveLength(expectedCount);
  },
);

test('blood every 5 days stays one episode', async () => {
  const phone = await startWithDismissedBlood();

  for (const date of ['2027-03-06', '2027-03-11', '2027-03-16']) {
    await phone.resumeAt(`${date}T12:00:00Z`);
    await phone.logEntry(BLOOD);
  }

  expect(phone.getAnomalies()).toHaveLength(1);
});

test('an undone entry does not join two episodes', async () => {
  const phone = await startWithDismissedBlood();
  await phone.resumeAt('2027-03-06T12:00:00Z');
  const mistake = await phone.logEntry(BLOOD);
  await phone.dispatch(deleteEntry(mistake.id));

  await phone.resumeAt('2027-03-08T12:00:00Z');
  await phone.logEntry(BLOOD);

  expect(phone.getAnomalies()).toHaveLength(2);
});

describe('a dismissed weight loss', () => {
  const startWithDismissedLoss = async () => {
    const phone = await startAlertPhone({now: '2027-03-01T12:00:00Z'});
    await phone.logEntry({grams: 4200, at: Date.parse('2026-09-05')});
    await phone.logEntry({grams: 3900});
    await phone.dismissBanner();
    return phone.restartAt('2027-03-25T12:00:00Z');
  };

  test('stays one episode while it holds with the app closed', async () => {
    const phone = await startWithDismissedLoss();

    expect(phone.getAnomalies()).toMatchObject([{dismissed: true}]);
  });

  test('shows again with another low weight', async () => {
    const phone = await startWithDismissedLoss();

    await phone.logEntry({grams: 3600});

    expect(phone.getBannerTypes()).toEqual(['weight_loss']);
  });
});

test('a pee ends a no_pee episode, so the next one shows within 72 hours', async () => {
  const phone = await startWithDismissedNoPee();

  await phone.logEntry({kind: 'pee'});
  await phone.resumeAt('2027-03-03T12:00:00Z');

  expect(phone.getBannerTypes()).toEqual(['no_pee']);
  expect(phone.getAnomalies()).toHaveLength(2);
});

test('undoing that pee resumes the dismissed episode', async () => {
  const phone = await startWithDismissedNoPee();

  const mistake = await phone.logEntry({kind: 'pee'});
  await phone.dispatch(deleteEntry(mistake.id));

  expect(phone.getAnomalies()).toMatchObject([{dismissed: true}]);
});

test('an anomaly from a clock set a year ahead does not absorb a new one', async () => {
  const phone = await startAlertPhone({now: '2028-03-01T12:00:00Z'});
  await phone.logEntry(BLOOD);

  await phone.resumeAt('2027-03-01T12:00:00Z');
  await phone.logEntry(BLOOD);

  expect(phone.getAnomalies()).toMatchObject([
    {detectedDay: parseDay('2027-03-01')},
    {detectedDay: parseDay('2028-03-01')},
  ]);
});
