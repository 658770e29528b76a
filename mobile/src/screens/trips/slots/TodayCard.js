export const TodayCard = () => null;
