import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {buildVisit} from '../../support/buildRecords.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();

const buildVisits = length => Array.from({length}, () => buildVisit());

const pullAllPages = async (user, cursor = 0) => {
  const {body} = await user.sync({}, cursor);
  return body.hasMore
    ? [body, ...(await pullAllPages(user, body.cursor))]
    : [body];
};

const countDistinctVisits = pages =>
  new Set(pages.flatMap(({changes}) => changes.visits.map(({id}) => id))).size;

const invalidateCursors = async () => {
  const fileUrl = new URL(
    '../../../server/database/invalidateCursors.sql',
    import.meta.url,
  );
  await client.query(await readFile(fileUrl, 'utf8'));
};

test('a visit logged offline long ago reaches a phone that synced since', async () => {
  const {owner, member} = await client.createFamily();
  const offlineVisit = buildVisit({
    at: '2027-03-01T08:00:00Z',
    authorId: member.userId,
  });
  const {body} = await owner.sync({
    visits: [buildVisit({at: '2027-03-09T08:00:00Z'})],
  });

  await member.sync({visits: [offlineVisit]});

  assert.deepEqual((await owner.pullChanges(body.cursor)).visits, [
    offlineVisit,
  ]);
});

test('pages report their progress toward latestCursor', async () => {
  const {owner, member} = await client.createFamily();
  for (const length of [1000, 1000, 1]) {
    await owner.sync({visits: buildVisits(length)});
  }

  const pages = await pullAllPages(member);

  assert.deepEqual(
    pages.map(page => [page.cursor, page.latestCursor, page.hasMore]),
    [
      [1000, 2001, true],
      [2000, 2001, true],
      [2001, 2001, false],
    ],
  );
});

test('a download skips revisions whose records were all edited since', async () => {
  const {owner, member} = await client.createFamily();
  const visits = buildVisits(1000);
  for (const updatedAt of [1000, 2000, 3000]) {
    await owner.sync({visits: visits.map(visit => ({...visit, updatedAt}))});
  }

  const pages = await pullAllPages(member);

  assert.deepEqual(
    pages.map(({changes}) => changes.visits.length),
    [1000],
  );
});

test('a new member receives all of 50,000 visits whose upload was interrupted', async () => {
  const {owner, household} = await client.createFamily();
  const batches = Array.from({length: 50}, () => buildVisits(1000));
  let cursor = 0;
  // The restarted upload repeats batch 24, whose response was lost.
  for (const visits of [...batches.slice(0, 25), ...batches.slice(24)]) {
    ({cursor} = (await owner.sync({visits}, cursor)).body);
  }
  const newMember = await client.signIn();
  await newMember.joinHousehold(household.inviteCode);

  assert.equal(countDistinctVisits(await pullAllPages(newMember)), 50_000);
});

test('phones that write concurrently each receive every visit', async () => {
  const {owner, member} = await client.createFamily();
  const logVisits = async user => {
    const pages = [];
    for (const visit of buildVisits(40)) {
      const {body} = await user.sync({visits: [visit]}, pages.at(-1)?.cursor);
      pages.push(body);
    }
    return pages;
  };

  const pagesByPhone = await Promise.all(
    [owner, owner, owner, member, member, member].map(logVisits),
  );

  for (const pages of pagesByPhone) {
    const finalPages = await pullAllPages(owner, pages.at(-1).cursor);
    assert.equal(countDistinctVisits([...pages, ...finalPages]), 240);
  }
});

test("a cursor above the household's revision gets 409 and stores nothing", async () => {
  const {owner} = await client.createFamily();

  const response = await owner.sync({visits: buildVisits(3)}, 1);

  assert.equal(formatStatus(response), '409 CURSOR_AHEAD');
  assert.deepEqual((await owner.pullChanges()).visits, []);
});

test('after a restore, an old cursor gets 409 even once the revision has passed it', async () => {
  const {owner, member} = await client.createFamily();
  await owner.sync({visits: buildVisits(2)});
  await invalidateCursors();

  await owner.sync({visits: buildVisits(10)});

  assert.equal(formatStatus(await member.sync({}, 5)), '409 CURSOR_AHEAD');
});

test('after a restore, cursor 0 returns the old and new records in one page', async () => {
  const {owner, member} = await client.createFamily();
  await owner.sync({visits: buildVisits(2)});
  await invalidateCursors();

  await owner.sync({visits: buildVisits(10)});

  assert.equal((await member.pullChanges()).visits.length, 12);
});
