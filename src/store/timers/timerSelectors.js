import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {isPee, isPeeOrPoop, isPoop} from '../../utils/entries';
import {chooseTiles, getTimerState, isOverdue} from '../../utils/timer';
import {selectActiveCats} from '../cats/catsSlice';
import {selectSoleWritableCat} from '../entitlement/tierSelectors';
import {findLatestEntry, selectAllPartitions} from '../entries/entrySelectors';
import {selectNow} from '../runtime/runtimeSlice';
import {selectTileCatIds} from '../settings/settingsSlice';
import {selectIsHistoryLoaded} from '../storage/storageSlice';
import {selectImportingCatIds} from '../sync/selectImportingCatIds';

// Unbounded, these caches would keep a result for every value of `now`.
const CACHE_OPTIONS = {maxSize: 100};

const buildTimer = weakMapMemoize((catPartitions, now) => {
  const findLastTime = predicate =>
    findLatestEntry(catPartitions, predicate, now)?.at ?? null;
  const lastVisitAt = findLastTime(isPeeOrPoop);
  return {
    ...getTimerState(lastVisitAt, now),
    lastVisitAt,
    lastPeeAt: findLastTime(isPee),
    lastPoopAt: findLastTime(isPoop),
  };
}, CACHE_OPTIONS);

/** One timer for each active cat. A read-only cat's timer is never red. */
export const selectTimers = createSelector(
  [
    selectActiveCats,
    selectAllPartitions,
    selectSoleWritableCat,
    selectImportingCatIds,
    selectIsHistoryLoaded,
    selectNow,
  ],
  (
    cats,
    partitionsByCat,
    soleWritableCat,
    importingIds,
    isHistoryLoaded,
    now,
  ) =>
    cats.map(cat => {
      const timer = buildTimer(partitionsByCat[cat.id], now);
      const isLoading = importingIds.includes(cat.id)
        ? timer.status !== 'normal'
        : timer.status === 'empty' && !isHistoryLoaded;
      const isReadOnly = soleWritableCat !== null && soleWritableCat !== cat;
      const canWarn = !isReadOnly && !isLoading;
      const isRed = canWarn && timer.status === 'overdue';
      const isPeeOverdue = canWarn && isOverdue(timer.lastPeeAt, now);
      return {...timer, cat, isLoading, isReadOnly, isRed, isPeeOverdue};
    }),
  {memoizeOptions: CACHE_OPTIONS},
);

export const selectTileTimers = createSelector(
  [selectTimers, selectTileCatIds],
  chooseTiles,
);

export const selectHasHiddenRedTimer = state =>
  selectTimers(state).some(
    timer => timer.isRed && !selectTileTimers(state).includes(timer),
  );
