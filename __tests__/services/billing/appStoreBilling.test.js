import {DeviceEventEmitter, Linking} from 'react-native';
import {
  buildStoreKitError,
  buildTransaction,
  setUpAppStore,
} from './appStoreMock';

const setUpPurchase = transactionFields => {
  const appStore = setUpAppStore();
  appStore.nativeBilling.purchaseProduct.mockResolvedValue({
    result: 'success',
    transaction: buildTransaction(transactionFields),
  });
  return appStore;
};

test('plans carry the localized prices, monthly first', async () => {
  const {billing} = setUpAppStore();

  expect(await billing.getPlans()).toEqual([
    {plan: 'monthly', price: '2,99 €'},
    {plan: 'yearly', price: '24,99 €'},
  ]);
});

test('getPlans rejects when the store has no products', async () => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.getProducts.mockResolvedValue([]);

  await expect(billing.getPlans()).rejects.toHaveProperty(
    'code',
    'NO_PRODUCTS',
  );
});

test('getPlans can be retried after a network error', async () => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.getProducts.mockRejectedValueOnce(
    buildStoreKitError('networkError'),
  );

  await expect(billing.getPlans()).rejects.toHaveProperty(
    'code',
    'STORE_UNAVAILABLE',
  );
  expect(await billing.getPlans()).toHaveLength(2);
});

test('a purchase grants the chosen plan', async () => {
  const {billing} = setUpAppStore();

  expect(await billing.purchase('yearly')).toMatchObject({
    status: 'purchased',
    entitlement: {tier: 'paid', plan: 'yearly', autoRenew: true},
  });
});

test('a purchase finishes its transaction', async () => {
  const {billing, nativeBilling} = setUpPurchase({id: '42'});

  await billing.purchase('monthly');

  expect(nativeBilling.finishTransaction).toHaveBeenCalledWith('42');
});

test('a downgrade keeps the yearly plan until it expires', async () => {
  const {billing} = setUpPurchase({productId: 'com.pawtally.yearly'});

  const {entitlement} = await billing.purchase('monthly');

  expect(entitlement.plan).toBe('yearly');
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
])('the purchase result %s has the status %s', async (result, status) => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.purchaseProduct.mockResolvedValue({result});

  expect(await billing.purchase('monthly')).toEqual({status});
});

test('a cancelled sign-in cancels the purchase', async () => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.purchaseProduct.mockRejectedValue(
    buildStoreKitError('userCancelled'),
  );

  expect(await billing.purchase('monthly')).toEqual({status: 'cancelled'});
});

test.each([
  ['networkError', 'STORE_UNAVAILABLE'],
  ['systemError', 'STORE_UNAVAILABLE'],
  ['productUnavailable', 'NO_PRODUCTS'],
  ['notAvailableInStorefront', 'NO_PRODUCTS'],
  ['unknown', 'PURCHASE_REFUSED'],
])('the purchase error %s rejects with %s', async (storeKitCode, code) => {
  const {billing, nativeBilling} = setUpAppStore();
  nativeBilling.purchaseProduct.mockRejectedValue(
    buildStoreKitError(storeKitCode),
  );

  await expect(billing.purchase('yearly')).rejects.toHaveProperty('code', code);
});

test('an unverified purchase is refused and stays unfinished', async () => {
  const {billing, nativeBilling} = setUpPurchase({isVerified: false});

  await expect(billing.purchase('monthly')).rejects.toHaveProperty(
    'code',
    'PURCHASE_REFUSED',
  );
  expect(nativeBilling.finishTransaction).not.toHaveBeenCalled();
});

test('a redelivered expired transaction is refused and finished', async () => {
  const {billing, nativeBilling} = setUpPurchase({
    id: '42',
    expiresAt: Date.parse('2026-01-01'),
  });

  await expect(billing.purchase('monthly')).rejects.toHaveProperty(
    'code',
    'PURCHASE_REFUSED',
  );
  expect(nativeBilling.finishTransaction).toHaveBeenCalledWith('42');
});

test('a listener receives transaction updates until it unsubscribes', () => {
  const {billing} = setUpAppStore();
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  DeviceEventEmitter.emit('billingPurchasesUpdated');
  unsubscribe();
  DeviceEventEmitter.emit('billingPurchasesUpdated');

  expect(listener).toHaveBeenCalledTimes(1);
});

test("openManagement opens the App Store's subscription screen", async () => {
  await setUpAppStore().billing.openManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});
