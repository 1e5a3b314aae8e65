import * as v from 'valibot';
import {
  COLORS,
  CONDITIONS,
  countCodePoints,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_GRAMS,
  MIN_WEIGHT_GRAMS,
  VISIT_KINDS,
  VOLUMES,
} from './fields.js';

// Four-digit years, so that months written as YYYY-MM sort in time order.
const MIN_TIMESTAMP = Date.UTC(1000, 0, 2);
const MAX_TIMESTAMP = Date.UTC(9999, 11, 30);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const createIntegerSchema = (min, max) => {
  const rangeMessage = `must be from ${min} to ${max}`;
  return v.pipe(
    v.number('must be an integer'),
    v.integer('must be an integer'),
    v.minValue(min, rangeMessage),
    v.maxValue(max, rangeMessage),
  );
};

const createTextSchema = maxLength =>
  v.pipe(
    v.string('must be a string'),
    v.check(
      text => countCodePoints(text) <= maxLength,
      `must have at most ${maxLength} characters`,
    ),
  );

const createEnumSchema = values =>
  v.picklist(values, `must be one of ${values.join(', ')}`);

const allowNull = schema => v.nullish(schema, null);

const booleanSchema = v.optional(v.boolean('must be a boolean'), false);
const timestampSchema = createIntegerSchema(MIN_TIMESTAMP, MAX_TIMESTAMP);

export const idSchema = v.pipe(
  v.string('must be a UUID'),
  v.uuid('must be a UUID'),
  v.toLowerCase(),
);

const entryFields = {
  at: timestampSchema,
  utcOffsetMinutes: createIntegerSchema(
    -MAX_UTC_OFFSET_MINUTES,
    MAX_UTC_OFFSET_MINUTES,
  ),
  authorId: allowNull(v.string('must be a string')),
  updatedAt: timestampSchema,
  deleted: booleanSchema,
};

const recordSchemas = {
  cat: v.object({
    id: idSchema,
    name: v.pipe(
      v.string('must be a string'),
      v.trim(),
      v.check(name => name !== '', 'must not be empty'),
      createTextSchema(MAX_NAME_LENGTH),
    ),
    birthYear: allowNull(createIntegerSchema(1900, 9999)),
    photoId: allowNull(idSchema),
    archived: booleanSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  visit: v.object({
    id: idSchema,
    catId: v.nullable(idSchema),
    kind: createEnumSchema(VISIT_KINDS),
    volume: allowNull(createEnumSchema(VOLUMES)),
    color: allowNull(createEnumSchema(COLORS)),
    conditions: v.pipe(
      v.nullish(v.array(createEnumSchema(CONDITIONS), 'must be an array'), []),
      v.transform(conditions => [...new Set(conditions)]),
    ),
    note: allowNull(createTextSchema(MAX_NOTE_LENGTH)),
    photoId: allowNull(idSchema),
    ...entryFields,
  }),
  weight: v.object({
    id: idSchema,
    catId: idSchema,
    grams: createIntegerSchema(MIN_WEIGHT_GRAMS, MAX_WEIGHT_GRAMS),
    ...entryFields,
  }),
};

const MAX_RECEIVED_LENGTH = 40;

const describeIssue = (recordType, issue) => {
  const path = v.getDotPath(issue);
  if (path === null) {
    return `${recordType} must be an object, received ${issue.received}`;
  }
  if (issue.input === undefined) {
    return `${recordType}.${path} is required`;
  }
  const received =
    issue.received.length > MAX_RECEIVED_LENGTH
      ? `${countCodePoints(String(issue.input))} characters`
      : issue.received;
  return `${recordType}.${path} ${issue.message}, received ${received}`;
};

/**
 * Validates `value` as a `recordType` ('cat', 'visit' or 'weight').
 * Returns `{record}` with unknown fields removed and optional ones defaulted,
 * or `{error: {field, message}}` for the first invalid field.
 */
export const parseRecord = (recordType, value) => {
  const result = v.safeParse(recordSchemas[recordType], value, {
    abortEarly: true,
  });
  if (result.success) {
    return {record: result.output};
  }
  const [issue] = result.issues;
  return {
    error: {
      field: issue.path?.[0].key ?? null,
      message: describeIssue(recordType, issue),
    },
  };
};
