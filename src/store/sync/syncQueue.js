import {createSelector} from '@reduxjs/toolkit';
import {
  getCatKey,
  getPartitionKey,
  parsePartitionKey,
} from '../../utils/partitions';
import {selectHouseholdId} from '../account/accountSlice';
import {selectAllCats, selectCat} from '../cats/catsSlice';
import {
  selectAllPartitions,
  selectCatPartitions,
  selectPartition,
} from '../entries/entrySelectors';
import {parseRowKey} from '../storage/entryRows';
import {
  selectUnloadedKeys,
  selectUnreadableKeys,
} from '../storage/storageSlice';
import {
  partitionExpanded,
  partitionsQueued,
  recordsQueued,
  selectQueuedIds,
  selectQueuedPartitionKeys,
} from './syncSlice';

// 500 records with the longest notes stay under the server's 2 MB limit.
const UPLOAD_BATCH_SIZE = 500;

/** In a household, the entries of shared cats and of an unknown cat sync. */
export const selectIsCatShared = (state, catId) =>
  catId === null
    ? selectHouseholdId(state) !== null
    : Boolean(selectCat(state, catId)?.householdId);

export const selectWaitingChangeCount = createSelector(
  [selectQueuedIds, selectQueuedPartitionKeys, selectAllPartitions],
  (queuedIds, partitionKeys, partitionsByCat) =>
    partitionKeys
      .map(parsePartitionKey)
      .map(({catKey, month}) => partitionsByCat[catKey]?.[month]?.length ?? 0)
      .reduce((total, entryCount) => total + entryCount, queuedIds.length),
);

const selectStoredPartitionKeys = (state, catId) => {
  const catKey = getCatKey(catId);
  const loadedKeys = Object.keys(selectCatPartitions(state, catId)).map(
    month => `${catKey}/${month}`,
  );
  const otherKeys = [
    ...selectUnloadedKeys(state),
    ...selectUnreadableKeys(state),
  ]
    .map(parseRowKey)
    .filter(row => row.catKey === catKey)
    .map(row => row.partitionKey);
  return [...loadedKeys, ...otherKeys];
};

// An unknown cat's entries from outside the household may be about a private
// cat, so they are sent only once the phone has none.
const selectHasPrivateCat = state =>
  selectAllCats(state).some(cat => !cat.householdId);

/** Queues those of `entries` that are shared. `source` is 'user' or 'restore'. */
export const queueEntries = (entries, source) => (dispatch, getState) => {
  const state = getState();
  const withholdsUnknownCat =
    source === 'restore' && selectHasPrivateCat(state);
  const shared = entries.filter(
    ({catId}) =>
      selectIsCatShared(state, catId) &&
      !(catId === null && withholdsUnknownCat),
  );
  if (shared.length === 0) {
    return;
  }
  const hasRoom =
    selectQueuedIds(state).length + shared.length <= UPLOAD_BATCH_SIZE;
  // A whole month of the unknown cat would carry its withheld entries along.
  const mustQueueIds =
    selectHasPrivateCat(state) && shared.some(({catId}) => catId === null);
  dispatch(
    hasRoom || mustQueueIds
      ? recordsQueued(shared.map(entry => entry.id))
      : partitionsQueued(shared.map(getPartitionKey)),
  );
};

/** Queues the cats and all their entries. */
export const queueHistory = catIds => (dispatch, getState) => {
  const state = getState();
  const historyCatIds = selectHasPrivateCat(state) ? catIds : [...catIds, null];
  const partitionKeys = historyCatIds.flatMap(catId =>
    selectStoredPartitionKeys(state, catId),
  );
  dispatch(recordsQueued(catIds));
  dispatch(partitionsQueued(partitionKeys));
};

/** The newest queued month that can be read, so that recent days arrive first. */
const selectNextPartitionKey = state => {
  const unreadableKeys = selectUnreadableKeys(state).map(
    rowKey => parseRowKey(rowKey).partitionKey,
  );
  const getMonth = partitionKey => parsePartitionKey(partitionKey).month;
  return selectQueuedPartitionKeys(state)
    .filter(key => !unreadableKeys.includes(key))
    .reduce(
      (newestKey, key) =>
        newestKey === null || getMonth(key) > getMonth(newestKey)
          ? key
          : newestKey,
      null,
    );
};

const refillQueue = () => (dispatch, getState) => {
  while (selectQueuedIds(getState()).length < UPLOAD_BATCH_SIZE) {
    const partitionKey = selectNextPartitionKey(getState());
    if (partitionKey === null) {
      return;
    }
    const ids = selectPartition(getState(), partitionKey).map(({id}) => id);
    dispatch(partitionExpanded({partitionKey, ids}));
  }
};

/** Returns the cat or entry with `id`, or undefined if its month is unreadable. */
export const getRecord =
  id =>
  (dispatch, getState, {entryIndex}) =>
    entryIndex.get(id) ?? selectCat(getState(), id);

/** Returns the next records to upload. They stay queued until acknowledged. */
export const getUploadBatch = () => (dispatch, getState) => {
  dispatch(refillQueue());
  return selectQueuedIds(getState())
    .map(id => dispatch(getRecord(id)))
    .filter(record => record !== undefined)
    .slice(0, UPLOAD_BATCH_SIZE);
};
