import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {buildCat, buildVisit} from '../../support/buildRecords.js';
import {createTestClient} from '../support/testClient.mjs';

const client = await createTestClient();

/** The member has logged a visit with a photo, at revision 1. */
const createFamilyWithVisit = async () => {
  const family = await client.createFamily();
  const visit = buildVisit({
    authorId: family.member.userId,
    photoId: randomUUID(),
    note: 'NUL \0 and a lone \ud83d',
    updatedAt: 1000,
  });
  await family.member.sync({visits: [visit]});
  return {...family, visit};
};

test("an up-to-date phone receives a deleted member's entry without author or photo", async () => {
  const {owner, member, visit} = await createFamilyWithVisit();

  await member.deleteAccount();

  assert.deepEqual((await owner.pullChanges(1)).visits, [
    {...visit, authorId: null, photoId: null},
  ]);
});

test('entries are anonymized in a household that the member left earlier', async () => {
  const {owner, member, household, visit} = await createFamilyWithVisit();
  await member.removeMember(household, member);

  await member.deleteAccount();

  assert.deepEqual((await owner.pullChanges(1)).visits, [
    {...visit, authorId: null, photoId: null},
  ]);
});

test('an edit that waited offline is kept, and restores neither author nor photo', async () => {
  const {owner, member, visit} = await createFamilyWithVisit();
  const edit = {...visit, color: 'red', updatedAt: 1001};
  await member.deleteAccount();

  const {body} = await owner.sync({visits: [edit]}, 1);

  assert.deepEqual(body.changes.visits, [
    {...edit, authorId: null, photoId: null},
  ]);
});

test("the member's photo is cleared from the owner's cat", async () => {
  const {owner, member} = await client.createFamily();
  const cat = buildCat({updatedAt: 1000});
  await owner.sync({cats: [cat]});
  await member.sync({cats: [{...cat, photoId: randomUUID(), updatedAt: 2000}]});

  await member.deleteAccount();

  assert.equal((await owner.pullChanges(2)).cats[0].photoId, null);
});

test("the member's photo is cleared from an entry that the owner moved to another cat", async () => {
  const {owner, member, visit} = await createFamilyWithVisit();
  const movedVisit = {...visit, id: randomUUID(), authorId: owner.userId};
  await owner.sync({visits: [movedVisit]});

  await member.deleteAccount();

  const {visits} = await owner.pullChanges(2);
  assert.deepEqual(
    visits.find(({id}) => id === movedVisit.id),
    {...movedVisit, photoId: null},
  );
});

test("the owner's photo stays on the deleted member's entry", async () => {
  const {owner, member, visit} = await createFamilyWithVisit();
  const edit = {...visit, photoId: randomUUID(), updatedAt: 2000};
  await owner.sync({visits: [edit]});

  await member.deleteAccount();

  assert.deepEqual((await owner.pullChanges()).visits, [
    {...edit, authorId: null},
  ]);
});

test('a photo that another account also holds keeps its reference', async () => {
  const {owner, visit} = await createFamilyWithVisit();
  const otherAccount = await client.signInSubscriber();
  await otherAccount.putPhoto(visit.photoId);

  await otherAccount.deleteAccount();

  assert.deepEqual((await owner.pullChanges()).visits, [visit]);
});

test('a phone that kept its photos can share them from a new account', async () => {
  const {member, visit} = await createFamilyWithVisit();
  await member.deleteAccount();
  const {owner: newAccount} = await client.createFamily();

  const {body} = await newAccount.sync({visits: [visit]});

  assert.equal(body.changes.visits[0].photoId, visit.photoId);
});

test("other members' entries are not sent again", async () => {
  const {owner, member} = await client.createFamily();
  await owner.sync({visits: [buildVisit({photoId: randomUUID()})]});

  await member.deleteAccount();

  assert.deepEqual((await owner.pullChanges(1)).visits, []);
});
