/** A Map from each `getKey(entry)` to its `entries`, in their given order. */
export const groupEntries = (entries, getKey) => {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(entry);
  }
  return groups;
};
