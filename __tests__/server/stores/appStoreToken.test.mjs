import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  buildStatusResponse,
  buildSubscription,
  signTransaction,
  startAppStore,
} from './support/appStoreMock.mjs';
import {createCertificateChain} from './support/certificateChain.mjs';

const ACTIVE_RESPONSE = buildStatusResponse(buildSubscription());

const decodeSegment = segment => JSON.parse(Buffer.from(segment, 'base64url'));

const [header, payload] = signTransaction().split('.');
const [, , otherSignature] = signTransaction({
  originalTransactionId: '2000',
}).split('.');
const unsignedHeader = Buffer.from(
  JSON.stringify({...decodeSegment(header), alg: 'none'}),
).toString('base64url');

const REFUSED_TOKENS = {
  'a token from an untrusted chain': signTransaction(
    {},
    createCertificateChain(),
  ),
  'a token with an altered payload': `${header}.${payload}.${otherSignature}`,
  'a token with the algorithm "none"': `${unsignedHeader}.${payload}.`,
  'a token that is not a JWS': 'dev-monthly',
  'an empty token': '',
  "another app's purchase": signTransaction({bundleId: 'com.example.other'}),
  'an unknown product': signTransaction({productId: 'com.pawtally.other'}),
  'an Xcode purchase': signTransaction({environment: 'Xcode'}),
  'a LocalTesting purchase': signTransaction({environment: 'LocalTesting'}),
  'a Family Sharing transaction': signTransaction({
    inAppOwnershipType: 'FAMILY_SHARED',
  }),
};

for (const [description, token] of Object.entries(REFUSED_TOKENS)) {
  test(`${description} is inactive without an API request`, async context => {
    const store = await startAppStore(context, [ACTIVE_RESPONSE]);

    assert.deepEqual(await store.verifyToken(token), {isActive: false});
    assert.deepEqual(store.requests, []);
  });
}

test('a production purchase is looked up by originalTransactionId', async context => {
  const store = await startAppStore(context, [ACTIVE_RESPONSE]);

  await store.verifyToken(
    signTransaction({originalTransactionId: '1000', transactionId: '1007'}),
  );

  assert.deepEqual(
    store.requests.map(({url}) => url.origin + url.pathname),
    ['https://api.storekit.apple.com/inApps/v1/subscriptions/1000'],
  );
});

test('a sandbox purchase is verified by the sandbox API alone', async context => {
  const store = await startAppStore(context, [
    buildStatusResponse(buildSubscription({environment: 'Sandbox'})),
  ]);

  const verdict = await store.verifyToken(
    signTransaction({environment: 'Sandbox'}),
  );

  assert.equal(verdict.purchaseId, 'ios:Sandbox:1000');
  assert.deepEqual(
    store.requests.map(({url}) => url.origin),
    ['https://api.storekit-sandbox.apple.com'],
  );
});

test('the request is authorized with the configured key, issuer and bundle', async context => {
  const store = await startAppStore(context, [ACTIVE_RESPONSE]);

  await store.verifyToken(signTransaction());

  const [{kid}, {iss, bid}] = store.requests[0].authorization
    .replace('Bearer ', '')
    .split('.', 2)
    .map(decodeSegment);
  assert.deepEqual(
    {kid, iss, bid},
    {kid: 'test-key-id', iss: 'test-issuer-id', bid: 'com.pawtally'},
  );
});

test('a stored token stays valid after its signing certificate expires', async context => {
  const store = await startAppStore(context, [ACTIVE_RESPONSE]);
  const token = signTransaction();
  context.mock.timers.enable({
    apis: ['Date'],
    now: Date.parse('2098-12-15T00:00:00Z'),
  });

  assert.equal((await store.verifyToken(token)).isActive, true);
});
