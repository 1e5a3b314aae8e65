import {isAttempt, isPee, isPoop, isVisit, isWeight} from '../entries';
import {countPeesByDay} from '../peeCounts';
import {summarizeOccurrences, SYMPTOM_PREDICATES} from '../symptoms';
import {getEntryDay, getEpochDay} from '../time';
import {summarizeCoverage, summarizePees} from './dailyCounts';

// Blood with a pee and blood with a poop lead a vet to different questions.
const SOURCE_PREDICATES = {
  pee: isPee,
  poop: isPoop,
  attempt: isAttempt,
  vomit: SYMPTOM_PREDICATES.vomit,
};
const SYMPTOMS_WITH_SOURCE = ['blood', 'red', 'black', 'dark'];

const summarizeMatches = (entries, predicate) => {
  const matches = entries.filter(predicate);
  return matches.length > 0 ? summarizeOccurrences(matches) : null;
};

const listSources = visits =>
  Object.keys(SOURCE_PREDICATES).filter(source =>
    visits.some(SOURCE_PREDICATES[source]),
  );

const summarizeSymptoms = (entries, earlierEntries) =>
  Object.entries(SYMPTOM_PREDICATES)
    .filter(([, predicate]) => entries.some(predicate))
    .map(([name, predicate]) => ({
      name,
      ...summarizeMatches(entries, predicate),
      sources: SYMPTOMS_WITH_SOURCE.includes(name)
        ? listSources(entries.filter(predicate))
        : [],
      earlier: summarizeMatches(earlierEntries, predicate),
    }));

const overlapsRange = (anomaly, {firstDay, lastDay}) =>
  anomaly.detectedDay <= lastDay &&
  getEpochDay(anomaly.confirmedAt, anomaly.utcOffsetMinutes) >= firstDay;

/**
 * The figures of one cat's report for `range`, an inclusive `{firstDay,
 * lastDay}`. `history` (the cat's entries) and `unknownCatHistory` are whole
 * histories in time order, without tombstones.
 */
export const buildReport = ({
  cat,
  range,
  today,
  history,
  unknownCatHistory,
  anomalies,
  isHistoryComplete,
}) => {
  const {firstDay, lastDay} = range;
  const isInRange = entry => {
    const day = getEntryDay(entry);
    return day >= firstDay && day <= lastDay;
  };
  const entries = history.filter(isInRange);
  const earlierEntries = history.filter(entry => getEntryDay(entry) < firstDay);
  const unknownCatEntries = unknownCatHistory.filter(isInRange);
  const peeCounts = countPeesByDay(history.filter(isVisit));

  return {
    cat,
    range,
    today,
    isHistoryComplete,
    hasEntries: entries.length + unknownCatEntries.length > 0,
    entries,
    symptoms: summarizeSymptoms(entries, earlierEntries),
    anomalies: anomalies.filter(anomaly => overlapsRange(anomaly, range)),
    pees: summarizePees(peeCounts, range, today),
    poops: summarizeMatches(entries, isPoop),
    coverage: summarizeCoverage(peeCounts, range),
    weights: entries.filter(isWeight),
    earlierWeight: earlierEntries.findLast(isWeight) ?? null,
    unknownCatEntries,
    unknownCatSymptoms: summarizeSymptoms(unknownCatEntries, []),
  };
};
