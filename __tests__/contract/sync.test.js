import {randomUUID} from 'node:crypto';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';
import {describeBackends, expectRefusal} from './support/describeBackends';

const pushVisits = ({client}, visits, cursor = 0) =>
  client.sync({cursor, changes: {visits}});

const pullVisits = async ({client}, cursor = 0) => {
  const page = await client.sync({cursor, changes: {}});
  const laterVisits = page.hasMore
    ? await pullVisits({client}, page.cursor)
    : [];
  return [...page.changes.visits, ...laterVisits];
};

const buildVisits = count => Array.from({length: count}, () => buildVisit());

describeBackends(({signIn, createOwner, createMember, setPurchase}) => {
  test("a response holds the caller's own records, with their author", async () => {
    const {client, userId} = await createOwner();
    const cat = buildCat({householdId: undefined});
    const visit = buildVisit({catId: cat.id, note: 'Café "rug" 🐈'});
    const weight = buildWeight({catId: cat.id});

    const response = await client.sync({
      cursor: 0,
      changes: {cats: [cat], visits: [visit], weights: [weight]},
    });

    expect(response).toEqual({
      cursor: expect.any(Number),
      latestCursor: response.cursor,
      hasMore: false,
      changes: {
        cats: [cat],
        visits: [{...visit, authorId: userId}],
        weights: [{...weight, authorId: userId}],
      },
      rejectedRecords: [],
    });
  });

  test('a visit logged offline long ago arrives after a newer cursor', async () => {
    const owner = await createOwner();
    const member = await createMember(owner);
    const {cursor} = await pushVisits(owner, [
      buildVisit({at: '2027-03-30T08:00:00Z'}),
    ]);
    const oldVisit = buildVisit({at: '2027-03-01T08:00:00Z'});

    await pushVisits(member, [oldVisit]);

    expect(await pullVisits(owner, cursor)).toEqual([
      {...oldVisit, authorId: member.userId},
    ]);
  });

  test('a newer edit wins and keeps the first author', async () => {
    const owner = await createOwner();
    const visit = buildVisit({updatedAt: 1000});
    await pushVisits(owner, [visit]);

    await pushVisits(await createMember(owner), [
      {...visit, deleted: true, updatedAt: 1001},
    ]);

    expect(await pullVisits(owner)).toMatchObject([
      {deleted: true, authorId: owner.userId},
    ]);
  });

  test.each([
    ['an older', 999],
    ['a tied', 1000],
  ])('%s edit gets the stored record back', async (_, updatedAt) => {
    const owner = await createOwner();
    const visit = buildVisit({note: 'stored', updatedAt: 1000});
    const {cursor} = await pushVisits(owner, [visit]);

    const response = await pushVisits(
      owner,
      [{...visit, note: 'edited', updatedAt}],
      cursor,
    );

    expect(response.changes.visits).toMatchObject([{note: 'stored'}]);
  });

  test('a repeated request changes nothing', async () => {
    const owner = await createOwner();
    const visits = buildVisits(2);
    const firstResponse = await pushVisits(owner, visits);

    expect(await pushVisits(owner, visits)).toEqual(firstResponse);
  });

  test('an invalid record blocks no other', async () => {
    const invalidVisit = buildVisit({utcOffsetMinutes: 'east'});
    const validVisit = buildVisit();

    const response = await pushVisits(await createOwner(), [
      invalidVisit,
      validVisit,
    ]);

    expect(response).toMatchObject({
      changes: {visits: [{id: validVisit.id}]},
      rejectedRecords: [
        {
          id: invalidVisit.id,
          message: 'visit.utcOffsetMinutes must be an integer, received "east"',
        },
      ],
    });
  });

  test('a long history arrives in pages, each record once', async () => {
    const owner = await createOwner();
    await pushVisits(owner, buildVisits(1000));
    await pushVisits(owner, buildVisits(1000));
    const firstPage = await pushVisits(owner, buildVisits(500));

    const ids = (await pullVisits(owner)).map(visit => visit.id);

    expect(firstPage.hasMore).toBe(true);
    expect([ids.length, new Set(ids).size]).toEqual([2500, 2500]);
  });

  test('a request with 1,001 records is refused', async () => {
    await expectRefusal(
      pushVisits(await createOwner(), buildVisits(1001)),
      'PAYLOAD_TOO_LARGE',
      413,
    );
  });

  test('a cursor ahead of the household stores nothing', async () => {
    const owner = await createOwner();
    const {cursor} = await pushVisits(owner, []);

    await expectRefusal(
      pushVisits(owner, buildVisits(1), cursor + 1),
      'CURSOR_AHEAD',
      409,
    );
    expect(await pullVisits(owner)).toEqual([]);
  });

  test('an account without a household cannot sync', async () => {
    await expectRefusal(pullVisits(await signIn()), 'HOUSEHOLD_NOT_FOUND', 404);
  });

  test('a request that names another household is refused', async () => {
    const {client} = await createOwner();
    const {household} = await createOwner();

    await expectRefusal(
      client.sync({householdId: household.id, cursor: 0, changes: {}}),
      'HOUSEHOLD_NOT_FOUND',
      404,
    );
  });

  test("the owner's lapse stops a member's sync until renewal", async () => {
    const owner = await createOwner();
    const member = await createMember(owner);
    await pushVisits(owner, buildVisits(1));

    await setPurchase(owner, {isActive: false});
    await expectRefusal(pullVisits(member), 'SUBSCRIPTION_REQUIRED', 402);
    await setPurchase(owner, {isActive: true});

    expect(await pullVisits(member)).toHaveLength(1);
  });

  test("a deleted member's visit stays without author or photo", async () => {
    const owner = await createOwner();
    const member = await createMember(owner);
    const visit = buildVisit({photoId: randomUUID()});
    const {cursor} = await pushVisits(member, [visit]);

    await member.client.deleteAccount();

    expect(await pullVisits(owner, cursor)).toEqual([
      {...visit, authorId: null, photoId: null},
    ]);
  });
});
