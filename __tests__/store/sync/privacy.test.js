import {selectCat} from '../../../src/store/cats/catsSlice';
import {addCat, editCat, shareCats} from '../../../src/store/cats/catThunks';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {
  addEntry,
  editEntry,
  moveEntryToCat,
} from '../../../src/store/entries/entryThunks';
import {createHousehold} from '../../../src/store/account/householdThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createBackend,
  startHousehold,
  startMember,
  startSignedInPhone,
} from '../../support/household';

const sharedCat = buildCat({name: 'Tabby'});
const privateCat = buildCat({name: 'Secret'});
const sharedVisit = buildVisit({catId: sharedCat.id});
const privateVisit = buildVisit({catId: privateCat.id, note: 'Secret note'});

test('nothing about a private cat reaches a request', async () => {
  const owner = await startSignedInPhone(createBackend(), {
    tier: 'paid',
    cats: [sharedCat, privateCat],
    entries: [sharedVisit, privateVisit],
  });
  const sync = jest.spyOn(owner.services.apiClient, 'sync');

  await owner.dispatch(createHousehold([sharedCat.id]));
  await owner.dispatch(editCat(privateCat.id, {birthYear: 2015}));
  await owner.dispatch(editEntry(privateVisit.id, {color: 'red'}));
  await owner.dispatch(addEntry({catId: privateCat.id, grams: 4200}));
  const movedVisit = await owner.dispatch(
    moveEntryToCat(sharedVisit.id, privateCat.id),
  );

  const requestText = JSON.stringify(sync.mock.calls);
  expect(requestText).toContain(sharedVisit.id);
  expect(requestText).not.toMatch(
    new RegExp(
      ['Secret', privateCat.id, privateVisit.id, movedVisit.id].join('|'),
    ),
  );
});

test('an entry moved to a private cat leaves the household', async () => {
  const {owner, member} = await startHousehold({
    cats: [sharedCat, privateCat],
    sharedCats: [sharedCat],
    entries: [sharedVisit],
  });

  await owner.dispatch(moveEntryToCat(sharedVisit.id, privateCat.id));
  await member.dispatch(runSync());

  expect(member.select(selectEntries, sharedCat.id)).toEqual([]);
});

test('a cat that a member adds is shared', async () => {
  const {owner, member} = await startHousehold({cats: [sharedCat]});

  const newCat = await member.dispatch(addCat({name: 'Miso'}));
  await owner.dispatch(runSync());

  expect(owner.select(selectCat, newCat.id)).toEqual(newCat);
});

test('an entry of an unknown cat logged in a household is shared', async () => {
  const {owner, member} = await startHousehold({cats: [sharedCat]});

  const visit = await member.dispatch(addEntry({catId: null, kind: 'poop'}));
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, null)).toEqual([visit]);
});

describe('what a member logged before joining', () => {
  const unknownVisit = buildVisit({catId: null});

  const joinWithHistory = async () => {
    const {backend, owner} = await startHousehold({cats: [sharedCat]});
    const member = await startMember(backend, owner, {
      cats: [privateCat],
      entries: [privateVisit, unknownVisit],
    });
    return {owner, member};
  };

  const listReceivedIds = async owner => {
    await owner.dispatch(runSync());
    return [privateCat.id, null]
      .flatMap(catId => owner.select(selectEntries, catId))
      .map(({id}) => id);
  };

  test('stays on their phone', async () => {
    const {owner} = await joinWithHistory();

    expect(await listReceivedIds(owner)).toEqual([]);
  });

  test('is sent once they share the cat', async () => {
    const {owner, member} = await joinWithHistory();

    await member.dispatch(shareCats([privateCat.id]));

    expect(await listReceivedIds(owner)).toEqual([
      privateVisit.id,
      unknownVisit.id,
    ]);
  });
});
