import {NativeEventEmitter} from 'react-native';

const PURCHASES_UPDATED_EVENT = 'billingPurchasesUpdated';

export const subscribeToPurchases = (nativeBilling, listener) => {
  const subscription = new NativeEventEmitter(nativeBilling).addListener(
    PURCHASES_UPDATED_EVENT,
    listener,
  );
  return () => subscription.remove();
};
