export const OfflineShell = () => null;
