import {MAX_WEIGHT_GRAMS, MIN_WEIGHT_GRAMS} from '@pawtally/records';

export const GRAMS_PER_UNIT = {g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237};

const UNIT_PATTERNS = {
  g: /^(g|grams?)$/,
  kg: /^(kgs?|kilos?|kilograms?)$/,
  oz: /^(oz|ounces?)$/,
  lb: /^(lbs?|pounds?)$/,
};

// An amount and an optional unit, then optional ounces, as in "9 lb 4 oz".
const WEIGHT_PATTERN =
  /^(\d+[.,]?\d*|[.,]\d+)\s*(?:([a-z]+)\.?(?:\s*(\d+(?:[.,]\d+)?)\s*oz\.?)?)?$/;
const MAX_TEXT_LENGTH = 40;

const parseAmount = text => Number(text.replace(',', '.'));

const findUnit = unitText =>
  Object.keys(UNIT_PATTERNS).find(unit => UNIT_PATTERNS[unit].test(unitText));

/**
 * Reads a typed weight, in `defaultUnit` unless the text names a unit.
 * Returns `{grams}`, or `{error}` with 'notNumber' or 'outOfRange'.
 */
export const parseWeight = (text, defaultUnit) => {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const match =
    normalizedText.length <= MAX_TEXT_LENGTH &&
    WEIGHT_PATTERN.exec(normalizedText);
  if (!match) {
    return {error: 'notNumber'};
  }
  const [, amountText, unitText, ounceText] = match;
  const unit = unitText ? findUnit(unitText) : defaultUnit;
  if (!unit || (ounceText && unit !== 'lb')) {
    return {error: 'notNumber'};
  }
  const grams = Math.round(
    parseAmount(amountText) * GRAMS_PER_UNIT[unit] +
      parseAmount(ounceText ?? '0') * GRAMS_PER_UNIT.oz,
  );
  return grams < MIN_WEIGHT_GRAMS || grams > MAX_WEIGHT_GRAMS
    ? {error: 'outOfRange'}
    : {grams};
};
