export const StopDining = () => null;
