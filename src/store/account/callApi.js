import {
  selectMembershipGeneration,
  selectSessionGeneration,
} from '../sync/syncStatusSlice';
import {sessionExpired} from './accountSlice';

const createApiThunk =
  selectGeneration =>
  request =>
  async (dispatch, getState, {apiClient}) => {
    const generation = selectGeneration(getState());
    const {response, error} = await request(apiClient).then(
      value => ({response: value}),
      reason => ({error: reason}),
    );
    if (selectGeneration(getState()) !== generation) {
      const message = `Response of generation ${generation} is out of date`;
      throw Object.assign(new Error(message), {code: 'STALE_RESPONSE'});
    }
    if (error?.code === 'SIGN_IN_REQUIRED') {
      dispatch(sessionExpired());
    }
    if (error) {
      throw error;
    }
    return response;
  };

/**
 * Runs `request(apiClient)` as the signed-in user. If the session ends
 * meanwhile, it discards the outcome and rejects with code 'STALE_RESPONSE'.
 */
export const callApi = createApiThunk(selectSessionGeneration);

/** The same, and also if the user enters or leaves a household meanwhile. */
export const callApiAsMember = createApiThunk(selectMembershipGeneration);
