import {selectCat} from '../../../src/store/cats/catsSlice';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {deleteEntry} from '../../../src/store/entries/entryThunks';
import {selectIsImporting} from '../../../src/store/runtime/runtimeSlice';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {startPhone} from '../../support/phone';
import {restoreRecords, restoreText, writeBackupText} from './backupFiles';

const tabby = buildCat({name: 'Tabby', updatedAt: 2000});
const visit = buildVisit({
  catId: tabby.id,
  at: '2027-03-30T08:00:00Z',
  note: 'phone',
  updatedAt: 2000,
});

const listWrittenEntryKeys = setMany =>
  setMany.mock.calls
    .flatMap(([values]) => Object.keys(values))
    .filter(key => key.startsWith('entries/'));

test('restoring a second time changes nothing', async () => {
  const phone = await startPhone();
  await restoreRecords(phone, {cats: [tabby], visits: [visit]});
  const setMany = jest.spyOn(phone.services.storage, 'setMany');
  const storedValues = new Map(phone.services.storage.values);

  await restoreRecords(phone, {cats: [tabby], visits: [visit]});

  expect(phone.services.storage.values).toEqual(storedValues);
  expect(listWrittenEntryKeys(setMany)).toEqual([]);
});

test.each([
  ['older', 1999, 'phone'],
  ['equally old', 2000, 'phone'],
  ['newer', 2001, 'file'],
])(
  'when the file’s entry is %s (updatedAt %i), the %s wins',
  async (age, updatedAt, expectedNote) => {
    const phone = await startPhone({cats: [tabby], entries: [visit]});

    await restoreRecords(phone, {
      cats: [tabby],
      visits: [{...visit, note: 'file', updatedAt}],
    });

    expect(phone.select(selectEntries, tabby.id)).toMatchObject([
      {note: expectedNote},
    ]);
  },
);

test.each([
  [1999, 'Tabby'],
  [2001, 'Tabitha'],
])(
  'a cat with updatedAt %i in the file ends up named %s',
  async (updatedAt, expectedName) => {
    const phone = await startPhone({cats: [tabby]});

    await restoreRecords(phone, {
      cats: [{...tabby, name: 'Tabitha', updatedAt}],
    });

    expect(phone.select(selectCat, tabby.id).name).toBe(expectedName);
  },
);

test('an entry that the file lacks survives', async () => {
  const phone = await startPhone({cats: [tabby], entries: [visit]});
  const olderVisit = buildVisit({catId: tabby.id, at: '2027-03-01T08:00:00Z'});

  await restoreRecords(phone, {cats: [tabby], visits: [olderVisit]});

  expect(phone.select(selectEntries, tabby.id)).toEqual([olderVisit, visit]);
});

test('an older backup restored after a newer one brings no deleted entry back', async () => {
  const oldPhone = await startPhone({cats: [tabby], entries: [visit]});
  const olderText = await writeBackupText(oldPhone);
  await oldPhone.dispatch(deleteEntry(visit.id));
  const newPhone = await startPhone();

  await restoreText(newPhone, await writeBackupText(oldPhone));
  await restoreText(newPhone, olderText);

  expect(newPhone.select(selectEntries, tabby.id)).toEqual([]);
});

test('a restored pee schedules its notification', async () => {
  const phone = await startPhone();

  await restoreRecords(phone, {cats: [tabby], visits: [visit]});

  expect(phone.services.notifications.scheduled.get(tabby.id).at).toBe(
    Date.parse('2027-03-31T08:00:00Z'),
  );
});

test('the store counts as importing until the restore ends', async () => {
  const phone = await startPhone();
  const importStates = [];

  await restoreRecords(phone, {cats: [tabby], visits: [visit]}, () =>
    importStates.push(phone.select(selectIsImporting)),
  );

  expect(importStates).toEqual([true, true]);
  expect(phone.select(selectIsImporting)).toBe(false);
});

test('each month is written once when the file interleaves 36 months', async () => {
  const phone = await startPhone();
  const setMany = jest.spyOn(phone.services.storage, 'setMany');
  const visits = Array.from({length: 3600}, (_, index) =>
    buildVisit({catId: tabby.id, at: Date.UTC(2024, index % 36, 15)}),
  );

  await restoreRecords(phone, {cats: [tabby], visits});

  expect(listWrittenEntryKeys(setMany)).toHaveLength(36);
});
