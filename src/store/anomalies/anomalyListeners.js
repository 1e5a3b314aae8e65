export const anomalyListeners = [];
