import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {
  householdEntered,
  householdLapsed,
  householdLeft,
  signedIn,
  signedOut,
} from '../account/accountSlice';
import {entitlementReceived} from '../entitlement/entitlementSlice';
import {foregroundChanged} from '../runtime/runtimeSlice';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    // From 0 to 1 during a sync of several requests, otherwise null.
    progress: null,
    failureCount: 0,
    // Why the server refused this phone's purchase, if it did.
    subscriptionErrorCode: null,
    // Whether the next sync rereads the subscription and the household.
    isAccountStale: true,
    // These count changes, so that a late response can be recognized.
    sessionGeneration: 0,
    membershipGeneration: 0,
  },
  reducers: {
    syncProgressed: (state, {payload: progress}) => {
      state.progress = progress;
    },
    // Its payload is the time, which the settings slice keeps.
    syncSucceeded: state => {
      state.failureCount = 0;
    },
    syncFailed: state => {
      state.failureCount += 1;
    },
    syncFinished: state => {
      state.progress = null;
    },
    subscriptionChecked: (state, {payload: errorCode}) => {
      state.subscriptionErrorCode = errorCode;
    },
    accountRefreshStarted: state => {
      state.isAccountStale = false;
    },
    accountInvalidated: state => {
      state.isAccountStale = true;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(isAnyOf(signedIn, signedOut), state => {
        state.sessionGeneration += 1;
        state.subscriptionErrorCode = null;
      })
      .addMatcher(
        isAnyOf(signedIn, signedOut, householdEntered, householdLeft),
        state => {
          state.membershipGeneration += 1;
          state.failureCount = 0;
        },
      )
      .addMatcher(
        isAnyOf(
          signedIn,
          foregroundChanged,
          entitlementReceived,
          householdLapsed,
        ),
        state => {
          state.isAccountStale = true;
        },
      );
  },
});

export const {
  syncProgressed,
  syncSucceeded,
  syncFailed,
  syncFinished,
  subscriptionChecked,
  accountRefreshStarted,
  accountInvalidated,
} = syncStatusSlice.actions;

export const selectSyncProgress = state => state.syncStatus.progress;
export const selectSyncFailureCount = state => state.syncStatus.failureCount;
export const selectSubscriptionErrorCode = state =>
  state.syncStatus.subscriptionErrorCode;
export const selectIsAccountStale = state => state.syncStatus.isAccountStale;
export const selectSessionGeneration = state =>
  state.syncStatus.sessionGeneration;
export const selectMembershipGeneration = state =>
  state.syncStatus.membershipGeneration;
