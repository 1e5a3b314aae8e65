/** Builds an Error whose `code` selects the message that the user sees. */
export const createServiceError = (code, message, fields = {}) =>
  Object.assign(new Error(message), {code, ...fields});
