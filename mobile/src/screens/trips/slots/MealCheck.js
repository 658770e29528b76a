export const MealCheck = () => null;
