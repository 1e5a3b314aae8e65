const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Awaits `processBatch(batch)` for each `batchSize` of `items`, and reports the
 * fraction done to `onProgress`. The screen can draw between batches.
 */
export const processInBatches = async (
  items,
  {batchSize, onProgress},
  processBatch,
) => {
  for (let start = 0; start < items.length; start += batchSize) {
    onProgress(start / items.length);
    await yieldToEventLoop();
    await processBatch(items.slice(start, start + batchSize));
  }
  onProgress(1);
};
