import {buildVisit, buildWeight, parseDay} from '../../support/buildRecords';
import {buildTestAnomaly, buildTestReport} from './buildTestReport';

const buildPees = (date, count) =>
  Array.from({length: count}, () => buildVisit({at: `${date}T08:00:00Z`}));

test('an entry belongs to the range by the date on which it was logged', () => {
  const history = [
    buildVisit({at: '2027-02-28T20:00:00Z', utcOffsetMinutes: 540}),
    buildVisit({at: '2027-03-01T03:00:00Z', utcOffsetMinutes: -300}),
  ];

  expect(buildTestReport({firstDate: '2027-03-01', history}).entries).toEqual([
    history[0],
  ]);
});

test('unlogged days do not lower the mean', () => {
  const history = [
    ...buildPees('2027-03-02', 2),
    ...buildPees('2027-03-20', 4),
  ];

  expect(buildTestReport({history}).pees.mean).toBe(3);
});

test('a logged day with no pee counts as zero', () => {
  const history = [
    ...buildPees('2027-03-02', 2),
    buildVisit({at: '2027-03-03T08:00:00Z', kind: 'poop'}),
  ];

  expect(buildTestReport({history}).pees.mean).toBe(1);
});

test('today has a bar but stays out of the mean', () => {
  const history = [
    ...buildPees('2027-03-29', 4),
    ...buildPees('2027-03-30', 1),
  ];

  expect(
    buildTestReport({firstDate: '2027-03-28', history}).pees,
  ).toMatchObject({
    mean: 4,
    bars: [{peeCount: null}, {peeCount: 4}, {peeCount: 1}],
  });
});

test('the comparison covers exactly the 30 days before the range', () => {
  const history = [
    ...buildPees('2027-01-29', 9),
    ...buildPees('2027-01-30', 1),
    ...buildPees('2027-02-28', 3),
    ...buildPees('2027-03-01', 9),
  ];

  expect(
    buildTestReport({firstDate: '2027-03-01', history}).pees,
  ).toMatchObject({
    previousMean: 2,
    previousLoggedDayCount: 2,
  });
});

test('the chart of a year averages the logged days of each week', () => {
  const history = [
    ...buildPees('2026-03-31', 2),
    ...buildPees('2026-04-06', 3),
  ];

  const {bars} = buildTestReport({firstDate: '2026-03-31', history}).pees;

  expect(bars.slice(0, 2)).toEqual([
    {day: parseDay('2026-03-31'), peeCount: 2.5},
    {day: parseDay('2026-04-07'), peeCount: null},
  ]);
});

test.each([
  ['2027-03-30', 1],
  ['2026-11-27', 124],
  ['2026-11-26', 18],
  ['2017-03-31', 122],
  ['1900-01-01', 124],
])('a range from %s to 2027-03-30 has %i bars', (firstDate, barCount) => {
  expect(buildTestReport({firstDate}).pees.bars).toHaveLength(barCount);
});

test('each run of unlogged days is one gap, and a weight does not end it', () => {
  const history = [
    ...buildPees('2027-03-02', 1),
    buildWeight({at: '2027-03-10T08:00:00Z'}),
  ];

  expect(buildTestReport({history}).coverage).toEqual({
    loggedDayCount: 1,
    gaps: [
      {firstDay: parseDay('2027-03-01'), lastDay: parseDay('2027-03-01')},
      {firstDay: parseDay('2027-03-03'), lastDay: parseDay('2027-03-30')},
    ],
  });
});

test('entries of an unknown cat enter no count', () => {
  const visit = buildVisit({at: '2027-03-10T08:00:00Z', conditions: ['blood']});

  expect(buildTestReport({unknownCatHistory: [visit]})).toMatchObject({
    unknownCatEntries: [visit],
    entries: [],
    symptoms: [],
    pees: {mean: null},
    coverage: {loggedDayCount: 0},
  });
});

test('the report has the anomalies whose episodes overlap the range', () => {
  const anomalies = [
    buildTestAnomaly('gradual_rise', '2027-02-01', '2027-03-01'),
    buildTestAnomaly('no_pee', '2027-02-28'),
    buildTestAnomaly('blood', '2027-03-15'),
    buildTestAnomaly('repeated_vomit', '2027-03-16'),
  ];

  expect(
    buildTestReport({
      firstDate: '2027-03-01',
      lastDate: '2027-03-15',
      anomalies,
    }).anomalies,
  ).toMatchObject([{type: 'gradual_rise'}, {type: 'blood'}]);
});

test('a long range does not end with an unlogged bar for today alone', () => {
  const history = [
    buildVisit({at: '2027-03-29T08:00:00Z'}),
    buildVisit({at: '2027-03-30T08:00:00Z'}),
  ];

  const {pees} = buildTestReport({firstDate: '2026-03-31', history});

  expect(pees.bars.at(-1).peeCount).toBe(1);
});
