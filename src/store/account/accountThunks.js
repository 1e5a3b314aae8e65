import {renewalVerified} from '../entitlement/entitlementSlice';
import {selectHasOwnSubscription} from '../entitlement/tierSelectors';
import {backupsLost} from '../photos/photosSlice';
import {
  householdLeft,
  selectEmail,
  selectHouseholdId,
  selectUserId,
  signedIn,
  signedOut,
} from './accountSlice';
import {callApi} from './callApi';

export const requestSignInCode =
  email =>
  (dispatch, getState, {apiClient}) =>
    apiClient.requestCode(email);

export const signIn =
  (email, code) =>
  async (dispatch, getState, {apiClient}) => {
    const {userId} = await apiClient.verifyCode(email, code);
    if (userId !== selectUserId(getState())) {
      if (selectHouseholdId(getState()) !== null) {
        dispatch(householdLeft());
      }
      // The same address under a new id means that its account was deleted.
      if (email === selectEmail(getState())) {
        dispatch(backupsLost());
      }
    }
    dispatch(signedIn({userId, email}));
  };

export const signOut =
  () =>
  async (dispatch, getState, {apiClient}) => {
    dispatch(signedOut());
    await apiClient.signOut();
  };

/** Tells the server of this phone's purchase, which it checks with the store. */
export const registerSubscription = () => async (dispatch, getState) => {
  if (selectHasOwnSubscription(getState())) {
    const {platform, purchaseToken} = getState().entitlement;
    const {renewsAt} = await dispatch(
      callApi(api => api.putSubscription({platform, purchaseToken})),
    );
    dispatch(renewalVerified(renewsAt));
  }
};
