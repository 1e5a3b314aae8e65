import {isInFuture} from '../entries';
import {isJsonEqual} from './isJsonEqual';
import {WEIGHT_WINDOW_MS} from './weightRule';

/** The ids of the `anomalies` that may depend on one of `changedEntries`. */
export const listAffectedIds = (anomalies, changedEntries) => {
  const times = changedEntries.map(entry => entry.at);
  const firstAt = times.reduce((first, at) => Math.min(first, at), Infinity);
  const lastAt = times.reduce((last, at) => Math.max(last, at), -Infinity);
  // No rule reads further back than WEIGHT_WINDOW_MS.
  return anomalies
    .filter(
      ({detectedAt, confirmedAt}) =>
        !isInFuture(firstAt, confirmedAt) &&
        detectedAt - lastAt <= WEIGHT_WINDOW_MS,
    )
    .map(anomaly => anomaly.id);
};

/**
 * Evaluates `anomaly` again at its `detectedAt`, with the `evaluateRule` of
 * episodes.js. Returns null if the rule did not hold, the same object if nothing
 * differs, or a copy with the corrected onset and figures.
 */
export const recheckAnomaly = (anomaly, evaluateRule) => {
  const {type, detectedAt, confirmedAt, utcOffsetMinutes} = anomaly;
  const evaluateAt = (now, untilAt) =>
    evaluateRule(type, {now, utcOffsetMinutes, untilAt});
  // Rules read 5 minutes ahead, but a pee logged just after a no_pee detection
  // ends the episode and does not disprove it.
  const finding =
    evaluateAt(detectedAt) ?? evaluateAt(detectedAt, detectedAt - 1);
  if (!finding) {
    return null;
  }
  const corrected = {
    ...anomaly,
    confirmedAt: evaluateAt(confirmedAt) ? confirmedAt : detectedAt,
    onsetAt: finding.onsetAt,
    onsetDay: finding.onsetDay,
    figures: finding.figures,
  };
  return isJsonEqual(corrected, anomaly) ? anomaly : corrected;
};
