import {DAY_MS, HOUR_MS} from './time';

export const FREE_HISTORY_DAYS = 30;

export const FREE_ENTITLEMENT = {
  tier: 'free',
  plan: null,
  renewsAt: null,
  autoRenew: false,
  platform: null,
  purchaseToken: null,
};

const OFFLINE_GRACE_MS = 7 * DAY_MS;
const FISH_LEAD_MS = 48 * HOUR_MS;
// Play's estimate and the server's figure for one renewal can differ by days.
const SAME_RENEWAL_TOLERANCE_MS = 7 * DAY_MS;

/** A cached subscription holds for a week past its end, for an offline phone. */
export const isWithinOfflineGrace = (expiresAt, now) =>
  now < expiresAt + OFFLINE_GRACE_MS;

export const isEntitlementActive = ({tier, renewsAt}, now) =>
  tier === 'paid' && (renewsAt === null || isWithinOfflineGrace(renewsAt, now));

export const isFishDue = (entitlement, now) => {
  const {autoRenew, renewsAt, fishShownFor} = entitlement;
  if (!isEntitlementActive(entitlement, now) || !autoRenew || !renewsAt) {
    return false;
  }
  const wasShown =
    fishShownFor !== null &&
    Math.abs(renewsAt - fishShownFor) < SAME_RENEWAL_TOLERANCE_MS;
  return !wasShown && now >= renewsAt - FISH_LEAD_MS;
};
