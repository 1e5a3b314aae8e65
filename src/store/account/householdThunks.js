import {shareCats} from '../cats/catThunks';
import {
  householdEntered,
  householdLeft,
  householdUpdated,
  selectHouseholdId,
  selectIsOwner,
  selectUserId,
} from './accountSlice';
import {registerSubscription} from './accountThunks';
import {callApi, callApiAsMember} from './callApi';

/** Stores the household that the server reports, or null for none. */
const applyHousehold = household => (dispatch, getState) => {
  const currentId = selectHouseholdId(getState());
  if (household?.id === currentId) {
    dispatch(householdUpdated(household));
    return;
  }
  if (currentId !== null) {
    dispatch(householdLeft());
  }
  if (household !== null) {
    dispatch(householdEntered(household));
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

export const createHousehold = sharedCatIds => async (dispatch, getState) => {
  await dispatch(registerSubscription());
  await dispatch(enterHousehold(api => api.createHousehold()));
  // The account may turn out to be in someone else's household.
  if (selectIsOwner(getState())) {
    dispatch(shareCats(sharedCatIds));
  }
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
