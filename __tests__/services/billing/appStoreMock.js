import {NativeModules, Platform} from 'react-native';
import {createBilling} from '../../../src/services/billing/billing';

export const buildTransaction = fields => ({
  id: '2000000001',
  productId: 'com.pawtally.monthly',
  expiresAt: Date.parse('2027-04-01T08:00:00Z'),
  isVerified: true,
  jws: 'signed-transaction',
  ...fields,
});

export const buildStatus = ({
  state = 'subscribed',
  transaction = buildTransaction(),
  willAutoRenew = true,
  gracePeriodExpiresAt = null,
} = {}) => ({
  state,
  transaction,
  renewalInfo: {willAutoRenew, gracePeriodExpiresAt},
});

export const buildStoreKitError = code =>
  Object.assign(new Error('The operation could not be completed'), {code});

/** Builds the adapter on a mock of BillingModule.swift, on 2027-03-15. */
export const setUpAppStore = ({statuses = []} = {}) => {
  const nativeBilling = {
    getProducts: jest.fn().mockResolvedValue([
      {
        productId: 'com.pawtally.yearly',
        price: '24,99 €',
        subscriptionGroupId: '2150',
      },
      {
        productId: 'com.pawtally.monthly',
        price: '2,99 €',
        subscriptionGroupId: '2150',
      },
    ]),
    getSubscriptionStatuses: jest.fn(async subscriptionGroupId =>
      subscriptionGroupId === '2150' ? statuses : [],
    ),
    purchaseProduct: jest.fn(async productId => ({
      result: 'success',
      transaction: buildTransaction({productId}),
    })),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(),
    syncTransactions: jest.fn().mockResolvedValue(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  Platform.OS = 'ios';
  NativeModules.Billing = nativeBilling;
  const clock = {getNow: () => Date.parse('2027-03-15T08:00:00Z')};
  return {billing: createBilling({clock}), nativeBilling};
};
