import moment from 'moment';
import {getMonth} from '../../utils/partitions';
import {loadPartitions} from '../entries/loadPartitions';
import {readDeviceState} from '../runtime/runtimeThunks';
import {listRowKeys, parseRowKey, readRows} from './entryRows';
import {
  rowsRead,
  selectIsStorageOpen,
  selectUnloadedKeys,
  selectUnreadableKeys,
  storageOpened,
  storageOpenFailed,
  storageOpening,
} from './storageSlice';

// Small enough that parsing one batch does not delay a tap.
const HISTORY_BATCH_ROW_COUNT = 12;

const rehydrateSlices = persistor =>
  new Promise(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
    persistor.persist();
  });

const loadRows =
  rowKeys =>
  async (dispatch, getState, {storage}) => {
    const rows = await readRows(storage, rowKeys);
    const failedKeys = rows.filter(row => row.error).map(row => row.rowKey);
    dispatch(loadPartitions(rows.filter(row => !row.error)));
    dispatch(rowsRead({rowKeys, failedKeys}));
  };

const readRecentData =
  () =>
  async (dispatch, getState, {storage, sliceStorage, persistor, clock}) => {
    const allKeys = await storage.getAllKeys();
    await sliceStorage.preload(allKeys);

    const previousMonth = getMonth(
      moment.utc(clock.getNow()).subtract(1, 'month').valueOf(),
    );
    const rowKeys = listRowKeys(allKeys);
    const firstOldIndex = rowKeys.findIndex(
      rowKey => parseRowKey(rowKey).month < previousMonth,
    );
    const recentCount = firstOldIndex === -1 ? rowKeys.length : firstOldIndex;
    await dispatch(loadRows(rowKeys.slice(0, recentCount)));
    await rehydrateSlices(persistor);
    dispatch(
      storageOpened({
        unloadedKeys: rowKeys.slice(recentCount),
        isFirstLaunch: allKeys.length === 0,
      }),
    );
  };

/**
 * Reads the slices and the last two months, unless that is done already.
 * Resolves to whether storage is open. Nothing is written until it is.
 */
export const openStorage =
  () =>
  (dispatch, getState, {runTask}) =>
    runTask('openStorage', async () => {
      dispatch(readDeviceState());
      if (!selectIsStorageOpen(getState())) {
        dispatch(storageOpening());
        try {
          await dispatch(readRecentData());
        } catch (error) {
          dispatch(storageOpenFailed(error.code));
        }
      }
      return selectIsStorageOpen(getState());
    });

/** Resolves once every older month is in memory or reported as unreadable. */
export const loadHistory =
  () =>
  (dispatch, getState, {runTask}) =>
    runTask('loadHistory', async () => {
      while (selectUnloadedKeys(getState()).length > 0) {
        const rowKeys = selectUnloadedKeys(getState());
        await dispatch(loadRows(rowKeys.slice(0, HISTORY_BATCH_ROW_COUNT)));
      }
    });

export const retryUnreadableRows = () => (dispatch, getState) =>
  dispatch(loadRows(selectUnreadableKeys(getState())));
