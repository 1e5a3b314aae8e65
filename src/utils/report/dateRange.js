// A range is `{firstDay, lastDay}` in epoch days, inclusive.

export const countDays = ({firstDay, lastDay}) => lastDay - firstDay + 1;

export const getRecentRange = (today, dayCount) => ({
  firstDay: today - (dayCount - 1),
  lastDay: today,
});

/** Returns 'reversed', 'future', or null for a valid range. */
export const findRangeError = ({firstDay, lastDay}, today) => {
  if (firstDay > lastDay) {
    return 'reversed';
  }
  return lastDay > today ? 'future' : null;
};
