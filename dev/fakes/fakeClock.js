const toTimestamp = time =>
  typeof time === 'string' ? Date.parse(time) : time;

const parseOffsetMinutes = text => {
  const [, sign, hours = 0, minutes = 0] = text.match(
    /GMT(?:([+-])(\d\d):(\d\d))?/,
  );
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
};

/** A clock that stands still. Times are ISO strings or epoch milliseconds. */
export const createFakeClock = initialTime => {
  let now = toTimestamp(initialTime);
  // null means UTC, which needs no Intl: the bare Hermes VM has none.
  let offsetFormat = null;
  return {
    getNow: () => now,
    getUtcOffsetMinutes: at =>
      offsetFormat === null ? 0 : parseOffsetMinutes(offsetFormat.format(at)),
    setNow: time => {
      now = toTimestamp(time);
    },
    advance: durationMs => {
      now += durationMs;
    },
    setTimeZone: timeZone => {
      offsetFormat = new Intl.DateTimeFormat('en-US', {
        timeZone,
        timeZoneName: 'longOffset',
      });
    },
  };
};
