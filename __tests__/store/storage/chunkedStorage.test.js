import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createChunkedStorage} from '../../../src/store/storage/chunkedStorage';

const LONG_VALUE = JSON.stringify('🐈'.repeat(500_000));

const storeLongValue = async () => {
  const rawStorage = createFakeStorage();
  const storage = createChunkedStorage(rawStorage);
  await storage.setMany({key: LONG_VALUE});
  return {rows: rawStorage.values, storage};
};

test('a value above the row limit reads back whole', async () => {
  const {storage} = await storeLongValue();

  expect(await storage.getMany(['key'])).toEqual({key: LONG_VALUE});
});

test('no chunk ends inside a surrogate pair', async () => {
  const {rows} = await storeLongValue();

  expect([...rows.values()].every(row => row.isWellFormed())).toBe(true);
});

test('chunks are not listed as keys', async () => {
  const {storage} = await storeLongValue();

  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('a missing chunk fails the read', async () => {
  const {rows, storage} = await storeLongValue();

  rows.delete('chunk/1/key');

  await expect(storage.getMany(['key'])).rejects.toThrow(
    'Storage row chunk/1/key is missing',
  );
});
