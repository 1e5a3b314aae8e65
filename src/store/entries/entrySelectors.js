import {weakMapMemoize} from '@reduxjs/toolkit';
import {isInFuture} from '../../utils/entries';
import {
  getCatKey,
  getMonth,
  listPartitionsBetween,
  parsePartitionKey,
} from '../../utils/partitions';
import {DAY_MS, getEntryDay} from '../../utils/time';
import {selectNow} from '../runtime/runtimeSlice';

// A `catId` of null selects the entries of an unknown cat. Results are cached by
// `predicate`, so pass a module-level function.

const NO_PARTITIONS = {};
const NO_ENTRIES = [];

const acceptAny = () => true;

const listPartitions = weakMapMemoize(catPartitions =>
  Object.keys(catPartitions)
    .sort()
    .map(month => catPartitions[month]),
);

// Cached by partition, so that a change to one month rereads only that month.
const filterPartition = weakMapMemoize((partition, predicate) =>
  partition.filter(entry => !entry.deleted && predicate(entry)),
);

const filterHistory = weakMapMemoize((catPartitions, predicate) =>
  listPartitions(catPartitions).flatMap(partition =>
    filterPartition(partition, predicate),
  ),
);

const filterDays = weakMapMemoize((catPartitions, firstDay, lastDay) => {
  // An entry's own date is within one day of its UTC date.
  const firstMonth = getMonth((firstDay - 1) * DAY_MS);
  const lastMonth = getMonth((lastDay + 1) * DAY_MS);
  const isInRange = entry => {
    const day = getEntryDay(entry);
    return !entry.deleted && day >= firstDay && day <= lastDay;
  };
  return listPartitionsBetween(catPartitions, firstMonth, lastMonth).flatMap(
    partition => partition.filter(isInRange),
  );
});

export const selectAllPartitions = state => state.entries;

export const selectCatPartitions = (state, catId) =>
  state.entries[getCatKey(catId)] ?? NO_PARTITIONS;

export const selectPartition = (state, partitionKey) => {
  const {catKey, month} = parsePartitionKey(partitionKey);
  return state.entries[catKey]?.[month] ?? NO_ENTRIES;
};

/** The cat's whole history in time order, without tombstones. */
export const selectEntries = (state, catId, predicate = acceptAny) =>
  filterHistory(selectCatPartitions(state, catId), predicate);

/** The same from epoch day `firstDay` to `lastDay`, inclusive. */
export const selectEntriesForDays = (state, catId, firstDay, lastDay) =>
  filterDays(selectCatPartitions(state, catId), firstDay, lastDay);

/** The latest matching entry that is not in the future, or null. */
export const findLatestEntry = (catPartitions, predicate, now) => {
  const partitions = listPartitions(catPartitions ?? NO_PARTITIONS);
  for (let index = partitions.length - 1; index >= 0; index -= 1) {
    const latestEntry = filterPartition(partitions[index], predicate).findLast(
      entry => !isInFuture(entry.at, now),
    );
    if (latestEntry) {
      return latestEntry;
    }
  }
  return null;
};

export const selectLatestEntry = (state, catId, predicate = acceptAny) =>
  findLatestEntry(
    selectCatPartitions(state, catId),
    predicate,
    selectNow(state),
  );

const findEntry = weakMapMemoize((catPartitions, entryId) => {
  const hasId = entry => entry.id === entryId;
  return listPartitions(catPartitions)
    .findLast(partition => partition.some(hasId))
    ?.find(hasId);
});

/** The entry, or null once it is deleted. */
export const selectEntry = (state, catId, entryId) => {
  const entry = findEntry(selectCatPartitions(state, catId), entryId);
  return entry && !entry.deleted ? entry : null;
};
