import {buildPurchase, buildResult, setUpPlay} from './playMock';

test.each(['getEntitlement', 'restore'])(
  '%s returns the subscription that Play lists',
  async methodName => {
    const purchase = buildPurchase({
      productId: 'com.pawtally.yearly',
      purchaseToken: 'yearly-token',
      purchasedAt: Date.parse('2027-02-01T08:00:00Z'),
    });
    const {billing} = setUpPlay({purchases: [purchase]});

    expect(await billing[methodName]()).toEqual({
      tier: 'paid',
      plan: 'yearly',
      renewsAt: Date.parse('2028-02-01T08:00:00Z'),
      autoRenew: true,
      platform: 'android',
      purchaseToken: 'yearly-token',
    });
  },
);

test.each([
  ['monthly', '2027-01-10', '2027-03-09', '2027-03-10'],
  ['monthly', '2027-01-10', '2027-03-10', '2027-04-10'],
  ['monthly', '2027-01-31', '2027-02-27', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['monthly', '2027-01-10', '2026-10-01', '2027-02-10'],
  ['yearly', '2028-02-29', '2029-03-01', '2030-02-28'],
])(
  'a %s plan bought on %s and read on %s renews on %s',
  async (plan, purchaseDate, currentDate, renewalDate) => {
    const purchase = buildPurchase({
      productId: `com.pawtally.${plan}`,
      purchasedAt: Date.parse(purchaseDate),
    });
    const {billing} = setUpPlay({
      purchases: [purchase],
      now: Date.parse(currentDate),
    });

    const {renewsAt} = await billing.getEntitlement();

    expect(new Date(renewsAt)).toEqual(new Date(renewalDate));
  },
);

test('a subscription in its grace period stays paid', async () => {
  const {billing} = setUpPlay({
    purchases: [buildPurchase({purchasedAt: Date.parse('2027-02-01')})],
    now: Date.parse('2027-03-12'),
  });

  expect(await billing.getEntitlement()).toMatchObject({
    tier: 'paid',
    renewsAt: Date.parse('2027-04-01'),
  });
});

test('a cancelled subscription stays paid, with autoRenew off', async () => {
  const {billing} = setUpPlay({
    purchases: [buildPurchase({isAutoRenewing: false})],
  });

  expect(await billing.getEntitlement()).toMatchObject({
    tier: 'paid',
    autoRenew: false,
  });
});

test('the later of two subscriptions is the entitlement', async () => {
  const {billing} = setUpPlay({
    purchases: [
      buildPurchase({
        purchaseToken: 'old',
        purchasedAt: Date.parse('2027-01-01'),
      }),
      buildPurchase({
        purchaseToken: 'new',
        purchasedAt: Date.parse('2027-03-01'),
      }),
    ],
  });

  expect(await billing.getEntitlement()).toHaveProperty('purchaseToken', 'new');
});

test.each([
  ['a lapse or a refund', []],
  ['a pending payment', [buildPurchase({state: 'PENDING'})]],
  ['an unknown product', [buildPurchase({productId: 'com.pawtally.weekly'})]],
])('%s is the free tier', async (_title, purchases) => {
  const {billing} = setUpPlay({purchases});

  expect(await billing.getEntitlement()).toHaveProperty('tier', 'free');
});

test.each([
  ['a signed-out store', 'startConnection', 3],
  ['a failed purchase query', 'queryPurchases', 6],
  ['an empty purchase cache while offline', 'queryProducts', 12],
])('%s is not a lapse', async (_title, methodName, responseCode) => {
  const {billing, nativeBilling} = setUpPlay({purchases: []});
  nativeBilling[methodName].mockResolvedValue(
    buildResult({responseCode, purchases: [], products: []}),
  );

  await expect(billing.getEntitlement()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
});

test('a store without products is not a lapse', async () => {
  const {billing, nativeBilling} = setUpPlay({purchases: []});
  nativeBilling.queryProducts.mockResolvedValue(buildResult({products: []}));

  await expect(billing.getEntitlement()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
});

test('a cached purchase is paid while offline', async () => {
  const {billing, nativeBilling} = setUpPlay({purchases: [buildPurchase()]});
  nativeBilling.queryProducts.mockResolvedValue(
    buildResult({responseCode: 12}),
  );

  expect(await billing.getEntitlement()).toHaveProperty('tier', 'paid');
});

test('only paid, unacknowledged purchases are acknowledged', async () => {
  const {billing, nativeBilling} = setUpPlay({
    purchases: [
      buildPurchase({purchaseToken: 'old', isAcknowledged: true}),
      buildPurchase({purchaseToken: 'new', isAcknowledged: false}),
      buildPurchase({state: 'PENDING', isAcknowledged: false}),
    ],
  });

  await billing.getEntitlement();

  expect(nativeBilling.acknowledgePurchase.mock.calls).toEqual([['new']]);
});

test('a failed acknowledgement keeps the paid tier and is retried', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const {billing, nativeBilling} = setUpPlay({
    purchases: [buildPurchase({isAcknowledged: false})],
  });
  nativeBilling.acknowledgePurchase.mockResolvedValueOnce(
    buildResult({responseCode: 12}),
  );

  expect(await billing.getEntitlement()).toHaveProperty('tier', 'paid');
  await billing.getEntitlement();

  expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(2);
  expect(warnSpy).toHaveBeenCalledTimes(1);
  warnSpy.mockRestore();
});
