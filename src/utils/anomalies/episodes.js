import {isInFuture} from '../entries';
import {getEpochDay, HOUR_MS} from '../time';

// A stored anomaly is one episode: the detections of one type for one cat until
// the rule has not held for EPISODE_GAP_MS. It is known to have lasted from
// `detectedAt` to `confirmedAt` at least.
//
// `evaluateRule(type, {now, utcOffsetMinutes})` returns the finding of one rule
// at any time, from the cat's entries as they are now, or undefined.

const EPISODE_GAP_MS = 72 * HOUR_MS;
const REPLAY_STEP_MS = HOUR_MS;

export const buildAnomaly = (
  {id, catId},
  {type, onsetAt, onsetDay, figures},
  {now, utcOffsetMinutes},
) => ({
  id,
  catId,
  type,
  detectedAt: now,
  detectedDay: getEpochDay(now, utcOffsetMinutes),
  utcOffsetMinutes,
  confirmedAt: now,
  onsetAt,
  onsetDay,
  figures,
  dismissed: false,
  dismissedEntryIds: [],
});

// The app may have been closed since `confirmedAt`, so the rule is replayed from
// the entries, backward from `now` in the longest steps that keep the episode.
const hasGapSince = (confirmedAt, now, holdsAt) => {
  let heldAt = now;
  while (heldAt - confirmedAt > EPISODE_GAP_MS) {
    let sampleAt = heldAt - EPISODE_GAP_MS;
    while (sampleAt < heldAt && !holdsAt(sampleAt)) {
      sampleAt += REPLAY_STEP_MS;
    }
    if (sampleAt === heldAt) {
      return true;
    }
    heldAt = sampleAt;
  }
  return false;
};

/** The anomaly that `finding` continues, or undefined if it starts a new one. */
export const findEpisode = (anomalies, finding, time, evaluateRule) => {
  const {type, onsetAt} = finding;
  if (type === 'no_pee') {
    // This episode ends with the next pee, so the last pee identifies it.
    return anomalies.find(
      anomaly =>
        anomaly.type === type &&
        anomaly.onsetAt === onsetAt &&
        !isInFuture(anomaly.detectedAt, time.now),
    );
  }
  // An anomaly from a clock that was set far ahead must not absorb new ones.
  const latest = anomalies.findLast(
    anomaly =>
      anomaly.type === type && anomaly.detectedAt < time.now + EPISODE_GAP_MS,
  );
  const holdsAt = now => evaluateRule(type, {...time, now}) !== undefined;
  return latest && !hasGapSince(latest.confirmedAt, time.now, holdsAt)
    ? latest
    : undefined;
};

/** Once a day is enough to date the episode for the report, and to bound replays. */
export const isConfirmationDue = ({confirmedAt, utcOffsetMinutes}, now) =>
  getEpochDay(now, utcOffsetMinutes) >
  getEpochDay(confirmedAt, utcOffsetMinutes);

/** A dismissal covers only the entries that the banner showed at the time. */
export const isDismissed = (anomaly, finding) =>
  anomaly.dismissed &&
  finding.entryIds.every(id => anomaly.dismissedEntryIds.includes(id));
