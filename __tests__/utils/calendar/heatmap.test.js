import {buildHeatmap} from '../../../src/utils/calendar/heatmap';
import {buildVisit, buildWeight, parseDay} from '../../support/buildRecords';

const buildPees = countsByDate =>
  Object.entries(countsByDate).flatMap(([date, peeCount]) =>
    Array.from({length: peeCount}, () => buildVisit({at: `${date}T08:00:00Z`})),
  );

/** Three logged days, March 1 to 3, with `peeCount` pees each. */
const buildBaseline = peeCount =>
  buildPees({
    '2027-03-01': peeCount,
    '2027-03-02': peeCount,
    '2027-03-03': peeCount,
  });

const buildDay = (date, entries, {today = '2027-12-31', anomalies = []} = {}) =>
  buildHeatmap({
    entries,
    anomalies,
    firstDay: parseDay(date),
    lastDay: parseDay(date),
    today: parseDay(today),
  })[0];

describe('a single visit', () => {
  test.each([
    [{}, 'green'],
    [{color: 'dark', volume: 'low'}, 'green'],
    [{conditions: ['diarrhea']}, 'amber'],
    [{conditions: ['constipation']}, 'amber'],
    [{kind: 'symptom', conditions: ['vomit']}, 'amber'],
    [{conditions: ['blood']}, 'red'],
    [{color: 'red'}, 'red'],
    [{color: 'black'}, 'red'],
    [{kind: 'attempt'}, 'red'],
  ])('with %j makes its day %s', (fields, expectedShade) => {
    const visit = buildVisit({at: '2027-03-10T08:00:00Z', ...fields});

    expect(buildDay('2027-03-10', [visit]).shade).toBe(expectedShade);
  });

  test('with a red and an amber symptom is red, with both reasons', () => {
    const visit = buildVisit({
      at: '2027-03-10T08:00:00Z',
      conditions: ['vomit', 'blood'],
    });

    expect(buildDay('2027-03-10', [visit])).toMatchObject({
      shade: 'red',
      reasons: [{symptom: 'blood'}, {symptom: 'vomit'}],
    });
  });
});

test('a day with only a weight is blank', () => {
  const entries = [
    ...buildBaseline(2),
    buildWeight({at: '2027-03-04T08:00:00Z'}),
  ];

  expect(buildDay('2027-03-04', entries)).toMatchObject({
    shade: 'blank',
    peeCount: null,
    reasons: [],
  });
});

describe('a day with entries but no pee', () => {
  const poop = buildVisit({kind: 'poop', at: '2027-03-16T08:00:00Z'});

  test('is red with a logged day 14 days earlier', () => {
    const entries = [...buildPees({'2027-03-02': 1}), poop];

    expect(buildDay('2027-03-16', entries)).toMatchObject({
      shade: 'red',
      reasons: [{type: 'noPee'}],
    });
  });

  test('is green when the last logged day is 15 days earlier', () => {
    const entries = [...buildPees({'2027-03-01': 1}), poop];

    expect(buildDay('2027-03-16', entries).shade).toBe('green');
  });

  test('is green when only a weight precedes it', () => {
    const entries = [buildWeight({at: '2027-03-15T08:00:00Z'}), poop];

    expect(buildDay('2027-03-16', entries).shade).toBe('green');
  });

  test.each(['2027-03-16', '2027-03-15'])(
    'is green while today is %s',
    today => {
      const entries = [...buildPees({'2027-03-14': 1}), poop];

      expect(buildDay('2027-03-16', entries, {today}).shade).toBe('green');
    },
  );
});

describe('the pee count', () => {
  test.each([
    [2, 'amber'],
    [3, 'green'],
    [5, 'green'],
    [6, 'amber'],
  ])('of %i against a median of 4 is %s', (peeCount, expectedShade) => {
    const entries = [
      ...buildBaseline(4),
      ...buildPees({'2027-03-04': peeCount}),
    ];

    expect(buildDay('2027-03-04', entries).shade).toBe(expectedShade);
  });

  test.each([
    [1, 'green'],
    [6, 'amber'],
  ])(
    'of %i so far today against a median of 4 is %s',
    (peeCount, expectedShade) => {
      const entries = [
        ...buildBaseline(4),
        ...buildPees({'2027-03-04': peeCount}),
      ];

      expect(buildDay('2027-03-04', entries, {today: '2027-03-04'}).shade).toBe(
        expectedShade,
      );
    },
  );

  test('includes "both" and excludes an attempt', () => {
    const entries = ['pee', 'both', 'poop', 'attempt'].map(kind =>
      buildVisit({kind, at: '2027-03-04T08:00:00Z'}),
    );

    expect(buildDay('2027-03-04', entries).peeCount).toBe(2);
  });
});

describe('the usual pee count', () => {
  test.each([
    ['2027-03-03', null],
    ['2027-03-04', 2],
    ['2027-03-15', 2],
    ['2027-03-16', null],
  ])('on %s is %s, with logs on March 1 to 3', (date, expectedCount) => {
    expect(buildDay(date, buildBaseline(2)).usualPeeCount).toBe(expectedCount);
  });

  test('is the median of the logged days only', () => {
    const entries = buildPees({
      '2027-03-01': 10,
      '2027-03-04': 2,
      '2027-03-07': 3,
      '2027-03-10': 1,
    });

    expect(buildDay('2027-03-14', entries).usualPeeCount).toBe(2.5);
  });
});

describe('an anomaly detected on March 2', () => {
  const anomalies = [
    {type: 'freq_rise', detectedDay: parseDay('2027-03-02'), dismissed: true},
  ];

  test.each([
    ['2027-03-01', 'green'],
    ['2027-03-02', 'red'],
    ['2027-03-03', 'green'],
  ])('leaves %s %s, even once dismissed', (date, expectedShade) => {
    expect(buildDay(date, buildBaseline(2), {anomalies}).shade).toBe(
      expectedShade,
    );
  });

  test('is listed for that day without shading it when nothing was logged', () => {
    expect(buildDay('2027-03-02', [], {anomalies})).toMatchObject({
      shade: 'blank',
      reasons: [{type: 'anomaly'}],
    });
  });
});

describe('time zones', () => {
  test('the 23-hour day of a daylight saving change ends at local midnight', () => {
    const entries = [
      buildVisit({at: '2027-03-13T23:59:00-05:00', utcOffsetMinutes: -300}),
      buildVisit({at: '2027-03-14T00:00:00-05:00', utcOffsetMinutes: -300}),
      buildVisit({at: '2027-03-14T23:59:00-04:00', utcOffsetMinutes: -240}),
      buildVisit({at: '2027-03-15T00:00:00-04:00', utcOffsetMinutes: -240}),
    ];

    expect(buildDay('2027-03-14', entries).peeCount).toBe(2);
    expect(buildDay('2027-03-15', entries).peeCount).toBe(1);
  });

  test('the 25-hour day of a daylight saving change keeps its first and last minute', () => {
    const entries = [
      buildVisit({at: '2027-11-07T00:00:00-04:00', utcOffsetMinutes: -240}),
      buildVisit({at: '2027-11-07T23:59:00-05:00', utcOffsetMinutes: -300}),
    ];

    expect(buildDay('2027-11-07', entries).peeCount).toBe(2);
  });

  test('after a westward flight, a later visit shades an earlier date', () => {
    const entries = [
      buildVisit({at: '2027-03-11T00:30:00+09:00', utcOffsetMinutes: 540}),
      buildVisit({
        at: '2027-03-10T19:00:00-08:00',
        utcOffsetMinutes: -480,
        conditions: ['blood'],
      }),
    ];

    expect(buildDay('2027-03-10', entries).shade).toBe('red');
    expect(buildDay('2027-03-11', entries).shade).toBe('green');
  });
});
