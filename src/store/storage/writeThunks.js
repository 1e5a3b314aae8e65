import {loadHistory} from './loadThunks';
import {
  selectHasWriteFailure,
  storageErased,
  writeFailureChanged,
} from './storageSlice';

/**
 * Writes every change made so far in one transaction, and resolves to whether
 * it is on disk. After a failure the changes stay staged for the next call.
 */
export const flushWrites =
  () =>
  (dispatch, getState, {runTask, persistor, writeBuffer}) =>
    runTask('flushWrites', async () => {
      // This stages the slices synchronously. An await before the commit would
      // let an entry change without its id in the sync queue.
      persistor.flush();
      const isSaved = await writeBuffer.commit().then(
        () => true,
        () => false,
      );
      if (!isSaved || selectHasWriteFailure(getState())) {
        dispatch(writeFailureChanged(!isSaved));
      }
      return isSaved;
    });

export const eraseStorage =
  () =>
  async (dispatch, getState, {storage, writeBuffer, entryIndex}) => {
    // A month still loading would otherwise reappear after the erase.
    await dispatch(loadHistory());
    await storage.clear();
    // A second clear removes whatever a write in flight has stored since.
    writeBuffer.stageClear();
    entryIndex.clear();
    dispatch(storageErased());
    await dispatch(flushWrites());
  };
