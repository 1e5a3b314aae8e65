import assert from 'node:assert/strict';
import {test} from 'node:test';
import {generateInviteCode} from '../../../server/households/inviteCode.js';
import {
  countStatusCodes,
  createTestClient,
  formatStatus,
} from '../support/testClient.mjs';

const client = await createTestClient();

const signInUsers = length =>
  Promise.all(Array.from({length}, () => client.signIn()));

const createFullHousehold = async () => {
  const {household} = await client.createFamily();
  const users = await signInUsers(4);
  await Promise.all(
    users.map(user => user.joinHousehold(household.inviteCode)),
  );
  return household;
};

test('a subscriber creates a household and is its only member', async () => {
  const owner = await client.signInSubscriber();

  const {statusCode, body} = await owner.send('POST', '/households');

  assert.equal(statusCode, 201);
  assert.equal(body.ownerId, owner.userId);
  assert.deepEqual(
    body.members.map(({userId}) => userId),
    [owner.userId],
  );
});

test('an invite code has 8 characters without look-alikes', () => {
  for (const inviteCode of Array.from({length: 200}, generateInviteCode)) {
    assert.match(inviteCode, /^[2-9A-HJKMNP-Z]{8}$/);
  }
});

test('a free account cannot create a household', async () => {
  const user = await client.signIn();

  const response = await user.send('POST', '/households');

  assert.equal(formatStatus(response), '402 SUBSCRIPTION_REQUIRED');
});

test('concurrent requests create one household', async () => {
  const owner = await client.signInSubscriber();

  const responses = [1, 2, 3].map(() => owner.send('POST', '/households'));

  assert.deepEqual(await countStatusCodes(responses), {201: 1, 409: 2});
});

test('a free account joins and sees the members in joining order', async () => {
  const {owner, member, household} = await client.createFamily();
  const user = await client.signIn();

  const {body} = await user.joinHousehold(household.inviteCode);

  assert.deepEqual(
    body.members.map(({email}) => email),
    [owner.email, member.email, user.email],
  );
});

test('an invite code is accepted in any case, with spaces and dashes', async () => {
  const {household} = await client.createFamily();
  const user = await client.signIn();
  const code = household.inviteCode.toLowerCase();

  const {body} = await user.joinHousehold(
    ` ${code.slice(0, 4)} – ${code.slice(4)}\u200b\n`,
  );

  assert.equal(body.id, household.id);
});

for (const inviteCode of ['ZZZZZZZZ', 'ABC', '', 'ABCD\0EFG']) {
  test(`the invite code ${JSON.stringify(inviteCode)} is not found`, async () => {
    const user = await client.signIn();

    const response = await user.joinHousehold(inviteCode);

    assert.equal(formatStatus(response), '404 INVITE_CODE_NOT_FOUND');
  });
}

test('a member cannot join a second household', async () => {
  const {member} = await client.createFamily();
  const {household} = await client.createFamily();

  const response = await member.joinHousehold(household.inviteCode);

  assert.equal(formatStatus(response), '409 ALREADY_IN_HOUSEHOLD');
});

test('a seventh person is refused with "Household full"', async () => {
  const {inviteCode} = await createFullHousehold();
  const user = await client.signIn();

  const {body} = await user.joinHousehold(inviteCode);

  assert.deepEqual(body, {
    statusCode: 409,
    code: 'HOUSEHOLD_FULL',
    error: 'Conflict',
    message: 'Household full',
  });
});

test('concurrent joins never pass 6 members', async () => {
  const {owner, household} = await client.createFamily();
  const users = await signInUsers(20);

  const responses = users.map(user => user.joinHousehold(household.inviteCode));

  assert.deepEqual(await countStatusCodes(responses), {200: 4, 409: 16});
  assert.equal((await owner.getHousehold()).body.members.length, 6);
});

test('concurrent wrong invite codes never pass 10 an hour', async () => {
  const user = await client.signIn();

  const responses = Array.from({length: 25}, () =>
    user.joinHousehold('ZZZZZZZZ'),
  );

  assert.deepEqual(await countStatusCodes(responses), {404: 10, 429: 15});
});

test('the right invite code is refused after 10 wrong ones', async () => {
  const {household} = await client.createFamily();
  const user = await client.signIn();
  await Promise.all(
    Array.from({length: 10}, () => user.joinHousehold('ZZZZZZZZ')),
  );

  const response = await user.joinHousehold(household.inviteCode);

  assert.equal(formatStatus(response), '429 RATE_LIMITED');
});

test("a full household's code does not count as a wrong one", async () => {
  const {inviteCode} = await createFullHousehold();
  const user = await client.signIn();
  await Promise.all(
    Array.from({length: 10}, () => user.joinHousehold(inviteCode)),
  );

  const response = await user.joinHousehold(inviteCode);

  assert.equal(formatStatus(response), '409 HOUSEHOLD_FULL');
});
