import {groupBy} from '../../utils/groupBy';

// A partition is stored under `entries/<catKey>/<YYYY-MM>`. While that row is
// unreadable it is left alone, and writes go to the same key followed by `/1`,
// `/2` and so on. Loading merges whichever rows it can read.

const KEY_PREFIX = 'entries/';

export const parseRowKey = rowKey => {
  const [, catKey, month] = rowKey.split('/');
  return {catKey, month, partitionKey: `${catKey}/${month}`};
};

/** The keys of entry rows among `allKeys`, newest month first. */
export const listRowKeys = allKeys => {
  const keysByMonth = groupBy(
    allKeys.filter(key => key.startsWith(KEY_PREFIX)),
    key => parseRowKey(key).month,
  );
  return [...keysByMonth.keys()]
    .sort()
    .reverse()
    .flatMap(month => keysByMonth.get(month));
};

export const getWritableRowKey = (partitionKey, unreadableKeys) => {
  const baseKey = KEY_PREFIX + partitionKey;
  let rowKey = baseKey;
  for (let suffix = 1; unreadableKeys.includes(rowKey); suffix += 1) {
    rowKey = `${baseKey}/${suffix}`;
  }
  return rowKey;
};

const isEntry = value =>
  typeof value?.id === 'string' &&
  Number.isInteger(value.at) &&
  (Array.isArray(value.conditions) || Number.isInteger(value.grams));

const parseRow = (rowKey, text) => {
  const entries = JSON.parse(text);
  if (!Array.isArray(entries) || !entries.every(isEntry)) {
    throw new Error(`Storage row ${rowKey} must be an array of entries`);
  }
  return entries;
};

/** Resolves to one `{partitionKey, entries}` or `{rowKey, error}` for each key. */
export const readRows = async (storage, rowKeys) => {
  try {
    const texts = await storage.getMany(rowKeys);
    return rowKeys.map(rowKey => ({
      partitionKey: parseRowKey(rowKey).partitionKey,
      entries: parseRow(rowKey, texts[rowKey]),
    }));
  } catch (error) {
    if (rowKeys.length === 1) {
      return [{rowKey: rowKeys[0], error}];
    }
    // One bad row fails the whole read, so read each row alone.
    const results = await Promise.all(
      rowKeys.map(rowKey => readRows(storage, [rowKey])),
    );
    return results.flat();
  }
};
