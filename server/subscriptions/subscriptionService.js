import {runAccountTransaction} from '../accounts/runAccountTransaction.js';
import {ApiError} from '../http/errors.js';
import {
  bindPurchase,
  claimDueCheck,
  findSubscription,
  saveVerdict,
} from './subscriptionQueries.js';

const STORE_OUTAGE_GRACE_MS = 3 * 24 * 3_600_000;

export const createSubscriptionService = ({
  database,
  storeVerifier,
  logger,
}) => {
  const registerPurchase = async (userId, purchase) => {
    const verdict = await storeVerifier
      .verifyPurchase(purchase)
      .catch(cause => {
        throw new ApiError('STORE_UNAVAILABLE', 'The store gave no verdict', {
          cause,
        });
      });
    if (!verdict.isActive) {
      await saveVerdict(database, {userId, purchase, verdict});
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
    const purchase = await claimDueCheck(database, userId);
    if (purchase === null) {
      return;
    }
    await storeVerifier.verifyPurchase(purchase).then(
      verdict => saveVerdict(database, {userId, purchase, verdict}),
      error =>
        logger.warn(
          {platform: purchase.platform, causeCode: error.code},
          'The store gave no verdict, so the previous one holds',
        ),
    );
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
