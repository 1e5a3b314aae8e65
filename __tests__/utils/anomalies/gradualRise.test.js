import {buildDays, detectOnset, isDetected, repeatCount} from './buildLogs';

// 1 to 30 days ago is February 28 to March 29; 90 to 179 is October 2 to December 30.
const now = '2027-03-30T20:00:00Z';

const buildLog = (earlierCounts, recentCounts) => [
  ...buildDays('2026-11-01', earlierCounts),
  ...buildDays('2027-03-05', recentCounts),
];

test.each([
  ['exactly 1.4 times', true, repeatCount(5, 30), repeatCount(7, 15)],
  [
    'one pee under 1.4 times',
    false,
    repeatCount(5, 30),
    [6, ...repeatCount(7, 14)],
  ],
  ['14 recent logged days', false, repeatCount(2, 30), repeatCount(4, 14)],
  ['29 earlier logged days', false, repeatCount(2, 29), repeatCount(4, 15)],
])('with %s gradual_rise holds: %s', (title, expected, earlier, recent) => {
  const visits = buildLog(earlier, recent);

  expect(isDetected('gradual_rise', {visits, now})).toBe(expected);
});

test.each([
  ['2027-02-27', false],
  ['2027-02-28', true],
  ['2027-03-29', true],
  ['2027-03-30', false],
])('%s is a 15th recent day: %s', (date, expected) => {
  const visits = [
    ...buildLog(repeatCount(2, 30), repeatCount(4, 14)),
    ...buildDays(date, [4]),
  ];

  expect(isDetected('gradual_rise', {visits, now})).toBe(expected);
});

test.each([
  ['2026-10-01', false],
  ['2026-10-02', true],
  ['2026-12-30', true],
  ['2026-12-31', false],
])('%s is a 30th earlier day: %s', (date, expected) => {
  const visits = [
    ...buildLog(repeatCount(2, 29), repeatCount(4, 15)),
    ...buildDays(date, [2]),
  ];

  expect(isDetected('gradual_rise', {visits, now})).toBe(expected);
});

test('earlier months without a pee are no baseline', () => {
  const visits = [
    ...buildDays('2026-11-01', repeatCount(1, 30), {kind: 'poop'}),
    ...buildDays('2027-03-05', repeatCount(4, 15)),
  ];

  expect(isDetected('gradual_rise', {visits, now})).toBe(false);
});

test('the onset is the first pee of the last 30 days', () => {
  const visits = [
    ...buildDays('2026-11-01', repeatCount(2, 30)),
    ...buildDays('2027-02-20', repeatCount(3, 39)),
  ];

  expect(detectOnset('gradual_rise', {visits, now})).toBe(
    '2027-02-28T08:00:00Z',
  );
});
