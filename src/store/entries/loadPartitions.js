import {isNewer} from '../../utils/merge';
import {entriesLoaded} from './entriesSlice';
import {selectPartition} from './entrySelectors';
import {indexEntries} from './indexEntries';

/** Puts `rows` from storage, a list of `{partitionKey, entries}`, into memory. */
export const loadPartitions =
  rows =>
  (dispatch, getState, {entryIndex}) => {
    const partitions = {};
    // Rows overlap only after one of them has been unreadable for a while.
    const overlappingRows = [];
    for (const {partitionKey, entries} of rows) {
      const hasOverlap =
        partitionKey in partitions ||
        selectPartition(getState(), partitionKey).length > 0 ||
        entries.some(entry => entryIndex.has(entry.id));
      if (hasOverlap) {
        overlappingRows.push(entries);
      } else {
        entries.forEach(entry => entryIndex.set(entry.id, entry));
        partitions[partitionKey] = entries;
      }
    }

    dispatch(entriesLoaded({partitions}));
    for (const entries of overlappingRows) {
      dispatch(entriesLoaded(dispatch(indexEntries(entries, isNewer))));
    }
  };
