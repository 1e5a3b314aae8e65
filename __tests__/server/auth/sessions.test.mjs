import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {deleteExpiredRows} from '../../../server/database/deleteExpiredRows.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();

const isAccepted = async ({accessToken}) => {
  const {statusCode} = await client.send(
    'DELETE',
    `/photos/${randomUUID()}`,
    undefined,
    {authorization: `Bearer ${accessToken}`},
  );
  assert.ok([204, 401].includes(statusCode), `received ${statusCode}`);
  return statusCode === 204;
};

const ageAccessTokens = interval =>
  client.query(
    'UPDATE access_tokens SET expires_at = expires_at - $1::interval',
    [interval],
  );

test('an access token works after 59 minutes', async () => {
  const user = await client.signIn();

  await ageAccessTokens('59 minutes');

  assert.equal(await isAccepted(user), true);
});

test('an access token expires after an hour', async () => {
  const user = await client.signIn();

  await ageAccessTokens('1 hour');

  assert.equal(await isAccepted(user), false);
});

test('a refresh can be repeated after its response is lost', async () => {
  const user = await client.signIn();
  await client.refreshSession(user);
  await ageAccessTokens('30 days');

  const {body} = await client.refreshSession(user);

  assert.equal(await isAccepted(body), true);
});

test('every one of parallel refreshes gives a working token', async () => {
  const user = await client.signIn();

  const responses = await Promise.all(
    [1, 2, 3].map(() => client.refreshSession(user)),
  );

  const results = await Promise.all(
    responses.map(({body}) => isAccepted(body)),
  );
  assert.deepEqual(results, [true, true, true]);
});

test("sign-out ends all of the session's access tokens at once", async () => {
  const user = await client.signIn();
  const {body: refreshed} = await client.refreshSession(user);

  await user.send('POST', '/auth/sign-out');

  assert.equal(await isAccepted(user), false);
  assert.equal(await isAccepted(refreshed), false);
});

test('sign-out ends the refresh token', async () => {
  const user = await client.signIn();

  await user.send('POST', '/auth/sign-out');

  assert.equal(
    formatStatus(await client.refreshSession(user)),
    '401 UNAUTHORIZED',
  );
});

test('sign-out leaves every other session signed in', async () => {
  const firstPhone = await client.signIn();
  const secondPhone = await client.signIn(firstPhone.email);
  const stranger = await client.signIn();

  await firstPhone.send('POST', '/auth/sign-out');

  assert.equal(await isAccepted(secondPhone), true);
  assert.equal(await isAccepted(stranger), true);
});

test('a refresh token is not an access token', async () => {
  const user = await client.signIn();

  assert.equal(await isAccepted({accessToken: user.refreshToken}), false);
});

test('an access token is not a refresh token', async () => {
  const {accessToken} = await client.signIn();

  const response = await client.refreshSession({refreshToken: accessToken});

  assert.equal(formatStatus(response), '401 UNAUTHORIZED');
});

test('tokens are stored as SHA-256 hashes', async () => {
  const {userId, accessToken, refreshToken} = await client.signIn();

  const rows = await client.query(
    `SELECT user_id FROM sessions JOIN access_tokens ON session_id = id
     WHERE token_hash = sha256($1) AND refresh_token_hash = sha256($2)`,
    [accessToken, refreshToken],
  );

  assert.deepEqual(rows, [{user_id: userId}]);
});

test('the cleanup deletes expired access tokens and keeps their session', async () => {
  const user = await client.signIn();
  await ageAccessTokens('2 hours');

  await deleteExpiredRows(client);

  assert.deepEqual(await client.query('SELECT * FROM access_tokens'), []);
  assert.equal((await client.refreshSession(user)).statusCode, 200);
});

test('concurrent requests each act as their own account', async () => {
  const owners = await Promise.all(
    Array.from({length: 8}, () => client.signInSubscriber()),
  );

  const responses = await Promise.all(
    owners.map(owner => owner.send('POST', '/households')),
  );

  assert.deepEqual(
    responses.map(({body}) => body.ownerId),
    owners.map(owner => owner.userId),
  );
});
