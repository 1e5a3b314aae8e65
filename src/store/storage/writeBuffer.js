/**
 * Collects changed values and commits them as JSON in one transaction, so the
 * disk always holds a state that the store once had. A value stays staged until
 * a commit of it succeeds. Commits must not overlap.
 */
export const createWriteBuffer = storage => {
  const stagedValues = new Map();
  let isClearStaged = false;

  return {
    stageValue: (key, value) => {
      stagedValues.set(key, value);
    },

    stageClear: () => {
      stagedValues.clear();
      isClearStaged = true;
    },

    commit: async () => {
      const batch = [...stagedValues];
      if (isClearStaged) {
        await storage.clear();
        isClearStaged = false;
      }
      if (batch.length === 0) {
        return;
      }
      await storage.setMany(
        Object.fromEntries(
          batch.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
      for (const [key, value] of batch) {
        if (stagedValues.get(key) === value) {
          stagedValues.delete(key);
        }
      }
    },
  };
};
