export const AlertCards = () => null;
