import {FREE_ENTITLEMENT} from '../../utils/tiers';
import {createServiceError} from '../serviceError';
import {getPlan} from './plans';

const PAID_STATES = ['subscribed', 'inGracePeriod'];
const UNPAID_STATES = ['revoked', 'inBillingRetryPeriod'];

// An expired subscription that is still set to renew has a renewal that this
// phone has not received yet.
const hasLapsed = ({state, renewalInfo}) =>
  UNPAID_STATES.includes(state) ||
  (state === 'expired' && !renewalInfo.willAutoRenew);

export const buildAppStoreEntitlement = (transaction, autoRenew) => ({
  tier: 'paid',
  plan: getPlan(transaction.productId),
  renewsAt: transaction.expiresAt,
  autoRenew,
  platform: 'ios',
  purchaseToken: transaction.jws,
});

/** Throws when `statuses` prove neither a subscription nor a lapse. */
export const deriveAppStoreEntitlement = statuses => {
  // A signed-out phone has no statuses, like an account that never subscribed.
  if (statuses.length > 0 && statuses.every(hasLapsed)) {
    return FREE_ENTITLEMENT;
  }
  const paidStatus = statuses.find(
    ({state, transaction}) =>
      PAID_STATES.includes(state) &&
      transaction.isVerified &&
      getPlan(transaction.productId),
  );
  if (!paidStatus) {
    const states = statuses.map(status => status.state);
    throw createServiceError(
      'STORE_UNAVAILABLE',
      `StoreKit states [${states}] hold no verified subscription and no lapse`,
    );
  }
  const {state, transaction, renewalInfo} = paidStatus;
  const entitlement = buildAppStoreEntitlement(
    transaction,
    renewalInfo.willAutoRenew,
  );
  // In a grace period expiresAt is past, and would end the cached tier early.
  return state === 'inGracePeriod'
    ? {...entitlement, renewsAt: renewalInfo.gracePeriodExpiresAt}
    : entitlement;
};
