import {
  householdLapsed,
  householdRenewed,
  householdLeft,
  selectHousehold,
  selectIsSignedIn,
} from '../account/accountSlice';
import {registerSubscription} from '../account/accountThunks';
import {refreshHousehold} from '../account/householdThunks';
import {selectAllCats} from '../cats/catsSlice';
import {
  selectHasOwnerLapsed,
  selectIsHouseholdLapsed,
  selectIsRenewalVerified,
} from '../entitlement/tierSelectors';
import {reconcileNotifications} from '../notifications/notificationThunks';
import {selectNow} from '../runtime/runtimeSlice';
import {loadHistory, openStorage} from '../storage/loadThunks';
import {flushWrites} from '../storage/writeThunks';
import {exchangeChanges} from './exchangeChanges';
import {queueHistory} from './syncQueue';
import {cursorReset} from './syncSlice';
import {
  accountInvalidated,
  accountRefreshStarted,
  selectIsAccountStale,
  subscriptionChecked,
  syncFailed,
  syncFinished,
  syncSucceeded,
} from './syncStatusSlice';

const SUBSCRIPTION_ERROR_CODES = [
  'SUBSCRIPTION_REQUIRED',
  'PURCHASE_IN_USE',
  'STORE_UNAVAILABLE',
];

// A refused purchase must not stop a member from syncing on the owner's plan.
const checkSubscription = () => async dispatch => {
  try {
    await dispatch(registerSubscription());
    dispatch(subscriptionChecked(null));
  } catch (error) {
    if (!SUBSCRIPTION_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    dispatch(subscriptionChecked(error.code));
  }
};

const refreshStaleAccount = () => async (dispatch, getState) => {
  if (!selectIsAccountStale(getState())) {
    return;
  }
  dispatch(accountRefreshStarted());
  if (!selectIsRenewalVerified(getState())) {
    await dispatch(checkSubscription());
  }
  await dispatch(refreshHousehold());
};

const syncHousehold = () => async (dispatch, getState) => {
  await dispatch(exchangeChanges());
  const state = getState();
  dispatch(syncSucceeded(selectNow(state)));
  // The server accepted the sync, so a subscription that looks over was renewed.
  if (
    state.account.isHouseholdLapsed ||
    selectHousehold(state).subscriptionExpiresAt <= selectNow(state)
  ) {
    dispatch(householdRenewed());
    dispatch(accountInvalidated());
  }
};

const handleSyncError = error => (dispatch, getState) => {
  switch (error.code) {
    case 'STALE_RESPONSE':
      break;
    case 'SUBSCRIPTION_REQUIRED':
      if (!selectIsHouseholdLapsed(getState())) {
        dispatch(householdLapsed());
      }
      break;
    case 'HOUSEHOLD_NOT_FOUND':
      dispatch(householdLeft());
      dispatch(accountInvalidated());
      break;
    case 'CURSOR_AHEAD': {
      // The server was restored from a backup, and the phones have what it lost.
      const sharedCats = selectAllCats(getState()).filter(
        cat => cat.householdId,
      );
      dispatch(cursorReset());
      dispatch(queueHistory(sharedCats.map(cat => cat.id)));
      break;
    }
    default:
      dispatch(syncFailed());
      dispatch(accountInvalidated());
  }
};

const selectCanExchange = state =>
  selectIsSignedIn(state) &&
  selectHousehold(state) !== null &&
  !selectHasOwnerLapsed(state);

/** Never rejects: a failure is counted in the state, and the next run retries. */
export const runSync =
  () =>
  (dispatch, getState, {runTask}) =>
    runTask('sync', async () => {
      await dispatch(loadHistory());
      if (!selectIsSignedIn(getState())) {
        return;
      }
      try {
        await dispatch(refreshStaleAccount());
        if (selectCanExchange(getState())) {
          await dispatch(syncHousehold());
          await dispatch(refreshStaleAccount());
        }
      } catch (error) {
        dispatch(handleSyncError(error));
      }
      dispatch(syncFinished());
    });

/** A sync that also rereads the members and the subscription. */
export const refreshAndSync = () => dispatch => {
  dispatch(accountInvalidated());
  return dispatch(runSync());
};

/** Resolves once the result is on disk, since the system may then stop the app. */
export const syncInBackground = () => async (dispatch, getState) => {
  if ((await dispatch(openStorage())) && selectHousehold(getState())) {
    await dispatch(runSync());
    await dispatch(reconcileNotifications());
    await dispatch(flushWrites());
  }
};
