import {createFakeTokenStorage} from '../../dev/fakes/fakeStorage';
import {createApiClient} from '../../src/services/apiClient';
import {
  buildRefusal,
  createDeferred,
  startMockApi,
} from './support/startMockApi';

const PORTAL_PAGE = {contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>'};

let api;

beforeEach(async () => {
  api = await startMockApi();
});

afterEach(async () => {
  jest.useRealTimers();
  await api.stop();
});

test('verifying a code stores the tokens and returns only the user id', async () => {
  api.routes['POST /auth/verify'] = () => ({
    json: {userId: 'ana', accessToken: 'access-9', refreshToken: 'refresh-9'},
  });

  expect(await api.client.verifyCode('ana@example.com', '123456')).toEqual({
    userId: 'ana',
  });
  expect(await api.tokenStorage.readTokens()).toEqual({
    accessToken: 'access-9',
    refreshToken: 'refresh-9',
  });
});

test("a refusal carries the server's code and status", async () => {
  api.routes['POST /households/join'] = () =>
    buildRefusal(409, 'HOUSEHOLD_FULL');

  await expect(api.client.joinHousehold('ABCDEFGH')).rejects.toMatchObject({
    code: 'HOUSEHOLD_FULL',
    statusCode: 409,
  });
});

test('a dropped connection is a network error that holds no token', async () => {
  api.routes['POST /sync'] = () => null;

  const error = await api.client.sync({cursor: 0}).catch(reason => reason);

  expect({...error}).toEqual({
    name: 'ApiError',
    code: 'NETWORK_ERROR',
    statusCode: null,
  });
});

test('a request times out at 15 seconds', async () => {
  const arrival = createDeferred();
  api.routes['POST /sync'] = () => new Promise(() => arrival.resolve());
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const onError = jest.fn();

  const request = api.client.sync({cursor: 0}).catch(onError);
  await arrival.promise;
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'TIMEOUT'}),
  );
});

test.each([
  ['POST /auth/request-code', client => client.requestCode('ana@example.com')],
  ['POST /auth/verify', client => client.verifyCode('ana@example.com', '1')],
  ['DELETE /account', client => client.deleteAccount()],
  ['PUT /subscription', client => client.putSubscription({platform: 'ios'})],
  ['POST /households', client => client.createHousehold()],
  ['GET /households/current', client => client.getHousehold()],
  ['POST /households/join', client => client.joinHousehold('ABCDEFGH')],
  ['DELETE /households/1/members/2', client => client.removeMember('1', '2')],
  ['POST /sync', client => client.sync({cursor: 0})],
  ['PUT /photos/1', client => client.uploadPhoto('1', 'data:,jpeg')],
  ['GET /photos/1', client => client.downloadPhoto('1')],
  ['DELETE /photos/1', client => client.deletePhoto('1')],
])("a captive portal's page is not a success for %s", async (route, send) => {
  api.routes[route] = () => PORTAL_PAGE;

  await expect(send(api.client)).rejects.toMatchObject({
    code: 'SERVER_ERROR',
    statusCode: 200,
  });
  expect(await api.tokenStorage.readTokens()).toMatchObject({
    accessToken: 'access-1',
  });
});

test("a proxy's 404 does not read as having no household", async () => {
  api.routes['GET /households/current'] = () => ({...PORTAL_PAGE, status: 404});

  await expect(api.client.getHousehold()).rejects.toMatchObject({
    code: 'SERVER_ERROR',
  });
});

test('a 5 MB photo downloads unchanged', async () => {
  const body = Buffer.alloc(5_000_000, 'ffd8008041c3fe', 'hex');
  api.routes['GET /photos/1'] = () => ({contentType: 'image/jpeg', body});

  const base64 = await api.client.downloadPhoto('1');

  expect(Buffer.from(base64, 'base64').equals(body)).toBe(true);
});

test("a photo upload hands React Native's network layer the file's URI", async () => {
  const adapter = jest.fn(async () => ({status: 204}));
  const client = createApiClient({
    baseUrl: 'https://pawtally.test',
    tokenStorage: api.tokenStorage,
    adapter,
  });

  await client.uploadPhoto('1', 'file:///documents/photos/1.jpg');

  const [{data, headers}] = adapter.mock.lastCall;
  expect(data).toEqual({uri: 'file:///documents/photos/1.jpg'});
  expect(headers.get('Content-Type')).toBe('image/jpeg');
});

test('a page URL has one slash after a base URL that ends with one', () => {
  const client = createApiClient({
    baseUrl: 'https://pawtally.test/api/',
    tokenStorage: createFakeTokenStorage(),
  });

  expect(client.getPageUrl('privacy')).toBe(
    'https://pawtally.test/api/privacy',
  );
});
