import {createSlice, freeze} from '@reduxjs/toolkit';

const EMPTY_CAT_STATE = {anomalies: [], uncheckedIds: []};

// The state is `{[catId]: {anomalies, uncheckedIds}}`. `uncheckedIds` names the
// anomalies to evaluate again once the cat's whole history is in memory.
export const anomaliesSlice = createSlice({
  name: 'anomalies',
  initialState: {},
  reducers: {
    anomaliesChanged: (state, {payload: {catId, anomalies, uncheckedIds}}) => {
      // Immer skips a frozen array; otherwise it would walk every anomaly.
      state[catId] = {anomalies: freeze(anomalies), uncheckedIds};
    },
    anomalyDismissed: (state, {payload: {catId, anomalyId, entryIds}}) => {
      const anomaly = state[catId].anomalies.findLast(
        ({id}) => id === anomalyId,
      );
      anomaly.dismissed = true;
      anomaly.dismissedEntryIds = [
        ...new Set([...anomaly.dismissedEntryIds, ...entryIds]),
      ];
    },
  },
});

export const {anomaliesChanged, anomalyDismissed} = anomaliesSlice.actions;

const selectCatState = (state, catId) =>
  state.anomalies[catId] ?? EMPTY_CAT_STATE;

/** The cat's stored anomalies, oldest first, with the figures at detection. */
export const selectCatAnomalies = (state, catId) =>
  selectCatState(state, catId).anomalies;

export const selectUncheckedIds = (state, catId) =>
  selectCatState(state, catId).uncheckedIds;
