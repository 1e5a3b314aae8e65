import uuid from 'react-native-uuid';
import {EMPTY_VISIT_DETAILS, isVisit, markHousehold} from '../../utils/entries';
import {applyEdit} from '../../utils/merge';
import {getCatKey, getMonth} from '../../utils/partitions';
import {SECOND_MS} from '../../utils/time';
import {selectHouseholdId, selectUserId} from '../account/accountSlice';
import {logButtonTapped, selectLastLogTapAt} from '../runtime/runtimeSlice';
import {getClockReading} from '../runtime/runtimeThunks';
import {parseRowKey} from '../storage/entryRows';
import {loadHistory} from '../storage/loadThunks';
import {selectUnloadedKeys} from '../storage/storageSlice';
import {selectIsEntryShared} from '../sync/selectIsEntryShared';
import {mergeEntries} from './mergeEntries';

export const REPEAT_TAP_MS = SECOND_MS;

const selectIsMonthLoaded = (state, at) => {
  const [newestUnloadedKey] = selectUnloadedKeys(state);
  return (
    !newestUnloadedKey || getMonth(at) > parseRowKey(newestUnloadedKey).month
  );
};

// A tombstone keeps nothing of what the user wrote.
const buildTombstone = (entry, now) =>
  applyEdit(
    entry,
    {...(isVisit(entry) && EMPTY_VISIT_DETAILS), deleted: true},
    now,
  );

/** Stores whole entries. It waits only if one of their months is not loaded. */
export const saveEntries = entries => async (dispatch, getState) => {
  if (!entries.every(entry => selectIsMonthLoaded(getState(), entry.at))) {
    await dispatch(loadHistory());
  }
  dispatch(mergeEntries(entries, 'user'));
};

/** Stores a new entry, timed now unless `fields` has a time, and resolves to it. */
export const addEntry =
  fields =>
  async (dispatch, getState, {clock}) => {
    const {now, utcOffsetMinutes} = getClockReading(clock);
    const newEntry = {
      id: uuid.v4(),
      ...(isVisit(fields) && EMPTY_VISIT_DETAILS),
      at: now,
      utcOffsetMinutes,
      ...fields,
      authorId: selectUserId(getState()),
      updatedAt: now,
      deleted: false,
    };
    const entry = markHousehold(newEntry, selectHouseholdId(getState()));
    await dispatch(saveEntries([entry]));
    return entry;
  };

/** Resolves to the new visit, or to null for the second tap of a double tap. */
export const logVisitByTap =
  fields =>
  async (dispatch, getState, {clock}) => {
    const now = clock.getNow();
    if (Math.abs(now - selectLastLogTapAt(getState())) < REPEAT_TAP_MS) {
      return null;
    }
    dispatch(logButtonTapped(now));
    return dispatch(addEntry(fields));
  };

/** Changes any of an entry's fields but `catId`. */
export const editEntry =
  (entryId, fields) =>
  async (dispatch, getState, {entryIndex, clock}) => {
    if ('at' in fields && !selectIsMonthLoaded(getState(), fields.at)) {
      await dispatch(loadHistory());
    }
    const now = clock.getNow();
    const entry = entryIndex.get(entryId);
    if (!entry.deleted) {
      dispatch(mergeEntries([applyEdit(entry, fields, now)], 'user'));
    }
  };

/**
 * Returns the entry under a new id. The old id may be known to a household that
 * must learn nothing about the new cat, so it becomes a tombstone.
 */
export const moveEntryToCat =
  (entryId, catId) =>
  (dispatch, getState, {entryIndex, clock}) => {
    const now = clock.getNow();
    const entry = entryIndex.get(entryId);
    // Two members who make the same move get the same id, and so one entry.
    const id = uuid.v5(getCatKey(catId), entryId);
    const fields = {...entry, id, catId, authorId: selectUserId(getState())};
    const movedEntry = markHousehold(
      applyEdit(entryIndex.get(id) ?? entry, fields, now),
      selectIsEntryShared(getState(), entry)
        ? selectHouseholdId(getState())
        : null,
    );
    dispatch(mergeEntries([movedEntry, buildTombstone(entry, now)], 'user'));
    return movedEntry;
  };

export const deleteEntry =
  entryId =>
  (dispatch, getState, {entryIndex, clock}) => {
    const now = clock.getNow();
    const tombstone = buildTombstone(entryIndex.get(entryId), now);
    dispatch(mergeEntries([tombstone], 'user'));
  };
