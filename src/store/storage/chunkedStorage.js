// Android writes a row of any size but cannot read one above about 2 MB.
// A UTF-16 unit takes at most 3 bytes, so a chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;

// A long value's own row holds this prefix and its chunk count. No JSON text
// starts with it.
const HEADER_PREFIX = 'chunks:';
const CHUNK_KEY_PREFIX = 'chunk/';

const getChunkKey = (key, index) => `${CHUNK_KEY_PREFIX}${index}/${key}`;

const splitIntoChunks = value => {
  const chunks = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const end = value.codePointAt(limit - 1) > 0xffff ? limit + 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
};

const buildRows = ([key, value]) => {
  if (value.length <= MAX_CHUNK_LENGTH) {
    return [[key, value]];
  }
  const chunks = splitIntoChunks(value);
  return [
    [key, `${HEADER_PREFIX}${chunks.length}`],
    ...chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
  ];
};

/** Wraps `storage` so that a value of any length can be read back. */
export const createChunkedStorage = storage => {
  const readChunks = async (key, header) => {
    const chunkKeys = Array.from(
      {length: Number(header.slice(HEADER_PREFIX.length))},
      (_, index) => getChunkKey(key, index),
    );
    const chunks = await storage.getMany(chunkKeys);
    const missingKey = chunkKeys.find(chunkKey => !chunks[chunkKey]);
    if (missingKey) {
      throw new Error(`Storage row ${missingKey} is missing`);
    }
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  };

  return {
    getMany: async keys => {
      const values = {...(await storage.getMany(keys))};
      for (const key of keys) {
        if (values[key]?.startsWith(HEADER_PREFIX)) {
          values[key] = await readChunks(key, values[key]);
        }
      }
      return values;
    },
    setMany: values =>
      storage.setMany(
        Object.fromEntries(Object.entries(values).flatMap(buildRows)),
      ),
    getAllKeys: async () => {
      const keys = await storage.getAllKeys();
      return keys.filter(key => !key.startsWith(CHUNK_KEY_PREFIX));
    },
    clear: () => storage.clear(),
  };
};
