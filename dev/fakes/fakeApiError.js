import {createApiError} from '../../src/services/serviceError.js';

const STATUS_CODES = {
  NETWORK_ERROR: null,
  INVALID_EMAIL: 400,
  INVALID_CODE: 401,
  SIGN_IN_REQUIRED: 401,
  SUBSCRIPTION_REQUIRED: 402,
  FORBIDDEN: 403,
  HOUSEHOLD_NOT_FOUND: 404,
  INVITE_CODE_NOT_FOUND: 404,
  MEMBER_NOT_FOUND: 404,
  PHOTO_NOT_FOUND: 404,
  ALREADY_IN_HOUSEHOLD: 409,
  CURSOR_AHEAD: 409,
  HOUSEHOLD_FULL: 409,
  PURCHASE_IN_USE: 409,
  PAYLOAD_TOO_LARGE: 413,
};

/** Throws the API client's error for `code` unless `condition` is truthy. */
export const assertRequest = (condition, code) => {
  if (!condition) {
    throw createApiError(
      code,
      STATUS_CODES[code],
      `request failed with ${code}`,
    );
  }
};
