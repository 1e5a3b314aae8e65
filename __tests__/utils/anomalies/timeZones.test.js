import {listFindings} from '../../../src/utils/anomalyRules';
import {buildVisit, parseDay} from '../../support/buildRecords';
import {buildDays, detectOnset, isDetected, repeatCount} from './buildLogs';

// New York moves from UTC-5 to UTC-4 on 2027-03-14, and back on 2027-11-07.
const NEW_YORK_WINTER = {utcOffsetMinutes: -300};
const NEW_YORK_SUMMER = {utcOffsetMinutes: -240};
const TOKYO = {utcOffsetMinutes: 540};

test.each([
  ['2027-03-14T08:00:00-04:00', false],
  ['2027-03-14T09:00:00-04:00', true],
])('after a 23-hour day, no_pee holds at %s: %s', (now, expected) => {
  const visits = buildDays('2027-03-13', [1], NEW_YORK_WINTER);

  expect(isDetected('no_pee', {visits, now, ...NEW_YORK_SUMMER})).toBe(
    expected,
  );
});

test.each([
  ['2027-11-07T06:59:00-05:00', false],
  ['2027-11-07T07:00:00-05:00', true],
])('after a 25-hour day, no_pee holds at %s: %s', (now, expected) => {
  const visits = buildDays('2027-11-06', [1], NEW_YORK_SUMMER);

  expect(isDetected('no_pee', {visits, now, ...NEW_YORK_WINTER})).toBe(
    expected,
  );
});

test('a rise at its exact threshold holds across a daylight saving change', () => {
  const visits = [
    ...buildDays('2027-02-27', [...repeatCount(2, 14), 4], NEW_YORK_WINTER),
    ...buildDays('2027-03-14', [4, 4], NEW_YORK_SUMMER),
  ];

  expect(
    detectOnset('freq_rise', {visits, now: '2027-03-15T22:00:00-04:00'}),
  ).toBe('2027-03-13T13:00:00Z');
});

describe('with a 7th logged day on March 27', () => {
  const visits = buildDays(
    '2027-03-21',
    [...repeatCount(2, 7), 6, 6, 6],
    NEW_YORK_SUMMER,
  );
  // 72 h earlier it is March 27 in New York, and March 28 in UTC and Tokyo.
  const now = '2027-03-30T22:00:00-04:00';

  test('the offset defaults to that of the latest visit', () => {
    expect(isDetected('freq_rise', {visits, now})).toBe(false);
  });

  test('the phone’s offset decides on which day the 72 hours begin', () => {
    expect(isDetected('freq_rise', {visits, now, ...TOKYO})).toBe(true);
  });

  test('a day with a visit of the last 72 hours stays out of the baseline', () => {
    const lateVisit = buildVisit({
      at: '2027-03-27T23:00:00-04:00',
      ...NEW_YORK_SUMMER,
    });

    expect(
      isDetected('freq_rise', {visits: [...visits, lateVisit], now, ...TOKYO}),
    ).toBe(false);
  });
});

test('a steady cat has no finding after a move to Tokyo', () => {
  const visits = [
    ...buildDays('2027-03-10', repeatCount(3, 19), NEW_YORK_SUMMER),
    ...buildDays('2027-03-29', [3, 3], TOKYO),
  ];
  const now = Date.parse('2027-03-30T20:00:00+09:00');

  expect(listFindings({visits, now, ...TOKYO})).toEqual([]);
});

test('an onset keeps the date on which it was logged', () => {
  const visits = [
    buildVisit({
      at: '2027-03-29T23:30:00-04:00',
      color: 'red',
      ...NEW_YORK_SUMMER,
    }),
  ];
  const now = Date.parse('2027-03-31T08:00:00+09:00');

  expect(listFindings({visits, now, ...TOKYO})).toMatchObject([
    {type: 'blood', onsetDay: parseDay('2027-03-29')},
  ]);
});
