import {
  buildRefusal,
  createDeferred,
  startMockApi,
} from './support/startMockApi';

const UNAUTHORIZED = buildRefusal(401, 'UNAUTHORIZED');
const OLD_TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};
const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

let api;

const sync = () => api.client.sync({cursor: 0});
const readErrorCode = request => request.catch(error => error.code);
const countRequests = route =>
  api.requests.filter(request => request.route === route).length;

/** Holds the next response of `route` until `release` is called. */
const holdResponse = route => {
  const respond = api.routes[route];
  const arrival = createDeferred();
  const release = createDeferred();
  api.routes[route] = async request => {
    api.routes[route] = respond;
    arrival.resolve();
    await release.promise;
    return respond(request);
  };
  return {arrival: arrival.promise, release: release.resolve};
};

// In every test, the stored access token has expired.
beforeEach(async () => {
  api = await startMockApi();
  api.routes['POST /auth/refresh'] = () => ({json: NEW_TOKENS});
  api.routes['POST /auth/sign-out'] = () => ({status: 204});
  api.routes['POST /sync'] = ({headers}) =>
    headers.authorization === 'Bearer access-1'
      ? UNAUTHORIZED
      : {json: {cursor: 7}};
});

afterEach(() => api.stop());

test('an expired token is refreshed and the request is repeated', async () => {
  expect(await sync()).toEqual({cursor: 7});
  expect(await api.tokenStorage.readTokens()).toEqual(NEW_TOKENS);
});

test('parallel 401s share one refresh', async () => {
  const responses = await Promise.all([sync(), sync(), sync()]);

  expect(responses).toEqual([{cursor: 7}, {cursor: 7}, {cursor: 7}]);
  expect(countRequests('POST /auth/refresh')).toBe(1);
});

test('a 401 that arrives after a refresh starts no second one', async () => {
  const {arrival, release} = holdResponse('POST /sync');
  const slowRequest = sync();
  await arrival;
  await sync();

  release();

  expect(await slowRequest).toEqual({cursor: 7});
  expect(countRequests('POST /auth/refresh')).toBe(1);
});

test('a request is repeated only once', async () => {
  api.routes['POST /sync'] = () => UNAUTHORIZED;

  expect(await readErrorCode(sync())).toBe('UNAUTHORIZED');
  expect(countRequests('POST /sync')).toBe(2);
});

test.each([
  ['is lost', null, 'NETWORK_ERROR'],
  [
    'meets an outage',
    buildRefusal(503, 'DATABASE_UNAVAILABLE'),
    'DATABASE_UNAVAILABLE',
  ],
  ["gets a proxy's 401", {status: 401, body: 'Log in'}, 'SERVER_ERROR'],
  ["gets a captive portal's page", {body: '<html>'}, 'SERVER_ERROR'],
])('a refresh that %s keeps the tokens', async (_, reply, expectedCode) => {
  api.routes['POST /auth/refresh'] = () => reply;

  expect(await readErrorCode(sync())).toBe(expectedCode);
  expect(await api.tokenStorage.readTokens()).toEqual(OLD_TOKENS);
});

test('a refused refresh clears the tokens and asks for sign-in', async () => {
  api.routes['POST /auth/refresh'] = () => UNAUTHORIZED;

  const codes = await Promise.all([sync(), sync()].map(readErrorCode));

  expect(codes).toEqual(['SIGN_IN_REQUIRED', 'SIGN_IN_REQUIRED']);
  expect(await api.tokenStorage.readTokens()).toBeNull();
});

test('a refresh that finishes after sign-out stores nothing', async () => {
  const {arrival, release} = holdResponse('POST /auth/refresh');
  const errorCode = readErrorCode(sync());
  await arrival;

  await api.client.signOut();
  release();

  expect(await errorCode).toBe('SIGN_IN_REQUIRED');
  expect(await api.tokenStorage.readTokens()).toBeNull();
});

describe('after another account signs in', () => {
  const OTHER_TOKENS = {accessToken: 'access-ben', refreshToken: 'refresh-ben'};

  const signInDuring = async route => {
    api.routes['POST /auth/verify'] = () => ({
      json: {userId: 'ben', ...OTHER_TOKENS},
    });
    const {arrival, release} = holdResponse(route);
    const errorCode = readErrorCode(sync());
    await arrival;
    await api.client.verifyCode('ben@example.com', '123456');
    release();
    await errorCode;
  };

  test('an earlier request is not repeated with its token', async () => {
    await signInDuring('POST /sync');

    expect(countRequests('POST /sync')).toBe(1);
  });

  test('an earlier refresh that is refused leaves its tokens', async () => {
    api.routes['POST /auth/refresh'] = () => UNAUTHORIZED;

    await signInDuring('POST /auth/refresh');

    expect(await api.tokenStorage.readTokens()).toEqual(OTHER_TOKENS);
  });
});

test('sign-out clears the tokens when the server is unreachable', async () => {
  api.routes['POST /auth/sign-out'] = () => null;

  await api.client.signOut();

  expect(await api.tokenStorage.readTokens()).toBeNull();
});

test('an unreadable keychain does not ask for sign-in', async () => {
  jest
    .spyOn(api.tokenStorage, 'readTokens')
    .mockRejectedValue(new Error('keychain is locked'));

  await expect(sync()).rejects.toThrow('keychain is locked');
});
