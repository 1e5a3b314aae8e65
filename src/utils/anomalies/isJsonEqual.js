/** Deep equality of small JSON values whose keys are in the same order. */
export const isJsonEqual = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);
