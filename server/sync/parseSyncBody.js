import {idSchema} from '@pawtally/records';
import * as v from 'valibot';
import {ApiError} from '../http/errors.js';
import {createObjectSchema, validateInput} from '../http/validation.js';

const decoder = new TextDecoder();

// Records are validated one by one later, so that one blocks no others.
const recordsSchema = v.nullish(
  v.custom(Array.isArray, 'must be an array'),
  [],
);

// Ignoring an unknown key would acknowledge records that were never stored.
const changesSchema = v.strictObject(
  {cats: recordsSchema, visits: recordsSchema, weights: recordsSchema},
  'is invalid: changes must be an object with only cats, visits and weights',
);

const syncSchema = createObjectSchema({
  householdId: v.nullish(idSchema, null),
  cursor: v.pipe(
    v.number('must be an integer'),
    v.safeInteger('must be an integer'),
    v.minValue(0, 'must not be negative'),
  ),
  changes: v.nullish(changesSchema, {}),
});

const parseJson = bytes => {
  try {
    return JSON.parse(decoder.decode(bytes));
  } catch {
    throw new ApiError('INVALID_REQUEST', 'body is not valid JSON');
  }
};

export const parseSyncBody = bytes => {
  const {value, error} = validateInput(syncSchema, 'body', parseJson(bytes));
  if (error) {
    throw error;
  }
  return value;
};
