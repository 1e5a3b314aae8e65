import {createSlice} from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    // 'signedOut', 'signedIn' or 'expired'
    sessionStatus: 'signedOut',
    // These outlast a sign-out, so that the same person can resume syncing.
    userId: null,
    email: null,
    household: null,
    isHouseholdLapsed: false,
  },
  reducers: {
    signedIn: (state, {payload: {userId, email}}) => {
      state.sessionStatus = 'signedIn';
      state.userId = userId;
      state.email = email;
    },
    signedOut: state => {
      state.sessionStatus = 'signedOut';
    },
    sessionExpired: state => {
      state.sessionStatus = 'expired';
    },
    householdEntered: (state, {payload: household}) => {
      state.household = household;
    },
    householdUpdated: (state, {payload: household}) => {
      state.household = household;
    },
    householdLapsed: state => {
      state.isHouseholdLapsed = true;
    },
    householdRenewed: state => {
      state.isHouseholdLapsed = false;
    },
    householdLeft: state => {
      state.household = null;
      state.isHouseholdLapsed = false;
    },
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  householdEntered,
  householdUpdated,
  householdLapsed,
  householdRenewed,
  householdLeft,
} = accountSlice.actions;

export const selectIsSignedIn = state =>
  state.account.sessionStatus === 'signedIn';
export const selectIsSessionExpired = state =>
  state.account.sessionStatus === 'expired';
export const selectUserId = state => state.account.userId;
export const selectEmail = state => state.account.email;
export const selectHousehold = state => state.account.household;
export const selectHouseholdId = state => state.account.household?.id ?? null;
export const selectIsOwner = ({account}) =>
  account.household !== null && account.household.ownerId === account.userId;
