import uuid from 'react-native-uuid';
import {
  buildAnomaly,
  findEpisode,
  isConfirmationDue,
} from '../../utils/anomalies/episodes';
import {isJsonEqual} from '../../utils/anomalies/isJsonEqual';
import {
  listAffectedIds,
  recheckAnomaly,
} from '../../utils/anomalies/retraction';
import {
  selectIsImporting,
  selectNow,
  selectUtcOffsetMinutes,
} from '../runtime/runtimeSlice';
import {selectIsCatHistoryComplete} from '../storage/storageSlice';
import {
  anomaliesRechecked,
  anomalyConfirmed,
  anomalyDetected,
  recheckDeferred,
  selectCatAnomalies,
  selectUncheckedIds,
} from './anomaliesSlice';
import {findingsChanged, selectCatFindings} from './findingsSlice';
import {
  createRuleEvaluator,
  selectFindingsAt,
  selectRuleTypes,
} from './ruleSelectors';

/** Retracts or corrects the anomalies that depend on `changedEntries`. */
const recheckAnomalies = (catId, changedEntries) => (dispatch, getState) => {
  const state = getState();
  const stored = selectCatAnomalies(state, catId);
  const deferredIds = selectUncheckedIds(state, catId);
  const affectedIds = listAffectedIds(stored, changedEntries);
  const uncheckedIds = new Set([...deferredIds, ...affectedIds]);
  if (uncheckedIds.size === 0) {
    return;
  }
  if (selectIsImporting(state) || !selectIsCatHistoryComplete(state, catId)) {
    if (uncheckedIds.size > deferredIds.length) {
      dispatch(recheckDeferred({catId, anomalyIds: affectedIds}));
    }
    return;
  }

  const evaluateRule = createRuleEvaluator(state, catId);
  const results = stored.map(anomaly =>
    uncheckedIds.has(anomaly.id)
      ? recheckAnomaly(anomaly, evaluateRule)
      : anomaly,
  );
  const hasChanged = results.some((result, index) => result !== stored[index]);
  if (hasChanged || deferredIds.length > 0) {
    dispatch(anomaliesRechecked({catId, anomalies: results.filter(Boolean)}));
  }
};

const startEpisode = (catId, finding, time) => (dispatch, getState) => {
  const id = uuid.v4();
  dispatch(anomalyDetected(buildAnomaly({id, catId}, finding, time)));
  if (!selectIsCatHistoryComplete(getState(), catId)) {
    dispatch(recheckDeferred({catId, anomalyIds: [id]}));
  }
  return id;
};

/** Returns the id of the anomaly that `finding` continues or starts. */
const recordFinding =
  (finding, {catId, time, hasChangedEntries}) =>
  (dispatch, getState) => {
    const anomaly = findEpisode(
      selectCatAnomalies(getState(), catId),
      finding,
      time,
      createRuleEvaluator(getState(), catId),
    );
    if (!anomaly) {
      return dispatch(startEpisode(catId, finding, time));
    }
    // This only shortens later replays, so it waits for a write that is due anyway.
    if (hasChangedEntries && isConfirmationDue(anomaly, time.now)) {
      dispatch(
        anomalyConfirmed({catId, anomalyId: anomaly.id, confirmedAt: time.now}),
      );
    }
    return anomaly.id;
  };

/**
 * Brings the cat's anomalies and findings up to date. `changedEntries` has the
 * old and the new version of each entry that has just changed.
 */
export const runDetection = (catId, changedEntries) => (dispatch, getState) => {
  dispatch(recheckAnomalies(catId, changedEntries));
  const state = getState();
  if (selectIsImporting(state)) {
    return;
  }
  const time = {
    now: selectNow(state),
    utcOffsetMinutes: selectUtcOffsetMinutes(state),
  };
  const run = {catId, time, hasChangedEntries: changedEntries.length > 0};
  const types = selectRuleTypes(state, catId, time.now);
  const findings = selectFindingsAt(state, catId, types, time).map(finding =>
    finding.type === 'straining'
      ? finding
      : {...finding, anomalyId: dispatch(recordFinding(finding, run))},
  );
  if (!isJsonEqual(findings, selectCatFindings(state, catId))) {
    dispatch(findingsChanged({catId, findings}));
  }
};
