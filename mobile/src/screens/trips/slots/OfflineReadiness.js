export const OfflineReadiness = () => null;
