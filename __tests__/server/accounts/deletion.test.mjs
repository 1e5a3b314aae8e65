import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {buildCat, buildVisit, buildWeight} from '../../support/buildRecords.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();

const dumpDatabase = async () => {
  const [{dump}] = await client.query(
    "SELECT schema_to_xml('public', true, false, '') AS dump",
  );
  return dump;
};

test("deletion ends the account's tokens on every phone at once", async () => {
  const firstPhone = await client.signIn();
  const secondPhone = await client.signIn(firstPhone.email);

  await firstPhone.deleteAccount();

  assert.equal((await secondPhone.getHousehold()).statusCode, 401);
  assert.equal((await client.refreshSession(secondPhone)).statusCode, 401);
});

test("deletion removes the account's photo directory", async () => {
  const user = await client.signInSubscriber();
  await user.putPhoto(randomUUID());

  await user.deleteAccount();

  const directories = await readdir(client.variables.PHOTO_DIRECTORY);
  assert.equal(directories.includes(user.userId), false);
});

test("no table keeps a deleted member's id or address", async () => {
  const {owner, member} = await client.createFamily();
  const photoId = randomUUID();
  await member.putSubscription();
  await member.putPhoto(photoId);
  await member.sync({
    cats: [buildCat()],
    visits: [buildVisit({photoId})],
    weights: [buildWeight({catId: randomUUID()})],
  });
  await client.requestCode(member.email);

  await member.deleteAccount();

  const dump = await dumpDatabase();
  assert.equal(dump.includes(owner.email), true);
  assert.equal(dump.includes(member.email), false);
  assert.equal(dump.includes(member.userId), false);
});

test("an owner's deletion dissolves the household and erases its records", async () => {
  const {owner, member, household} = await client.createFamily();
  await member.sync({visits: [buildVisit()]});

  await owner.deleteAccount();

  assert.equal(formatStatus(await member.sync()), '404 HOUSEHOLD_NOT_FOUND');
  assert.equal((await dumpDatabase()).includes(household.id), false);
});

test("a deleted account's purchase is free for another account", async () => {
  const user = await client.signInSubscriber();
  const nextUser = await client.signIn();

  await user.deleteAccount();

  const response = await nextUser.putSubscription(user.purchaseToken);
  assert.equal(response.statusCode, 200);
});

test('requests that overlap a deletion leave nothing of the account', async () => {
  const {owner, member} = await client.createFamily();
  const sendRequests = () =>
    [1, 2, 3, 4].flatMap(() => [
      member.sync({visits: [buildVisit()]}),
      member.sync({visits: [buildVisit({photoId: randomUUID()})]}),
      member.putPhoto(randomUUID()),
      member.putSubscription(),
      client.refreshSession(member),
      owner.sync({visits: [buildVisit()]}),
    ]);

  const responses = await Promise.all([
    ...sendRequests(),
    member.deleteAccount(),
    ...sendRequests(),
  ]);

  const {visits} = await owner.pullChanges();
  const files = await client.listPhotoFiles();
  assert.deepEqual(
    responses.filter(({statusCode}) => statusCode >= 500),
    [],
  );
  assert.deepEqual(
    visits.filter(({photoId}) => photoId !== null),
    [],
  );
  assert.equal(files.join().includes(member.userId), false);
  assert.equal((await dumpDatabase()).includes(member.userId), false);
});
