import {buildWeight} from '../../support/buildRecords';
import {detectOnset, isDetected} from './buildLogs';

const now = '2027-03-30T12:00:00Z';

test.each([
  [{grams: 3990}, true],
  [{grams: 3991}, false],
  [{grams: 3500, at: '2027-02-28T12:00:00.000Z'}, true],
  [{grams: 3500, at: '2027-02-28T11:59:59.999Z'}, false],
  [{grams: 3500, at: '2027-03-30T12:06:00.000Z'}, false],
])('after 4,200 g, the weight %j is a loss: %s', (fields, expected) => {
  const weights = [
    buildWeight({at: '2027-01-04T08:00:00Z', grams: 4200}),
    buildWeight(fields),
  ];

  expect(isDetected('weight_loss', {weights, now})).toBe(expected);
});

test.each([
  ['2026-09-02T08:00:00.000Z', true],
  ['2026-09-02T07:59:59.999Z', false],
])('%s is within 180 days of a weight on March 1: %s', (at, expected) => {
  const weights = [
    buildWeight({at, grams: 4200}),
    buildWeight({at: '2027-03-01T08:00:00Z', grams: 3500}),
  ];

  expect(isDetected('weight_loss', {weights, now})).toBe(expected);
});

test('the onset is the highest weight', () => {
  const weights = [
    buildWeight({at: '2026-12-01T08:00:00Z', grams: 4100}),
    buildWeight({at: '2027-01-04T08:00:00Z', grams: 4200}),
    buildWeight({at: '2027-02-01T08:00:00Z', grams: 4050}),
    buildWeight({at: '2027-03-29T08:00:00Z', grams: 3950}),
  ];

  expect(detectOnset('weight_loss', {weights, now})).toBe(
    '2027-01-04T08:00:00Z',
  );
});

test('a regained weight is no loss', () => {
  const weights = [
    buildWeight({at: '2027-01-04T08:00:00Z', grams: 4200}),
    buildWeight({at: '2027-03-10T08:00:00Z', grams: 3800}),
    buildWeight({at: '2027-03-29T08:00:00Z', grams: 4150}),
  ];

  expect(isDetected('weight_loss', {weights, now})).toBe(false);
});
