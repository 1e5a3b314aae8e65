import {buildVisit} from '../../support/buildRecords';
import {buildDays, detectOnset, isDetected, repeatCount} from './buildLogs';

const now = '2027-03-30T12:00:00Z';

describe('no_pee', () => {
  test.each([
    ['2027-03-29T12:00:00.000Z', '2027-03-29T12:00:00Z'],
    ['2027-03-29T12:00:00.001Z', null],
  ])('a last pee at %s gives the onset %s', (at, expected) => {
    expect(detectOnset('no_pee', {visits: [buildVisit({at})], now})).toBe(
      expected,
    );
  });

  test.each([
    ['both', false],
    ['poop', true],
    ['attempt', true],
    ['symptom', true],
  ])('after a recent %s it holds: %s', (kind, expected) => {
    const visits = [
      buildVisit({at: '2027-03-29T08:00:00Z'}),
      buildVisit({at: '2027-03-30T08:00:00Z', kind}),
    ];

    expect(isDetected('no_pee', {visits, now})).toBe(expected);
  });

  test('it needs a pee to count from', () => {
    const visits = [buildVisit({at: '2027-03-20T08:00:00Z', kind: 'poop'})];

    expect(isDetected('no_pee', {visits, now})).toBe(false);
  });
});

describe('no_stool', () => {
  const buildLog = ({
    poopDayCount = 10,
    peeOnlyDayCount = 0,
    lastPoopAt = '2027-03-27T12:00:00Z',
    recentPeeCounts = [1, 1, 1],
  }) => [
    ...buildDays('2027-02-26', repeatCount(1, poopDayCount), {kind: 'both'}),
    ...buildDays('2027-03-17', repeatCount(1, peeOnlyDayCount)),
    buildVisit({at: lastPoopAt, kind: 'poop'}),
    ...buildDays('2027-03-28', recentPeeCounts),
  ];

  test('a poop exactly 72 hours old is the onset', () => {
    const visits = buildLog({lastPoopAt: '2027-03-27T12:00:00Z'});

    expect(detectOnset('no_stool', {visits, now})).toBe('2027-03-27T12:00:00Z');
  });

  test.each([
    [{lastPoopAt: '2027-03-27T12:00:00.001Z'}, false],
    [{poopDayCount: 7, peeOnlyDayCount: 3}, true],
    [{poopDayCount: 16, peeOnlyDayCount: 7}, false],
    [{poopDayCount: 7}, true],
    [{poopDayCount: 6}, false],
    [{recentPeeCounts: [0, 1, 1]}, false],
    [{recentPeeCounts: [1, 0, 1]}, false],
    [{recentPeeCounts: [1, 1, 0]}, false],
  ])('with %j it holds: %s', (options, expected) => {
    expect(isDetected('no_stool', {visits: buildLog(options), now})).toBe(
      expected,
    );
  });

  test.each([
    ['2027-02-24T23:59:59Z', false],
    ['2027-02-25T00:00:00Z', true],
    ['2027-03-26T23:59:59Z', true],
    ['2027-03-27T00:00:00Z', false],
  ])('a poop at %s makes a 7th logged day: %s', (at, expected) => {
    const visits = [
      ...buildLog({poopDayCount: 6}),
      buildVisit({at, kind: 'poop'}),
    ];

    expect(isDetected('no_stool', {visits, now})).toBe(expected);
  });
});
