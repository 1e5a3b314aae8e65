import {isEntitlementActive, isFishDue} from '../../src/utils/tiers';

const entitlement = {
  tier: 'paid',
  autoRenew: true,
  renewsAt: Date.parse('2027-04-10T12:00:00Z'),
  fishShownFor: null,
};

test.each([
  ['2027-04-17T11:59:59.999Z', true],
  ['2027-04-17T12:00:00Z', false],
])(
  'a cached entitlement that ends on April 10 at noon, read at %s, is active: %s',
  (now, expected) => {
    expect(isEntitlementActive(entitlement, Date.parse(now))).toBe(expected);
  },
);

test.each([
  ['2027-04-08T11:59:59.999Z', false],
  ['2027-04-08T12:00:00Z', true],
])(
  'the fish for a renewal on April 10 at noon, at %s, is due: %s',
  (now, expected) => {
    expect(isFishDue(entitlement, Date.parse(now))).toBe(expected);
  },
);

test.each([
  ['is not due without auto-renew', {autoRenew: false}, false],
  ['is not due on the free tier', {tier: 'free'}, false],
  [
    'is not due once shown for an estimate of this renewal',
    {fishShownFor: Date.parse('2027-04-09T12:00:00Z')},
    false,
  ],
  [
    'is due again for the next renewal',
    {fishShownFor: Date.parse('2027-03-10T12:00:00Z')},
    true,
  ],
])('the fish %s', (description, fields, expected) => {
  const now = Date.parse('2027-04-09T12:00:00Z');

  expect(isFishDue({...entitlement, ...fields}, now)).toBe(expected);
});
