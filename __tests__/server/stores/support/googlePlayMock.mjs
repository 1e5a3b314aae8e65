import {generateKeyPairSync} from 'node:crypto';
import {createStoreVerifier} from '../../../../server/subscriptions/stores/storeVerifier.js';
import {startMockServer} from './mockServer.mjs';
import {writeTemporaryFile} from './temporaryFiles.mjs';

const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

export const GOOGLE_PLAY_SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'com.pawtally',
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: writeTemporaryFile(
    'service-account.json',
    JSON.stringify({
      type: 'service_account',
      client_email: 'verifier@example.test',
      private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
    }),
  ),
};

const OAUTH_RESPONSE = {
  body: {access_token: 'secret-access-token', expires_in: 3600},
};

export const buildLineItem = overrides => ({
  productId: 'com.pawtally.monthly',
  expiryTime: '2099-01-01T00:00:00Z',
  autoRenewingPlan: {autoRenewEnabled: true},
  ...overrides,
});

export const buildSubscriptionResponse = overrides => ({
  body: {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [buildLineItem()],
    ...overrides,
  },
});

export const buildErrorResponse = (code, reason) => ({
  status: code,
  body: {
    error: {code, message: 'Refused', errors: [{message: 'Refused', reason}]},
  },
});

/** `responsesByToken` is read at each request, so a test can change it. */
export const startGooglePlay = async (
  context,
  responsesByToken,
  {oauthResponse = OAUTH_RESPONSE, timeoutMs} = {},
) => {
  const {fetch, requests, stopServer} = await startMockServer(
    context,
    ({url}) =>
      url.pathname === '/token'
        ? oauthResponse
        : responsesByToken[decodeURIComponent(url.pathname.split('/').at(-1))],
  );
  const {verifyPurchase} = createStoreVerifier(GOOGLE_PLAY_SETTINGS, {
    fetch,
    timeoutMs,
  });
  const verifyToken = purchaseToken =>
    verifyPurchase({platform: 'android', purchaseToken});
  return {verifyToken, requests, stopServer};
};
