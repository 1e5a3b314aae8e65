import {generateKeyPairSync} from 'node:crypto';
import {dirname} from 'node:path';
import {createStoreVerifier} from '../../../../server/subscriptions/stores/storeVerifier.js';
import {createCertificateChain} from './certificateChain.mjs';
import {startMockServer} from './mockServer.mjs';
import {writeTemporaryFile} from './temporaryFiles.mjs';

const trustedChain = createCertificateChain();
const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});

export const APP_STORE_SETTINGS = {
  APP_STORE_BUNDLE_ID: 'com.pawtally',
  APP_STORE_APPLE_ID: '1234567890',
  APP_STORE_ISSUER_ID: 'test-issuer-id',
  APP_STORE_KEY_ID: 'test-key-id',
  APP_STORE_PRIVATE_KEY_PATH: writeTemporaryFile(
    'key.p8',
    privateKey.export({type: 'pkcs8', format: 'pem'}),
  ),
  APP_STORE_ROOT_CERTIFICATE_DIRECTORY: dirname(
    writeTemporaryFile('root.cer', trustedChain.rootCertificate),
  ),
};

export const signTransaction = (overrides, chain = trustedChain) =>
  chain.signPayload({
    transactionId: '1000',
    originalTransactionId: '1000',
    bundleId: 'com.pawtally',
    productId: 'com.pawtally.monthly',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    expiresDate: Date.parse('2099-01-01T00:00:00Z'),
    ...overrides,
  });

export const buildSubscription = ({
  status = 1,
  originalTransactionId = '1000',
  environment = 'Production',
  transaction,
  renewalInfo,
  chain = trustedChain,
} = {}) => ({
  status,
  originalTransactionId,
  signedTransactionInfo: signTransaction(
    {originalTransactionId, environment, ...transaction},
    chain,
  ),
  signedRenewalInfo: chain.signPayload({
    originalTransactionId,
    environment,
    autoRenewStatus: 1,
    ...renewalInfo,
  }),
});

export const buildStatusResponse = (...lastTransactions) => ({
  body: {data: [{subscriptionGroupIdentifier: '20000001', lastTransactions}]},
});

/** Answers each request with the next of `responses`; the last one repeats. */
export const startAppStore = async (context, responses, {timeoutMs} = {}) => {
  const queue = [...responses];
  const {fetch, requests, stopServer} = await startMockServer(context, () =>
    queue.length > 1 ? queue.shift() : queue[0],
  );
  const {verifyPurchase} = createStoreVerifier(APP_STORE_SETTINGS, {
    fetch,
    timeoutMs,
  });
  const verifyToken = purchaseToken =>
    verifyPurchase({platform: 'ios', purchaseToken});
  return {verifyToken, requests, stopServer};
};
