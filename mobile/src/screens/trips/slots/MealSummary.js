export const MealSummary = () => null;
