import {describeAnomaly} from '../../../src/utils/anomalies/describeAnomaly';
import {createFormatter} from '../../../src/utils/formatter';
import {parseDay} from '../../support/buildRecords';

const describeFigures = (type, figures, region) =>
  describeAnomaly(
    {type, figures, onsetDay: parseDay('2027-03-28')},
    'Tabby',
    createFormatter(
      {weightUnit: 'kg', decimalSeparator: '.', ...region},
      parseDay('2027-03-30'),
    ),
  );

test.each([
  [
    'freq_rise',
    {peesPerDay: 17 / 3, usualPeesPerDay: 2},
    'Tabby is peeing more often',
    '5.7 pees a day logged since Mar 28, up from the usual 2.',
  ],
  [
    'freq_drop',
    {peesPerDay: 1, usualPeesPerDay: 2.5},
    'Tabby is peeing less often',
    '1 pee a day logged since Mar 28, down from the usual 2.5.',
  ],
  [
    'gradual_rise',
    {peesPerDay: 3, usualPeesPerDay: 2},
    'Tabby is peeing more than a few months ago',
    '3 pees a day logged since Mar 28, up from 2 a day three to six months earlier.',
  ],
  [
    'no_pee',
    {elapsedHours: 26},
    'No pee logged for Tabby',
    'No pee logged in the 26 hours after the last one on Mar 28.',
  ],
  [
    'no_stool',
    {elapsedDays: 3},
    'No poop logged for Tabby',
    'No poop logged in the 3 days after the last one on Mar 28.',
  ],
  [
    'blood',
    {entryCount: 1, signs: ['black']},
    'Black color logged for Tabby',
    'Black color logged once, on Mar 28.',
  ],
  [
    'blood',
    {entryCount: 2, signs: ['blood', 'red']},
    'Blood and red color logged for Tabby',
    'Blood and red color logged in 2 entries since Mar 28.',
  ],
  [
    'repeated_vomit',
    {entryCount: 3},
    'Tabby is vomiting repeatedly',
    'Vomit logged 3 times since Mar 28.',
  ],
  [
    'weight_loss',
    {grams: 3990, highestGrams: 4200},
    'Tabby has lost weight',
    '3.99 kg logged, down 5% from 4.2 kg on Mar 28.',
  ],
  [
    'straining',
    {
      attemptCount: 2,
      lowPeeCount: 1,
      onset: {at: Date.parse('2027-03-28T21:00:00Z'), utcOffsetMinutes: 60},
    },
    'Tabby may be straining to pee',
    'Logged since Mar 28 at 10:00 PM: 2 tries with nothing coming out and 1 low-volume pee.',
  ],
])('it describes %s with %j', (type, figures, title, finding) => {
  expect(describeFigures(type, figures)).toEqual({title, finding});
});

test('the figures and the date follow the region', () => {
  const {finding} = describeFigures(
    'weight_loss',
    {grams: 3900, highestGrams: 4200},
    {weightUnit: 'lb', decimalSeparator: ',', isDayBeforeMonth: true},
  );

  expect(finding).toBe('8,6 lb logged, down 7,1% from 9,26 lb on 28 Mar.');
});
