import {runAccountTransaction} from '../accounts/runAccountTransaction.js';
import {ApiError} from '../http/errors.js';
import {
  bindPurchase,
  findPurchaseDueForCheck,
  findSubscription,
  markActive,
  markInactive,
  postponeCheck,
} from './subscriptionQueries.js';

const STORE_OUTAGE_GRACE_MS = 3 * 24 * 3_600_000;

export const createSubscriptionService = ({
  database,
  storeVerifier,
  logger,
}) => {
  /** Returns null if the store gives no verdict. */
  const fetchVerdict = purchase =>
    storeVerifier.verifyPurchase(purchase).catch(error => {
      logger.warn({platform: purchase.platform}, error.message);
      return null;
    });

  const registerPurchase = async (userId, purchase) => {
    const verdict = await fetchVerdict(purchase);
    if (verdict === null) {
      throw new ApiError('STORE_UNAVAILABLE', 'The store gave no verdict');
    }
    if (!verdict.isActive) {
      await markInactive(database, {userId, purchase});
      throw new ApiError('SUBSCRIPTION_REQUIRED', 'The purchase is not active');
    }
    await runAccountTransaction(database, userId, transaction =>
      bindPurchase(transaction, {userId, purchase, verdict}),
    );
    const {plan, expiresAt, autoRenew} = verdict;
    return {tier: 'paid', plan, renewsAt: expiresAt, autoRenew};
  };

  /** Asks the store again if the stored verdict is due for a check. */
  const refreshSubscription = async userId => {
    const purchase = await findPurchaseDueForCheck(database, userId);
    if (purchase === null) {
      return;
    }
    const verdict = await fetchVerdict(purchase);
    if (verdict === null) {
      await postponeCheck(database, userId);
    } else if (verdict.isActive) {
      const {expiresAt} = verdict;
      await markActive(database, {userId, purchase, expiresAt});
    } else {
      await markInactive(database, {userId, purchase});
    }
  };

  const isSubscriber = async userId => {
    await refreshSubscription(userId);
    const subscription = await findSubscription(database, userId);
    // A verdict stays active past its expiry only while the store is unreachable.
    return (
      subscription !== null &&
      subscription.isActive &&
      Date.now() < subscription.expiresAt.getTime() + STORE_OUTAGE_GRACE_MS
    );
  };

  const isInPaidHousehold = async ({ownerId, isOwnerVerifiedPaid}) =>
    isOwnerVerifiedPaid || (ownerId !== null && isSubscriber(ownerId));

  return {
    registerPurchase,
    refreshSubscription,
    isSubscriber,
    isInPaidHousehold,
  };
};
