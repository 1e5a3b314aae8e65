import {createFakeClock} from '../../dev/fakes/fakeClock';
import {
  getEntryDay,
  getNoonTime,
  resolvePickedTime,
} from '../../src/utils/time';
import {parseDay} from '../support/buildRecords';

const createOffsetGetter = timeZone => {
  const clock = createFakeClock(0);
  clock.setTimeZone(timeZone);
  return clock.getUtcOffsetMinutes;
};
const getNewYorkOffset = createOffsetGetter('America/New_York');

test.each([
  ['2027-03-30T23:59:59.999-04:00', -240, '2027-03-30'],
  ['2027-03-31T00:00:00-04:00', -240, '2027-03-31'],
  ['2027-04-01T00:00:00+05:45', 345, '2027-04-01'],
  ['1969-12-31T23:00:00Z', 0, '1969-12-31'],
])(
  'an entry at %s with offset %d belongs to %s',
  (time, utcOffsetMinutes, date) => {
    expect(getEntryDay({at: Date.parse(time), utcOffsetMinutes})).toBe(
      parseDay(date),
    );
  },
);

test('backdating across daylight saving keeps the clock time that was picked', () => {
  const current = {
    at: Date.parse('2027-03-15T09:00:00-04:00'),
    utcOffsetMinutes: -240,
  };
  const pickedAt = Date.parse('2027-03-13T00:30:00-04:00');

  expect(resolvePickedTime(pickedAt, current, getNewYorkOffset)).toEqual({
    at: Date.parse('2027-03-13T00:30:00-05:00'),
    utcOffsetMinutes: -300,
  });
});

test('editing an entry that was logged in another zone keeps its offset', () => {
  const current = {
    at: Date.parse('2027-03-15T09:00:00+09:00'),
    utcOffsetMinutes: 540,
  };
  const pickedAt = Date.parse('2027-03-15T08:00:00+09:00');

  expect(resolvePickedTime(pickedAt, current, getNewYorkOffset)).toEqual({
    at: pickedAt,
    utcOffsetMinutes: 540,
  });
});

test.each([
  ['America/New_York', '2027-03-14', '2027-03-14T12:00:00-04:00'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-03T12:00:00+13:00'],
])('noon in %s on %s is %s', (timeZone, date, expectedTime) => {
  const {at} = getNoonTime(parseDay(date), createOffsetGetter(timeZone));

  expect(at).toBe(Date.parse(expectedTime));
});
