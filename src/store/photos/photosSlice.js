import {createSelector, createSlice} from '@reduxjs/toolkit';
import {signedIn} from '../account/accountSlice';

export const photosSlice = createSlice({
  name: 'photos',
  initialState: {
    // `{id, localPath, remoteKey, uploadState}` of each photo on this phone.
    byId: {},
    // Photos that a record names and this phone lacks: 'pending' until the
    // server is asked, then 'unavailable' if they are another account's.
    missingById: {},
    // Photos that lost a record, and are deleted unless another one names them.
    releasedIds: [],
    remoteKeysToDelete: [],
    // The backoff after failed transfers.
    failureCount: 0,
    retryAt: 0,
  },
  reducers: {
    photoStored: (state, {payload: photo}) => {
      state.byId[photo.id] = photo;
      delete state.missingById[photo.id];
    },
    photoUpdated: (state, {payload: {id, ...fields}}) => {
      if (state.byId[id]) {
        Object.assign(state.byId[id], fields);
      }
    },
    photosRequested: (state, {payload: photoIds}) => {
      for (const photoId of photoIds) {
        if (!state.byId[photoId]) {
          state.missingById[photoId] = 'pending';
        }
      }
    },
    photoFoundUnavailable: (state, {payload: photoId}) => {
      state.missingById[photoId] = 'unavailable';
    },
    photosReleased: (state, {payload: photoIds}) => {
      state.releasedIds = [...new Set([...state.releasedIds, ...photoIds])];
    },
    photoReleaseHandled: (state, {payload: photoId}) => {
      state.releasedIds = state.releasedIds.filter(id => id !== photoId);
    },
    photoDeleted: (state, {payload: photoId}) => {
      const remoteKey = state.byId[photoId]?.remoteKey;
      if (remoteKey) {
        state.remoteKeysToDelete.push(remoteKey);
      }
      delete state.byId[photoId];
      delete state.missingById[photoId];
    },
    remotePhotoDeleted: (state, {payload: remoteKey}) => {
      state.remoteKeysToDelete = state.remoteKeysToDelete.filter(
        key => key !== remoteKey,
      );
    },
    backupsLost: state => {
      for (const photo of Object.values(state.byId)) {
        Object.assign(photo, {remoteKey: null, uploadState: 'local'});
      }
    },
    transfersFinished: (state, {payload: {failureCount, retryAt}}) => {
      state.failureCount = failureCount;
      state.retryAt = retryAt;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, state => {
      for (const photoId of Object.keys(state.missingById)) {
        state.missingById[photoId] = 'pending';
      }
    });
  },
});

export const {
  photoStored,
  photoUpdated,
  photosRequested,
  photoFoundUnavailable,
  photosReleased,
  photoReleaseHandled,
  photoDeleted,
  remotePhotoDeleted,
  backupsLost,
  transfersFinished,
} = photosSlice.actions;

export const selectPhoto = (state, photoId) => state.photos.byId[photoId];

export const selectPhotosToUpload = createSelector(
  [state => state.photos.byId],
  photosById =>
    Object.values(photosById).filter(
      photo => photo.uploadState !== 'backed_up',
    ),
);
