import {isVisit, isWeight, markHousehold} from '../../utils/entries';
import {isNewerOrTied} from '../../utils/merge';
import {
  selectCatChoice,
  selectHousehold,
  selectHouseholdId,
} from '../account/accountSlice';
import {callApiAsMember} from '../account/callApi';
import {catsChanged, selectCat} from '../cats/catsSlice';
import {mergeEntries} from '../entries/mergeEntries';
import {importFinished, importStarted} from '../runtime/runtimeSlice';
import {readClock} from '../runtime/runtimeThunks';
import {getRecord, getUploadBatch, selectWaitingChangeCount} from './syncQueue';
import {batchAcknowledged, selectCursor} from './syncSlice';
import {accountInvalidated, syncProgressed} from './syncStatusSlice';

const isCat = record => !isVisit(record) && !isWeight(record);

// A private cat that the household also has is the same cat. It becomes shared,
// unless the owner chose to keep it private.
const mergeServerCats = serverCats => (dispatch, getState) => {
  const householdId = selectHouseholdId(getState());
  const {privateIds} = selectCatChoice(getState());
  const cats = serverCats.map(serverCat => {
    const localCat = selectCat(getState(), serverCat.id);
    const winner = isNewerOrTied(serverCat, localCat) ? serverCat : localCat;
    const isExcluded = privateIds.includes(serverCat.id);
    return {
      ...winner,
      householdId: isExcluded ? localCat.householdId : householdId,
    };
  });
  if (cats.length > 0) {
    dispatch(catsChanged({cats, source: 'sync'}));
  }
};

const hasUnknownAuthor = (entries, {members}) =>
  entries.some(
    ({authorId}) =>
      authorId && !members.some(({userId}) => userId === authorId),
  );

// It has no await, so the cursor and its records reach the disk together.
const applyResponse = (sentRecords, response) => (dispatch, getState) => {
  const {cursor, hasMore, changes, rejectedRecords} = response;
  // A record that was edited during the request is a new object, and stays queued.
  const sentIds = sentRecords
    .filter(record => dispatch(getRecord(record.id)) === record)
    .map(record => record.id);
  const rejectedIds = rejectedRecords.map(record => record.id);
  const householdId = selectHouseholdId(getState());
  const entries = [...changes.visits, ...changes.weights].map(entry =>
    markHousehold(entry, householdId),
  );

  dispatch(readClock());
  dispatch(batchAcknowledged({cursor, hasMore, sentIds, rejectedIds}));
  dispatch(mergeServerCats(changes.cats));
  dispatch(mergeEntries(entries, 'sync'));
  if (hasUnknownAuthor(entries, selectHousehold(getState()))) {
    dispatch(accountInvalidated());
  }
};

const sendBatch = records => (dispatch, getState) => {
  const body = {
    householdId: selectHouseholdId(getState()),
    cursor: selectCursor(getState()),
    changes: {
      cats: records.filter(isCat),
      visits: records.filter(isVisit),
      weights: records.filter(isWeight),
    },
  };
  return dispatch(callApiAsMember(api => api.sync(body)));
};

const selectProgress = (state, firstCursor, {cursor, latestCursor}) => {
  const doneCount = cursor - firstCursor;
  const remainingCount =
    latestCursor - cursor + selectWaitingChangeCount(state);
  return doneCount / (doneCount + remainingCount);
};

/** Uploads the queue and downloads the household's changes until both are empty. */
export const exchangeChanges = () => async (dispatch, getState) => {
  const firstCursor = selectCursor(getState());
  let isImporting = false;
  let records = dispatch(getUploadBatch());
  try {
    for (;;) {
      const response = await dispatch(sendBatch(records));
      if (response.hasMore && !isImporting) {
        isImporting = true;
        dispatch(importStarted());
      }
      dispatch(applyResponse(records, response));

      records = dispatch(getUploadBatch());
      if (!response.hasMore && records.length === 0) {
        return;
      }
      dispatch(
        syncProgressed(selectProgress(getState(), firstCursor, response)),
      );
    }
  } finally {
    if (isImporting) {
      dispatch(importFinished());
    }
  }
};
