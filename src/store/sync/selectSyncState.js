import {selectIsSignedIn} from '../account/accountSlice';
import {selectIsHouseholdLapsed} from '../entitlement/tierSelectors';
import {selectIsConnected} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';
import {selectWaitingChangeCount} from './syncQueue';
import {selectSyncFailureCount, selectSyncProgress} from './syncStatusSlice';

// One or two failures are a brief loss of coverage.
const PERSISTENT_FAILURE_COUNT = 3;

export const selectIsSyncStopped = state =>
  !selectIsSignedIn(state) ||
  selectIsHouseholdLapsed(state) ||
  selectSyncFailureCount(state) >= PERSISTENT_FAILURE_COUNT;

/** 'signedOut', 'lapsed', 'offline', 'failing', 'syncing' or 'upToDate'. */
export const selectSyncState = state => {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  if (selectIsHouseholdLapsed(state)) {
    return 'lapsed';
  }
  if (!selectIsConnected(state)) {
    return 'offline';
  }
  if (selectSyncFailureCount(state) > 0) {
    return 'failing';
  }
  const isBehind =
    selectLastSyncAt(state) === null ||
    selectSyncProgress(state) !== null ||
    selectWaitingChangeCount(state) > 0;
  return isBehind ? 'syncing' : 'upToDate';
};
