import moment from 'moment';
import {getPlan} from './plans';

const PERIOD_UNITS = {monthly: 'months', yearly: 'years'};

// Play's Purchase has no expiry date.
const estimateRenewsAt = (purchasedAt, plan, now) => {
  const unit = PERIOD_UNITS[plan];
  const elapsedPeriodCount = moment.utc(now).diff(purchasedAt, unit);
  return moment
    .utc(purchasedAt)
    .add(Math.max(0, elapsedPeriodCount) + 1, unit)
    .valueOf();
};

// Play lists a subscription while it is active, cancelled but unexpired, or in
// its grace period. It omits one that is expired, revoked, paused or on hold.
export const isPaidPurchase = ({state, productId}) =>
  state === 'PURCHASED' && getPlan(productId) !== undefined;

export const findLatestPaidPurchase = purchases =>
  purchases
    .filter(isPaidPurchase)
    .sort((left, right) => right.purchasedAt - left.purchasedAt)[0];

export const buildPlayEntitlement = (purchase, now) => {
  const plan = getPlan(purchase.productId);
  return {
    tier: 'paid',
    plan,
    renewsAt: estimateRenewsAt(purchase.purchasedAt, plan, now),
    autoRenew: purchase.isAutoRenewing,
    platform: 'android',
    purchaseToken: purchase.purchaseToken,
  };
};
