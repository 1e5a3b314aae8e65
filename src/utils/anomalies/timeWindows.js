import {DAY_MS} from '../time';

// Every list of entries here is in time order.

export const RECENT_DAYS = 3;
export const RECENT_MS = RECENT_DAYS * DAY_MS;

// A binary search, so that a rule about 3 days does not pass over 180.
const findIndexAfter = (entries, at) => {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (entries[middle].at > at) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

/** The entries with `afterAt < at <= untilAt`. */
export const sliceByTime = (entries, afterAt, untilAt = Infinity) =>
  entries.slice(
    findIndexAfter(entries, afterAt),
    findIndexAfter(entries, untilAt),
  );

/** Every entry dated `firstDay` to `lastDay` in any zone, and a few around them. */
export const sliceByDays = (entries, firstDay, lastDay = Infinity) =>
  sliceByTime(entries, (firstDay - 1) * DAY_MS, (lastDay + 2) * DAY_MS);

/** Whether each 24 h period of the last 72 h has one of `recentVisits`. */
export const coversEachPeriod = (recentVisits, now) => {
  // An entry slightly in the future belongs to the latest period.
  const periodIndexes = recentVisits.map(({at}) =>
    Math.max(0, Math.floor((now - at) / DAY_MS)),
  );
  return new Set(periodIndexes).size === RECENT_DAYS;
};
