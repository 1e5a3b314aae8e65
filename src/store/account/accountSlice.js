import {createSlice} from '@reduxjs/toolkit';

const NO_CAT_CHOICE = {sharedIds: [], privateIds: []};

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
    // The owner's choice on creating the household. It is stored before the
    // request, so that it also holds if the response is lost.
    catChoice: NO_CAT_CHOICE,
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
    householdRequested: (state, {payload: catChoice}) => {
      state.catChoice = catChoice;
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
      state.catChoice = NO_CAT_CHOICE;
      state.isHouseholdLapsed = false;
    },
  },
});

export const {
  signedIn,
  signedOut,
  sessionExpired,
  householdRequested,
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
export const selectCatChoice = state => state.account.catChoice;
export const selectHouseholdId = state => state.account.household?.id ?? null;
export const selectIsInHousehold = state => state.account.household !== null;
export const selectIsOwner = ({account}) =>
  account.household !== null && account.household.ownerId === account.userId;
