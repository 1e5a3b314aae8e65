import uuid from 'react-native-uuid';
import {selectAllCats} from '../cats/catsSlice';
import {selectIsImporting} from '../runtime/runtimeSlice';
import {loadHistory} from '../storage/loadThunks';
import {selectHasMoreToDownload} from '../sync/syncSlice';
import {
  photoDeleted,
  photoReleaseHandled,
  photoStored,
  selectPhoto,
} from './photosSlice';

/** Keeps the picked image at `uri` on the phone, and resolves to its photo id. */
export const storePhoto =
  uri =>
  async (dispatch, getState, {fileSystem}) => {
    const id = uuid.v4();
    const localPath = await fileSystem.savePhoto(id, uri);
    dispatch(
      photoStored({id, localPath, remoteKey: null, uploadState: 'local'}),
    );
    return id;
  };

/** Deletes each released photo that no record names; a moved entry still does. */
export const deleteReleasedPhotos =
  () =>
  (dispatch, getState, {fileSystem, entryIndex, runTask}) =>
    runTask('deleteReleasedPhotos', async () => {
      await dispatch(loadHistory());
      const state = getState();
      // The record that names a photo may still be on its way.
      const isPartial =
        selectIsImporting(state) || selectHasMoreToDownload(state);
      if (state.photos.releasedIds.length === 0 || isPartial) {
        return;
      }
      const records = [...selectAllCats(state), ...entryIndex.values()];
      const usedIds = new Set(records.map(record => record.photoId));

      for (const photoId of state.photos.releasedIds) {
        const photo = selectPhoto(state, photoId);
        if (!usedIds.has(photoId)) {
          if (photo) {
            await fileSystem.deletePhoto(photo.localPath);
          }
          dispatch(photoDeleted(photoId));
        }
        dispatch(photoReleaseHandled(photoId));
      }
    });
