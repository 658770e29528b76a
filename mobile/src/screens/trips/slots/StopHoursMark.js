export const StopHoursMark = () => null;
