import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {createStoreError} from './createStoreError.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// 400: malformed, or another app's. 404: unknown. 410: long expired.
const UNKNOWN_TOKEN_CODES = [400, 404, 410];

// The API's `error` is an object; the OAuth token endpoint's is a string.
const getErrorReason = ({data}) =>
  typeof data?.error === 'string'
    ? data.error
    : data?.error?.errors?.[0]?.reason;

// Reads the code in the API's error body, not the HTTP status: a 400 from the
// OAuth token endpoint or a 404 from a proxy says nothing about the purchase.
const isUnknownToken = ({response}) =>
  UNKNOWN_TOKEN_CODES.includes(response?.data?.error?.code) &&
  getErrorReason(response) !== 'applicationNotFound';

const getErrorCode = ({response, code, cause, name}) =>
  response
    ? ['HTTP', response.status, getErrorReason(response)]
        .filter(Boolean)
        .join('_')
    : (code ?? cause?.cause?.code ?? name);

export const createGooglePlayClient = (
  {packageName, serviceAccount},
  fetch,
) => {
  const {purchases} = androidpublisher({
    version: 'v3',
    retry: false,
    auth: new auth.JWT({
      email: serviceAccount.email,
      key: serviceAccount.key,
      scopes: [OAUTH_SCOPE],
      transporterOptions: {fetchImplementation: fetch},
    }),
  });

  /** Resolves undefined when Google Play has no such subscription. */
  const fetchSubscription = async token => {
    let response;
    try {
      response = await purchases.subscriptionsv2.get({packageName, token});
    } catch (error) {
      if (isUnknownToken(error)) {
        return undefined;
      }
      throw createStoreError('Google Play request failed', getErrorCode(error));
    }
    if (!response.data?.subscriptionState) {
      throw createStoreError(
        'Google Play response has no subscriptionState',
        'INVALID_RESPONSE',
      );
    }
    return response.data;
  };

  return {fetchSubscription};
};
