export const exportCalendar = () => null;
