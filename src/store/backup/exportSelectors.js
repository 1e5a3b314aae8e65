import {isVisit, isWeight} from '../../utils/entries';
import {getMonth} from '../../utils/partitions';
import {DAY_MS, getEntryDay} from '../../utils/time';
import {selectAllCats} from '../cats/catsSlice';
import {selectFirstVisibleDay} from '../entitlement/tierSelectors';
import {selectAllPartitions, selectEntries} from '../entries/entrySelectors';
import {parseRowKey} from '../storage/entryRows';
import {selectUnreadableKeys} from '../storage/storageSlice';

/** Every loaded record, tombstones and hidden history included. */
export const selectAllRecords = state => {
  const entries = Object.values(selectAllPartitions(state))
    .flatMap(catPartitions => Object.values(catPartitions))
    .flat();
  return {
    cats: selectAllCats(state),
    visits: entries.filter(isVisit),
    weights: entries.filter(isWeight),
  };
};

/** The entries that the tier shows, cat by cat, with the unknown cat's last. */
export const selectVisibleEntries = state => {
  const firstDay = selectFirstVisibleDay(state);
  const catIds = [...selectAllCats(state).map(cat => cat.id), null];
  return catIds
    .flatMap(catId => selectEntries(state, catId))
    .filter(entry => firstDay === null || getEntryDay(entry) >= firstDay);
};

/** Each month (YYYY-MM) that has an unreadable row, newest first. */
export const selectUnreadableMonths = state => {
  const months = selectUnreadableKeys(state).map(key => parseRowKey(key).month);
  return [...new Set(months)].sort().reverse();
};

export const selectVisibleUnreadableMonths = state => {
  const firstDay = selectFirstVisibleDay(state);
  // An entry's own date is within one day of its UTC date.
  return selectUnreadableMonths(state).filter(
    month => firstDay === null || month >= getMonth((firstDay - 1) * DAY_MS),
  );
};
