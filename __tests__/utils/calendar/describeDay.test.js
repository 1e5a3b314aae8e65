import {describeDay} from '../../../src/utils/calendar/describeDay';
import {createFormatter} from '../../../src/utils/formatter';
import {buildVisit, parseDay} from '../../support/buildRecords';

const today = parseDay('2027-03-30');
const formatter = createFormatter(
  {uses24HourClock: true, decimalSeparator: ','},
  today,
);

const listSentences = (heatmapDay, isPaid = true) =>
  describeDay(
    {day: today, ...heatmapDay},
    {catName: 'Tabby', formatter, isPaid, today},
  );

test('a green today gives its count, and says that a low count has no effect yet', () => {
  expect(
    listSentences({shade: 'green', peeCount: 0, usualPeeCount: 2.5}),
  ).toEqual([
    '0 pees logged, against Tabby’s usual 2,5.',
    'Too few pees do not change the color until the day is over.',
  ]);
});

test('a finished green day claims only what was logged', () => {
  expect(
    listSentences({
      day: today - 1,
      shade: 'green',
      peeCount: 1,
      usualPeeCount: null,
    }),
  ).toEqual(['1 pee logged.', 'Green reflects only what was logged.']);
});

test('a repeated symptom gives its count and first time', () => {
  const visits = [
    buildVisit({at: '2027-03-30T06:05:00Z'}),
    buildVisit({at: '2027-03-30T09:00:00Z'}),
  ];
  const reasons = [{type: 'symptom', symptom: 'vomit', visits}];

  expect(listSentences({shade: 'amber', reasons})).toEqual([
    'Vomit was logged 2 times, first at 06:05.',
  ]);
});

describe('an anomaly', () => {
  const anomaly = {
    type: 'freq_rise',
    onsetDay: parseDay('2027-03-28'),
    figures: {peesPerDay: 6, usualPeesPerDay: 2},
  };
  const heatmapDay = {shade: 'red', reasons: [{type: 'anomaly', anomaly}]};

  test('includes its figures on the paid tier', () => {
    expect(listSentences(heatmapDay)).toEqual([
      'Alert: Tabby is peeing more often. 6 pees a day logged since Mar 28, up from the usual 2.',
    ]);
  });

  test('has only its title on the free tier', () => {
    expect(listSentences(heatmapDay, false)).toEqual([
      'Alert: Tabby is peeing more often.',
    ]);
  });
});
