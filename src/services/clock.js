import {getTimeZone} from 'react-native-localize';
import {MINUTE_MS} from '../utils/time';

// With no `timeZone` option, a new format reads the system's current zone.
// Passing the name would throw for Android zones such as "GMT+08:00".
const createWallClockFormat = () =>
  new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

// Hermes caches the zone that `Date` uses until the app restarts, so offsets
// come from Intl, which the phone's own libraries implement.
export const createClock = () => {
  let cache = {timeZone: null};

  const getWallClockFormat = () => {
    const timeZone = getTimeZone();
    if (timeZone !== cache.timeZone) {
      cache = {timeZone, format: createWallClockFormat()};
    }
    return cache.format;
  };

  return {
    getNow: () => Date.now(),
    getUtcOffsetMinutes: at => {
      const text = getWallClockFormat().format(at);
      const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
      const wallClock = Date.UTC(year, month - 1, day, hour, minute);
      return wallClock / MINUTE_MS - Math.floor(at / MINUTE_MS);
    },
  };
};
