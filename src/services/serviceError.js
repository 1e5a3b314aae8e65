/** Builds an Error whose `code` selects the message that the user sees. */
export const createServiceError = (code, message, fields = {}) =>
  Object.assign(new Error(message), {code, ...fields});

/** `statusCode` is null when no response arrived. */
export const createApiError = (code, statusCode, message) =>
  createServiceError(code, message, {name: 'ApiError', statusCode});

export const isApiError = error => error.name === 'ApiError';
