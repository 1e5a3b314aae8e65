export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A calendar date is an "epoch day": the count of days since 1970-01-01.
// It has no time zone, so adding 1 is always the next date.
export const getEpochDay = (at, utcOffsetMinutes) =>
  Math.floor((at + utcOffsetMinutes * MINUTE_MS) / DAY_MS);

/** The date on which `entry` was logged, in the zone where it was logged. */
export const getEntryDay = entry =>
  getEpochDay(entry.at, entry.utcOffsetMinutes);

/** Every epoch day from `firstDay` to `lastDay`, inclusive. */
export const listDays = (firstDay, lastDay) =>
  Array.from({length: lastDay - firstDay + 1}, (_, index) => firstDay + index);
