/** `formatter` with the year in every date, since a report is kept for years. */
export const createReportFormatter = formatter => {
  const formatDay = formatter.formatDayWithYear;
  return {
    ...formatter,
    formatDay,
    formatDayRange: ({firstDay, lastDay}) =>
      firstDay === lastDay
        ? formatDay(firstDay)
        : `${formatDay(firstDay)} – ${formatDay(lastDay)}`,
  };
};
