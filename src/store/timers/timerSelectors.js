import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {isPee, isPeeOrPoop, isPoop} from '../../utils/entries';
import {chooseTiles, getTimerState} from '../../utils/timer';
import {selectActiveCats} from '../cats/catsSlice';
import {selectSoleWritableCat} from '../entitlement/tierSelectors';
import {findLatestEntry, selectAllPartitions} from '../entries/entrySelectors';
import {selectNow} from '../runtime/runtimeSlice';
import {selectTileCatIds} from '../settings/settingsSlice';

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
});

/** One timer for each active cat. A read-only cat's timer is never red. */
export const selectTimers = createSelector(
  [selectActiveCats, selectAllPartitions, selectSoleWritableCat, selectNow],
  (cats, partitionsByCat, soleWritableCat, now) =>
    cats.map(cat => {
      const timer = buildTimer(partitionsByCat[cat.id], now);
      const isReadOnly = soleWritableCat !== null && soleWritableCat !== cat;
      const isRed = timer.status === 'overdue' && !isReadOnly;
      return {...timer, cat, isReadOnly, isRed};
    }),
);

export const selectTileTimers = createSelector(
  [selectTimers, selectTileCatIds],
  chooseTiles,
);

export const selectHasHiddenRedTimer = state =>
  selectTimers(state).some(
    timer => timer.isRed && !selectTileTimers(state).includes(timer),
  );
