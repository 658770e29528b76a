export const KeepMealsOffline = () => null;
