import {createFormatter} from '../../src/utils/formatter';
import {parseDay} from '../support/buildRecords';

const today = parseDay('2027-03-30');
const formatters = {
  American: createFormatter(
    {
      uses24HourClock: false,
      isDayBeforeMonth: false,
      weightUnit: 'lb',
      decimalSeparator: '.',
    },
    today,
  ),
  German: createFormatter(
    {
      uses24HourClock: true,
      isDayBeforeMonth: true,
      weightUnit: 'kg',
      decimalSeparator: ',',
    },
    today,
  ),
};

test.each([
  ['American', '6:42 PM'],
  ['German', '18:42'],
])(
  'the %s time is the clock time where the entry was logged: %s',
  (region, expected) => {
    const time = {
      at: Date.parse('2027-03-30T18:42:00+09:00'),
      utcOffsetMinutes: 540,
    };

    expect(formatters[region].formatTime(time)).toBe(expected);
  },
);

test.each([
  ['American', '2027-03-30', 'Today'],
  ['American', '2027-03-29', 'Yesterday'],
  ['American', '2027-03-05', 'Mar 5'],
  ['American', '2026-12-31', 'Dec 31, 2026'],
  ['German', '2027-03-05', '5 Mar'],
  ['German', '2026-12-31', '31 Dec 2026'],
])('the %s date for %s is %s', (region, date, expected) => {
  expect(formatters[region].formatRelativeDay(parseDay(date))).toBe(expected);
});

test.each([
  ['American', '9.26 lb'],
  ['German', '4,2 kg'],
])('the %s weight for 4,200 grams is %s', (region, expected) => {
  expect(formatters[region].formatWeight(4200)).toBe(expected);
});
