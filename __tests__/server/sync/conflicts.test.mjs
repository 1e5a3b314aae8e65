import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildCat, buildVisit} from '../../support/buildRecords.js';
import {createTestClient} from '../support/testClient.mjs';

const client = await createTestClient();

const buildVersion = (note, updatedAt) =>
  buildVisit({id: '11111111-1111-4111-8111-111111111111', note, updatedAt});

const listNotes = ({visits}) => visits.map(({note}) => note);

for (const [name, secondUpdatedAt, expectedNote] of [
  ['a higher', 2001, 'second'],
  ['an equal', 2000, 'first'],
  ['a lower', 1999, 'first'],
]) {
  const first = buildVersion('first', 2000);
  const second = buildVersion('second', secondUpdatedAt);

  test(`after an edit with ${name} updatedAt, the ${expectedNote} version is stored`, async () => {
    const {owner, member} = await client.createFamily();
    await owner.sync({visits: [first]});

    await member.sync({visits: [second]});

    assert.deepEqual(listNotes(await owner.pullChanges()), [expectedNote]);
  });

  for (const cursor of [0, 1]) {
    test(`the sender of ${name} updatedAt at cursor ${cursor} receives the ${expectedNote} version once`, async () => {
      const {owner, member} = await client.createFamily();
      await owner.sync({visits: [first]});

      const {body} = await member.sync({visits: [second]}, cursor);

      assert.deepEqual(listNotes(body.changes), [expectedNote]);
    });
  }

  test(`an id repeated in one request with ${name} updatedAt keeps the ${expectedNote} version`, async () => {
    const {owner} = await client.createFamily();

    const {body} = await owner.sync({visits: [first, second]});

    assert.deepEqual(listNotes(body.changes), [expectedNote]);
  });
}

test('a repeated request changes nothing', async () => {
  const {owner} = await client.createFamily();
  const changes = {cats: [buildCat()], visits: [buildVisit(), buildVisit()]};
  const {body: expected} = await owner.sync(changes);

  assert.deepEqual((await owner.sync(changes)).body, expected);
});

test('a record that the phone already has is not sent back', async () => {
  const {owner} = await client.createFamily();
  const changes = {visits: [buildVisit()]};
  await owner.sync(changes);

  assert.deepEqual((await owner.sync(changes, 1)).body.changes.visits, []);
});

test('an old copy does not undo a deletion', async () => {
  const {owner, member} = await client.createFamily();
  const visit = buildVisit({updatedAt: 1000});
  await owner.sync({visits: [{...visit, deleted: true, updatedAt: 2000}]});

  await member.sync({visits: [visit]});

  assert.equal((await member.pullChanges()).visits[0].deleted, true);
});
