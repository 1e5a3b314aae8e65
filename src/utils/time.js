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

export const getYear = day => new Date(day * DAY_MS).getUTCFullYear();

/**
 * Returns the `{at, utcOffsetMinutes}` for a time that a picker showed, and
 * returned as `pickedAt`, at the offset of `current`. The clock time that the
 * user chose is kept. `getUtcOffsetMinutes(at)` describes the phone's zone.
 */
export const resolvePickedTime = (pickedAt, current, getUtcOffsetMinutes) => {
  const isFromOtherZone =
    getUtcOffsetMinutes(current.at) !== current.utcOffsetMinutes;
  // In the phone's own zone, daylight saving may differ at the new time.
  const utcOffsetMinutes = isFromOtherZone
    ? current.utcOffsetMinutes
    : getUtcOffsetMinutes(pickedAt);
  const shiftMinutes = current.utcOffsetMinutes - utcOffsetMinutes;
  return {at: pickedAt + shiftMinutes * MINUTE_MS, utcOffsetMinutes};
};

/** The `{at, utcOffsetMinutes}` of noon on epoch `day` in the phone's zone. */
export const getNoonTime = (day, getUtcOffsetMinutes) => {
  const utcNoon = day * DAY_MS + 12 * HOUR_MS;
  const approximateAt = utcNoon - getUtcOffsetMinutes(utcNoon) * MINUTE_MS;
  const utcOffsetMinutes = getUtcOffsetMinutes(approximateAt);
  return {at: utcNoon - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes};
};

export const formatUtcOffset = utcOffsetMinutes => {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const duration = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS);
  return `UTC${sign}${duration.toISOString().slice(11, 16)}`;
};
