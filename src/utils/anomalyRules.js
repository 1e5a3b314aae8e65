import {detectNoPee, detectNoStool} from './anomalies/absenceRules';
import {
  detectFrequencyDrop,
  detectFrequencyRise,
  detectGradualRise,
} from './anomalies/frequencyRules';
import {
  detectBlood,
  detectRepeatedVomit,
  detectStraining,
} from './anomalies/symptomRules';
import {sliceByTime} from './anomalies/timeWindows';
import {detectWeightLoss} from './anomalies/weightRule';
import {MAX_FUTURE_MS} from './entries';
import {DAY_MS, getEntryDay} from './time';

const VISIT_WINDOW_MS = 180 * DAY_MS;

// Most urgent first. `detect` returns null or `{onset, figures, entries}`, where
// `onset` is an entry and a new one among `entries` overrides a dismissal.
// `requiredDays` is the span in which an entry that is stored but not in memory
// could make the rule hold falsely. Straining is too urgent to wait for one.
const RULES = {
  straining: {detect: detectStraining, requiredDays: 0},
  no_pee: {detect: detectNoPee, requiredDays: 1},
  blood: {detect: detectBlood, requiredDays: 0},
  repeated_vomit: {detect: detectRepeatedVomit, requiredDays: 0},
  freq_drop: {detect: detectFrequencyDrop, requiredDays: 18},
  freq_rise: {detect: detectFrequencyRise, requiredDays: 18},
  no_stool: {detect: detectNoStool, requiredDays: 34},
  weight_loss: {detect: detectWeightLoss, requiredDays: 30},
  gradual_rise: {detect: detectGradualRise, requiredDays: 180},
};

export const ANOMALY_TYPES = Object.keys(RULES);

/** The types that can be decided when the last `dayCount` days are in memory. */
export const listDecidableTypes = dayCount =>
  ANOMALY_TYPES.filter(type => RULES[type].requiredDays <= dayCount);

const buildFinding = (type, {onset, figures, entries = []}) => ({
  type,
  onsetAt: onset.at,
  onsetDay: getEntryDay(onset),
  figures,
  entryIds: entries.map(entry => entry.id),
});

/**
 * Returns a finding for each of `types` that holds at `now`. Entries later than
 * `untilAt` are ignored.
 */
export const listFindings = (
  {visits, weights = [], now, utcOffsetMinutes, untilAt = now + MAX_FUTURE_MS},
  types = ANOMALY_TYPES,
) => {
  const windowVisits = sliceByTime(visits, now - VISIT_WINDOW_MS, untilAt);
  const latestVisit = windowVisits[windowVisits.length - 1];
  const input = {
    visits: windowVisits,
    weights: sliceByTime(weights, -Infinity, untilAt),
    now,
    utcOffsetMinutes: utcOffsetMinutes ?? latestVisit?.utcOffsetMinutes ?? 0,
  };
  return types.flatMap(type => {
    const result = RULES[type].detect(input);
    return result ? [buildFinding(type, result)] : [];
  });
};

/**
 * The type and onset time of each anomaly at `input.now`.
 * `input.visits` and the optional `input.weights` are one cat's, in time order
 * and without tombstones. The optional `input.utcOffsetMinutes` is the phone's
 * at `now`, by default that of the latest visit.
 */
export const detectAnomalies = input =>
  listFindings(input).map(({type, onsetAt}) => ({type, onsetAt}));
