import {buildVisit} from '../../support/buildRecords';
import {buildVisitsAt, detectOnset, isDetected} from './buildLogs';

const now = '2027-03-30T12:00:00Z';

describe('blood', () => {
  test.each([
    [{conditions: ['blood']}, true],
    [{color: 'red'}, true],
    [{color: 'black', kind: 'poop'}, true],
    [{color: 'dark', conditions: ['diarrhea']}, false],
    [{color: 'red', at: '2027-03-27T12:00:00.001Z'}, true],
    [{color: 'red', at: '2027-03-27T12:00:00.000Z'}, false],
  ])('with the only visit %j it holds: %s', (fields, expected) => {
    expect(isDetected('blood', {visits: [buildVisit(fields)], now})).toBe(
      expected,
    );
  });

  test('the onset is the first such entry of the last 72 hours', () => {
    const visits = buildVisitsAt(
      ['2027-03-20T08:00:00Z', '2027-03-28T08:00:00Z', '2027-03-30T08:00:00Z'],
      {conditions: ['blood']},
    );

    expect(detectOnset('blood', {visits, now})).toBe('2027-03-28T08:00:00Z');
  });
});

describe('repeated_vomit', () => {
  test.each([
    ['2027-03-23T12:00:00.001Z', '2027-03-23T12:00:00.001Z'],
    ['2027-03-23T12:00:00.000Z', null],
  ])('the first of 3 at %s gives the onset %s', (firstAt, expected) => {
    const visits = buildVisitsAt(
      [firstAt, '2027-03-28T08:00:00Z', '2027-03-30T08:00:00Z'],
      {kind: 'symptom', conditions: ['vomit']},
    );

    expect(detectOnset('repeated_vomit', {visits, now})).toBe(expected);
  });
});

describe('straining', () => {
  test.each([
    ['2027-03-29T12:00:00.001Z', '2027-03-29T12:00:00.001Z'],
    ['2027-03-29T12:00:00.000Z', null],
  ])('an attempt at %s gives the onset %s', (at, expected) => {
    const visits = [buildVisit({at, kind: 'attempt'})];

    expect(detectOnset('straining', {visits, now})).toBe(expected);
  });

  test.each([
    [{kind: 'pee'}, false],
    [{kind: 'both', volume: 'normal'}, false],
    [{kind: 'pee', volume: 'low'}, true],
    [{kind: 'poop'}, true],
    [{kind: 'pee', at: '2027-03-30T08:00:00Z'}, true],
  ])(
    'with an attempt at 08:00 and then %j it holds: %s',
    (fields, expected) => {
      const visits = [
        buildVisit({at: '2027-03-30T08:00:00Z', kind: 'attempt'}),
        buildVisit({at: '2027-03-30T09:00:00Z', ...fields}),
      ];

      expect(isDetected('straining', {visits, now})).toBe(expected);
    },
  );

  test.each([
    [{at: '2027-03-30T09:00:00.000Z'}, '2027-03-30T05:00:00Z'],
    [{at: '2027-03-30T09:00:00.001Z'}, null],
    [{at: '2027-03-30T08:00:00.000Z', kind: 'poop'}, null],
  ])('a third low-volume visit %j gives the onset %s', (fields, expected) => {
    const visits = [
      buildVisit({at: '2027-03-30T05:00:00Z', volume: 'low'}),
      buildVisit({at: '2027-03-30T06:00:00Z', kind: 'attempt'}),
      buildVisit({volume: 'low', ...fields}),
      buildVisit({at: '2027-03-30T11:00:00Z', volume: 'normal'}),
    ];

    expect(detectOnset('straining', {visits, now})).toBe(expected);
  });

  test.each([
    ['2027-03-29T12:00:00.001Z', true],
    ['2027-03-29T12:00:00.000Z', false],
  ])('with 3 low-volume pees from %s it holds: %s', (firstAt, expected) => {
    const visits = buildVisitsAt(
      [firstAt, '2027-03-29T13:00:00Z', '2027-03-29T14:00:00Z'],
      {volume: 'low'},
    );

    expect(isDetected('straining', {visits, now})).toBe(expected);
  });
});
