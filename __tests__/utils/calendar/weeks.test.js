import {listWeekdays, splitIntoWeeks} from '../../../src/utils/calendar/weeks';
import {parseDay} from '../../support/buildRecords';

const saturday = {day: parseDay('2027-03-06')};
const sunday = {day: parseDay('2027-03-07')};

test('Sunday starts a new row when firstWeekday is 0', () => {
  expect(splitIntoWeeks([saturday, sunday], 0)).toEqual([
    [null, null, null, null, null, null, saturday],
    [sunday, null, null, null, null, null, null],
  ]);
});

test('Sunday ends the row when firstWeekday is 1', () => {
  expect(splitIntoWeeks([saturday, sunday], 1)).toEqual([
    [null, null, null, null, null, saturday, sunday],
  ]);
});

test('weekdays wrap around after Saturday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
