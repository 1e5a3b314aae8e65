import {createSelector} from '@reduxjs/toolkit';
import {
  getCatKey,
  getPartitionKey,
  parsePartitionKey,
} from '../../utils/partitions';
import {selectCat} from '../cats/catsSlice';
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
import {selectIsEntryShared} from './selectIsEntryShared';
import {
  partitionExpanded,
  partitionsQueued,
  recordsQueued,
  selectIncompletePartitionKeys,
  selectQueuedIds,
  selectQueuedPartitionKeys,
} from './syncSlice';

// 500 records with the longest notes stay under the server's 2 MB limit.
const UPLOAD_BATCH_SIZE = 500;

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

const selectSharedEntries = (state, entries) =>
  entries.filter(entry => selectIsEntryShared(state, entry));

export const queueEntries = entries => (dispatch, getState) => {
  const shared = selectSharedEntries(getState(), entries);
  if (shared.length === 0) {
    return;
  }
  const hasRoom =
    selectQueuedIds(getState()).length + shared.length <= UPLOAD_BATCH_SIZE;
  dispatch(
    hasRoom
      ? recordsQueued(shared.map(entry => entry.id))
      : partitionsQueued(shared.map(getPartitionKey)),
  );
};

/** Queues the cats with all their entries, and those of the unknown cat. */
export const queueHistory = catIds => (dispatch, getState) => {
  const partitionKeys = [...catIds, null].flatMap(catId =>
    selectStoredPartitionKeys(getState(), catId),
  );
  dispatch(recordsQueued(catIds));
  dispatch(partitionsQueued(partitionKeys));
};

const selectIsUnreadable = (state, partitionKey) =>
  selectUnreadableKeys(state).some(
    rowKey => parseRowKey(rowKey).partitionKey === partitionKey,
  );

/** The newest queued month, so that recent days arrive first. */
const selectNextPartitionKey = state => {
  const getMonth = partitionKey => parsePartitionKey(partitionKey).month;
  const recoveredKeys = selectIncompletePartitionKeys(state).filter(
    key => !selectIsUnreadable(state, key),
  );
  return [...selectQueuedPartitionKeys(state), ...recoveredKeys].reduce(
    (newestKey, key) =>
      newestKey === null || getMonth(key) > getMonth(newestKey)
        ? key
        : newestKey,
    null,
  );
};

const refillQueue = () => (dispatch, getState) => {
  while (selectQueuedIds(getState()).length < UPLOAD_BATCH_SIZE) {
    const state = getState();
    const partitionKey = selectNextPartitionKey(state);
    if (partitionKey === null) {
      return;
    }
    const entries = selectSharedEntries(
      state,
      selectPartition(state, partitionKey),
    );
    dispatch(
      partitionExpanded({
        partitionKey,
        ids: entries.map(entry => entry.id),
        isIncomplete: selectIsUnreadable(state, partitionKey),
      }),
    );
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
