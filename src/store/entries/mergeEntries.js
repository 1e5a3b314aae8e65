import {isNewer, isNewerOrTied} from '../../utils/merge';
import {getClockReading} from '../runtime/runtimeThunks';
import {getWritableRowKey} from '../storage/entryRows';
import {selectUnreadableKeys} from '../storage/storageSlice';
import {entriesChanged} from './entriesSlice';
import {indexEntries} from './indexEntries';

/**
 * The one way that entries change. Merges them by last write wins, stages the
 * months that they touch for writing, and returns the count that changed.
 * Those months must be loaded. `source` is 'user', 'sync' or 'restore'.
 */
export const mergeEntries =
  (entries, source) =>
  (dispatch, getState, {writeBuffer, clock}) => {
    const {changes, partitions} = dispatch(
      indexEntries(entries, source === 'sync' ? isNewerOrTied : isNewer),
    );
    if (changes.length === 0) {
      return 0;
    }
    const unreadableKeys = selectUnreadableKeys(getState());
    for (const [partitionKey, partition] of Object.entries(partitions)) {
      const rowKey = getWritableRowKey(partitionKey, unreadableKeys);
      writeBuffer.stageValue(rowKey, partition);
    }
    const clockReading = getClockReading(clock);
    dispatch(entriesChanged({partitions, changes, source, clockReading}));
    return changes.length;
  };
