import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildVisit} from '../../support/buildRecords.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();

const listMemberIds = async user =>
  (await user.getHousehold()).body.members.map(({userId}) => userId);

test('the owner removes a member', async () => {
  const {owner, member, household} = await client.createFamily();

  const response = await owner.removeMember(household, member);

  assert.equal(response.statusCode, 204);
  assert.deepEqual(await listMemberIds(owner), [owner.userId]);
});

test('a member leaves', async () => {
  const {owner, member, household} = await client.createFamily();

  await member.removeMember(household, member);

  assert.deepEqual(await listMemberIds(owner), [owner.userId]);
});

test('a removed member rejoins with the new invite code and finds the history', async () => {
  const {owner, member, household} = await client.createFamily();
  const visit = buildVisit({authorId: member.userId});
  await member.sync({visits: [visit]});
  await owner.removeMember(household, member);

  await member.joinHousehold((await owner.getHousehold()).body.inviteCode);

  assert.deepEqual((await member.pullChanges()).visits, [visit]);
});

test('a member cannot remove anyone else', async () => {
  const {owner, member, household} = await client.createFamily();

  const response = await member.removeMember(household, owner);

  assert.equal(formatStatus(response), '403 FORBIDDEN');
});

test("an owner cannot remove another household's member", async () => {
  const {owner, household} = await client.createFamily();
  const {member} = await client.createFamily();

  const response = await owner.removeMember(household, member);

  assert.equal(formatStatus(response), '404 MEMBER_NOT_FOUND');
  assert.equal((await member.getHousehold()).statusCode, 200);
});

test('an owner who leaves dissolves the household', async () => {
  const {owner, member, household} = await client.createFamily();

  await owner.removeMember(household, owner);

  assert.equal(formatStatus(await member.sync()), '404 HOUSEHOLD_NOT_FOUND');
});

test("a dissolved household's records are deleted", async () => {
  const {owner, household} = await client.createFamily();
  await owner.sync({visits: [buildVisit()]});

  await owner.removeMember(household, owner);

  const rows = await client.query(
    'SELECT id FROM records WHERE household_id = $1',
    [household.id],
  );
  assert.deepEqual(rows, []);
});
