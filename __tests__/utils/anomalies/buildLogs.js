import {detectAnomalies} from '../../../src/utils/anomalyRules';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/utils/time';
import {buildVisit} from '../../support/buildRecords';

export const repeatCount = (count, dayCount) => Array(dayCount).fill(count);

/**
 * `counts[index]` pees, or visits with `fields`, on each day from `firstDate`.
 * They are an hour apart from 08:00 local time.
 */
export const buildDays = (firstDate, counts, fields = {}) => {
  const firstAt =
    Date.parse(`${firstDate}T08:00:00Z`) -
    (fields.utcOffsetMinutes ?? 0) * MINUTE_MS;
  return counts.flatMap((count, dayIndex) =>
    Array.from({length: count}, (_, index) =>
      buildVisit({
        at: firstAt + dayIndex * DAY_MS + index * HOUR_MS,
        ...fields,
      }),
    ),
  );
};

export const buildVisitsAt = (times, fields) =>
  times.map(at => buildVisit({at, ...fields}));

/** The onset of rule `type` as an ISO time, or null if it does not hold. */
export const detectOnset = (type, {visits = [], now, ...options}) => {
  const anomaly = detectAnomalies({
    visits: [...visits].sort((first, second) => first.at - second.at),
    now: Date.parse(now),
    ...options,
  }).find(candidate => candidate.type === type);
  return anomaly
    ? new Date(anomaly.onsetAt).toISOString().replace('.000', '')
    : null;
};

export const isDetected = (type, input) => detectOnset(type, input) !== null;
