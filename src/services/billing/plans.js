import {PRODUCT_IDS} from '@pawtally/records';
import {createServiceError} from '../serviceError';

const PLANS = Object.keys(PRODUCT_IDS);

export const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

export const getPlan = productId =>
  PLANS.find(plan => PRODUCT_IDS[plan] === productId);

export const requireProducts = (products, errorCode = 'NO_PRODUCTS') => {
  if (products.length === 0) {
    throw createServiceError(errorCode, 'The store returned no products');
  }
  return products;
};

/** Monthly first: neither store returns products in the requested order. */
export const listPlans = products =>
  requireProducts(products)
    .map(({productId, price}) => ({plan: getPlan(productId), price}))
    .sort(
      (left, right) => PLANS.indexOf(left.plan) - PLANS.indexOf(right.plan),
    );
