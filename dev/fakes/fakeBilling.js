import {createServiceError} from '../../src/services/serviceError.js';
import {FREE_ENTITLEMENT} from '../../src/utils/tiers.js';
import {DAY_MS} from '../../src/utils/time.js';
import {createEmitter} from './emitter.js';

const PLANS = [
  {plan: 'monthly', price: '$2.99'},
  {plan: 'yearly', price: '$24.99'},
];
const PERIOD_DAYS = {monthly: 30, yearly: 365};

export const createFakeBilling = (clock, {onChange} = {}) => {
  const {subscribe, emit} = createEmitter();
  let entitlement = FREE_ENTITLEMENT;
  let outcome = 'success';

  const buildPaidEntitlement = ({plan = 'monthly', ...fields}) => ({
    tier: 'paid',
    plan,
    renewsAt: clock.getNow() + PERIOD_DAYS[plan] * DAY_MS,
    autoRenew: true,
    platform: 'ios',
    purchaseToken: `dev-${plan}-${Math.random().toString(36).slice(2)}`,
    ...fields,
  });

  const assertStoreAvailable = () => {
    if (outcome === 'error') {
      throw createServiceError('STORE_UNAVAILABLE', 'outcome is "error"');
    }
  };

  const getEntitlement = async () => {
    assertStoreAvailable();
    return entitlement;
  };

  const billing = {
    managementOpenCount: 0,
    setEntitlement: fields => {
      entitlement =
        fields.tier === 'free'
          ? FREE_ENTITLEMENT
          : buildPaidEntitlement(fields);
      onChange?.(entitlement);
      emit();
    },
    /** `value` is 'success', 'cancel', 'pending' or 'error'. */
    setOutcome: value => {
      outcome = value;
    },

    subscribe,
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => {
      assertStoreAvailable();
      return PLANS;
    },
    purchase: async plan => {
      assertStoreAvailable();
      if (outcome !== 'success') {
        return {status: outcome === 'cancel' ? 'cancelled' : 'pending'};
      }
      entitlement = buildPaidEntitlement({plan});
      onChange?.(entitlement);
      return {status: 'purchased', entitlement};
    },
    openManagement: async () => {
      assertStoreAvailable();
      billing.managementOpenCount += 1;
    },
  };
  return billing;
};
