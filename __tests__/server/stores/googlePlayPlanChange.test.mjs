import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  buildErrorResponse,
  buildLineItem,
  buildSubscriptionResponse,
  startGooglePlay,
} from './support/googlePlayMock.mjs';

// The SHA-256 of the token "first".
const FIRST_PURCHASE_ID =
  'android:a7937b64b8caa58f03721bb6bacf5c78cb235febe0e70b1b84cd99541461a08e';

test('a purchase keeps its purchaseId through two plan changes', async context => {
  const store = await startGooglePlay(context, {
    first: buildSubscriptionResponse(),
    second: buildSubscriptionResponse({linkedPurchaseToken: 'first'}),
    third: buildSubscriptionResponse({linkedPurchaseToken: 'second'}),
  });

  const verdicts = await Promise.all(
    ['first', 'second', 'third'].map(store.verifyToken),
  );

  assert.deepEqual(
    verdicts.map(({purchaseId}) => purchaseId),
    [FIRST_PURCHASE_ID, FIRST_PURCHASE_ID, FIRST_PURCHASE_ID],
  );
});

test('purchaseId is unchanged once the replaced token returns 410', async context => {
  const store = await startGooglePlay(context, {
    first: buildErrorResponse(410, 'subscriptionPurchaseNoLongerAvailable'),
    second: buildSubscriptionResponse({linkedPurchaseToken: 'first'}),
  });

  const verdict = await store.verifyToken('second');

  assert.equal(verdict.purchaseId, FIRST_PURCHASE_ID);
});

test('a failed lookup of the replaced token gives no verdict', async context => {
  const store = await startGooglePlay(context, {
    first: buildErrorResponse(503, 'backendError'),
    second: buildSubscriptionResponse({linkedPurchaseToken: 'first'}),
  });

  await assert.rejects(store.verifyToken('second'), {
    code: 'HTTP_503_backendError',
  });
});

test('a replaced token is inactive despite a future expiryTime', async context => {
  const store = await startGooglePlay(context, {
    first: buildSubscriptionResponse({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      canceledStateContext: {replacementCancellation: {}},
      lineItems: [buildLineItem({expiryTime: '2099-01-01T00:00:00Z'})],
    }),
  });

  assert.deepEqual(await store.verifyToken('first'), {isActive: false});
});

test('a deferred plan change returns the old plan until the new one starts', async context => {
  const store = await startGooglePlay(context, {
    token: buildSubscriptionResponse({
      lineItems: [
        {productId: 'com.pawtally.yearly', expiryTime: '2099-01-01T00:00:00Z'},
        {
          productId: 'com.pawtally.monthly',
          autoRenewingPlan: {autoRenewEnabled: true},
        },
      ],
    }),
  });

  const verdict = await store.verifyToken('token');

  assert.equal(verdict.plan, 'yearly');
  assert.equal(verdict.autoRenew, true);
});

test('a deferred plan change returns the new plan once it has started', async context => {
  const store = await startGooglePlay(context, {
    token: buildSubscriptionResponse({
      lineItems: [
        {productId: 'com.pawtally.yearly', expiryTime: '2020-01-01T00:00:00Z'},
        {productId: 'com.pawtally.monthly', expiryTime: '2099-01-01T00:00:00Z'},
      ],
    }),
  });

  assert.equal((await store.verifyToken('token')).plan, 'monthly');
});
