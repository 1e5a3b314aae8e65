import {HOUR_MS, SECOND_MS} from '../../utils/time';
import {selectIsSignedIn, selectUserId} from '../account/accountSlice';
import {callApi} from '../account/callApi';
import {selectIsPaid} from '../entitlement/tierSelectors';
import {selectSessionGeneration} from '../sync/syncStatusSlice';
import {
  photoFoundUnavailable,
  photosReleased,
  photoStored,
  photoUpdated,
  remotePhotoDeleted,
  selectPhoto,
  selectPhotosToUpload,
  transfersFinished,
} from './photosSlice';

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

// One failure may be about one photo. Several in a row are about the connection.
const MAX_CONSECUTIVE_FAILURES = 3;

// A remote key names the account, because only that account can reach the copy.
const selectRemoteKey = (state, photoId) => `${selectUserId(state)}/${photoId}`;

const uploadPhoto =
  id =>
  async (dispatch, getState, {fileSystem}) => {
    const photo = selectPhoto(getState(), id);
    if (!photo) {
      return;
    }
    // The key is set first: the server may keep a copy whose response is lost.
    const remoteKey = selectRemoteKey(getState(), id);
    dispatch(photoUpdated({id, remoteKey, uploadState: 'uploading'}));
    try {
      const uri = fileSystem.getPhotoUri(photo.localPath);
      await dispatch(callApi(api => api.uploadPhoto(id, uri)));
      dispatch(photoUpdated({id, uploadState: 'backed_up'}));
    } catch (error) {
      dispatch(photoUpdated({id, uploadState: 'failed'}));
      throw error;
    }
  };

const downloadPhoto =
  id =>
  async (dispatch, getState, {fileSystem}) => {
    const remoteKey = selectRemoteKey(getState(), id);
    try {
      const base64 = await dispatch(callApi(api => api.downloadPhoto(id)));
      const localPath = await fileSystem.writePhoto(id, base64);
      const wasDeletedMeanwhile = !getState().photos.missingById[id];
      dispatch(
        photoStored({id, localPath, remoteKey, uploadState: 'backed_up'}),
      );
      if (wasDeletedMeanwhile) {
        dispatch(photosReleased([id]));
      }
    } catch (error) {
      if (error.code !== 'PHOTO_NOT_FOUND') {
        throw error;
      }
      dispatch(photoFoundUnavailable(id));
    }
  };

const deleteRemotePhoto = remoteKey => async (dispatch, getState) => {
  const [userId, photoId] = remoteKey.split('/');
  if (userId === selectUserId(getState())) {
    await dispatch(callApi(api => api.deletePhoto(photoId)));
    dispatch(remotePhotoDeleted(remoteKey));
  }
};

const listTransfers = state => {
  const {missingById, remoteKeysToDelete} = state.photos;
  const downloadIds = Object.keys(missingById).filter(
    id => missingById[id] === 'pending',
  );
  const uploads = selectIsPaid(state) ? selectPhotosToUpload(state) : [];
  return [
    ...remoteKeysToDelete.map(deleteRemotePhoto),
    ...downloadIds.map(downloadPhoto),
    ...uploads.map(photo => uploadPhoto(photo.id)),
  ];
};

/** Resolves to whether every transfer succeeded. */
const runTransfers = () => async (dispatch, getState) => {
  const generation = selectSessionGeneration(getState());
  let hasFailure = false;
  let consecutiveFailures = 0;
  for (const transfer of listTransfers(getState())) {
    const isSameSession = selectSessionGeneration(getState()) === generation;
    if (!isSameSession || consecutiveFailures === MAX_CONSECUTIVE_FAILURES) {
      break;
    }
    try {
      await dispatch(transfer);
      consecutiveFailures = 0;
    } catch {
      hasFailure = true;
      consecutiveFailures += 1;
    }
  }
  return !hasFailure;
};

/** Deletes, downloads and uploads what waits, and sets the next retry time. */
export const transferPhotos =
  () =>
  (dispatch, getState, {clock, runTask}) =>
    runTask('transferPhotos', async () => {
      if (!selectIsSignedIn(getState())) {
        return;
      }
      if (await dispatch(runTransfers())) {
        dispatch(transfersFinished({failureCount: 0, retryAt: 0}));
        return;
      }
      const {failureCount} = getState().photos;
      const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** failureCount,
        MAX_RETRY_DELAY_MS,
      );
      dispatch(
        transfersFinished({
          failureCount: failureCount + 1,
          retryAt: clock.getNow() + delayMs,
        }),
      );
    });
