import {
  buildStatus,
  buildStoreKitError,
  buildTransaction,
  setUpAppStore,
} from './appStoreMock';

test('an active subscription is paid until its expiry date', async () => {
  const transaction = buildTransaction({
    productId: 'com.pawtally.yearly',
    expiresAt: Date.parse('2028-02-01T08:00:00Z'),
    jws: 'header.payload.signature',
  });
  const {billing} = setUpAppStore({statuses: [buildStatus({transaction})]});

  expect(await billing.getEntitlement()).toEqual({
    tier: 'paid',
    plan: 'yearly',
    renewsAt: Date.parse('2028-02-01T08:00:00Z'),
    autoRenew: true,
    platform: 'ios',
    purchaseToken: 'header.payload.signature',
  });
});

test('a cancelled subscription stays paid, with autoRenew off', async () => {
  const {billing} = setUpAppStore({
    statuses: [buildStatus({willAutoRenew: false})],
  });

  expect(await billing.getEntitlement()).toMatchObject({
    tier: 'paid',
    autoRenew: false,
  });
});

test('a subscription in its grace period is paid until that ends', async () => {
  const status = buildStatus({
    state: 'inGracePeriod',
    transaction: buildTransaction({expiresAt: Date.parse('2027-03-01')}),
    gracePeriodExpiresAt: Date.parse('2027-03-17'),
  });
  const {billing} = setUpAppStore({statuses: [status]});

  expect(await billing.getEntitlement()).toMatchObject({
    tier: 'paid',
    renewsAt: Date.parse('2027-03-17'),
  });
});

test.each([
  ['an expired subscription', {state: 'expired', willAutoRenew: false}],
  ['a refunded subscription', {state: 'revoked'}],
  ['a failed payment after the grace period', {state: 'inBillingRetryPeriod'}],
])('%s is the free tier', async (_title, fields) => {
  const {billing} = setUpAppStore({statuses: [buildStatus(fields)]});

  expect(await billing.getEntitlement()).toEqual({
    tier: 'free',
    plan: null,
    renewsAt: null,
    autoRenew: false,
    platform: null,
    purchaseToken: null,
  });
});

test('an active status takes precedence over a revoked one', async () => {
  const {billing} = setUpAppStore({
    statuses: [
      buildStatus({state: 'revoked'}),
      buildStatus({state: 'subscribed'}),
    ],
  });

  expect(await billing.getEntitlement()).toHaveProperty('tier', 'paid');
});

test.each([
  ['a signed-out store', []],
  ['an undelivered renewal', [{state: 'expired', willAutoRenew: true}]],
  ['an unknown state', [{state: 'unknown'}]],
  [
    'an unverified transaction',
    [{transaction: buildTransaction({isVerified: false})}],
  ],
  [
    'an unknown product',
    [{transaction: buildTransaction({productId: 'com.pawtally.weekly'})}],
  ],
])('%s is neither paid nor a lapse', async (_title, statusFields) => {
  const {billing} = setUpAppStore({statuses: statusFields.map(buildStatus)});

  await expect(billing.getEntitlement()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
});

test.each(['getProducts', 'getSubscriptionStatuses'])(
  'a network error in %s is not a lapse',
  async methodName => {
    const {billing, nativeBilling} = setUpAppStore();
    nativeBilling[methodName].mockRejectedValue(
      buildStoreKitError('networkError'),
    );

    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
      cause: {code: 'networkError'},
    });
  },
);

test('a store without products is not a lapse', async () => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.getProducts.mockResolvedValue([]);

  await expect(billing.getEntitlement()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
});

test('getEntitlement finishes only the verified transactions', async () => {
  const {billing, nativeBilling} = setUpAppStore({statuses: [buildStatus()]});
  nativeBilling.getUnfinishedTransactions.mockResolvedValue([
    buildTransaction({id: '11', isVerified: true}),
    buildTransaction({id: '12', isVerified: false}),
  ]);

  await billing.getEntitlement();

  expect(nativeBilling.finishTransaction.mock.calls).toEqual([['11']]);
});

test('restore returns the subscription that the sync delivered', async () => {
  const statuses = [];
  const {billing, nativeBilling} = setUpAppStore({statuses});
  nativeBilling.syncTransactions.mockImplementation(async () =>
    statuses.push(buildStatus()),
  );

  expect(await billing.restore()).toHaveProperty('tier', 'paid');
});

test('restore on an account without purchases is the free tier', async () => {
  const {billing} = setUpAppStore({statuses: []});

  expect(await billing.restore()).toHaveProperty('tier', 'free');
});

test('a cancelled sign-in during restore is not a lapse', async () => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.syncTransactions.mockRejectedValue(
    buildStoreKitError('userCancelled'),
  );

  expect(await billing.restore()).toBeNull();
});
