import {getTimeZone} from 'react-native-localize';
import {createClock} from '../../src/services/clock';

jest.mock('react-native-localize', () => ({getTimeZone: jest.fn()}));

// As on a phone, a format keeps the zone that was current at its creation, and
// Date stays in the zone of the app's start (here UTC).
const {DateTimeFormat} = Intl;
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation(
    (locale, options) =>
      new DateTimeFormat(locale, {...options, timeZone: getTimeZone()}),
  );

test.each([
  ['UTC', '2027-03-30T00:00:59.999Z', 0],
  ['America/New_York', '2027-03-14T06:59:59.999Z', -300],
  ['America/New_York', '2027-03-14T07:00:00.000Z', -240],
  ['America/St_Johns', '2027-01-01T00:00:00.000Z', -210],
  ['Asia/Kathmandu', '2027-03-30T18:15:00.000Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T12:00:00.000Z', 840],
])('the offset of %s at %s is %i minutes', (timeZone, time, expected) => {
  getTimeZone.mockReturnValue(timeZone);

  expect(createClock().getUtcOffsetMinutes(Date.parse(time))).toBe(expected);
});

test('the offset follows a change of zone without a restart', () => {
  const at = Date.parse('2027-01-15T12:00:00Z');
  const clock = createClock();
  getTimeZone.mockReturnValue('Europe/Berlin');
  expect(clock.getUtcOffsetMinutes(at)).toBe(60);

  getTimeZone.mockReturnValue('Asia/Tokyo');

  expect(clock.getUtcOffsetMinutes(at)).toBe(540);
});
