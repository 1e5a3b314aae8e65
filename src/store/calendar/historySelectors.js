import {createSelector} from '@reduxjs/toolkit';
import {buildHistoryRows, summarizeSymptom} from '../../utils/calendar/history';
import {SYMPTOM_PREDICATES} from '../../utils/symptoms';
import {getEntryDay} from '../../utils/time';
import {selectFirstVisibleDay} from '../entitlement/tierSelectors';
import {selectEntries} from '../entries/entrySelectors';
import {selectIsImporting, selectToday} from '../runtime/runtimeSlice';
import {selectIsHistoryLoaded} from '../storage/storageSlice';

const isHidden = (entry, firstVisibleDay) =>
  firstVisibleDay !== null && getEntryDay(entry) < firstVisibleDay;

export const selectIsHistoryPartial = state =>
  !selectIsHistoryLoaded(state) || selectIsImporting(state);

/** Ignores the symptom filter, so it reveals nothing of what is hidden. */
export const selectHasHiddenEntries = createSelector(
  [(state, catId) => selectEntries(state, catId), selectFirstVisibleDay],
  (entries, firstVisibleDay) =>
    entries.some(entry => isHidden(entry, firstVisibleDay)),
);

/**
 * `(state, catId, symptom)` gives `{rows, summary}` for the days that the tier
 * shows. `symptom` is a key of SYMPTOM_PREDICATES, or null for all entries and
 * no summary.
 */
export const selectHistory = createSelector(
  [
    (state, catId, symptom) =>
      selectEntries(state, catId, SYMPTOM_PREDICATES[symptom]),
    (state, catId, symptom) => symptom,
    selectFirstVisibleDay,
    selectToday,
  ],
  (allEntries, symptom, firstVisibleDay, today) => {
    const entries = allEntries.filter(
      entry => !isHidden(entry, firstVisibleDay),
    );
    return {
      rows: buildHistoryRows(entries),
      summary: symptom ? summarizeSymptom(entries, today) : null,
    };
  },
);
