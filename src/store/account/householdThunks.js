import {selectAllCats} from '../cats/catsSlice';
import {shareCats} from '../cats/catThunks';
import {selectNow} from '../runtime/runtimeSlice';
import {
  householdEntered,
  householdLeft,
  householdRenewed,
  householdRequested,
  householdUpdated,
  selectCatChoice,
  selectHousehold,
  selectHouseholdId,
  selectIsOwner,
  selectUserId,
} from './accountSlice';
import {registerSubscription} from './accountThunks';
import {callApi, callApiAsMember} from './callApi';

const switchHousehold = household => (dispatch, getState) => {
  if (selectHouseholdId(getState()) !== null) {
    dispatch(householdLeft());
  }
  if (household !== null) {
    dispatch(householdEntered(household));
  }
  if (selectIsOwner(getState())) {
    dispatch(shareCats(selectCatChoice(getState()).sharedIds));
  }
};

/** Stores the household that the server reports, or null for none. */
const applyHousehold = household => (dispatch, getState) => {
  const previous = selectHousehold(getState());
  if (household?.id !== previous?.id) {
    dispatch(switchHousehold(household));
  } else {
    dispatch(householdUpdated(household));
  }
  const knownExpiry = Math.max(
    selectNow(getState()),
    previous?.subscriptionExpiresAt ?? 0,
  );
  if (household?.subscriptionExpiresAt > knownExpiry) {
    dispatch(householdRenewed());
  }
};

export const refreshHousehold = () => async dispatch => {
  const household = await dispatch(callApiAsMember(api => api.getHousehold()));
  dispatch(applyHousehold(household));
};

const enterHousehold = request => async dispatch => {
  try {
    dispatch(applyHousehold(await dispatch(callApi(request))));
  } catch (error) {
    if (error.code !== 'ALREADY_IN_HOUSEHOLD') {
      throw error;
    }
    // An earlier attempt succeeded, and its response was lost.
    await dispatch(refreshHousehold());
  }
};

export const createHousehold = sharedIds => async (dispatch, getState) => {
  const privateIds = selectAllCats(getState())
    .map(cat => cat.id)
    .filter(id => !sharedIds.includes(id));
  await dispatch(registerSubscription());
  dispatch(householdRequested({sharedIds, privateIds}));
  await dispatch(enterHousehold(api => api.createHousehold()));
};

export const joinHousehold = inviteCode =>
  enterHousehold(api => api.joinHousehold(inviteCode));

const deleteMembership = userId => (dispatch, getState) =>
  dispatch(
    callApi(api => api.removeMember(selectHouseholdId(getState()), userId)),
  );

export const removeMember = userId => async dispatch => {
  await dispatch(deleteMembership(userId));
  await dispatch(refreshHousehold());
};

/** An owner who leaves dissolves the household. */
export const leaveHousehold = () => async (dispatch, getState) => {
  await dispatch(deleteMembership(selectUserId(getState())));
  dispatch(householdLeft());
};
