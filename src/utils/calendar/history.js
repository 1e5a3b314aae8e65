import {groupBy} from '../groupBy';
import {summarizeOccurrences} from '../symptoms';
import {getEntryDay} from '../time';

export const RECENT_DAYS = 7;

const MAX_EPISODE_GAP_DAYS = 30;

const sortDescending = days =>
  [...days].sort((first, second) => second - first);

/**
 * Flattens `entries`, given in time order, into list rows, newest first: a
 * 'day' row, then an 'entry' row for each entry of that day.
 */
export const buildHistoryRows = entries => {
  const entriesByDay = groupBy(entries, getEntryDay);
  // After westward travel, a later entry can have an earlier date.
  return sortDescending(entriesByDay.keys()).flatMap(day => {
    const dayEntries = entriesByDay.get(day).reverse();
    const entryRows = dayEntries.map((entry, index) => ({
      type: 'entry',
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    }));
    return [{type: 'day', key: String(day), day}, ...entryRows];
  });
};

const findLatestOnsetDay = entries => {
  const days = sortDescending(new Set(entries.map(getEntryDay)));
  return days.find(
    (day, index) =>
      index === days.length - 1 || day - days[index + 1] > MAX_EPISODE_GAP_DAYS,
  );
};

/**
 * Summarizes the `entries` of one symptom as `{latestEpisode, earlier,
 * recentCount}`, or null without any. An episode starts after a gap of more
 * than MAX_EPISODE_GAP_DAYS; `earlier` covers all entries before it, or is null.
 */
export const summarizeSymptom = (entries, today) => {
  if (entries.length === 0) {
    return null;
  }
  const onsetDay = findLatestOnsetDay(entries);
  const listEntriesSince = day =>
    entries.filter(entry => getEntryDay(entry) >= day);
  const earlierEntries = entries.filter(entry => getEntryDay(entry) < onsetDay);
  return {
    latestEpisode: summarizeOccurrences(listEntriesSince(onsetDay)),
    earlier:
      earlierEntries.length > 0 ? summarizeOccurrences(earlierEntries) : null,
    recentCount: listEntriesSince(today - RECENT_DAYS + 1).length,
  };
};
