import {selectAllCats} from '../../src/store/cats/catsSlice';
import {shareCats} from '../../src/store/cats/catThunks';
import {selectEntries} from '../../src/store/entries/entrySelectors';
import {
  addEntry,
  deleteEntry,
  editEntry,
  moveEntryToCat,
} from '../../src/store/entries/entryThunks';
import {runSync} from '../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../support/buildRecords';
import {startHousehold} from '../support/household';
import {flushPromises, startStore} from '../support/phone';
import {startKillableStore} from './support/killableStore';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});
const visits = [tabby, tabby, miso].map(cat => buildVisit({catId: cat.id}));

const listActions = () => [
  addEntry({catId: tabby.id, kind: 'pee'}),
  addEntry({catId: null, kind: 'poop'}),
  addEntry({catId: tabby.id, grams: 4200}),
  editEntry(visits[0].id, {at: Date.parse('2026-11-05T08:00:00Z')}),
  moveEntryToCat(visits[0].id, miso.id),
  deleteEntry(visits[1].id),
  shareCats([miso.id]),
  addEntry({catId: miso.id, kind: 'both'}),
];

const listVersions = (phone, catIds = [tabby.id, miso.id, null]) =>
  catIds
    .flatMap(catId => phone.select(selectEntries, catId))
    .map(({id, catId, at}) => ({id, catId, at}));

/** Runs the actions until write `fatalWriteNumber`, then restarts offline. */
const runUntilCutoff = async fatalWriteNumber => {
  const {owner, member} = await startHousehold({
    cats: [tabby, miso],
    sharedCats: [tabby],
    entries: visits,
  });
  owner.stop();
  await member.dispatch(addEntry({catId: tabby.id, kind: 'attempt'}));

  const dyingPhone = await startKillableStore(owner.services, fatalWriteNumber);
  const snapshots = [listVersions(owner), listVersions(dyingPhone)];
  for (const action of listActions()) {
    if (dyingPhone.isAlive()) {
      dyingPhone.store.dispatch(action);
      await flushPromises();
      snapshots.push(listVersions(dyingPhone));
    }
  }
  const wasCutOff = !dyingPhone.isAlive();
  dyingPhone.kill();

  owner.services.networkStatus.setConnected(false);
  const restartedPhone = await startStore(owner.services);
  return {wasCutOff, snapshots, restartedPhone, member};
};

const cutOffAtEachWrite = async () => {
  const results = [];
  do {
    results.push(await runUntilCutoff(results.length + 1));
  } while (results.at(-1).wasCutOff);
  expect(results.length).toBeGreaterThan(listActions().length);
  return results;
};

test('after a cutoff at any write, a restart has the entries from before or after the last action', async () => {
  for (const {snapshots, restartedPhone} of await cutOffAtEachWrite()) {
    expect(snapshots.slice(-2)).toContainEqual(listVersions(restartedPhone));
  }
});

test('after a cutoff at any write, the household still converges', async () => {
  for (const {restartedPhone, member} of await cutOffAtEachWrite()) {
    restartedPhone.services.networkStatus.setConnected(true);
    await restartedPhone.dispatch(runSync());
    await member.dispatch(runSync());

    const sharedCats = restartedPhone
      .select(selectAllCats)
      .filter(cat => cat.householdId);
    const sharedIds = [...sharedCats.map(cat => cat.id), null];
    expect(listVersions(member)).toEqual(
      listVersions(restartedPhone, sharedIds),
    );
  }
});
