import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createBilling} from '../../../src/services/billing/billing';

const PRODUCTS = [
  {
    productId: 'com.pawtally.yearly',
    offers: [
      {
        offerId: 'trial',
        offerToken: 'yearly-trial',
        prices: ['Free', '£21.99'],
      },
      {offerId: null, offerToken: 'yearly-base', prices: ['£21.99']},
    ],
  },
  {
    productId: 'com.pawtally.monthly',
    offers: [{offerId: null, offerToken: 'monthly-base', prices: ['£2.49']}],
  },
];

export const buildResult = fields => ({
  responseCode: 0,
  debugMessage: '',
  ...fields,
});

export const buildPurchase = fields => ({
  productId: 'com.pawtally.monthly',
  purchaseToken: 'token-1',
  purchasedAt: Date.parse('2027-03-01T08:00:00Z'),
  state: 'PURCHASED',
  isAcknowledged: true,
  isAutoRenewing: true,
  ...fields,
});

export const emitPurchasesUpdated = fields =>
  DeviceEventEmitter.emit(
    'billingPurchasesUpdated',
    buildResult({purchases: [], ...fields}),
  );

/**
 * Builds the adapter on a mock of BillingModule.kt. `flowResult` is what Play
 * reports when its payment sheet closes.
 */
export const setUpPlay = ({
  purchases = [],
  flowResult = {purchases: [buildPurchase({isAcknowledged: false})]},
  now = Date.parse('2027-03-15T08:00:00Z'),
} = {}) => {
  const nativeBilling = {
    startConnection: jest.fn().mockResolvedValue(buildResult()),
    queryProducts: jest.fn(async productIds =>
      buildResult({
        products: PRODUCTS.filter(({productId}) =>
          productIds.includes(productId),
        ),
      }),
    ),
    queryPurchases: jest.fn().mockResolvedValue(buildResult({purchases})),
    launchBillingFlow: jest.fn(async () => {
      setImmediate(() => emitPurchasesUpdated(flowResult));
      return buildResult();
    }),
    acknowledgePurchase: jest.fn().mockResolvedValue(buildResult()),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  Platform.OS = 'android';
  NativeModules.Billing = nativeBilling;
  return {billing: createBilling({clock: {getNow: () => now}}), nativeBilling};
};
