import {STATUS_BY_CODE} from '../../server/http/statusByCode.js';
import {createApiError} from '../../src/services/serviceError.js';

const CLIENT_STATUS_BY_CODE = {
  ...STATUS_BY_CODE,
  NETWORK_ERROR: null,
  SIGN_IN_REQUIRED: 401,
};

/** Throws the API client's error for `code` unless `condition` is truthy. */
export const assertRequest = (condition, code) => {
  if (!condition) {
    throw createApiError(
      code,
      CLIENT_STATUS_BY_CODE[code],
      `request failed with ${code}`,
    );
  }
};
