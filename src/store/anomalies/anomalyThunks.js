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
import {selectNow, selectUtcOffsetMinutes} from '../runtime/runtimeSlice';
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
  selectCanRecheck,
  selectFindingsAt,
  selectRuleTypes,
} from './ruleSelectors';

/** Retracts or corrects the anomalies that depend on `changedEntries`. */
const recheckAnomalies = (catId, changedEntries) => (dispatch, getState) => {
  const state = getState();
  const stored = selectCatAnomalies(state, catId);
  const deferredIds = selectUncheckedIds(state, catId);
  const affectedIds = listAffectedIds(stored, changedEntries);
  const dueIds = new Set([...deferredIds, ...affectedIds]);
  if (dueIds.size === 0) {
    return;
  }

  const uncheckedIds = stored
    .filter(
      anomaly => dueIds.has(anomaly.id) && !selectCanRecheck(state, anomaly),
    )
    .map(anomaly => anomaly.id);
  const evaluateRule = createRuleEvaluator(state, catId);
  const results = stored.map(anomaly =>
    dueIds.has(anomaly.id) && !uncheckedIds.includes(anomaly.id)
      ? recheckAnomaly(anomaly, evaluateRule)
      : anomaly,
  );
  const hasChanged = results.some((result, index) => result !== stored[index]);
  if (hasChanged || !isJsonEqual(uncheckedIds, deferredIds)) {
    const anomalies = results.filter(Boolean);
    dispatch(anomaliesRechecked({catId, anomalies, uncheckedIds}));
  }
};

const startEpisode = (catId, finding, time) => (dispatch, getState) => {
  const anomaly = buildAnomaly({id: uuid.v4(), catId}, finding, time);
  dispatch(anomalyDetected(anomaly));
  if (!selectCanRecheck(getState(), anomaly)) {
    dispatch(recheckDeferred(anomaly));
  }
  return anomaly.id;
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
    // It waits for a write that is due anyway.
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
