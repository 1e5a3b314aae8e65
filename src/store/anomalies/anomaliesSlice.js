import {createSlice} from '@reduxjs/toolkit';

const EMPTY_CAT_STATE = {anomalies: [], uncheckedIds: []};

const mergeIds = (first, second) => [...new Set([...first, ...second])];

export const findAnomaly = (byCat, {catId, anomalyId}) =>
  byCat[catId].anomalies.findLast(({id}) => id === anomalyId);

// `byCat` is `{[catId]: {anomalies, uncheckedIds}}`. `uncheckedIds` names the
// anomalies to evaluate again once the entries behind them are in memory.
export const anomaliesSlice = createSlice({
  name: 'anomalies',
  initialState: {byCat: {}},
  reducers: {
    anomalyDetected: ({byCat}, {payload: anomaly}) => {
      byCat[anomaly.catId] ??= {anomalies: [], uncheckedIds: []};
      const {anomalies} = byCat[anomaly.catId];
      // It is the newest, unless the phone's clock has been set back.
      const previousIndex = anomalies.findLastIndex(
        ({detectedAt}) => detectedAt <= anomaly.detectedAt,
      );
      anomalies.splice(previousIndex + 1, 0, anomaly);
    },
    anomalyConfirmed: ({byCat}, {payload}) => {
      findAnomaly(byCat, payload).confirmedAt = payload.confirmedAt;
    },
    anomalyDismissed: ({byCat}, {payload}) => {
      const anomaly = findAnomaly(byCat, payload);
      anomaly.dismissed = true;
      anomaly.dismissedEntryIds = mergeIds(
        anomaly.dismissedEntryIds,
        payload.entryIds,
      );
    },
    recheckDeferred: ({byCat}, {payload: {catId, id}}) => {
      byCat[catId].uncheckedIds.push(id);
    },
    anomaliesRechecked: (
      {byCat},
      {payload: {catId, anomalies, uncheckedIds}},
    ) => {
      byCat[catId] = {anomalies, uncheckedIds};
    },
  },
});

export const {
  anomalyDetected,
  anomalyConfirmed,
  anomalyDismissed,
  recheckDeferred,
  anomaliesRechecked,
} = anomaliesSlice.actions;

export const selectAnomaliesByCat = state => state.anomalies.byCat;

const selectCatState = (state, catId) =>
  state.anomalies.byCat[catId] ?? EMPTY_CAT_STATE;

/** The cat's stored anomalies, oldest first, with the figures at detection. */
export const selectCatAnomalies = (state, catId) =>
  selectCatState(state, catId).anomalies;

export const selectUncheckedIds = (state, catId) =>
  selectCatState(state, catId).uncheckedIds;
