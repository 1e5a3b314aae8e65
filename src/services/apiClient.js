import {createApiSession} from './apiSession';
import {
  createHttpClient,
  decodeBinaryString,
  hasField,
  isJpeg,
  isNoContent,
} from './httpClient';
import {isApiError} from './serviceError';

/** `adapter` is an axios adapter; by default, React Native's XMLHttpRequest. */
export const createApiClient = ({baseUrl, tokenStorage, adapter}) => {
  const {sendRequest, getUrl} = createHttpClient({baseUrl, adapter});
  const session = createApiSession({sendRequest, tokenStorage});
  const {sendAuthorizedRequest} = session;

  return {
    getPageUrl: page => getUrl(`/${page}`),

    requestCode: email =>
      sendRequest({
        method: 'POST',
        url: '/auth/request-code',
        data: {email},
        isSuccess: isNoContent,
      }),

    verifyCode: async (email, code) => {
      const {userId, accessToken, refreshToken} = await sendRequest({
        method: 'POST',
        url: '/auth/verify',
        data: {email, code},
        isSuccess: hasField('refreshToken'),
      });
      await session.start({accessToken, refreshToken});
      return {userId};
    },

    signOut: async () => {
      try {
        await sendAuthorizedRequest({
          method: 'POST',
          url: '/auth/sign-out',
          isSuccess: isNoContent,
        });
      } catch (error) {
        // Sign-out works offline: the only copy of the tokens is erased below.
        if (!isApiError(error)) {
          throw error;
        }
      } finally {
        await session.end();
      }
    },

    deleteAccount: async () => {
      await sendAuthorizedRequest({
        method: 'DELETE',
        url: '/account',
        isSuccess: isNoContent,
      });
      await session.end();
    },

    putSubscription: ({platform, purchaseToken}) =>
      sendAuthorizedRequest({
        method: 'PUT',
        url: '/subscription',
        data: {platform, purchaseToken},
        isSuccess: hasField('tier'),
      }),

    createHousehold: () =>
      sendAuthorizedRequest({
        method: 'POST',
        url: '/households',
        isSuccess: hasField('members'),
      }),

    getHousehold: () =>
      sendAuthorizedRequest({
        method: 'GET',
        url: '/households/current',
        isSuccess: hasField('members'),
      }).catch(error => {
        if (error.code !== 'HOUSEHOLD_NOT_FOUND') {
          throw error;
        }
        return null;
      }),

    joinHousehold: inviteCode =>
      sendAuthorizedRequest({
        method: 'POST',
        url: '/households/join',
        data: {inviteCode},
        isSuccess: hasField('members'),
      }),

    removeMember: (householdId, userId) =>
      sendAuthorizedRequest({
        method: 'DELETE',
        url: `/households/${householdId}/members/${userId}`,
        isSuccess: isNoContent,
      }),

    sync: body =>
      sendAuthorizedRequest({
        method: 'POST',
        url: '/sync',
        data: body,
        isSuccess: hasField('cursor'),
      }),

    uploadPhoto: (photoId, uri) =>
      sendAuthorizedRequest({
        method: 'PUT',
        url: `/photos/${photoId}`,
        headers: {'Content-Type': 'image/jpeg'},
        // React Native streams the file of a `{uri}` body, which axios would
        // otherwise serialize as JSON.
        data: {uri},
        transformRequest: data => data,
        isSuccess: isNoContent,
      }),

    downloadPhoto: async photoId => {
      const arrayBuffer = await sendAuthorizedRequest({
        method: 'GET',
        url: `/photos/${photoId}`,
        responseType: 'arraybuffer',
        isSuccess: isJpeg,
      });
      return globalThis.btoa(decodeBinaryString(arrayBuffer));
    },

    deletePhoto: photoId =>
      sendAuthorizedRequest({
        method: 'DELETE',
        url: `/photos/${photoId}`,
        isSuccess: isNoContent,
      }),
  };
};
