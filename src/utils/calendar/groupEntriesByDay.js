import {getEntryDay} from '../time';

/** A Map from each epoch day among `entries` to its entries, in input order. */
export const groupEntriesByDay = entries => {
  const entriesByDay = new Map();
  for (const entry of entries) {
    const day = getEntryDay(entry);
    if (!entriesByDay.has(day)) {
      entriesByDay.set(day, []);
    }
    entriesByDay.get(day).push(entry);
  }
  return entriesByDay;
};
