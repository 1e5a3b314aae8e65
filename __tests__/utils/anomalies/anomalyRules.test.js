import {detectAnomalies} from '../../../src/utils/anomalyRules';
import {buildVisit} from '../../support/buildRecords';
import {buildDays, isDetected, repeatCount} from './buildLogs';

test('a cat without visits has no anomaly', () => {
  const now = Date.parse('2027-03-30T12:00:00Z');

  expect(detectAnomalies({visits: [], now})).toEqual([]);
});

test('a steady 180 days have no anomaly', () => {
  const visits = buildDays('2026-10-02', repeatCount(2, 180), {kind: 'both'});
  const now = Date.parse('2027-03-30T20:00:00Z');

  expect(detectAnomalies({visits, now})).toEqual([]);
});

test('14 days at 2 pees and then 3 at 5 return only the type and onset of freq_rise', () => {
  const visits = buildDays('2027-03-14', [...repeatCount(2, 14), 5, 5, 5]);
  const now = Date.parse('2027-03-30T20:00:00Z');

  expect(detectAnomalies({visits, now})).toStrictEqual([
    {type: 'freq_rise', onsetAt: Date.parse('2027-03-28T08:00:00Z')},
  ]);
});

test.each([
  ['2027-03-30T12:05:00.000Z', true],
  ['2027-03-30T12:05:00.001Z', false],
])('at 12:00 an entry timed %s is read: %s', (at, expected) => {
  const visits = [buildVisit({at, conditions: ['blood']})];

  expect(isDetected('blood', {visits, now: '2027-03-30T12:00:00Z'})).toBe(
    expected,
  );
});

test('a pee from a fast clock does not hide no_pee', () => {
  const visits = [
    buildVisit({at: '2027-03-29T08:00:00Z'}),
    buildVisit({at: '2027-03-30T15:00:00Z'}),
  ];

  expect(isDetected('no_pee', {visits, now: '2027-03-30T12:00:00Z'})).toBe(
    true,
  );
});
