import {createSlice, freeze} from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    // 'opening', 'open', 'unreadable' or 'tooNew'
    status: 'opening',
    // Keys of entry rows, newest month first.
    unloadedKeys: [],
    unreadableKeys: [],
    hasWriteFailure: false,
  },
  reducers: {
    storageOpening: state => {
      state.status = 'opening';
    },
    storageOpened: (state, {payload: {unloadedKeys}}) => {
      state.status = 'open';
      state.unloadedKeys = freeze(unloadedKeys);
    },
    storageOpenFailed: (state, {payload: errorCode}) => {
      state.status = errorCode === 'FORMAT_TOO_NEW' ? 'tooNew' : 'unreadable';
    },
    rowsRead: (state, {payload: {rowKeys, failedKeys}}) => {
      const isUnread = key => !rowKeys.includes(key);
      state.unloadedKeys = state.unloadedKeys.filter(isUnread);
      state.unreadableKeys = state.unreadableKeys
        .filter(isUnread)
        .concat(failedKeys);
    },
    writeFailureChanged: (state, {payload: hasFailure}) => {
      state.hasWriteFailure = hasFailure;
    },
    storageErased: state => {
      state.unreadableKeys = [];
    },
  },
});

export const {
  storageOpening,
  storageOpened,
  storageOpenFailed,
  rowsRead,
  writeFailureChanged,
  storageErased,
} = storageSlice.actions;

export const selectStorageStatus = state => state.storage.status;
export const selectIsStorageOpen = state => state.storage.status === 'open';
export const selectUnloadedKeys = state => state.storage.unloadedKeys;
export const selectUnreadableKeys = state => state.storage.unreadableKeys;
export const selectHasWriteFailure = state => state.storage.hasWriteFailure;
export const selectIsHistoryLoaded = state =>
  selectIsStorageOpen(state) && state.storage.unloadedKeys.length === 0;

/** Whether every stored entry of the cat is in memory. */
export const selectIsCatHistoryComplete = (state, catId) =>
  selectIsHistoryLoaded(state) &&
  !state.storage.unreadableKeys.some(rowKey => rowKey.includes(catId));
