import {isPee} from '../entries';
import {countPeesByDay, listLoggedCounts} from '../peeCounts';
import {getEntryDay, getEpochDay} from '../time';
import {
  coversEachPeriod,
  RECENT_DAYS,
  RECENT_MS,
  sliceByTime,
  sliceByDays,
} from './timeWindows';

const BASELINE = {fromDaysAgo: 14, toDaysAgo: 1, minLoggedDays: 7};
const LAST_MONTH = {fromDaysAgo: 30, toDaysAgo: 1, minLoggedDays: 15};
const EARLIER_MONTHS = {fromDaysAgo: 179, toDaysAgo: 90, minLoggedDays: 30};

const RISE_PERCENT = 200;
const MIN_RISE_PEES_PER_DAY = 2;
const DROP_PERCENT = 50;
const GRADUAL_RISE_PERCENT = 140;

// A rate is `{peeCount, dayCount}`. Rates are compared by cross-multiplying
// integers, because a floating-point quotient can miss an exact threshold.

/** Negative, zero or positive as `rate` is below, at or above the percentage. */
const compareRates = (rate, baseline, percent) =>
  100 * rate.peeCount * baseline.dayCount -
  percent * baseline.peeCount * rate.dayCount;

const addPeesPerDay = ({peeCount, dayCount}, peesPerDay) => ({
  peeCount: peeCount + peesPerDay * dayCount,
  dayCount,
});

const isRise = (rate, baseline) =>
  compareRates(rate, baseline, RISE_PERCENT) >= 0 &&
  compareRates(rate, addPeesPerDay(baseline, MIN_RISE_PEES_PER_DAY), 100) >= 0;

const isDrop = (rate, baseline) =>
  baseline.peeCount > 0 && compareRates(rate, baseline, DROP_PERCENT) <= 0;

const isGradualRise = (rate, baseline) =>
  baseline.peeCount > 0 &&
  compareRates(rate, baseline, GRADUAL_RISE_PERCENT) >= 0;

/** The rate of `period`, counted back from `day`, or null for too few logs. */
const getRate = (peeCounts, day, period) => {
  const counts = listLoggedCounts(
    peeCounts,
    day - period.fromDaysAgo,
    day - period.toDaysAgo,
  );
  const peeCount = counts.reduce((total, count) => total + count, 0);
  return counts.length >= period.minLoggedDays
    ? {peeCount, dayCount: counts.length}
    : null;
};

const buildFigures = (rate, baseline) => ({
  peesPerDay: rate.peeCount / rate.dayCount,
  usualPeesPerDay: baseline.peeCount / baseline.dayCount,
});

const detectRecentChange = ({visits, now, utcOffsetMinutes}, isChange) => {
  const recentVisits = sliceByTime(visits, now - RECENT_MS);
  // After a change of offset, a recent visit can have an earlier date than the
  // window's start has now. Its day must stay out of the baseline.
  const firstDay = Math.min(
    getEpochDay(now - RECENT_MS, utcOffsetMinutes),
    ...new Set(recentVisits.map(getEntryDay)),
  );
  const comparedVisits = sliceByDays(visits, firstDay - BASELINE.fromDaysAgo);
  const peeCounts = countPeesByDay(comparedVisits);
  const baseline = getRate(peeCounts, firstDay, BASELINE);
  const rate = {
    peeCount: recentVisits.filter(isPee).length,
    dayCount: RECENT_DAYS,
  };
  if (!baseline || !isChange(rate, baseline)) {
    return null;
  }

  const isChangedDay = day =>
    day >= firstDay &&
    isChange({peeCount: peeCounts.get(day), dayCount: 1}, baseline);
  // 72 h span four dates, so it can be that no single date passes the threshold.
  const onset =
    comparedVisits.find(visit => isChangedDay(getEntryDay(visit))) ??
    recentVisits[0];
  return {onset, figures: buildFigures(rate, baseline)};
};

export const detectFrequencyRise = input => detectRecentChange(input, isRise);

export const detectFrequencyDrop = input => {
  const {visits, now} = input;
  return coversEachPeriod(sliceByTime(visits, now - RECENT_MS), now)
    ? detectRecentChange(input, isDrop)
    : null;
};

export const detectGradualRise = ({visits, now, utcOffsetMinutes}) => {
  const today = getEpochDay(now, utcOffsetMinutes);
  const [rate, baseline] = [LAST_MONTH, EARLIER_MONTHS].map(period => {
    const periodVisits = sliceByDays(
      visits,
      today - period.fromDaysAgo,
      today - period.toDaysAgo,
    );
    return getRate(countPeesByDay(periodVisits), today, period);
  });
  if (!rate || !baseline || !isGradualRise(rate, baseline)) {
    return null;
  }
  const firstDay = today - LAST_MONTH.fromDaysAgo;
  const onset = sliceByDays(visits, firstDay).find(
    visit => isPee(visit) && getEntryDay(visit) >= firstDay,
  );
  return {onset, figures: buildFigures(rate, baseline)};
};
