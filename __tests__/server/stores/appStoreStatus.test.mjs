import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Status} from '@apple/app-store-server-library';
import {
  buildStatusResponse,
  buildSubscription,
  signTransaction,
  startAppStore,
} from './support/appStoreMock.mjs';

const getVerdict = async (context, subscription, token = signTransaction()) => {
  const store = await startAppStore(context, [
    buildStatusResponse(buildSubscription(subscription)),
  ]);
  return store.verifyToken(token);
};

test('an active subscription returns its plan and expiry', async context => {
  const verdict = await getVerdict(context, {
    status: Status.ACTIVE,
    transaction: {
      productId: 'com.pawtally.monthly',
      expiresDate: Date.parse('2099-01-01T00:00:00Z'),
    },
  });

  assert.deepEqual(verdict, {
    isActive: true,
    purchaseId: 'ios:Production:1000',
    plan: 'monthly',
    expiresAt: Date.parse('2099-01-01T00:00:00Z'),
    autoRenew: true,
  });
});

test('an expired token returns the renewal under the same purchaseId', async context => {
  const token = signTransaction({
    expiresDate: Date.parse('2020-01-01T00:00:00Z'),
  });
  const transaction = {
    transactionId: '1001',
    expiresDate: Date.parse('2099-02-01T00:00:00Z'),
  };

  const verdict = await getVerdict(context, {transaction}, token);

  assert.equal(verdict.purchaseId, 'ios:Production:1000');
  assert.equal(verdict.expiresAt, Date.parse('2099-02-01T00:00:00Z'));
});

test('a monthly token returns the yearly plan after a plan change', async context => {
  const token = signTransaction({productId: 'com.pawtally.monthly'});
  const transaction = {productId: 'com.pawtally.yearly'};

  const verdict = await getVerdict(context, {transaction}, token);

  assert.equal(verdict.plan, 'yearly');
});

test('a cancelled subscription is active without autoRenew', async context => {
  const verdict = await getVerdict(context, {
    renewalInfo: {autoRenewStatus: 0},
  });

  assert.equal(verdict.isActive, true);
  assert.equal(verdict.autoRenew, false);
});

test('a subscription in its grace period expires when that ends', async context => {
  const verdict = await getVerdict(context, {
    status: Status.BILLING_GRACE_PERIOD,
    transaction: {expiresDate: Date.parse('2020-01-01T00:00:00Z')},
    renewalInfo: {gracePeriodExpiresDate: Date.parse('2099-01-17T00:00:00Z')},
  });

  assert.equal(verdict.isActive, true);
  assert.equal(verdict.expiresAt, Date.parse('2099-01-17T00:00:00Z'));
});

for (const statusName of ['EXPIRED', 'BILLING_RETRY', 'REVOKED']) {
  test(`status ${statusName} is inactive despite an unexpired token`, async context => {
    const verdict = await getVerdict(context, {status: Status[statusName]});

    assert.deepEqual(verdict, {isActive: false});
  });
}

test('a latest transaction with a revocationDate is inactive', async context => {
  const verdict = await getVerdict(context, {
    transaction: {revocationDate: Date.parse('2020-01-01T00:00:00Z')},
  });

  assert.deepEqual(verdict, {isActive: false});
});

test('a subscription that changed to an unknown product is inactive', async context => {
  const verdict = await getVerdict(context, {
    transaction: {productId: 'com.pawtally.other'},
  });

  assert.deepEqual(verdict, {isActive: false});
});

test('a refund makes a previously active token inactive', async context => {
  const store = await startAppStore(context, [
    buildStatusResponse(buildSubscription({status: Status.ACTIVE})),
    buildStatusResponse(buildSubscription({status: Status.REVOKED})),
  ]);
  const token = signTransaction();

  assert.equal((await store.verifyToken(token)).isActive, true);
  assert.equal((await store.verifyToken(token)).isActive, false);
});

test("the customer's other subscription does not activate the token", async context => {
  const store = await startAppStore(context, [
    buildStatusResponse(
      buildSubscription({originalTransactionId: '2000', status: Status.ACTIVE}),
      buildSubscription({
        originalTransactionId: '1000',
        status: Status.EXPIRED,
      }),
    ),
  ]);

  const verdict = await store.verifyToken(
    signTransaction({originalTransactionId: '1000'}),
  );

  assert.deepEqual(verdict, {isActive: false});
});

test('a transaction that the App Store does not know is inactive', async context => {
  const store = await startAppStore(context, [
    {status: 404, body: {errorCode: 4040010}},
  ]);

  assert.deepEqual(await store.verifyToken(signTransaction()), {
    isActive: false,
  });
});
