import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  buildErrorResponse,
  buildLineItem,
  buildSubscriptionResponse,
  startGooglePlay,
} from './support/googlePlayMock.mjs';

const getVerdict = async (context, subscription) => {
  const store = await startGooglePlay(context, {
    token: buildSubscriptionResponse(subscription),
  });
  return store.verifyToken('token');
};

test('an active subscription returns its plan and expiry', async context => {
  const verdict = await getVerdict(context, {
    lineItems: [
      buildLineItem({
        productId: 'com.pawtally.yearly',
        expiryTime: '2099-01-01T00:00:00.123456789Z',
      }),
    ],
  });

  assert.deepEqual(verdict, {
    isActive: true,
    purchaseId:
      'android:3c469e9d6c5875d37a43f353d4f88e61fcf812c66eee3457465a40b0da4153e0',
    plan: 'yearly',
    expiresAt: Date.parse('2099-01-01T00:00:00.123Z'),
    autoRenew: true,
  });
});

test('the request carries the package, the escaped token and the access token', async context => {
  const store = await startGooglePlay(context, {
    '../a?b#c': buildSubscriptionResponse(),
  });

  await store.verifyToken('../a?b#c');

  const {url, authorization} = store.requests.at(-1);
  assert.equal(
    url.href,
    'https://androidpublisher.googleapis.com/androidpublisher/v3/applications/com.pawtally/purchases/subscriptionsv2/tokens/..%2Fa%3Fb%23c',
  );
  assert.equal(authorization, 'Bearer secret-access-token');
});

test('a renewal changes only expiresAt', async context => {
  const responses = {token: buildSubscriptionResponse()};
  const store = await startGooglePlay(context, responses);
  const firstVerdict = await store.verifyToken('token');

  responses.token = buildSubscriptionResponse({
    lineItems: [buildLineItem({expiryTime: '2099-02-01T00:00:00Z'})],
  });

  assert.deepEqual(await store.verifyToken('token'), {
    ...firstVerdict,
    expiresAt: Date.parse('2099-02-01T00:00:00Z'),
  });
});

test('a subscription in its grace period is active', async context => {
  const verdict = await getVerdict(context, {
    subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  });

  assert.equal(verdict.isActive, true);
});

test('a cancelled subscription is active without autoRenew', async context => {
  const verdict = await getVerdict(context, {
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    canceledStateContext: {userInitiatedCancellation: {}},
    lineItems: [buildLineItem({autoRenewingPlan: {}})],
  });

  assert.equal(verdict.isActive, true);
  assert.equal(verdict.autoRenew, false);
});

test('a cancelled subscription past its expiry is inactive', async context => {
  const verdict = await getVerdict(context, {
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [buildLineItem({expiryTime: '2020-01-01T00:00:00Z'})],
  });

  assert.deepEqual(verdict, {isActive: false});
});

test('a revoked subscription is inactive', async context => {
  const verdict = await getVerdict(context, {
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    canceledStateContext: {developerInitiatedCancellation: {}},
    lineItems: [buildLineItem({expiryTime: '2020-01-01T00:00:00Z'})],
  });

  assert.deepEqual(verdict, {isActive: false});
});

for (const subscriptionState of [
  'SUBSCRIPTION_STATE_EXPIRED',
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
]) {
  test(`${subscriptionState} is inactive despite a future expiryTime`, async context => {
    assert.deepEqual(await getVerdict(context, {subscriptionState}), {
      isActive: false,
    });
  });
}

test('an unknown product is inactive', async context => {
  const verdict = await getVerdict(context, {
    lineItems: [buildLineItem({productId: 'com.pawtally.other'})],
  });

  assert.deepEqual(verdict, {isActive: false});
});

for (const [description, code, reason] of [
  ['a forged token', 400, 'invalid'],
  ["another app's token", 400, 'purchaseTokenDoesNotMatchPackageName'],
  ['an unknown token', 404, 'purchaseTokenNotFound'],
  ['a long-expired token', 410, 'subscriptionPurchaseNoLongerAvailable'],
]) {
  test(`${description} is inactive`, async context => {
    const store = await startGooglePlay(context, {
      token: buildErrorResponse(code, reason),
    });

    assert.deepEqual(await store.verifyToken('token'), {isActive: false});
  });
}
