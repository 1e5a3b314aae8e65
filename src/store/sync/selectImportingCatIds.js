import {createSelector} from '@reduxjs/toolkit';
import {selectAllCats} from '../cats/catsSlice';
import {selectIsImporting} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';
import {selectIsSyncStopped} from './selectSyncState';
import {selectHasMoreToDownload} from './syncSlice';

// Warnings cannot wait for a download that has stopped. Home then says so.
const selectIsFirstDownloadUnfinished = state =>
  selectLastSyncAt(state) === null &&
  selectHasMoreToDownload(state) &&
  !selectIsSyncStopped(state);

/** The ids of the cats whose history is still arriving. */
export const selectImportingCatIds = createSelector(
  [selectAllCats, selectIsImporting, selectIsFirstDownloadUnfinished],
  (cats, isImporting, isUnfinished) =>
    cats
      .filter(cat => isImporting || (isUnfinished && cat.householdId !== null))
      .map(cat => cat.id),
);
