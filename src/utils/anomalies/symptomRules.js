import {hasBloodSign, isAttempt, isPee} from '../entries';
import {SYMPTOM_PREDICATES} from '../symptoms';
import {DAY_MS, HOUR_MS} from '../time';
import {RECENT_MS, sliceByTime} from './timeWindows';

const BLOOD_SIGNS = ['blood', 'red', 'black'];

const VOMIT_WINDOW_MS = 7 * DAY_MS;
const MIN_VOMIT_COUNT = 3;

const STRAINING_WINDOW_MS = DAY_MS;
const CLUSTER_SIZE = 3;
const MAX_CLUSTER_MS = 4 * HOUR_MS;

export const detectBlood = ({visits, now}) => {
  const matches = sliceByTime(visits, now - RECENT_MS).filter(hasBloodSign);
  if (matches.length === 0) {
    return null;
  }
  const signs = BLOOD_SIGNS.filter(sign =>
    matches.some(SYMPTOM_PREDICATES[sign]),
  );
  return {
    onset: matches[0],
    figures: {entryCount: matches.length, signs},
    entries: matches,
  };
};

export const detectRepeatedVomit = ({visits, now}) => {
  const matches = sliceByTime(visits, now - VOMIT_WINDOW_MS).filter(
    SYMPTOM_PREDICATES.vomit,
  );
  if (matches.length < MIN_VOMIT_COUNT) {
    return null;
  }
  return {
    onset: matches[0],
    figures: {entryCount: matches.length},
    entries: matches,
  };
};

const isLowPee = visit => isPee(visit) && visit.volume === 'low';

export const detectStraining = ({visits, now}) => {
  const recentVisits = sliceByTime(visits, now - STRAINING_WINDOW_MS);
  const lastFullPeeAt =
    recentVisits.findLast(visit => isPee(visit) && !isLowPee(visit))?.at ??
    -Infinity;
  const candidates = recentVisits.filter(
    visit => isAttempt(visit) || isLowPee(visit),
  );
  const isUnresolved = visit => isAttempt(visit) && visit.at >= lastFullPeeAt;
  const startsCluster = (visit, index) => {
    const clusterEnd = candidates[index + CLUSTER_SIZE - 1];
    return clusterEnd && clusterEnd.at - visit.at <= MAX_CLUSTER_MS;
  };

  const onsetIndex = candidates.findIndex(
    (visit, index) => isUnresolved(visit) || startsCluster(visit, index),
  );
  if (onsetIndex === -1) {
    return null;
  }
  const matches = candidates.slice(onsetIndex);
  const [onset] = matches;
  return {
    onset,
    figures: {
      attemptCount: matches.filter(isAttempt).length,
      lowPeeCount: matches.filter(isLowPee).length,
      onset: {at: onset.at, utcOffsetMinutes: onset.utcOffsetMinutes},
    },
  };
};
