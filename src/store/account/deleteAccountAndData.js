import {eraseStorage} from '../storage/writeThunks';
import {runSync} from '../sync/syncThunks';
import {selectIsSignedIn, signedOut} from './accountSlice';
import {callApi} from './callApi';

/** Erases the server's side first: if that fails, the phone keeps everything. */
export const deleteAccountAndData =
  () =>
  async (dispatch, getState, {fileSystem}) => {
    if (selectIsSignedIn(getState())) {
      // A member's entries stay with the household, the waiting ones too.
      await dispatch(runSync());
      await dispatch(callApi(api => api.deleteAccount()));
      dispatch(signedOut());
    }
    await dispatch(eraseStorage());
    await fileSystem.deleteAllFiles();
  };
