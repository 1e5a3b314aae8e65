import {createSlice, freeze} from '@reduxjs/toolkit';
import {parsePartitionKey} from '../../utils/partitions';

const replacePartitions = (state, {payload: {partitions}}) => {
  for (const [partitionKey, entries] of Object.entries(partitions)) {
    const {catKey, month} = parsePartitionKey(partitionKey);
    state[catKey] ??= {};
    // Immer skips a frozen array; otherwise it would walk every entry.
    state[catKey][month] = freeze(entries);
  }
};

// The state is `{[catKey]: {[month]: entries}}`: see utils/partitions.js.
export const entriesSlice = createSlice({
  name: 'entries',
  initialState: {},
  reducers: {
    entriesLoaded: replacePartitions,
    // Its payload also has `changes`, a list of `{previous, entry}`, their
    // `source` ('user', 'sync' or 'restore') and a `clockReading`.
    entriesChanged: replacePartitions,
  },
});

export const {entriesLoaded, entriesChanged} = entriesSlice.actions;
