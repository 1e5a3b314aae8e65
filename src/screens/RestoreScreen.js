export const RestoreScreen = () => null;
