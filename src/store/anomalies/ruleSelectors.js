import {weakMapMemoize} from '@reduxjs/toolkit';
import {WEIGHT_WINDOW_MS} from '../../utils/anomalies/weightRule';
import {listDecidableTypes, listFindings} from '../../utils/anomalyRules';
import {isVisit, isWeight, MAX_FUTURE_MS} from '../../utils/entries';
import {
  getMonth,
  getMonthEnd,
  listPartitionsBetween,
} from '../../utils/partitions';
import {DAY_MS} from '../../utils/time';
import {selectCat} from '../cats/catsSlice';
import {selectIsPaid} from '../entitlement/tierSelectors';
import {selectCatPartitions} from '../entries/entrySelectors';
import {parseRowKey} from '../storage/entryRows';
import {
  selectUnloadedKeys,
  selectUnreadableKeys,
} from '../storage/storageSlice';
import {selectImportingCatIds} from '../sync/selectImportingCatIds';

// Cached by partition, so that a tap filters only the month that it changed.
const splitPartition = weakMapMemoize(partition => {
  const entries = partition.filter(entry => !entry.deleted);
  return {visits: entries.filter(isVisit), weights: entries.filter(isWeight)};
});

const joinPartitions = weakMapMemoize(
  (catPartitions, firstMonth, lastMonth) => {
    const months = listPartitionsBetween(
      catPartitions,
      firstMonth,
      lastMonth,
    ).map(partition => splitPartition(partition));
    return {
      visits: [].concat(...months.map(month => month.visits)),
      weights: [].concat(...months.map(month => month.weights)),
    };
  },
);

/** The cat's findings of `types` at `time`, a `{now, utcOffsetMinutes}`. */
export const selectFindingsAt = (state, catId, types, time) => {
  const entries = joinPartitions(
    selectCatPartitions(state, catId),
    getMonth(time.now - WEIGHT_WINDOW_MS),
    getMonth(time.now + MAX_FUTURE_MS),
  );
  return listFindings({...entries, ...time}, types);
};

/** The `evaluateRule` that utils/anomalies/episodes.js describes. */
export const createRuleEvaluator = (state, catId) => (type, time) =>
  selectFindingsAt(state, catId, [type], time)[0];

/** For how many days before `now` all of the cat's entries are in memory. */
const selectLoadedDayCount = (state, catId, now) => {
  if (selectImportingCatIds(state).includes(catId)) {
    return 0;
  }
  const isCatRow = rowKey => parseRowKey(rowKey).catKey === catId;
  const missingKeys = [
    selectUnloadedKeys(state).find(isCatRow),
    ...selectUnreadableKeys(state).filter(isCatRow),
  ].filter(Boolean);
  const monthEndTimes = missingKeys.map(rowKey =>
    getMonthEnd(parseRowKey(rowKey).month),
  );
  return Math.max(0, now - Math.max(...monthEndTimes)) / DAY_MS;
};

/** Whether every entry on which `anomaly` can depend is in memory. */
export const selectCanRecheck = (state, {catId, detectedAt}) =>
  selectLoadedDayCount(state, catId, detectedAt) * DAY_MS >= WEIGHT_WINDOW_MS;

/** The types of the rules that run for the cat at `now`. */
export const selectRuleTypes = (state, catId, now) => {
  if (selectCat(state, catId).archived) {
    return [];
  }
  return selectIsPaid(state)
    ? listDecidableTypes(selectLoadedDayCount(state, catId, now))
    : ['straining'];
};
