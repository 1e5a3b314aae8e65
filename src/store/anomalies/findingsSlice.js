import {createSlice} from '@reduxjs/toolkit';

const NO_FINDINGS = [];

// The state is `{[catId]: findings}`: the rules that held at the last run, each
// but straining with its `anomalyId`. It is not persisted, because the figures
// change with each tap and would rewrite every stored anomaly.
export const findingsSlice = createSlice({
  name: 'findings',
  initialState: {},
  reducers: {
    findingsChanged: (state, {payload: {catId, findings}}) => {
      state[catId] = findings;
    },
  },
});

export const {findingsChanged} = findingsSlice.actions;

export const selectFindingsByCat = state => state.findings;

export const selectCatFindings = (state, catId) =>
  state.findings[catId] ?? NO_FINDINGS;
