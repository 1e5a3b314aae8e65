import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const JSON_HEADERS = {'content-type': 'application/json'};

const client = await createTestClient();

for (const [name, body, headers] of [
  ['no body', undefined, {}],
  ['an empty JSON body', '', JSON_HEADERS],
  ['an empty object', '{}', JSON_HEADERS],
  ['a JSON null', 'null', JSON_HEADERS],
  ['an empty form', '', {'content-type': 'application/x-www-form-urlencoded'}],
]) {
  test(`routes that take no body accept ${name}`, async () => {
    const {owner, member, household} = await client.createFamily();
    const memberUrl = `/households/${household.id}/members/${owner.userId}`;

    const responses = [
      await member.send('POST', '/auth/sign-out', body, headers),
      await owner.send('DELETE', memberUrl, body, headers),
      await owner.send('POST', '/households', body, headers),
      await owner.send('DELETE', `/photos/${randomUUID()}`, body, headers),
      await owner.send('DELETE', '/account', body, headers),
    ];

    assert.deepEqual(responses.map(formatStatus), [
      '204',
      '204',
      '201',
      '204',
      '204',
    ]);
  });
}

for (const [body, expectedMessage] of [
  ['', 'body is not valid JSON'],
  ['"text"', 'body must be an object'],
  ['{}', 'body.cursor is required'],
  ['{"cursor": "1"}', 'body.cursor must be an integer'],
  ['{"cursor": 1e30}', 'body.cursor must be an integer'],
  ['{"cursor": -1}', 'body.cursor must not be negative'],
  ['{"cursor": 0, "householdId": "1"}', 'body.householdId must be a UUID'],
  [
    '{"cursor": 0, "changes": {"cats": {}}}',
    'body.changes.cats must be an array',
  ],
  ['{"cursor":', 'body is not valid JSON'],
]) {
  test(`the sync body '${body}' gets a 400 that names the cause`, async () => {
    const user = await client.signIn();

    const response = await user.send('POST', '/sync', body, JSON_HEADERS);

    assert.deepEqual(response.body, {
      statusCode: 400,
      code: 'INVALID_REQUEST',
      error: 'Bad Request',
      message: expectedMessage,
    });
  });
}

test('a body of another media type gets 415', async () => {
  const response = await client.send('POST', '/auth/refresh', 'token', {
    'content-type': 'text/plain',
  });

  assert.equal(formatStatus(response), '415 UNSUPPORTED_MEDIA_TYPE');
});

test('an oversized sign-in body gets 413', async () => {
  const response = await client.requestCode('a'.repeat(70_000));

  assert.equal(formatStatus(response), '413 PAYLOAD_TOO_LARGE');
});

test('a malformed URL gets 400', async () => {
  assert.equal(
    formatStatus(await client.send('GET', '/photos/%zz')),
    '400 INVALID_REQUEST',
  );
});

test("the development server's mail route does not exist in the app", async () => {
  assert.equal(
    formatStatus(await client.send('GET', '/dev/mail')),
    '404 ROUTE_NOT_FOUND',
  );
});
