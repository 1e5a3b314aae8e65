import {createServiceError} from '../serviceError';
import {subscribeToPurchases} from './purchaseEvents';

// The values of BillingClient.BillingResponseCode.
export const RESPONSE_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  ITEM_UNAVAILABLE: 4,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

export const createPlayError = (code, {responseCode, debugMessage}) =>
  createServiceError(
    code,
    `Play Billing responseCode ${responseCode}: ${debugMessage}`,
  );

const requireOk = result => {
  if (result.responseCode !== RESPONSE_CODES.OK) {
    throw createPlayError('STORE_UNAVAILABLE', result);
  }
  return result;
};

/** Wraps the Kotlin module, and connects to Google Play before each call. */
export const createPlayClient = nativeBilling => {
  let pendingConnection = null;

  // BillingClient refuses startConnection while another one is in progress.
  const connect = async () => {
    pendingConnection ??= nativeBilling.startConnection().finally(() => {
      pendingConnection = null;
    });
    requireOk(await pendingConnection);
  };

  return {
    queryProducts: async productIds => {
      await connect();
      return requireOk(await nativeBilling.queryProducts(productIds)).products;
    },

    queryPurchases: async () => {
      await connect();
      return requireOk(await nativeBilling.queryPurchases()).purchases;
    },

    acknowledgePurchase: async purchaseToken => {
      await connect();
      requireOk(await nativeBilling.acknowledgePurchase(purchaseToken));
    },

    /** Resolves with Play's result once its payment sheet has closed. */
    runBillingFlow: async flowParams => {
      await connect();
      let unsubscribe;
      const flowResult = new Promise(resolve => {
        unsubscribe = subscribeToPurchases(nativeBilling, resolve);
      });
      try {
        const launchResult = await nativeBilling.launchBillingFlow(flowParams);
        return launchResult.responseCode === RESPONSE_CODES.OK
          ? await flowResult
          : launchResult;
      } finally {
        unsubscribe();
      }
    },
  };
};
