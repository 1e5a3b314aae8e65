import {PRODUCT_IDS} from '@pawtally/records';

export const INACTIVE_VERDICT = Object.freeze({isActive: false});

export const findPlan = productId =>
  Object.keys(PRODUCT_IDS).find(plan => PRODUCT_IDS[plan] === productId);
