import {createSlice} from '@reduxjs/toolkit';
import {householdLeft} from '../account/accountSlice';

const initialState = {
  cursor: 0,
  // Whether the server had more changes than the last response held.
  hasMore: false,
  // Ids of cats and entries that wait for upload, oldest change first.
  queuedIds: [],
  // Whole months that wait behind them, so that the queue stays small.
  queuedPartitionKeys: [],
  // Months that were sent while partly unreadable, and are sent again once read.
  incompletePartitionKeys: [],
  rejectedIds: [],
};

const addValues = (values, addedValues) => [
  ...new Set([...values, ...addedValues]),
];

const removeValues = (values, removedValues) => {
  const removedSet = new Set(removedValues);
  return values.filter(value => !removedSet.has(value));
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    recordsQueued: (state, {payload: ids}) => {
      state.queuedIds = addValues(state.queuedIds, ids);
    },
    partitionsQueued: (state, {payload: partitionKeys}) => {
      state.queuedPartitionKeys = addValues(
        state.queuedPartitionKeys,
        partitionKeys,
      );
    },
    partitionExpanded: (
      state,
      {payload: {partitionKey, ids, isIncomplete}},
    ) => {
      const updateValues = isIncomplete ? addValues : removeValues;
      state.incompletePartitionKeys = updateValues(
        state.incompletePartitionKeys,
        [partitionKey],
      );
      state.queuedPartitionKeys = removeValues(state.queuedPartitionKeys, [
        partitionKey,
      ]);
      state.queuedIds = addValues(state.queuedIds, ids);
    },
    batchAcknowledged: (
      state,
      {payload: {cursor, hasMore, sentIds, rejectedIds}},
    ) => {
      state.hasMore = hasMore;
      state.cursor = cursor;
      if (sentIds.length > 0) {
        state.queuedIds = removeValues(state.queuedIds, sentIds);
        state.rejectedIds = addValues(
          removeValues(state.rejectedIds, sentIds),
          rejectedIds,
        );
      }
    },
    cursorReset: state => {
      state.cursor = 0;
    },
  },
  extraReducers: builder => {
    builder.addCase(householdLeft, () => initialState);
  },
});

export const {
  recordsQueued,
  partitionsQueued,
  partitionExpanded,
  batchAcknowledged,
  cursorReset,
} = syncSlice.actions;

export const selectCursor = state => state.sync.cursor;
export const selectQueuedIds = state => state.sync.queuedIds;
export const selectQueuedPartitionKeys = state =>
  state.sync.queuedPartitionKeys;
export const selectIncompletePartitionKeys = state =>
  state.sync.incompletePartitionKeys;
export const selectHasMoreToDownload = state => state.sync.hasMore;
export const selectRejectedIds = state => state.sync.rejectedIds;
