import {isVisit} from '../entries';
import {groupBy} from '../groupBy';
import {countPeesByDay, listLoggedCounts} from '../peeCounts';
import {SYMPTOM_PREDICATES} from '../symptoms';
import {getEntryDay, listDays} from '../time';

export const USUAL_WINDOW_DAYS = 14;

const MIN_USUAL_LOGGED_DAYS = 3;
const UNUSUAL_COUNT_RATIO = 0.5;
const SYMPTOM_SHADES = {
  blood: 'red',
  attempt: 'red',
  red: 'red',
  black: 'red',
  vomit: 'amber',
  diarrhea: 'amber',
  constipation: 'amber',
};

const getMedian = values => {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
};

const listSymptomReasons = visits =>
  Object.entries(SYMPTOM_SHADES)
    .map(([symptom, shade]) => ({
      type: 'symptom',
      shade,
      symptom,
      visits: visits.filter(SYMPTOM_PREDICATES[symptom]),
    }))
    .filter(reason => reason.visits.length > 0);

const listPeeReasons = ({
  peeCount,
  usualPeeCount,
  hasEarlierLogs,
  isFinished,
}) => {
  if (peeCount === 0) {
    return isFinished && hasEarlierLogs ? [{type: 'noPee', shade: 'red'}] : [];
  }
  if (peeCount === null || usualPeeCount === null) {
    return [];
  }
  const threshold = usualPeeCount * UNUSUAL_COUNT_RATIO;
  const isHigh = peeCount >= usualPeeCount + threshold;
  const isLow = isFinished && peeCount <= usualPeeCount - threshold;
  return isHigh || isLow
    ? [{type: 'peeCount', shade: 'amber', peeCount, usualPeeCount}]
    : [];
};

const getLoggedDayShade = reasons => {
  if (reasons.some(reason => reason.shade === 'red')) {
    return 'red';
  }
  return reasons.length > 0 ? 'amber' : 'green';
};

/**
 * Returns `{day, shade, reasons, peeCount, usualPeeCount}` for each epoch day
 * from `firstDay` to `lastDay`. `entries` are one cat's, and must start
 * USUAL_WINDOW_DAYS before `firstDay`. A day without a visit is 'blank' with a
 * null `peeCount`, even when `reasons` holds an anomaly.
 */
export const buildHeatmap = ({
  entries,
  anomalies,
  firstDay,
  lastDay,
  today,
}) => {
  const visits = entries.filter(isVisit);
  const visitsByDay = groupBy(visits, getEntryDay);
  const peeCounts = countPeesByDay(visits);
  const anomalyReasons = anomalies
    .filter(
      ({detectedDay}) => detectedDay >= firstDay && detectedDay <= lastDay,
    )
    .map(anomaly => ({type: 'anomaly', shade: 'red', anomaly}));

  return listDays(firstDay, lastDay).map(day => {
    const peeCount = peeCounts.get(day) ?? null;
    const earlierCounts = listLoggedCounts(
      peeCounts,
      day - USUAL_WINDOW_DAYS,
      day - 1,
    );
    const usualPeeCount =
      earlierCounts.length >= MIN_USUAL_LOGGED_DAYS
        ? getMedian(earlierCounts)
        : null;
    const reasons = [
      ...listSymptomReasons(visitsByDay.get(day) ?? []),
      ...listPeeReasons({
        peeCount,
        usualPeeCount,
        hasEarlierLogs: earlierCounts.length > 0,
        isFinished: day < today,
      }),
      ...anomalyReasons.filter(({anomaly}) => anomaly.detectedDay === day),
    ];
    const shade = peeCount === null ? 'blank' : getLoggedDayShade(reasons);
    return {day, shade, reasons, peeCount, usualPeeCount};
  });
};
