import {describeReport} from '../../../src/utils/report/describeReport';
import {buildCat, buildVisit, buildWeight} from '../../support/buildRecords';
import {buildTestAnomaly, buildTestReport, formatter} from './buildTestReport';

const buildSummary = fields =>
  describeReport(buildTestReport(fields), formatter);

test.each([
  [null, 'Cat, age not recorded'],
  [2027, 'Cat, under 1 year old (born 2027)'],
  [2026, 'Cat, about 1 year old (born 2026)'],
  [2013, 'Cat, about 14 years old (born 2013)'],
])('birth year %s reads "%s"', (birthYear, expectedAge) => {
  expect(buildSummary({cat: buildCat({birthYear})}).age).toBe(expectedAge);
});

test('a symptom has its count and dates in the range, and those before it', () => {
  const history = [
    '2026-12-24',
    '2027-02-28',
    '2027-03-04',
    '2027-03-09',
    '2027-03-21',
  ].map(date =>
    buildVisit({at: `${date}T08:00:00Z`, conditions: ['diarrhea']}),
  );

  expect(buildSummary({history}).symptoms).toMatchObject([
    {
      name: 'Diarrhea',
      count: '3',
      firstDate: 'Mar 4, 2027',
      lastDate: 'Mar 21, 2027',
      earlier: '2 times, Dec 24, 2026 – Feb 28, 2027',
    },
  ]);
});

test('blood and an unusual color say what they were logged with', () => {
  const history = [
    buildVisit({kind: 'poop', conditions: ['blood']}),
    buildVisit({kind: 'pee', color: 'dark'}),
    buildVisit({kind: 'pee', color: 'yellow'}),
  ];

  expect(buildSummary({history}).symptoms).toMatchObject([
    {name: 'Blood', sources: 'poop'},
    {name: 'Dark color', sources: 'pee'},
  ]);
});

test('an alert of this year carries the year', () => {
  const anomalies = [buildTestAnomaly('blood', '2027-03-15')];

  expect(buildSummary({anomalies}).alerts[0].finding).toContain('Mar 15, 2027');
});

test('an alert that recurs does not push another type off the summary', () => {
  const anomalies = [
    buildTestAnomaly('blood', '2027-03-02'),
    ...['10', '14', '18', '22'].map(day =>
      buildTestAnomaly('no_pee', `2027-03-${day}`),
    ),
  ];

  expect(buildSummary({anomalies})).toMatchObject({
    summaryAlerts: [{raisedDate: 'Mar 2, 2027'}, {raisedDate: 'Mar 22, 2027'}],
    alertsNote: 'All 5 alerts in this range are listed from page 2.',
  });
});

test('a range with no visit shows no pee or poop figure', () => {
  const [pees, poops] = buildSummary({history: [buildWeight()]}).figures;

  expect([pees.value, poops.value]).toEqual(['–', '–']);
});

test('with only today logged, the figure is a count and not a mean', () => {
  const history = [buildVisit({at: '2027-03-30T08:00:00Z'})];

  expect(buildSummary({history}).figures[0]).toEqual({
    label: 'Pees so far',
    value: '1',
    detail: '30 days before: no logs',
  });
});

test('the summary lists the four longest gaps and counts the others', () => {
  const history = ['02', '06', '08', '14', '17'].map(day =>
    buildVisit({at: `2027-03-${day}T08:00:00Z`}),
  );

  expect(buildSummary({history}).gapLines).toEqual([
    'Mar 3, 2027 – Mar 5, 2027 (3 days)',
    'Mar 9, 2027 – Mar 13, 2027 (5 days)',
    'Mar 15, 2027 – Mar 16, 2027 (2 days)',
    'Mar 18, 2027 – Mar 30, 2027 (13 days)',
    'And 2 more gaps, none longer than these.',
    'Days without logs count as unknown, not as zero.',
  ]);
});

test.each([
  [{}, 'None logged in this range.'],
  [{'2027-03-20': 4200}, '4.2 kg on Mar 20, 2027.'],
  [
    {'2027-01-04': 4400},
    'None logged in this range.\nThe last before it was 4.4 kg on Jan 4, 2027.',
  ],
  [
    {'2027-01-04': 4000, '2027-03-20': 4200},
    '4.2 kg on Mar 20, 2027.\nUp 0.2 kg (5%) from 4 kg on Jan 4, 2027.',
  ],
  [
    {'2027-01-04': 4000, '2027-03-02': 5000, '2027-03-20': 4700},
    '4.7 kg on Mar 20, 2027.\nDown 0.3 kg (6%) from 5 kg on Mar 2, 2027.',
  ],
  [
    {'2027-03-02': 4201, '2027-03-20': 4200},
    '4.2 kg on Mar 20, 2027.\nThe same as on Mar 2, 2027.',
  ],
])('the weights %j read %j', (gramsByDate, expectedText) => {
  const history = Object.entries(gramsByDate).map(([date, grams]) =>
    buildWeight({at: `${date}T08:00:00Z`, grams}),
  );

  expect(buildSummary({history}).weightChange).toBe(expectedText);
});
