import {hasField} from './httpClient';
import {createApiError} from './serviceError';

const createSignInError = reason =>
  createApiError('SIGN_IN_REQUIRED', 401, `sign-in is required: ${reason}`);

// A 401 from a proxy has no such code, and must not sign the user out.
const isTokenRefused = error => error.code === 'UNAUTHORIZED';

/** Holds the signed-in account's tokens, and sends requests with them. */
export const createApiSession = ({sendRequest, tokenStorage}) => {
  // Replaced at each sign-in and sign-out. A request that began under an
  // earlier session may neither use nor overwrite the stored tokens.
  let currentSession = {pendingRefresh: null};

  const assertCurrent = session => {
    if (session !== currentSession) {
      throw createSignInError('the session ended during the request');
    }
  };

  const start = tokens => {
    currentSession = {pendingRefresh: null};
    return tokenStorage.writeTokens(tokens);
  };

  const end = () => {
    currentSession = {pendingRefresh: null};
    return tokenStorage.clearTokens();
  };

  const readTokens = async session => {
    const tokens = await tokenStorage.readTokens();
    assertCurrent(session);
    if (tokens === null) {
      throw createSignInError('no tokens are stored');
    }
    return tokens;
  };

  const refreshTokens = async (session, refusedAccessToken) => {
    const storedTokens = await readTokens(session);
    // A slow 401 can arrive after another request's refresh has finished.
    if (storedTokens.accessToken !== refusedAccessToken) {
      return;
    }
    const {accessToken, refreshToken} = await sendRequest({
      method: 'POST',
      url: '/auth/refresh',
      data: {refreshToken: storedTokens.refreshToken},
      isSuccess: hasField('refreshToken'),
    }).catch(async error => {
      if (!isTokenRefused(error)) {
        throw error;
      }
      assertCurrent(session);
      await end();
      throw createSignInError('the refresh token was refused');
    });
    assertCurrent(session);
    await tokenStorage.writeTokens({accessToken, refreshToken});
  };

  const refreshTokensOnce = (session, refusedAccessToken) => {
    session.pendingRefresh ??= refreshTokens(
      session,
      refusedAccessToken,
    ).finally(() => {
      session.pendingRefresh = null;
    });
    return session.pendingRefresh;
  };

  const sendWithToken = (request, {accessToken}) =>
    sendRequest({
      ...request,
      headers: {...request.headers, Authorization: `Bearer ${accessToken}`},
    });

  const sendAuthorizedRequest = async request => {
    const session = currentSession;
    const tokens = await readTokens(session);
    try {
      return await sendWithToken(request, tokens);
    } catch (error) {
      if (!isTokenRefused(error)) {
        throw error;
      }
      await refreshTokensOnce(session, tokens.accessToken);
      return sendWithToken(request, await readTokens(session));
    }
  };

  return {start, end, sendAuthorizedRequest};
};
