import {selectSoleWritableCat} from '../entitlement/tierSelectors';
import {selectEntriesForDays} from '../entries/entrySelectors';
import {selectToday} from '../runtime/runtimeSlice';
import {selectActiveCats} from './catsSlice';

// An entry that nobody could assign in a month stops asking for attention.
export const UNASSIGNED_DAY_COUNT = 30;

/** The cat that Home and Calendar show, or null when no cat is active. */
export const selectSelectedCat = state => {
  const cats = selectActiveCats(state);
  return (
    cats.find(cat => cat.id === state.settings.selectedCatId) ??
    selectSoleWritableCat(state) ??
    cats[0] ??
    null
  );
};

export const selectHasSeveralCats = state => selectActiveCats(state).length > 1;

/** Whether Home logs for "Not sure which cat" instead of the selected cat. */
export const selectIsUnknownCatSelected = state =>
  state.settings.isUnknownCatSelected && selectHasSeveralCats(state);

// The range ends tomorrow, which is today for a member further east.
export const selectUnassignedEntries = state => {
  const today = selectToday(state);
  return selectEntriesForDays(
    state,
    null,
    today - UNASSIGNED_DAY_COUNT + 1,
    today + 1,
  );
};
