import {
  writeBackupFile,
  writeCsvFile,
  shareBackupFile,
} from '../../../src/store/backup/exportThunks';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {selectLastBackupAt} from '../../../src/store/settings/settingsSlice';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createDeferred,
  createPhone,
  flushPromises,
  startPhone,
  startStore,
} from '../../support/phone';
import {ignoreProgress, restoreRecords} from './backupFiles';

const tabby = buildCat();
const oldVisit = buildVisit({
  catId: tabby.id,
  at: '2025-06-10T08:00:00Z',
  note: 'old note',
});
const oldRowKey = `entries/${tabby.id}/2025-06`;

const startWhileLoading = async () => {
  const services = await createPhone({
    tier: 'paid',
    cats: [tabby],
    entries: [oldVisit],
  });
  const {getMany} = services.storage;
  const deferred = createDeferred();
  services.storage.getMany = async keys => {
    if (keys.includes(oldRowKey)) {
      await deferred.promise;
    }
    return getMany(keys);
  };
  return {phone: await startStore(services), finishLoading: deferred.resolve};
};

test.each([
  ['backup', writeBackupFile],
  ['CSV file', writeCsvFile],
])('a %s waits for months that are still loading', async (name, writeFile) => {
  const {phone, finishLoading} = await startWhileLoading();

  const filePromise = phone.dispatch(writeFile(ignoreProgress));
  await flushPromises();
  finishLoading();

  const {path} = await filePromise;
  expect(await phone.services.fileSystem.readTextFile(path)).toContain(
    'old note',
  );
});

test('a restore merges nothing until the history is loaded', async () => {
  const {phone, finishLoading} = await startWhileLoading();
  const fileVisit = buildVisit({catId: tabby.id, at: '2025-06-11T08:00:00Z'});
  const onProgress = jest.fn();

  const restorePromise = restoreRecords(
    phone,
    {cats: [tabby], visits: [fileVisit]},
    onProgress,
  );
  await flushPromises();
  expect(onProgress).not.toHaveBeenCalled();
  finishLoading();
  await restorePromise;

  expect(phone.select(selectEntries, tabby.id)).toEqual([oldVisit, fileVisit]);
});

test.each([
  ['paid', ['2025-06']],
  ['free', []],
])(
  'on the %s tier a CSV file reports the unreadable months %j',
  async (tier, expectedMonths) => {
    const services = await createPhone({
      tier,
      cats: [tabby],
      entries: [oldVisit],
    });
    services.storage.values.set(oldRowKey, '[{');
    const phone = await startStore(services);

    const file = await phone.dispatch(writeCsvFile(ignoreProgress));

    expect(file.unreadableMonths).toEqual(expectedMonths);
  },
);

test('a file too large to restore does not count as the last backup', async () => {
  const phone = await startPhone({cats: [tabby]});
  const file = await phone.dispatch(writeBackupFile(ignoreProgress));

  await phone.dispatch(shareBackupFile({...file, byteCount: 100_000_001}));

  expect(phone.select(selectLastBackupAt)).toBeNull();
});
