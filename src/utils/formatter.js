import moment from 'moment';
import {t} from '../languages/i18n';
import {DAY_MS, MINUTE_MS} from './time';
import {GRAMS_PER_UNIT} from './weight';

// Everything is formatted in UTC after shifting by the stored offset, so the
// phone's current zone never moves a date.
const getDayMoment = day => moment.utc(day * DAY_MS);

/** Formats dates, times and numbers as `region` writes them. */
export const createFormatter = (region, today) => {
  const timePattern = region.uses24HourClock ? 'HH:mm' : 'h:mm A';
  const currentYear = getDayMoment(today).year();

  const formatDate = (day, monthToken, hasYear) => {
    const [pattern, yearSuffix] = region.isDayBeforeMonth
      ? [`D ${monthToken}`, ' YYYY']
      : [`${monthToken} D`, ', YYYY'];
    return getDayMoment(day).format(hasYear ? pattern + yearSuffix : pattern);
  };
  const isOtherYear = day => getDayMoment(day).year() !== currentYear;
  const formatDay = day => formatDate(day, 'MMM', isOtherYear(day));
  const formatRelativeDay = day => {
    if (day === today) {
      return t('common.today');
    }
    return day === today - 1 ? t('common.yesterday') : formatDay(day);
  };
  const formatNumber = (value, maxDecimals = 1) =>
    String(Number(value.toFixed(maxDecimals))).replace(
      '.',
      region.decimalSeparator,
    );
  const formatWeightNumber = grams =>
    formatNumber(grams / GRAMS_PER_UNIT[region.weightUnit], 2);

  return {
    formatDay,
    formatRelativeDay,
    formatDayWithYear: day => formatDate(day, 'MMM', true),
    formatLongDay: day => formatDate(day, 'MMMM', isOtherYear(day)),
    formatDayWithWeekday: day =>
      `${getDayMoment(day).format('dddd')}, ${formatDay(day)}`,
    formatTime: ({at, utcOffsetMinutes}) =>
      moment.utc(at + utcOffsetMinutes * MINUTE_MS).format(timePattern),
    formatNumber,
    formatWeightNumber,
    formatWeight: grams => `${formatWeightNumber(grams)} ${region.weightUnit}`,
  };
};
