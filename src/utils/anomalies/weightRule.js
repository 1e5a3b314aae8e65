import {DAY_MS} from '../time';

const MAX_WEIGHT_AGE_MS = 30 * DAY_MS;
const COMPARISON_MS = 180 * DAY_MS;
const MIN_LOSS_PERCENT = 5;

/** The age of the oldest weight that can enter the rule. */
export const WEIGHT_WINDOW_MS = MAX_WEIGHT_AGE_MS + COMPARISON_MS;

export const detectWeightLoss = ({weights, now}) => {
  const latest = weights[weights.length - 1];
  if (!latest || now - latest.at > MAX_WEIGHT_AGE_MS) {
    return null;
  }
  const highest = weights
    .filter(weight => latest.at - weight.at <= COMPARISON_MS)
    .reduce((maximum, weight) =>
      weight.grams >= maximum.grams ? weight : maximum,
    );
  const lostGrams = highest.grams - latest.grams;
  if (100 * lostGrams < MIN_LOSS_PERCENT * highest.grams) {
    return null;
  }
  return {
    onset: highest,
    figures: {grams: latest.grams, highestGrams: highest.grams},
    entries: [latest],
  };
};
