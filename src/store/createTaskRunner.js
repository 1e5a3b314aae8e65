/**
 * Returns `runTask(name, task)`. Runs of one name never overlap, and calls made
 * before the next run starts share it. So the returned promise always belongs
 * to a run that starts after the call and sees the caller's changes.
 */
export const createTaskRunner = () => {
  const latestRuns = new Map();
  const waitingNames = new Set();

  return (name, task) => {
    if (!waitingNames.has(name)) {
      const startRun = () => {
        waitingNames.delete(name);
        return task();
      };
      const previousRun = latestRuns.get(name) ?? Promise.resolve();
      waitingNames.add(name);
      latestRuns.set(name, previousRun.then(startRun, startRun));
    }
    return latestRuns.get(name);
  };
};
