import {hash} from 'node:crypto';

const DAY_MS = 86_400_000;
const DAYS_BY_PLAN = {monthly: 30, yearly: 365};

/** Each token that starts with "dev-" is an active purchase of its own. */
export const fakeStoreVerifier = {
  verifyPurchase: async ({purchaseToken}) => {
    if (!purchaseToken.startsWith('dev-')) {
      return {isActive: false};
    }
    const plan = purchaseToken.includes('yearly') ? 'yearly' : 'monthly';
    return {
      isActive: true,
      purchaseId: hash('sha256', purchaseToken),
      plan,
      expiresAt: Date.now() + DAYS_BY_PLAN[plan] * DAY_MS,
      autoRenew: true,
    };
  },
};
