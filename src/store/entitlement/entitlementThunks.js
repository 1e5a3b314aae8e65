import {entitlementReceived} from './entitlementSlice';

export const refreshEntitlement =
  () =>
  (dispatch, getState, {billing, runTask}) =>
    runTask('refreshEntitlement', async () => {
      try {
        dispatch(entitlementReceived(await billing.getEntitlement()));
      } catch (error) {
        // An unreachable store is not a lapse: the cached entitlement holds.
        if (error.code !== 'STORE_UNAVAILABLE') {
          throw error;
        }
      }
    });

/** Resolves to 'purchased', 'cancelled' or 'pending'. */
export const purchasePlan =
  plan =>
  async (dispatch, getState, {billing}) => {
    const {status, entitlement} = await billing.purchase(plan);
    if (status === 'purchased') {
      dispatch(entitlementReceived(entitlement));
    }
    return status;
  };

/** Resolves to the store account's tier, or to null if the user cancels. */
export const restorePurchase =
  () =>
  async (dispatch, getState, {billing}) => {
    const entitlement = await billing.restore();
    if (entitlement === null) {
      return null;
    }
    dispatch(entitlementReceived(entitlement));
    return entitlement.tier;
  };
