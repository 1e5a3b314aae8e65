import {renewalVerified} from '../entitlement/entitlementSlice';
import {selectHasOwnSubscription} from '../entitlement/tierSelectors';
import {eraseStorage} from '../storage/writeThunks';
import {
  householdLeft,
  selectIsSignedIn,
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
      dispatch(householdLeft());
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

/** Erases the server's side first: if that fails, the phone keeps everything. */
export const deleteAccountAndData =
  () =>
  async (dispatch, getState, {fileSystem}) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(callApi(api => api.deleteAccount()));
      dispatch(signedOut());
    }
    await fileSystem.deleteAllFiles();
    await dispatch(eraseStorage());
  };
