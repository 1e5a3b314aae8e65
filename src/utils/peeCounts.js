import {isPee} from './entries';
import {getEntryDay, listDays} from './time';

// A day with no visit is unknown, never zero: it enters no count or average.

/** A Map from each logged epoch day among `visits` to its number of pees. */
export const countPeesByDay = visits => {
  const peeCounts = new Map();
  visits.forEach(visit => {
    const day = getEntryDay(visit);
    peeCounts.set(day, (peeCounts.get(day) ?? 0) + (isPee(visit) ? 1 : 0));
  });
  return peeCounts;
};

/** The counts of the logged days from `firstDay` to `lastDay`, inclusive. */
export const listLoggedCounts = (peeCounts, firstDay, lastDay) =>
  listDays(firstDay, lastDay)
    .filter(day => peeCounts.has(day))
    .map(day => peeCounts.get(day));

export const getMean = values =>
  values.reduce((total, value) => total + value, 0) / values.length;
