import {randomUUID} from 'node:crypto';
import {after} from 'node:test';
import {createTestApp} from './testApp.mjs';

export const JPEG = Buffer.from('\xff\xd8\xff\xe0 photo of Tabby', 'latin1');

export const generateEmail = () => `${randomUUID()}@example.com`;

/** Returns `{statusCode: count}` for responses or promises of them. */
export const countStatusCodes = async responses => {
  const counts = {};
  for (const {statusCode} of await Promise.all(responses)) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
};

/** Formats a response as "404 PHOTO_NOT_FOUND", or as "204" without an error. */
export const formatStatus = ({statusCode, body}) =>
  `${statusCode} ${body.code ?? ''}`.trim();

const buildUser = (sendRequest, account) => {
  const send = (method, url, body, headers) =>
    sendRequest(method, url, body, {
      authorization: `Bearer ${account.accessToken}`,
      ...headers,
    });
  const purchaseToken = `dev-${account.userId}`;
  const sync = (changes, cursor = 0) =>
    send('POST', '/sync', {cursor, changes});
  return {
    ...account,
    purchaseToken,
    send,
    sync,
    pullChanges: async cursor => (await sync({}, cursor)).body.changes,
    putSubscription: (token = purchaseToken) =>
      send('PUT', '/subscription', {platform: 'ios', purchaseToken: token}),
    getHousehold: () => send('GET', '/households/current'),
    joinHousehold: inviteCode => send('POST', '/households/join', {inviteCode}),
    removeMember: (household, {userId}) =>
      send('DELETE', `/households/${household.id}/members/${userId}`),
    putPhoto: (photoId, bytes = JPEG) =>
      send('PUT', `/photos/${photoId}`, bytes, {'content-type': 'image/jpeg'}),
    getPhoto: photoId => send('GET', `/photos/${photoId}`),
    deleteAccount: () => send('DELETE', '/account'),
  };
};

/**
 * Starts two instances of the app on one database for a test file. Requests
 * alternate between them, so every test also shows that none keeps state.
 */
export const createTestClient = async variables => {
  const server = await createTestApp(variables);
  const apps = [server.app, await server.addInstance()];
  let requestCount = 0;
  after(server.stop);

  const send = async (method, url, payload, headers) => {
    const app = apps[requestCount++ % apps.length];
    const response = await app.inject({method, url, payload, headers});
    const isJson = response.headers['content-type']?.includes('json');
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };

  const requestCode = (email, headers) =>
    send('POST', '/auth/request-code', {email}, headers);

  const verifyCode = (email, code = server.readCode(email)) =>
    send('POST', '/auth/verify', {email, code});

  const signIn = async (email = generateEmail()) => {
    await requestCode(email);
    const {body} = await verifyCode(email);
    return buildUser(send, {email, ...body});
  };

  const signInSubscriber = async () => {
    const user = await signIn();
    await user.putSubscription();
    return user;
  };

  /** A paid owner and one member. */
  const createFamily = async () => {
    const [owner, member] = await Promise.all([signInSubscriber(), signIn()]);
    const {body: household} = await owner.send('POST', '/households');
    await member.joinHousehold(household.inviteCode);
    return {owner, member, household};
  };

  return {
    ...server,
    send,
    requestCode,
    verifyCode,
    refreshSession: ({refreshToken}) =>
      send('POST', '/auth/refresh', {refreshToken}),
    signIn,
    signInSubscriber,
    createFamily,
  };
};
