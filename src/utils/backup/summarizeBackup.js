import {isWeight} from '../entries';
import {groupBy} from '../groupBy';
import {summarizeOccurrences} from '../symptoms';

const countEntries = entries => {
  const weightCount = entries.filter(isWeight).length;
  return {visitCount: entries.length - weightCount, weightCount};
};

/**
 * What `backup` holds, without tombstones. `dateRange` is null without entries,
 * and the last of `rows` has a null `cat` if any entry's cat is unknown.
 */
export const summarizeBackup = ({cats, visits, weights}) => {
  const entries = visits.concat(weights).filter(entry => !entry.deleted);
  const entriesByCatId = groupBy(entries, entry => entry.catId);
  const rowCats = entriesByCatId.has(null) ? [...cats, null] : cats;
  return {
    ...countEntries(entries),
    dateRange: entries.length > 0 ? summarizeOccurrences(entries) : null,
    rows: rowCats.map(cat => ({
      cat,
      ...countEntries(entriesByCatId.get(cat?.id ?? null) ?? []),
    })),
  };
};
