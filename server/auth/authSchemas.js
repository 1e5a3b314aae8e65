import * as v from 'valibot';
import {ApiError} from '../http/errors.js';
import {
  createObjectSchema,
  stringSchema,
  typedTextSchema,
} from '../http/validation.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = v.pipe(
  typedTextSchema,
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  // "ana@gmail" is valid by the RFC, but it is always a typing mistake.
  v.regex(/@.+\./),
  // rfcEmail accepts leading, doubled and trailing dots, which SMTP refuses.
  v.check(email => !/^\.|\.[.@]/.test(email)),
);

const codeSchema = v.pipe(
  typedTextSchema,
  v.transform(code => code.replace(/[\s\p{Pd}]/gu, '')),
);

/** Separate from the body schemas, since its failure has its own error code. */
export const parseEmail = text => {
  const result = v.safeParse(emailSchema, text, {abortEarly: true});
  if (!result.success) {
    throw new ApiError(
      'INVALID_EMAIL',
      'body.email must be one address, such as name@example.com',
    );
  }
  return result.output;
};

export const codeRequestSchema = createObjectSchema({email: stringSchema});

export const codeVerificationSchema = createObjectSchema({
  email: stringSchema,
  code: codeSchema,
});
