// Half of Android's row limit, so that growth fails in a test before a phone.
const MAX_VALUE_BYTES = 1_000_000;

const countUtf8Bytes = text =>
  text.replace(/[\u0080-\uffff]/g, unit => (unit < '\u0800' ? '..' : '...'))
    .length;

// A UTF-16 unit takes at most 3 bytes.
const isTooLarge = text =>
  text.length * 3 > MAX_VALUE_BYTES && countUtf8Bytes(text) > MAX_VALUE_BYTES;

export const createFakeStorage = () => {
  const values = new Map();
  return {
    values,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async valuesByKey => {
      const entries = Object.entries(valuesByKey);
      for (const [key, value] of entries) {
        if (isTooLarge(value)) {
          throw new Error(
            `value of key "${key}" must have at most ${MAX_VALUE_BYTES} bytes, received ${countUtf8Bytes(value)}`,
          );
        }
      }
      entries.forEach(([key, value]) => values.set(key, value));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
};

export const createFakeTokenStorage = () => {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    writeTokens: async tokens => {
      storedTokens = tokens;
    },
    clearTokens: async () => {
      storedTokens = null;
    },
  };
};
