import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inspect} from 'node:util';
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

// Every JWS starts with "eyJ", the App Store's bearer token included.
const SECRET_PATTERN = /eyJ|secret-|PRIVATE KEY/;

const assertRejectsWithoutSecrets = (promise, expectedCode) =>
  assert.rejects(promise, error => {
    assert.equal(error.code, expectedCode);
    assert.doesNotMatch(inspect(error, {depth: null}), SECRET_PATTERN);
    return true;
  });

const APP_STORE_FAILURES = [
  {
    description: 'a server error',
    response: {status: 500, body: {errorCode: 5000000}},
    code: 'HTTP_500_5000000',
  },
  {
    description: 'a refused key',
    response: {status: 401, body: 'Unauthenticated'},
    code: 'HTTP_401',
  },
  {
    description: 'a rate limit',
    response: {status: 429, body: {errorCode: 4290000}},
    code: 'HTTP_429_4290000',
  },
  {
    description: 'a retryable 404',
    response: {status: 404, body: {errorCode: 4040006}},
    code: 'HTTP_404_4040006',
  },
  {
    description: 'a body that is not JSON',
    response: {status: 200, body: '<h1>Maintenance</h1>'},
    code: 'SyntaxError',
  },
  {
    description: 'a response from an untrusted chain',
    response: buildStatusResponse(
      buildSubscription({chain: createCertificateChain()}),
    ),
    code: 'VERIFICATION_FAILURE',
  },
  {
    description: 'an active status without an expiry',
    response: buildStatusResponse(
      buildSubscription({transaction: {expiresDate: undefined}}),
    ),
    code: 'INVALID_EXPIRY',
  },
];

for (const {description, response, code} of APP_STORE_FAILURES) {
  test(`App Store: ${description} gives no verdict`, async context => {
    const store = await startAppStore(context, [response]);

    await assertRejectsWithoutSecrets(
      store.verifyToken(signTransaction()),
      code,
    );
  });
}

test('App Store: a refused connection gives no verdict', async context => {
  const store = await startAppStore(context, []);
  store.stopServer();

  await assertRejectsWithoutSecrets(
    store.verifyToken(signTransaction()),
    'ECONNREFUSED',
  );
});

test('App Store: an unanswered request times out', async context => {
  const store = await startAppStore(context, [null], {timeoutMs: 100});

  await assertRejectsWithoutSecrets(
    store.verifyToken(signTransaction()),
    'TIMEOUT',
  );
});

const GOOGLE_PLAY_FAILURES = [
  {
    description: 'a server error',
    response: buildErrorResponse(503, 'backendError'),
    code: 'HTTP_503_backendError',
  },
  {
    description: 'a service account without permission',
    response: buildErrorResponse(401, 'permissionDenied'),
    code: 'HTTP_401_permissionDenied',
  },
  {
    description: 'an unknown package name',
    response: buildErrorResponse(404, 'applicationNotFound'),
    code: 'HTTP_404_applicationNotFound',
  },
  {
    description: "a proxy's 404",
    response: {
      status: 404,
      body: '<h1>/tokens/secret-token was not found</h1>',
    },
    code: 'HTTP_404',
  },
  {
    description: 'a body that is not JSON',
    response: {status: 200, body: '<h1>Maintenance</h1>'},
    code: 'INVALID_RESPONSE',
  },
  {
    description: 'an active state with a past expiry',
    response: buildSubscriptionResponse({
      lineItems: [buildLineItem({expiryTime: '2020-01-01T00:00:00Z'})],
    }),
    code: 'INVALID_EXPIRY',
  },
];

for (const {description, response, code} of GOOGLE_PLAY_FAILURES) {
  test(`Google Play: ${description} gives no verdict`, async context => {
    const store = await startGooglePlay(context, {'secret-token': response});

    await assertRejectsWithoutSecrets(store.verifyToken('secret-token'), code);
  });
}

test('Google Play: a 400 from the OAuth token endpoint gives no verdict', async context => {
  const oauthResponse = {status: 400, body: {error: 'invalid_grant'}};
  const store = await startGooglePlay(context, {}, {oauthResponse});

  await assertRejectsWithoutSecrets(
    store.verifyToken('secret-token'),
    'HTTP_400_invalid_grant',
  );
});

test('Google Play: a refused connection gives no verdict', async context => {
  const store = await startGooglePlay(context, {});
  store.stopServer();

  await assertRejectsWithoutSecrets(
    store.verifyToken('secret-token'),
    'ECONNREFUSED',
  );
});

test('Google Play: an unanswered API request times out', async context => {
  const store = await startGooglePlay(
    context,
    {'secret-token': null},
    {timeoutMs: 100},
  );

  await assertRejectsWithoutSecrets(
    store.verifyToken('secret-token'),
    'TIMEOUT',
  );
});

test('Google Play: an unanswered OAuth request times out', async context => {
  const store = await startGooglePlay(
    context,
    {},
    {oauthResponse: null, timeoutMs: 100},
  );

  await assertRejectsWithoutSecrets(
    store.verifyToken('secret-token'),
    'TIMEOUT',
  );
});
