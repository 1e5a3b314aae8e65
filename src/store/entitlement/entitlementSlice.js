import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {FREE_ENTITLEMENT} from '../../utils/tiers';
import {
  householdLapsed,
  householdRenewed,
  signedIn,
} from '../account/accountSlice';

// The store's last answer about this phone's own subscription.
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    ...FREE_ENTITLEMENT,
    // The server's figure. Null until it has this purchase for this account.
    verifiedRenewsAt: null,
    fishShownFor: null,
    hasLapsed: false,
  },
  reducers: {
    entitlementReceived: (state, {payload: entitlement}) => {
      if (entitlement.purchaseToken !== state.purchaseToken) {
        state.verifiedRenewsAt = null;
      }
      if (entitlement.tier !== state.tier) {
        state.hasLapsed = entitlement.tier === 'free';
      }
      Object.assign(state, entitlement);
    },
    renewalVerified: (state, {payload: renewsAt}) => {
      state.verifiedRenewsAt = renewsAt;
    },
    fishShown: (state, {payload: renewsAt}) => {
      state.fishShownFor = renewsAt;
    },
  },
  extraReducers: builder => {
    builder
      // The owner may have renewed on another phone, in another store.
      .addCase(householdRenewed, state => {
        state.hasLapsed = false;
      })
      .addMatcher(isAnyOf(signedIn, householdLapsed), state => {
        state.verifiedRenewsAt = null;
      });
  },
});

export const {entitlementReceived, renewalVerified, fishShown} =
  entitlementSlice.actions;

export const selectPlan = state => state.entitlement.plan;
export const selectAutoRenew = state => state.entitlement.autoRenew;
