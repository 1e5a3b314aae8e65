import {ApiError} from '../http/errors.js';

/** Sets `request.caller` on every route of `scope`, before the body is read. */
export const requireAuthentication = (scope, sessions) => {
  scope.decorateRequest('caller', null);
  scope.addHook('preParsing', async request => {
    const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
    if (match === null) {
      throw new ApiError(
        'UNAUTHORIZED',
        'The Authorization header must be "Bearer <accessToken>"',
      );
    }
    request.caller = await sessions.authenticateCaller(match[1]);
  });
};
