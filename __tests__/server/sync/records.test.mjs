import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {buildCat, buildVisit, buildWeight} from '../../support/buildRecords.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();

test('a new household syncs to empty arrays', async () => {
  const {owner} = await client.createFamily();

  assert.deepEqual((await owner.sync()).body, {
    cursor: 0,
    latestCursor: 0,
    hasMore: false,
    changes: {cats: [], visits: [], weights: []},
    rejectedRecords: [],
  });
});

test('a cat reaches another member without its unknown fields', async () => {
  const {owner, member} = await client.createFamily();
  const cat = {
    id: randomUUID(),
    name: 'Tabby',
    birthYear: 2012,
    photoId: randomUUID(),
    archived: true,
    createdAt: 1000,
    updatedAt: 2000,
  };

  await owner.sync({cats: [{...cat, isSelected: true}]});

  assert.deepEqual((await member.pullChanges()).cats, [cat]);
});

test('a visit reaches another member with every field, before its cat', async () => {
  const {owner, member} = await client.createFamily();
  const visit = buildVisit({
    catId: randomUUID(),
    kind: 'both',
    volume: 'low',
    color: 'red',
    conditions: ['blood', 'vomit'],
    note: 'Strained',
    photoId: randomUUID(),
    utcOffsetMinutes: -210,
  });

  await member.sync({visits: [visit]});

  assert.deepEqual((await owner.pullChanges()).visits, [
    {...visit, authorId: member.userId},
  ]);
});

test('a weight reaches another member', async () => {
  const {owner, member} = await client.createFamily();
  const weight = buildWeight({catId: randomUUID(), grams: 3950});

  await member.sync({weights: [weight]});

  assert.deepEqual((await owner.pullChanges()).weights, [
    {...weight, authorId: member.userId},
  ]);
});

for (const [name, fields] of Object.entries({
  'no cat': {catId: null},
  "a time ahead of the server's clock": {at: '2200-01-01T00:00:00Z'},
  'a time before 1970': {at: '1969-01-01T00:00:00Z'},
  'NUL in its note': {note: 'a\0b'},
  'lone surrogates in its note': {note: '\udc00 and \ud83d'},
  'JSON and SQL syntax in its note': {note: `"},{\\'; -- $1 {NULL} \\u0000\n`},
  'a note of 280 emoji': {note: '🐈'.repeat(280)},
})) {
  test(`a visit with ${name} returns unchanged to its sender`, async () => {
    const {owner} = await client.createFamily();
    const visit = buildVisit({...fields, authorId: owner.userId});

    const {body} = await owner.sync({visits: [visit]});

    assert.deepEqual(body.changes.visits, [visit]);
  });
}

test('the author comes from the token, not from the record', async () => {
  const {owner, member} = await client.createFamily();

  await member.sync({visits: [buildVisit({authorId: owner.userId})]});

  assert.equal((await owner.pullChanges()).visits[0].authorId, member.userId);
});

test("another member's edit keeps the author", async () => {
  const {owner, member} = await client.createFamily();
  const visit = buildVisit({updatedAt: 1000});
  await member.sync({visits: [visit]});

  await owner.sync({visits: [{...visit, updatedAt: 2000}]});

  assert.equal((await owner.pullChanges()).visits[0].authorId, member.userId);
});

test('invalid records are named and block no others', async () => {
  const {owner} = await client.createFamily();
  const validVisit = buildVisit({authorId: owner.userId});
  const invalidVisit = {...buildVisit(), at: 'yesterday'};

  const {body} = await owner.sync({visits: [invalidVisit, null, validVisit]});

  assert.deepEqual(body.changes.visits, [validVisit]);
  assert.deepEqual(body.rejectedRecords, [
    {
      id: invalidVisit.id,
      message: 'visit.at must be an integer, received "yesterday"',
    },
    {id: null, message: 'visit must be an object, received null'},
  ]);
});

for (const [name, changes] of Object.entries({
  'under an unknown key': {vists: [buildVisit()]},
  'as a bare array': [buildVisit()],
})) {
  test(`changes sent ${name} are refused, not dropped`, async () => {
    const {owner} = await client.createFamily();

    assert.equal(
      formatStatus(await owner.sync(changes)),
      '400 INVALID_REQUEST',
    );
  });
}

test('more than 1,000 records get 413', async () => {
  const {owner} = await client.createFamily();
  const visits = Array.from({length: 1000}, () => buildVisit());

  const response = await owner.sync({cats: [buildCat()], visits});

  assert.equal(formatStatus(response), '413 PAYLOAD_TOO_LARGE');
  assert.equal(
    response.body.message,
    'body.changes must have at most 1000 records, received 1001',
  );
});

test('a body over 2 MB gets 413', async () => {
  const {owner} = await client.createFamily();

  const response = await owner.sync({
    visits: [buildVisit({note: 'a'.repeat(2_097_152)})],
  });

  assert.equal(formatStatus(response), '413 PAYLOAD_TOO_LARGE');
  assert.equal(response.body.message, 'body must have at most 2097152 bytes');
});

test("records meant for another household are not stored in the caller's", async () => {
  const {owner} = await client.createFamily();

  const response = await owner.send('POST', '/sync', {
    householdId: randomUUID(),
    cursor: 0,
    changes: {visits: [buildVisit()]},
  });

  assert.equal(formatStatus(response), '404 HOUSEHOLD_NOT_FOUND');
  assert.deepEqual((await owner.pullChanges()).visits, []);
});
