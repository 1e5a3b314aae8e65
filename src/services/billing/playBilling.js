import {PRODUCT_IDS} from '@pawtally/records';
import {Linking} from 'react-native';
import {FREE_ENTITLEMENT} from '../../utils/tiers';
import {ALL_PRODUCT_IDS, listPlans, requireProducts} from './plans';
import {createPlayClient, createPlayError, RESPONSE_CODES} from './playClient';
import {
  buildPlayEntitlement,
  findLatestPaidPurchase,
  isPaidPurchase,
} from './playEntitlement';
import {subscribeToPurchases} from './purchaseEvents';

// The list, not one product's page: a subscription on hold needs this screen
// most, and Play does not report its product id to the app.
const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

// Both modes keep the time already paid for. The yearly price is charged at
// once; the monthly price starts when the paid year ends.
const REPLACEMENT_MODES = {
  yearly: 'CHARGE_FULL_PRICE',
  monthly: 'WITHOUT_PRORATION',
};

const PURCHASE_ERROR_CODES = {
  [RESPONSE_CODES.SERVICE_DISCONNECTED]: 'STORE_UNAVAILABLE',
  [RESPONSE_CODES.SERVICE_UNAVAILABLE]: 'STORE_UNAVAILABLE',
  [RESPONSE_CODES.NETWORK_ERROR]: 'STORE_UNAVAILABLE',
  [RESPONSE_CODES.ITEM_UNAVAILABLE]: 'NO_PRODUCTS',
};

// The base plan is the offer without an offerId, and has one pricing phase.
const listBasePlans = ({productId, offers}) =>
  offers
    .filter(offer => offer.offerId === null)
    .map(({offerToken, prices}) => ({productId, offerToken, price: prices[0]}));

// Without a replacement, Play would bill both plans.
const buildReplacement = (currentPurchase, plan) =>
  currentPurchase && currentPurchase.productId !== PRODUCT_IDS[plan]
    ? {
        oldProductId: currentPurchase.productId,
        oldPurchaseToken: currentPurchase.purchaseToken,
        mode: REPLACEMENT_MODES[plan],
      }
    : null;

export const createPlayBilling = ({nativeBilling, clock}) => {
  const playClient = createPlayClient(nativeBilling);

  const getProducts = async productIds => {
    const products = await playClient.queryProducts(productIds);
    return products.flatMap(listBasePlans);
  };

  // Play refunds a purchase that stays unacknowledged for 3 days. A failure
  // must not withhold a paid tier, and the next getEntitlement retries it.
  const acknowledgePurchases = purchases =>
    Promise.all(
      purchases
        .filter(
          purchase => isPaidPurchase(purchase) && !purchase.isAcknowledged,
        )
        .map(purchase =>
          playClient.acknowledgePurchase(purchase.purchaseToken),
        ),
    ).catch(error => console.warn('acknowledgePurchase failed', error));

  const grantPurchases = async purchases => {
    await acknowledgePurchases(purchases);
    const purchase = findLatestPaidPurchase(purchases);
    return purchase ? buildPlayEntitlement(purchase, clock.getNow()) : null;
  };

  const getFlowPurchases = async flowResult => {
    const {responseCode, purchases} = flowResult;
    if (responseCode === RESPONSE_CODES.OK) {
      return purchases;
    }
    if (responseCode === RESPONSE_CODES.ITEM_ALREADY_OWNED) {
      return playClient.queryPurchases();
    }
    const code = PURCHASE_ERROR_CODES[responseCode] ?? 'PURCHASE_REFUSED';
    throw createPlayError(code, flowResult);
  };

  const purchasePlan = async plan => {
    const [{productId, offerToken}] = requireProducts(
      await getProducts([PRODUCT_IDS[plan]]),
    );
    const ownedPurchases = await playClient.queryPurchases();
    const flowResult = await playClient.runBillingFlow({
      productId,
      offerToken,
      replacement: buildReplacement(
        findLatestPaidPurchase(ownedPurchases),
        plan,
      ),
    });
    if (flowResult.responseCode === RESPONSE_CODES.USER_CANCELED) {
      return {status: 'cancelled'};
    }
    const purchases = await getFlowPurchases(flowResult);
    const entitlement = await grantPurchases(purchases);
    if (entitlement) {
      return {status: 'purchased', entitlement};
    }
    if (purchases.some(purchase => purchase.state === 'PENDING')) {
      return {status: 'pending'};
    }
    throw createPlayError('PURCHASE_REFUSED', flowResult);
  };

  const getEntitlement = async () => {
    const entitlement = await grantPurchases(await playClient.queryPurchases());
    if (entitlement) {
      return entitlement;
    }
    // Purchases come from Play's cache, which can be empty while Play is offline
    // or signed out. They show a lapse only if a product query succeeds too.
    requireProducts(await getProducts(ALL_PRODUCT_IDS), 'STORE_UNAVAILABLE');
    return FREE_ENTITLEMENT;
  };

  return {
    getPlans: async () => listPlans(await getProducts(ALL_PRODUCT_IDS)),
    purchase: purchasePlan,
    getEntitlement,
    restore: getEntitlement,
    openManagement: () => Linking.openURL(MANAGEMENT_URL),
    subscribe: listener =>
      subscribeToPurchases(nativeBilling, ({responseCode}) => {
        if (responseCode === RESPONSE_CODES.OK) {
          listener();
        }
      }),
  };
};
