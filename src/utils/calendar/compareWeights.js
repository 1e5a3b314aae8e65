/**
 * The unsigned change from the weight `reference` to the weight `latest`.
 * `direction` is 'unchanged' when `formatWeight` rounds the change to zero.
 */
export const compareWeights = (reference, latest, formatWeight) => {
  const changeGrams = Math.abs(latest.grams - reference.grams);
  if (formatWeight(changeGrams) === formatWeight(0)) {
    return {direction: 'unchanged', changeGrams};
  }
  const direction = latest.grams > reference.grams ? 'up' : 'down';
  return {direction, changeGrams};
};
