export const DayDetailScreen = () => null;
