import {DeviceEventEmitter, Linking} from 'react-native';
import {
  buildPurchase,
  buildResult,
  emitPurchasesUpdated,
  setUpPlay,
} from './playMock';

test("plans carry the base plans' localized prices, monthly first", async () => {
  const {billing} = setUpPlay();

  expect(await billing.getPlans()).toEqual([
    {plan: 'monthly', price: '£2.49'},
    {plan: 'yearly', price: '£21.99'},
  ]);
});

test('getPlans rejects when the store has no products', async () => {
  const {billing, nativeBilling} = setUpPlay();
  nativeBilling.queryProducts.mockResolvedValue(buildResult({products: []}));

  await expect(billing.getPlans()).rejects.toHaveProperty(
    'code',
    'NO_PRODUCTS',
  );
});

test('getPlans can be retried after a failed connection', async () => {
  const {billing, nativeBilling} = setUpPlay();
  nativeBilling.startConnection.mockResolvedValueOnce(
    buildResult({responseCode: 2}),
  );

  await expect(billing.getPlans()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
  expect(await billing.getPlans()).toHaveLength(2);
});

test('parallel calls share one connection attempt', async () => {
  const {billing, nativeBilling} = setUpPlay({purchases: [buildPurchase()]});

  await Promise.all([billing.getPlans(), billing.getEntitlement()]);

  expect(nativeBilling.startConnection).toHaveBeenCalledTimes(1);
});

test("a first purchase opens the sheet with the plan's base offer", async () => {
  const {billing, nativeBilling} = setUpPlay({purchases: []});

  await billing.purchase('yearly');

  expect(nativeBilling.launchBillingFlow).toHaveBeenCalledWith({
    productId: 'com.pawtally.yearly',
    offerToken: 'yearly-base',
    replacement: null,
  });
});

test('a completed purchase is granted and acknowledged', async () => {
  const purchase = buildPurchase({purchaseToken: 'new', isAcknowledged: false});
  const {billing, nativeBilling} = setUpPlay({
    flowResult: {purchases: [purchase]},
  });

  expect(await billing.purchase('monthly')).toMatchObject({
    status: 'purchased',
    entitlement: {tier: 'paid', plan: 'monthly', purchaseToken: 'new'},
  });
  expect(nativeBilling.acknowledgePurchase).toHaveBeenCalledWith('new');
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  const purchase = buildPurchase({state: 'PENDING', isAcknowledged: false});
  const {billing, nativeBilling} = setUpPlay({
    flowResult: {purchases: [purchase]},
  });

  expect(await billing.purchase('monthly')).toEqual({status: 'pending'});
  expect(nativeBilling.acknowledgePurchase).not.toHaveBeenCalled();
});

test('dismissing the sheet cancels the purchase', async () => {
  const {billing} = setUpPlay({flowResult: {responseCode: 1}});

  expect(await billing.purchase('monthly')).toEqual({status: 'cancelled'});
});

test.each([
  ['com.pawtally.monthly', 'yearly', 'CHARGE_FULL_PRICE'],
  ['com.pawtally.yearly', 'monthly', 'WITHOUT_PRORATION'],
])('changing from %s to %s uses %s', async (productId, plan, mode) => {
  const {billing, nativeBilling} = setUpPlay({
    purchases: [buildPurchase({productId, purchaseToken: 'old'})],
  });

  await billing.purchase(plan);

  expect(nativeBilling.launchBillingFlow.mock.lastCall[0].replacement).toEqual({
    oldProductId: productId,
    oldPurchaseToken: 'old',
    mode,
  });
});

test('resubscribing to a cancelled plan replaces nothing', async () => {
  const {billing, nativeBilling} = setUpPlay({
    purchases: [
      buildPurchase({productId: 'com.pawtally.monthly', isAutoRenewing: false}),
    ],
  });

  await billing.purchase('monthly');

  expect(
    nativeBilling.launchBillingFlow.mock.lastCall[0].replacement,
  ).toBeNull();
});

test('buying a plan that is already owned restores it', async () => {
  const {billing} = setUpPlay({
    purchases: [buildPurchase({purchaseToken: 'owned'})],
    flowResult: {responseCode: 7},
  });

  expect(await billing.purchase('monthly')).toMatchObject({
    status: 'purchased',
    entitlement: {purchaseToken: 'owned'},
  });
});

test.each([
  ['SERVICE_DISCONNECTED', 'STORE_UNAVAILABLE', -1],
  ['SERVICE_UNAVAILABLE', 'STORE_UNAVAILABLE', 2],
  ['NETWORK_ERROR', 'STORE_UNAVAILABLE', 12],
  ['ITEM_UNAVAILABLE', 'NO_PRODUCTS', 4],
  ['BILLING_UNAVAILABLE', 'PURCHASE_REFUSED', 3],
  ['ITEM_ALREADY_OWNED with no listed purchase', 'PURCHASE_REFUSED', 7],
])('the result %s rejects with %s', async (_title, code, responseCode) => {
  const {billing} = setUpPlay({flowResult: {responseCode}});

  await expect(billing.purchase('yearly')).rejects.toHaveProperty('code', code);
});

test('a sheet that fails to open rejects and leaves no listener', async () => {
  const {billing, nativeBilling} = setUpPlay();
  nativeBilling.launchBillingFlow.mockResolvedValue(
    buildResult({responseCode: -1}),
  );

  await expect(billing.purchase('yearly')).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
  expect(DeviceEventEmitter.listenerCount('billingPurchasesUpdated')).toBe(0);
});

test('a listener receives purchase updates until it unsubscribes', () => {
  const listener = jest.fn();

  const unsubscribe = setUpPlay().billing.subscribe(listener);
  emitPurchasesUpdated({purchases: [buildPurchase()]});
  unsubscribe();
  emitPurchasesUpdated({purchases: [buildPurchase()]});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a listener is not called for a cancelled purchase', () => {
  const listener = jest.fn();

  const unsubscribe = setUpPlay().billing.subscribe(listener);
  emitPurchasesUpdated({responseCode: 1});
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});

test("openManagement opens Google Play's subscription screen", async () => {
  await setUpPlay().billing.openManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});
