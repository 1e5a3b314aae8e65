import {createSelector} from '@reduxjs/toolkit';
import {getCatKey} from '../../utils/partitions';
import {buildReport} from '../../utils/report/buildReport';
import {selectCatAnomalies} from '../anomalies/anomaliesSlice';
import {selectCat} from '../cats/catsSlice';
import {selectEntries} from '../entries/entrySelectors';
import {selectToday} from '../runtime/runtimeSlice';
import {selectIsCatHistoryComplete} from '../storage/storageSlice';

const selectIsReportComplete = (state, catId) =>
  selectIsCatHistoryComplete(state, catId) &&
  selectIsCatHistoryComplete(state, getCatKey(null));

/** Takes `(state, catId, range)`, where `range` is `{firstDay, lastDay}`. */
export const selectReport = createSelector(
  [
    selectCat,
    (state, catId, range) => range,
    selectToday,
    (state, catId) => selectEntries(state, catId),
    state => selectEntries(state, null),
    selectCatAnomalies,
    selectIsReportComplete,
  ],
  (cat, range, today, history, unknownCatHistory, anomalies, isComplete) =>
    buildReport({
      cat,
      range,
      today,
      history,
      unknownCatHistory,
      anomalies,
      isHistoryComplete: isComplete,
    }),
);
