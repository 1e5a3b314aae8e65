import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  buildStatusResponse,
  buildSubscription,
  signTransaction,
  startAppStore,
} from './support/appStoreMock.mjs';
import {createCertificateChain} from './support/certificateChain.mjs';
import {
  buildErrorResponse,
  buildLineItem,
  buildSubscriptionResponse,
  startGooglePlay,
} from './support/googlePlayMock.mjs';

// An exact message and no other property leave no room for a token or a
// credential in the server's log.
const assertRejectsWithOnlyMessage = (promise, expectedMessage) =>
  assert.rejects(promise, error => {
    assert.equal(error.message, expectedMessage);
    assert.deepEqual(Reflect.ownKeys(error), ['stack', 'message']);
    return true;
  });

const APP_STORE_FAILURES = [
  {
    description: 'a server error',
    response: {status: 500, body: {errorCode: 5000000}},
    message: 'App Store request failed: HTTP 500, errorCode 5000000',
  },
  {
    description: 'a refused key',
    response: {status: 401, body: 'Unauthenticated'},
    message: 'App Store request failed: HTTP 401, errorCode null',
  },
  {
    description: 'a rate limit',
    response: {status: 429, body: {errorCode: 4290000}},
    message: 'App Store request failed: HTTP 429, errorCode 4290000',
  },
  {
    description: 'a retryable 404',
    response: {status: 404, body: {errorCode: 4040006}},
    message: 'App Store request failed: HTTP 404, errorCode 4040006',
  },
  {
    description: 'a body that is not JSON',
    response: {status: 200, body: '<h1>Maintenance</h1>'},
    message: 'App Store request failed: SyntaxError',
  },
  {
    description: 'a response from an untrusted chain',
    response: buildStatusResponse(
      buildSubscription({chain: createCertificateChain()}),
    ),
    message: 'App Store response failed verification: VERIFICATION_FAILURE',
  },
  {
    description: 'an active status without an expiry',
    response: buildStatusResponse(
      buildSubscription({transaction: {expiresDate: undefined}}),
    ),
    message:
      'The ios store reported an active subscription whose expiresAt is not in the future: undefined',
  },
];

for (const {description, response, message} of APP_STORE_FAILURES) {
  test(`App Store: ${description} gives no verdict`, async context => {
    const store = await startAppStore(context, [response]);

    await assertRejectsWithOnlyMessage(
      store.verifyToken(signTransaction()),
      message,
    );
  });
}

test('App Store: a refused connection gives no verdict', async context => {
  const store = await startAppStore(context, []);
  store.stopServer();

  await assertRejectsWithOnlyMessage(
    store.verifyToken(signTransaction()),
    'App Store request failed: ECONNREFUSED',
  );
});

test('App Store: an unanswered request times out', async context => {
  const store = await startAppStore(context, [null], {timeoutMs: 100});

  await assertRejectsWithOnlyMessage(
    store.verifyToken(signTransaction()),
    'The ios store exceeded the timeout of 100 ms',
  );
});

const GOOGLE_PLAY_FAILURES = [
  {
    description: 'a server error',
    response: buildErrorResponse(503, 'backendError'),
    message: 'Google Play request failed: HTTP 503, reason backendError',
  },
  {
    description: 'a service account without permission',
    response: buildErrorResponse(401, 'permissionDenied'),
    message: 'Google Play request failed: HTTP 401, reason permissionDenied',
  },
  {
    description: 'an unknown package name',
    response: buildErrorResponse(404, 'applicationNotFound'),
    message: 'Google Play request failed: HTTP 404, reason applicationNotFound',
  },
  {
    description: "a proxy's 404",
    response: {status: 404, body: '<h1>/tokens/token was not found</h1>'},
    message: 'Google Play request failed: HTTP 404, reason null',
  },
  {
    description: 'a body that is not JSON',
    response: {status: 200, body: '<h1>Maintenance</h1>'},
    message: 'Google Play response has no subscriptionState',
  },
  {
    description: 'an active state with a past expiry',
    response: buildSubscriptionResponse({
      lineItems: [buildLineItem({expiryTime: '2020-01-01T00:00:00Z'})],
    }),
    message:
      'The android store reported an active subscription whose expiresAt is not in the future: 1577836800000',
  },
];

for (const {description, response, message} of GOOGLE_PLAY_FAILURES) {
  test(`Google Play: ${description} gives no verdict`, async context => {
    const store = await startGooglePlay(context, {token: response});

    await assertRejectsWithOnlyMessage(store.verifyToken('token'), message);
  });
}

test('Google Play: a 400 from the OAuth token endpoint gives no verdict', async context => {
  const oauthResponse = {status: 400, body: {error: 'invalid_grant'}};
  const store = await startGooglePlay(context, {}, {oauthResponse});

  await assertRejectsWithOnlyMessage(
    store.verifyToken('token'),
    'Google Play request failed: HTTP 400, reason invalid_grant',
  );
});

test('Google Play: a refused connection gives no verdict', async context => {
  const store = await startGooglePlay(context, {});
  store.stopServer();

  await assertRejectsWithOnlyMessage(
    store.verifyToken('token'),
    'Google Play request failed: ECONNREFUSED',
  );
});

test('Google Play: an unanswered API request times out', async context => {
  const store = await startGooglePlay(context, {token: null}, {timeoutMs: 100});

  await assertRejectsWithOnlyMessage(
    store.verifyToken('token'),
    'The android store exceeded the timeout of 100 ms',
  );
});

test('Google Play: an unanswered OAuth request times out', async context => {
  const store = await startGooglePlay(
    context,
    {},
    {oauthResponse: null, timeoutMs: 100},
  );

  await assertRejectsWithOnlyMessage(
    store.verifyToken('token'),
    'The android store exceeded the timeout of 100 ms',
  );
});
