import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The package's default export is the legacy store, which Android caps at 6 MB.
export const createStorage = (databaseName = 'pawtally') => {
  const database = createAsyncStorage(databaseName);
  return {
    getMany: async keys => {
      const values = await database.getMany(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    setMany: valuesByKey => database.setMany(valuesByKey),
    getAllKeys: () => database.getAllKeys(),
    clear: () => database.clear(),
  };
};
