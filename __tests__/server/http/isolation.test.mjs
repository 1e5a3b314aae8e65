import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {buildVisit} from '../../support/buildRecords.js';
import {createTestClient, formatStatus, JPEG} from '../support/testClient.mjs';

const ID = '11111111-1111-4111-8111-111111111111';

const client = await createTestClient();

for (const [method, url] of [
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
  ['PUT', '/subscription'],
  ['POST', '/households'],
  ['GET', '/households/current'],
  ['POST', '/households/join'],
  ['DELETE', `/households/${ID}/members/${ID}`],
  ['POST', '/sync'],
  ['PUT', `/photos/${ID}`],
  ['GET', `/photos/${ID}`],
  ['DELETE', `/photos/${ID}`],
]) {
  test(`${method} ${url} requires a valid access token`, async () => {
    const responses = await Promise.all([
      client.send(method, url),
      client.send(method, url, undefined, {authorization: 'Bearer unknown'}),
    ]);

    assert.deepEqual(responses.map(formatStatus), [
      '401 UNAUTHORIZED',
      '401 UNAUTHORIZED',
    ]);
  });
}

for (const role of ['stranger', 'removed member']) {
  const createScenario = async () => {
    const {owner, member, household} = await client.createFamily();
    const visit = buildVisit({
      authorId: owner.userId,
      photoId: randomUUID(),
      updatedAt: 1000,
    });
    await owner.sync({visits: [visit]});
    await owner.putPhoto(visit.photoId);
    await owner.removeMember(household, member);
    const caller = role === 'stranger' ? await client.signIn() : member;
    await caller.putSubscription();
    return {owner, household, visit, caller};
  };

  test(`a ${role} sees no household`, async () => {
    const {caller} = await createScenario();

    assert.equal(
      formatStatus(await caller.getHousehold()),
      '404 HOUSEHOLD_NOT_FOUND',
    );
  });

  test(`a ${role} cannot join with the invite code from before the removal`, async () => {
    const {caller, household} = await createScenario();

    const response = await caller.joinHousehold(household.inviteCode);

    assert.equal(formatStatus(response), '404 INVITE_CODE_NOT_FOUND');
  });

  test(`a ${role} cannot remove the owner`, async () => {
    const {caller, owner, household} = await createScenario();

    const response = await caller.removeMember(household, owner);

    assert.equal(formatStatus(response), '404 HOUSEHOLD_NOT_FOUND');
  });

  test(`a ${role} cannot sync by naming the household`, async () => {
    const {caller, household} = await createScenario();

    const response = await caller.send('POST', '/sync', {
      householdId: household.id,
      cursor: 0,
    });

    assert.equal(formatStatus(response), '404 HOUSEHOLD_NOT_FOUND');
  });

  test(`a ${role}'s new household starts empty`, async () => {
    const {caller} = await createScenario();

    await caller.send('POST', '/households');

    assert.deepEqual((await caller.pullChanges()).visits, []);
  });

  test(`a ${role} cannot change a record by using its id in another household`, async () => {
    const {caller, owner, visit} = await createScenario();
    await caller.send('POST', '/households');

    await caller.sync({visits: [{...visit, deleted: true, updatedAt: 2000}]});

    assert.deepEqual((await owner.pullChanges()).visits, [visit]);
  });

  test(`a ${role} cannot read a record by losing a conflict on its id`, async () => {
    const {caller, visit} = await createScenario();
    const ownVisit = buildVisit({
      id: visit.id,
      authorId: caller.userId,
      updatedAt: 2,
    });
    await caller.send('POST', '/households');
    await caller.sync({visits: [ownVisit]});

    const {body} = await caller.sync(
      {visits: [{...ownVisit, updatedAt: 1}]},
      1,
    );

    assert.deepEqual(body.changes.visits, [ownVisit]);
  });

  test(`a ${role} cannot download the owner's photo`, async () => {
    const {caller, visit} = await createScenario();
    await caller.putPhoto(randomUUID());

    const response = await caller.getPhoto(visit.photoId);

    assert.equal(formatStatus(response), '404 PHOTO_NOT_FOUND');
  });

  test(`a ${role} cannot replace the owner's photo`, async () => {
    const {caller, owner, visit} = await createScenario();

    await caller.putPhoto(visit.photoId, Buffer.from([0xff, 0xd8, 0xff]));

    assert.deepEqual((await owner.getPhoto(visit.photoId)).body, JPEG);
  });

  test(`a ${role} cannot delete the owner's photo`, async () => {
    const {caller, owner, visit} = await createScenario();

    await caller.send('DELETE', `/photos/${visit.photoId}`);

    assert.deepEqual((await owner.getPhoto(visit.photoId)).body, JPEG);
  });

  test(`a ${role}'s account deletion leaves the owner's data`, async () => {
    const {caller, owner, visit} = await createScenario();

    await caller.deleteAccount();

    assert.deepEqual((await owner.pullChanges()).visits, [visit]);
    assert.deepEqual((await owner.getPhoto(visit.photoId)).body, JPEG);
  });
}

test("a current member cannot download the owner's photo", async () => {
  const {owner, member} = await client.createFamily();
  await owner.putPhoto(ID);
  await owner.sync({visits: [buildVisit({photoId: ID})]});

  assert.equal(formatStatus(await member.getPhoto(ID)), '404 PHOTO_NOT_FOUND');
});
