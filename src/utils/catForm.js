import {countCodePoints, MAX_NAME_LENGTH} from '@pawtally/records';

export const MAX_CAT_AGE_YEARS = 35;

// Whitespace and zero-width characters.
const INVISIBLE_TEXT_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;

const getNameError = name => {
  if (INVISIBLE_TEXT_PATTERN.test(name)) {
    return 'nameEmpty';
  }
  return countCodePoints(name) > MAX_NAME_LENGTH ? 'nameTooLong' : null;
};

const getBirthYearError = (yearText, currentYear) => {
  const age = currentYear - Number(yearText);
  const isValid =
    yearText === '' ||
    (/^\d{4}$/.test(yearText) && age >= 0 && age <= MAX_CAT_AGE_YEARS);
  return isValid ? null : 'birthYearInvalid';
};

/** Reads the cat form's text. Returns `{fields}`, or `{errors}` by field. */
export const parseCatForm = ({nameText, birthYearText}, currentYear) => {
  const name = nameText.normalize('NFC').replace(/\s+/g, ' ').trim();
  const yearText = birthYearText.normalize('NFKC').trim();
  const errors = {
    name: getNameError(name),
    birthYear: getBirthYearError(yearText, currentYear),
  };
  if (errors.name || errors.birthYear) {
    return {errors};
  }
  return {fields: {name, birthYear: yearText === '' ? null : Number(yearText)}};
};
