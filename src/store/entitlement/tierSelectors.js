import {
  FREE_HISTORY_DAYS,
  isEntitlementActive,
  isFishDue,
  isWithinOfflineGrace,
} from '../../utils/tiers';
import {
  selectHousehold,
  selectIsOwner,
  selectIsSignedIn,
} from '../account/accountSlice';
import {selectActiveCats} from '../cats/catsSlice';
import {selectLatestEntry} from '../entries/entrySelectors';
import {selectNow, selectToday} from '../runtime/runtimeSlice';

export const selectHasOwnSubscription = state =>
  isEntitlementActive(state.entitlement, selectNow(state));

export const selectIsRenewalVerified = state =>
  (state.entitlement.verifiedRenewsAt ?? 0) > selectNow(state);

/** Google Play only allows an estimate, which the server's figure replaces. */
export const selectRenewsAt = state => {
  const {platform, verifiedRenewsAt, renewsAt} = state.entitlement;
  const isVerified = platform === 'android' && selectIsRenewalVerified(state);
  return isVerified ? verifiedRenewsAt : renewsAt;
};

export const selectIsFishDue = state =>
  isFishDue(
    {...state.entitlement, renewsAt: selectRenewsAt(state)},
    selectNow(state),
  );

/** The owner's phone learns of a lapse from the store, before the server does. */
export const selectHasOwnerLapsed = state =>
  selectIsOwner(state) && state.entitlement.hasLapsed;

export const selectIsHouseholdLapsed = state =>
  state.account.isHouseholdLapsed || selectHasOwnerLapsed(state);

const selectIsCoveredByHousehold = state => {
  const household = selectHousehold(state);
  return (
    household !== null &&
    selectIsSignedIn(state) &&
    !selectIsHouseholdLapsed(state) &&
    isWithinOfflineGrace(household.subscriptionExpiresAt, selectNow(state))
  );
};

export const selectIsPaid = state =>
  selectHasOwnSubscription(state) || selectIsCoveredByHousehold(state);

/** The earliest epoch day that the tier shows, or null for no limit. */
export const selectFirstVisibleDay = state =>
  selectIsPaid(state) ? null : selectToday(state) - (FREE_HISTORY_DAYS - 1);

const findMostRecentlyLoggedCat = (state, cats) => {
  const getLastLogTime = cat =>
    selectLatestEntry(state, cat.id)?.at ?? Number.MIN_SAFE_INTEGER;
  return cats.reduce((latestCat, cat) =>
    getLastLogTime(cat) > getLastLogTime(latestCat) ? cat : latestCat,
  );
};

/** The only active cat that can be logged for, or null when all can. */
export const selectSoleWritableCat = state => {
  const cats = selectActiveCats(state);
  if (cats.length <= 1 || selectIsPaid(state)) {
    return null;
  }
  return (
    cats.find(cat => cat.id === state.settings.writableCatId) ??
    findMostRecentlyLoggedCat(state, cats)
  );
};

export const selectIsCatReadOnly = (state, catId) => {
  const writableCat = selectSoleWritableCat(state);
  return catId !== null && writableCat !== null && writableCat.id !== catId;
};

export const selectCanAddCat = state =>
  selectIsPaid(state) || selectActiveCats(state).length === 0;
