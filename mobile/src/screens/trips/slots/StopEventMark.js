export const StopEventMark = () => null;
