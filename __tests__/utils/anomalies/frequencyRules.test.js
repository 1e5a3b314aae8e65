import {buildVisit, buildWeight} from '../../support/buildRecords';
import {
  buildDays,
  buildVisitsAt,
  detectOnset,
  isDetected,
  repeatCount,
} from './buildLogs';

// The last 72 h begin on March 27, so the baseline is March 13 to 26.
const now = '2027-03-30T20:00:00Z';

const buildLog = (baselineCounts, recentCounts) => [
  ...buildDays('2027-03-13', baselineCounts),
  ...buildDays('2027-03-28', recentCounts),
];

describe('freq_rise', () => {
  test.each([
    ['exactly 2 times the baseline', true, repeatCount(3, 14), [6, 6, 6]],
    ['one pee under 2 times', false, repeatCount(3, 14), [6, 6, 5]],
    ['exactly 2 above the baseline', true, repeatCount(1, 14), [3, 3, 3]],
    ['one pee under 2 above', false, repeatCount(1, 14), [3, 3, 2]],
    ['11/3 against 5/3', true, [2, 2, 1, 2, 2, 1, 2, 2, 1], [4, 4, 3]],
    ['7 logged baseline days', true, repeatCount(2, 7), [6, 6, 6]],
    ['6 logged baseline days', false, repeatCount(2, 6), [6, 6, 6]],
    ['a baseline with 7 unlogged days', false, repeatCount(4, 7), [4, 4, 4]],
  ])('with %s it holds: %s', (title, expected, baseline, recent) => {
    const visits = buildLog(baseline, recent);

    expect(isDetected('freq_rise', {visits, now})).toBe(expected);
  });

  test.each([
    ['2027-03-12T23:59:59Z', false],
    ['2027-03-13T00:00:00Z', true],
    ['2027-03-26T23:59:59Z', true],
    ['2027-03-27T00:00:00Z', false],
  ])('a visit at %s makes a 7th baseline day: %s', (at, expected) => {
    const visits = [
      ...buildLog([0, 2, 2, 2, 2, 2, 2], [6, 6, 6]),
      buildVisit({at, kind: 'poop'}),
    ];

    expect(isDetected('freq_rise', {visits, now})).toBe(expected);
  });

  test('a weight does not make a 7th baseline day', () => {
    const visits = buildLog(repeatCount(2, 6), [6, 6, 6]);
    const weights = [buildWeight({at: '2027-03-25T08:00:00Z'})];

    expect(isDetected('freq_rise', {visits, weights, now})).toBe(false);
  });

  test.each([
    [{at: '2027-03-27T20:00:00.001Z'}, true],
    [{at: '2027-03-27T20:00:00.000Z'}, false],
    [{at: now, kind: 'both'}, true],
    [{at: now, kind: 'attempt'}, false],
  ])('the visit %j is the 12th recent pee: %s', (fields, expected) => {
    const visits = [
      ...buildLog(repeatCount(2, 14), [4, 4, 3]),
      buildVisit(fields),
    ];

    expect(isDetected('freq_rise', {visits, now})).toBe(expected);
  });

  test('the onset is the first day past the threshold', () => {
    const visits = buildLog(repeatCount(2, 14), [3, 4, 7]);

    expect(detectOnset('freq_rise', {visits, now})).toBe(
      '2027-03-29T08:00:00Z',
    );
  });

  test('the onset is the first recent visit when no single day is past it', () => {
    const visits = [
      ...buildLog(repeatCount(2, 14), [3, 3, 3]),
      ...buildVisitsAt([
        '2027-03-27T21:00:00Z',
        '2027-03-27T22:00:00Z',
        '2027-03-27T23:00:00Z',
      ]),
    ];

    expect(detectOnset('freq_rise', {visits, now})).toBe(
      '2027-03-27T21:00:00Z',
    );
  });
});

describe('freq_drop', () => {
  test.each([
    ['exactly half the baseline', true, repeatCount(4, 14), [2, 2, 2]],
    ['one pee over half', false, repeatCount(4, 14), [2, 2, 3]],
    ['7 logged baseline days', true, repeatCount(4, 7), [1, 1, 1]],
    ['6 logged baseline days', false, repeatCount(4, 6), [1, 1, 1]],
    ['a weekend without logs', false, repeatCount(4, 14), [0, 0, 4]],
    ['an empty first period', false, repeatCount(4, 14), [0, 1, 1]],
    ['an empty second period', false, repeatCount(4, 14), [1, 0, 1]],
    ['an empty third period', false, repeatCount(4, 14), [1, 1, 0]],
  ])('with %s it holds: %s', (title, expected, baseline, recent) => {
    const visits = buildLog(baseline, recent);

    expect(isDetected('freq_drop', {visits, now})).toBe(expected);
  });

  test.each([
    ['2027-03-29T20:00:00.000Z', false],
    ['2027-03-29T20:00:00.001Z', true],
    ['2027-03-30T20:04:00.000Z', true],
  ])('a poop at %s covers the last period: %s', (at, expected) => {
    const visits = [
      ...buildLog(repeatCount(4, 14), [1, 1, 0]),
      buildVisit({at, kind: 'poop'}),
    ];

    expect(isDetected('freq_drop', {visits, now})).toBe(expected);
  });

  test('a baseline of zero cannot drop', () => {
    const visits = buildDays('2027-03-13', repeatCount(1, 18), {kind: 'poop'});

    expect(isDetected('freq_drop', {visits, now})).toBe(false);
  });

  test('the onset is the first day past the threshold', () => {
    const visits = buildLog(repeatCount(4, 15), [3, 2, 1]);

    expect(detectOnset('freq_drop', {visits, now})).toBe(
      '2027-03-29T08:00:00Z',
    );
  });
});
