// A partition holds one cat's entries of one UTC month, tombstones included,
// in time order. Its key is `<catKey>/<YYYY-MM>`.

const UNKNOWN_CAT_KEY = 'unknown';

export const getCatKey = catId => catId ?? UNKNOWN_CAT_KEY;

export const getMonth = at => new Date(at).toISOString().slice(0, 7);

/** The first instant after `month`. */
export const getMonthEnd = month => {
  const [year, monthNumber] = month.split('-').map(Number);
  return Date.UTC(year, monthNumber);
};

export const getPartitionKey = entry =>
  `${getCatKey(entry.catId)}/${getMonth(entry.at)}`;

export const parsePartitionKey = partitionKey => {
  const [catKey, month] = partitionKey.split('/');
  return {catKey, month};
};

/** Of one cat's partitions by month, those in the inclusive range, in time order. */
export const listPartitionsBetween = (catPartitions, firstMonth, lastMonth) =>
  Object.keys(catPartitions)
    .filter(month => month >= firstMonth && month <= lastMonth)
    .sort()
    .map(month => catPartitions[month]);

// The id breaks ties, so that every phone lists entries in the same order.
const compareEntries = (first, second) =>
  first.at - second.at || (first.id < second.id ? -1 : 1);

/**
 * Applies `changes`, a list of `{previous, entry}` with distinct ids, and
 * returns the new content of each partition that they touch, by partition key.
 */
export const buildChangedPartitions = (changes, getPartition) => {
  const changedIds = new Set(changes.map(({entry}) => entry.id));
  const partitions = {};
  const openPartition = entry => {
    const partitionKey = getPartitionKey(entry);
    partitions[partitionKey] ??= getPartition(partitionKey).filter(
      ({id}) => !changedIds.has(id),
    );
    return partitions[partitionKey];
  };

  for (const {previous, entry} of changes) {
    if (previous) {
      openPartition(previous);
    }
    openPartition(entry).push(entry);
  }
  Object.values(partitions).forEach(entries => entries.sort(compareEntries));
  return partitions;
};
