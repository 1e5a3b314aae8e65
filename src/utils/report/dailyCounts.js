import {getMean, listLoggedCounts} from '../peeCounts';
import {listDays} from '../time';
import {countDays} from './dateRange';

// `peeCounts` is the result of countPeesByDay: its keys are the logged days.

export const COMPARISON_DAY_COUNT = 30;

const MAX_BAR_COUNT = 124;
const PERIOD_DAY_COUNTS = [1, 7, 30];

const getMeanOrNull = counts => (counts.length > 0 ? getMean(counts) : null);

const choosePeriodDayCount = range => {
  const minDayCount = Math.ceil(countDays(range) / MAX_BAR_COUNT);
  return PERIOD_DAY_COUNTS.find(count => count >= minDayCount) ?? minDayCount;
};

/**
 * Pees per logged day in `range` and in the 30 days before it, and the chart's
 * `bars`, each `{day, peeCount}` for `periodDayCount` days from `day`. A figure
 * with no logged day behind it is null.
 */
export const summarizePees = (peeCounts, range, today) => {
  const {firstDay, lastDay} = range;
  // Today is unfinished, so its count would lower every mean.
  const lastFinishedDay = Math.min(lastDay, today - 1);
  const getPeriodMean = (day, dayCount) =>
    getMeanOrNull(
      listLoggedCounts(
        peeCounts,
        day,
        Math.min(day + dayCount - 1, lastFinishedDay),
      ),
    );
  const periodDayCount = choosePeriodDayCount(range);
  const buildBar = (_, index) => {
    const day = firstDay + index * periodDayCount;
    const peeCount =
      periodDayCount === 1
        ? (peeCounts.get(day) ?? null)
        : getPeriodMean(day, periodDayCount);
    return {day, peeCount};
  };
  // A period that holds only today has no mean, and would be drawn as unlogged.
  const lastChartedDay = periodDayCount === 1 ? lastDay : lastFinishedDay;
  const barCount = Math.ceil(
    countDays({firstDay, lastDay: lastChartedDay}) / periodDayCount,
  );
  const previousCounts = listLoggedCounts(
    peeCounts,
    firstDay - COMPARISON_DAY_COUNT,
    firstDay - 1,
  );

  return {
    mean: getPeriodMean(firstDay, countDays(range)),
    todayCount: lastDay === today ? (peeCounts.get(today) ?? null) : null,
    previousMean: getMeanOrNull(previousCounts),
    previousLoggedDayCount: previousCounts.length,
    periodDayCount,
    bars: Array.from({length: barCount}, buildBar),
  };
};

/** The number of logged days in `range`, and each run of unlogged days. */
export const summarizeCoverage = (peeCounts, range) => {
  const unloggedDays = listDays(range.firstDay, range.lastDay).filter(
    day => !peeCounts.has(day),
  );
  const gaps = [];
  for (const day of unloggedDays) {
    const latestGap = gaps[gaps.length - 1];
    if (latestGap?.lastDay === day - 1) {
      latestGap.lastDay = day;
    } else {
      gaps.push({firstDay: day, lastDay: day});
    }
  }
  return {loggedDayCount: countDays(range) - unloggedDays.length, gaps};
};
