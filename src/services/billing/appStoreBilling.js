import {PRODUCT_IDS} from '@pawtally/records';
import {Linking} from 'react-native';
import {FREE_ENTITLEMENT} from '../../utils/tiers';
import {createServiceError} from '../serviceError';
import {
  buildAppStoreEntitlement,
  deriveAppStoreEntitlement,
} from './appStoreEntitlement';
import {ALL_PRODUCT_IDS, listPlans, requireProducts} from './plans';
import {subscribeToPurchases} from './purchaseEvents';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

const PURCHASE_ERROR_CODES = {
  networkError: 'STORE_UNAVAILABLE',
  systemError: 'STORE_UNAVAILABLE',
  notAvailableInStorefront: 'NO_PRODUCTS',
  productUnavailable: 'NO_PRODUCTS',
};

const createStoreKitError = (code, cause) =>
  createServiceError(code, `StoreKit ${cause.code}: ${cause.message}`, {cause});

const throwStoreUnavailable = cause => {
  throw createStoreKitError('STORE_UNAVAILABLE', cause);
};

const handlePurchaseError = cause => {
  // Dismissing the sign-in prompt throws, unlike dismissing the payment sheet.
  if (cause.code === 'userCancelled') {
    return {result: 'userCancelled'};
  }
  const code = PURCHASE_ERROR_CODES[cause.code] ?? 'PURCHASE_REFUSED';
  throw createStoreKitError(code, cause);
};

export const createAppStoreBilling = ({nativeBilling, clock}) => {
  const getProducts = () =>
    nativeBilling.getProducts(ALL_PRODUCT_IDS).catch(throwStoreUnavailable);

  const finishIfVerified = async transaction => {
    if (transaction.isVerified) {
      await nativeBilling.finishTransaction(transaction.id);
    }
  };

  const refreshStatuses = async () => {
    const [{subscriptionGroupId}] = requireProducts(
      await getProducts(),
      'STORE_UNAVAILABLE',
    );
    const statuses = await nativeBilling
      .getSubscriptionStatuses(subscriptionGroupId)
      .catch(throwStoreUnavailable);
    const transactions = await nativeBilling.getUnfinishedTransactions();
    await Promise.all(transactions.map(finishIfVerified));
    return statuses;
  };

  const grantTransaction = async transaction => {
    const {id, isVerified, expiresAt} = transaction;
    await finishIfVerified(transaction);
    // StoreKit can answer a purchase with an old, unfinished transaction.
    if (!isVerified || expiresAt <= clock.getNow()) {
      throw createServiceError(
        'PURCHASE_REFUSED',
        `Transaction ${id} has isVerified ${isVerified} and expiresAt ${expiresAt}`,
      );
    }
    return buildAppStoreEntitlement(transaction, true);
  };

  return {
    getPlans: async () => listPlans(await getProducts()),

    purchase: async plan => {
      const {result, transaction} = await nativeBilling
        .purchaseProduct(PRODUCT_IDS[plan])
        .catch(handlePurchaseError);
      if (result === 'userCancelled') {
        return {status: 'cancelled'};
      }
      if (result === 'pending') {
        return {status: 'pending'};
      }
      const entitlement = await grantTransaction(transaction);
      return {status: 'purchased', entitlement};
    },

    getEntitlement: async () =>
      deriveAppStoreEntitlement(await refreshStatuses()),

    /** Resolves to null if the user dismisses the sign-in prompt. */
    restore: async () => {
      try {
        await nativeBilling.syncTransactions();
      } catch (error) {
        return error.code === 'userCancelled'
          ? null
          : throwStoreUnavailable(error);
      }
      const statuses = await refreshStatuses();
      // The sync required a sign-in, so no statuses now means no purchases.
      return statuses.length === 0
        ? FREE_ENTITLEMENT
        : deriveAppStoreEntitlement(statuses);
    },

    openManagement: () => Linking.openURL(MANAGEMENT_URL),

    subscribe: listener => subscribeToPurchases(nativeBilling, listener),
  };
};
