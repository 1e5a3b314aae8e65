import {createSelector} from '@reduxjs/toolkit';
import {selectAllCats} from '../cats/catsSlice';
import {selectIsImporting} from '../runtime/runtimeSlice';
import {selectLastSyncAt} from '../settings/settingsSlice';
import {selectHasMoreToDownload} from './syncSlice';

const selectIsFirstDownloadUnfinished = state =>
  selectLastSyncAt(state) === null && selectHasMoreToDownload(state);

/** The ids of the cats whose history is still arriving, or was cut off on its way. */
export const selectImportingCatIds = createSelector(
  [selectAllCats, selectIsImporting, selectIsFirstDownloadUnfinished],
  (cats, isImporting, isUnfinished) =>
    cats
      .filter(cat => isImporting || (isUnfinished && cat.householdId !== null))
      .map(cat => cat.id),
);
