import {t} from '../../languages/i18n';
import {getEntryDay} from '../time';
import {COMPARISON_DAY_COUNT} from './dailyCounts';
import {countDays} from './dateRange';

const UNKNOWN_VALUE = '–';

const describePees = ({pees}, {formatNumber}) => {
  const {mean, todayCount, previousMean} = pees;
  const isTodayOnly = mean === null && todayCount !== null;
  const value = mean ?? todayCount;
  const count = COMPARISON_DAY_COUNT;
  return {
    label: t(isTodayOnly ? 'report.pees.todayTitle' : 'report.pees.title'),
    value: value === null ? UNKNOWN_VALUE : formatNumber(value),
    detail:
      previousMean === null
        ? t('report.pees.noPrevious', {count})
        : t('report.pees.previous', {count, mean: formatNumber(previousMean)}),
  };
};

const describePoops = ({poops}, {formatDay}) => ({
  label: t('report.poops.title'),
  value: poops ? String(poops.count) : UNKNOWN_VALUE,
  detail: poops
    ? t('report.poops.last', {date: formatDay(poops.lastDay)})
    : t('report.none'),
});

const describeWeight = ({weights}, {formatDay, formatWeight}) => {
  const latest = weights[weights.length - 1];
  return {
    label: t('entry.weight'),
    value: latest ? formatWeight(latest.grams) : UNKNOWN_VALUE,
    detail: latest
      ? t('report.weight.measured', {date: formatDay(getEntryDay(latest))})
      : t('report.none'),
  };
};

const describeCoverage = ({coverage: {loggedDayCount, gaps}, range}) => ({
  label: t('report.coverage.title'),
  value: t('report.coverage.value', {
    loggedDayCount,
    dayCount: countDays(range),
  }),
  detail: t('report.coverage.gapCount', {count: gaps.length}),
});

/** The four figures at the top of the report, as `{label, value, detail}`. */
export const describeFigures = (report, formatter) => [
  describePees(report, formatter),
  describePoops(report, formatter),
  describeWeight(report, formatter),
  describeCoverage(report),
];
