// The version of everything in phone storage, entry rows included.
const STORAGE_FORMAT_VERSION = 1;

const KEY_PREFIX = 'state/';

export const createPersistConfig = (sliceName, sliceStorage) => ({
  key: sliceName,
  keyPrefix: KEY_PREFIX,
  version: STORAGE_FORMAT_VERSION,
  storage: sliceStorage,
  serialize: false,
  deserialize: false,
  // After a timeout, redux-persist would store the initial state.
  timeout: 0,
});

const parseSlice = (key, text) => {
  const slice = JSON.parse(text);
  const {version} = slice._persist;
  if (version > STORAGE_FORMAT_VERSION) {
    const message = `${key} has format version ${version}, expected at most ${STORAGE_FORMAT_VERSION}`;
    throw Object.assign(new Error(message), {code: 'FORMAT_TOO_NEW'});
  }
  return slice;
};

/**
 * The storage engine for redux-persist, which treats a failed read as an empty
 * store and overwrites it. `preload` therefore reads and checks every slice
 * before redux-persist starts, and its writes go to `writeBuffer`.
 */
export const createSliceStorage = (storage, writeBuffer) => {
  const preloadedSlices = new Map();

  return {
    preload: async allKeys => {
      const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
      const texts = await storage.getMany(keys);
      for (const key of keys) {
        preloadedSlices.set(key, parseSlice(key, texts[key]));
      }
    },
    getItem: async key => preloadedSlices.get(key),
    // redux-persist goes on mutating the object that it passes.
    setItem: async (key, slice) => writeBuffer.stageValue(key, {...slice}),
  };
};
