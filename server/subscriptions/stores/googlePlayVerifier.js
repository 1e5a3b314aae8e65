import {hash} from 'node:crypto';
import {createGooglePlayClient} from './googlePlayClient.js';
import {INACTIVE_VERDICT, findPlan} from './verdicts.js';

const getExpiresAt = ({expiryTime}) =>
  expiryTime ? Date.parse(expiryTime) : 0;

// A deferred plan change lists both plans. The next one has no expiryTime
// until it starts.
const findCurrentItem = ({lineItems = []}) =>
  lineItems
    .filter(item => findPlan(item.productId))
    .sort((first, second) => getExpiresAt(first) - getExpiresAt(second))
    .at(-1);

const isEntitled = ({subscriptionState, canceledStateContext}, expiresAt) => {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return true;
    case 'SUBSCRIPTION_STATE_CANCELED':
      return (
        expiresAt > Date.now() && !canceledStateContext?.replacementCancellation
      );
    default:
      return false;
  }
};

export const createGooglePlayVerifier = (settings, fetch) => {
  const client = createGooglePlayClient(settings, fetch);

  // A plan change issues a new token that links to the one it replaces. The
  // earliest token identifies the purchase, so that it keeps its account.
  const findOriginalToken = async (token, subscription) => {
    const linkedToken = subscription?.linkedPurchaseToken;
    return linkedToken
      ? findOriginalToken(
          linkedToken,
          await client.fetchSubscription(linkedToken),
        )
      : token;
  };

  const verifyToken = async purchaseToken => {
    const subscription = await client.fetchSubscription(purchaseToken);
    const currentItem = subscription && findCurrentItem(subscription);
    if (!currentItem || !isEntitled(subscription, getExpiresAt(currentItem))) {
      return INACTIVE_VERDICT;
    }
    const originalToken = await findOriginalToken(purchaseToken, subscription);
    return {
      isActive: true,
      purchaseId: `android:${hash('sha256', originalToken)}`,
      plan: findPlan(currentItem.productId),
      expiresAt: getExpiresAt(currentItem),
      autoRenew: subscription.lineItems.some(
        item => item.autoRenewingPlan?.autoRenewEnabled,
      ),
    };
  };

  return {verifyToken};
};
