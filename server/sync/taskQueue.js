/** Returns `enqueueTask(task)`, which runs tasks one at a time, in order. */
export const createTaskQueue = () => {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
};
