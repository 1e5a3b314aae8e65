import {selectHouseholdId} from '../../../src/store/account/accountSlice';
import {selectAllRecords} from '../../../src/store/backup/exportSelectors';
import {selectCat} from '../../../src/store/cats/catsSlice';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {startHousehold} from '../../support/household';
import {restoreRecords, writeBackupText} from './backupFiles';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});

const restoreAsOwner = async lists => {
  const {owner, member} = await startHousehold({cats: [tabby]});
  await restoreRecords(owner, lists);
  await owner.dispatch(runSync());
  await member.dispatch(runSync());
  return {owner, member};
};

test('a backup carries no token, household or tier', async () => {
  const {owner} = await startHousehold({
    cats: [tabby],
    entries: [buildVisit({catId: tabby.id})],
  });

  const text = await writeBackupText(owner);

  expect(text).not.toMatch(/token|household|tier|paid|@example/i);
  expect(text).not.toContain(owner.select(selectHouseholdId));
});

test('restored entries of a shared cat reach the other member', async () => {
  const visit = buildVisit({catId: tabby.id});

  const {member} = await restoreAsOwner({cats: [tabby], visits: [visit]});

  expect(member.select(selectEntries, tabby.id)).toMatchObject([
    {id: visit.id},
  ]);
});

test('a shared cat that the file renames stays shared', async () => {
  const renamedCat = {
    ...tabby,
    name: 'Tabitha',
    updatedAt: tabby.updatedAt + 1,
  };

  const {member} = await restoreAsOwner({cats: [renamedCat]});

  expect(member.select(selectCat, tabby.id).name).toBe('Tabitha');
});

test('a cat new to the phone arrives private, and nothing about it syncs', async () => {
  const {owner, member} = await restoreAsOwner({
    cats: [miso],
    visits: [buildVisit({catId: miso.id})],
  });

  expect(owner.select(selectCat, miso.id).householdId).toBeNull();
  expect(member.select(selectAllRecords)).toMatchObject({
    cats: [{name: 'Tabby'}],
    visits: [],
  });
});

test('an unknown cat’s entries restored beside a private cat do not sync', async () => {
  const {member} = await restoreAsOwner({
    cats: [miso],
    visits: [buildVisit({catId: null})],
  });

  expect(member.select(selectEntries, null)).toEqual([]);
});
