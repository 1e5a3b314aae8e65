export const WEEK_DAYS = 7;

// Weekdays count from 0 for Sunday. Epoch day 0 was a Thursday.
const EPOCH_WEEKDAY = 4;

const wrapWeekday = value => ((value % WEEK_DAYS) + WEEK_DAYS) % WEEK_DAYS;

export const listWeekdays = firstWeekday =>
  Array.from({length: WEEK_DAYS}, (_, index) =>
    wrapWeekday(firstWeekday + index),
  );

/** Splits consecutive `days`, each `{day}`, into rows of 7 padded with null. */
export const splitIntoWeeks = (days, firstWeekday) => {
  const paddingCount = wrapWeekday(days[0].day + EPOCH_WEEKDAY - firstWeekday);
  const rowCount = Math.ceil((paddingCount + days.length) / WEEK_DAYS);
  return Array.from({length: rowCount}, (_row, rowIndex) =>
    Array.from(
      {length: WEEK_DAYS},
      (_column, columnIndex) =>
        days[rowIndex * WEEK_DAYS + columnIndex - paddingCount] ?? null,
    ),
  );
};
