import {isAnyOf} from '@reduxjs/toolkit';
import {householdEntered, signedIn} from '../account/accountSlice';
import {catsChanged, selectCat} from '../cats/catsSlice';
import {entitlementReceived} from '../entitlement/entitlementSlice';
import {entriesChanged} from '../entries/entriesSlice';
import {
  isReconnectAction,
  isResumeAction,
  pollTimerFired,
} from '../runtime/runtimeSlice';
import {queueEntries, queueHistory} from './syncQueue';
import {partitionsQueued, recordsQueued} from './syncSlice';
import {runSync} from './syncThunks';

// These two effects are synchronous, so a change and its queued id
// reach the disk in the same transaction.

const queueChangedEntries = ({payload: {changes, source}}, {dispatch}) => {
  if (source !== 'sync') {
    dispatch(queueEntries(changes.map(change => change.entry)));
  }
};

const queueChangedCats = (
  {payload: {cats, source}},
  {dispatch, getOriginalState},
) => {
  const previousState = getOriginalState();
  const sharedIds = cats.filter(cat => cat.householdId).map(cat => cat.id);
  const newlySharedIds = sharedIds.filter(
    catId => selectCat(previousState, catId)?.householdId === null,
  );
  if (newlySharedIds.length > 0) {
    dispatch(queueHistory(newlySharedIds));
  }
  if (sharedIds.length > 0 && source !== 'sync') {
    dispatch(recordsQueued(sharedIds));
  }
};

export const syncListeners = [
  {actionCreator: entriesChanged, effect: queueChangedEntries},
  {actionCreator: catsChanged, effect: queueChangedCats},
  {
    matcher: isAnyOf(
      recordsQueued,
      partitionsQueued,
      signedIn,
      householdEntered,
      entitlementReceived,
      pollTimerFired,
      isResumeAction,
      isReconnectAction,
    ),
    effect: (action, {dispatch}) => dispatch(runSync()),
  },
];
