/**
 * The server logs the message. There is no `cause`, because the libraries'
 * errors can hold a purchase token or a response body.
 */
export const createStoreError = (description, code) =>
  Object.assign(new Error(`${description}: ${code}`), {code});
