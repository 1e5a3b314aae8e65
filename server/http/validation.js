import * as v from 'valibot';
import {ApiError} from './errors.js';

export const createObjectSchema = entries =>
  v.object(entries, 'must be an object');

export const stringSchema = v.string('must be a string');

// Keyboards produce full-width forms, and pasted text has invisible marks.
export const typedTextSchema = v.pipe(
  stringSchema,
  v.normalize('NFKC'),
  v.transform(text => text.replace(/\p{Cf}/gu, '')),
  v.trim(),
);

// The received value is left out, since it can be an address or a token.
const describeIssue = (httpPart, issue) => {
  const path = v.getDotPath(issue);
  const name = path === null ? httpPart : `${httpPart}.${path}`;
  return `${name} ${issue.input === undefined ? 'is required' : issue.message}`;
};

/** Returns `{value}` or `{error}`. `httpPart` is 'body' or 'params'. */
export const validateInput = (schema, httpPart, input) => {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) {
    return {value: result.output};
  }
  const message = describeIssue(httpPart, result.issues[0]);
  return {error: new ApiError('INVALID_REQUEST', message)};
};

/** Fastify's validator compiler for valibot schemas. */
export const compileValidator =
  ({schema, httpPart}) =>
  input =>
    validateInput(schema, httpPart, input);
