import {createSelector} from '@reduxjs/toolkit';
import {buildHeatmap, USUAL_WINDOW_DAYS} from '../../utils/calendar/heatmap';
import {isWeight} from '../../utils/entries';
import {getMonth} from '../../utils/partitions';
import {DAY_MS, getEntryDay} from '../../utils/time';
import {selectCatAnomalies} from '../anomalies/anomaliesSlice';
import {
  selectFirstVisibleDay,
  selectIsPaid,
} from '../entitlement/tierSelectors';
import {selectEntriesForDays} from '../entries/entrySelectors';
import {selectIsImporting, selectToday} from '../runtime/runtimeSlice';
import {parseRowKey} from '../storage/entryRows';
import {
  selectIsHistoryLoaded,
  selectUnloadedKeys,
} from '../storage/storageSlice';

// Each selector reads a fixed range of days, however long the history is.
// `pageIndex` 0 is the page that holds today, and higher pages are older.

const PAGE_DAYS = 30;
const WEIGHT_TREND_DAYS = 180;
// UTC offsets span 26 hours, so another zone's date is at most 2 days ahead.
const MAX_DAYS_AHEAD = 2;

const selectIsLoadedSince = (state, firstDay) => {
  if (selectIsImporting(state)) {
    return false;
  }
  if (selectIsHistoryLoaded(state)) {
    return true;
  }
  // Months are in UTC, where an entry of firstDay can fall on the day before.
  const firstMonth = getMonth((firstDay - 1) * DAY_MS);
  return selectUnloadedKeys(state).every(
    rowKey => parseRowKey(rowKey).month < firstMonth,
  );
};

const selectHeatmap = createSelector(
  [
    (state, catId, firstDay, lastDay) =>
      selectEntriesForDays(state, catId, firstDay - USUAL_WINDOW_DAYS, lastDay),
    (state, catId) => selectCatAnomalies(state, catId),
    (state, catId, firstDay) => firstDay,
    (state, catId, firstDay, lastDay) => lastDay,
    selectToday,
    (state, catId, firstDay) =>
      selectIsLoadedSince(state, firstDay - USUAL_WINDOW_DAYS),
  ],
  (entries, anomalies, firstDay, lastDay, today, isLoaded) =>
    isLoaded
      ? buildHeatmap({entries, anomalies, firstDay, lastDay, today})
      : null,
);

const selectIsLatestPage = (state, catId, pageIndex) =>
  pageIndex === 0 || !selectIsPaid(state);

const selectPageFirstDay = (state, catId, pageIndex) => {
  const pageCount = selectIsPaid(state) ? pageIndex + 1 : 1;
  return selectToday(state) - pageCount * PAGE_DAYS + 1;
};

// The latest page extends past today to reach entries logged further east.
const selectPageLastDay = (state, catId, pageIndex) => {
  const today = selectToday(state);
  if (!selectIsLatestPage(state, catId, pageIndex)) {
    return today - pageIndex * PAGE_DAYS;
  }
  const laterEntries = [catId, null].flatMap(id =>
    selectEntriesForDays(state, id, today + 1, today + MAX_DAYS_AHEAD),
  );
  return laterEntries.reduce(
    (lastDay, entry) => Math.max(lastDay, getEntryDay(entry)),
    today,
  );
};

/**
 * `(state, catId, pageIndex)` gives `{firstDay, lastDay, isLatest, days}`, with
 * `days` null while its months load. The free tier always gets the latest page.
 */
export const selectCalendarPage = createSelector(
  [
    selectPageFirstDay,
    selectPageLastDay,
    selectIsLatestPage,
    (state, catId, pageIndex) =>
      selectHeatmap(
        state,
        catId,
        selectPageFirstDay(state, catId, pageIndex),
        selectPageLastDay(state, catId, pageIndex),
      ),
  ],
  (firstDay, lastDay, isLatest, days) => ({firstDay, lastDay, isLatest, days}),
);

const selectTrendFirstDay = (state, catId, pageIndex) =>
  selectFirstVisibleDay(state) ??
  selectPageLastDay(state, catId, pageIndex) - WEIGHT_TREND_DAYS + 1;

/**
 * `(state, catId, pageIndex)` gives `{firstDay, weights}` up to the end of the
 * page, in time order, or null while those months load.
 */
export const selectWeightTrend = createSelector(
  [
    selectTrendFirstDay,
    (state, catId, pageIndex) =>
      selectEntriesForDays(
        state,
        catId,
        selectTrendFirstDay(state, catId, pageIndex),
        selectPageLastDay(state, catId, pageIndex),
      ),
    (state, catId, pageIndex) =>
      selectIsLoadedSince(state, selectTrendFirstDay(state, catId, pageIndex)),
  ],
  (firstDay, entries, isLoaded) =>
    isLoaded ? {firstDay, weights: entries.filter(isWeight)} : null,
);

/**
 * `(state, catId, day)` gives `{heatmapDay, entries, unknownCatEntries}`, or
 * null when the tier hides `day`. `heatmapDay` is null while its months load.
 */
export const selectDayDetail = createSelector(
  [
    (state, catId, day) => day >= (selectFirstVisibleDay(state) ?? -Infinity),
    (state, catId, day) => selectHeatmap(state, catId, day, day)?.[0] ?? null,
    (state, catId, day) => selectEntriesForDays(state, catId, day, day),
    (state, catId, day) => selectEntriesForDays(state, null, day, day),
  ],
  (isVisible, heatmapDay, entries, unknownCatEntries) =>
    isVisible ? {heatmapDay, entries, unknownCatEntries} : null,
);
