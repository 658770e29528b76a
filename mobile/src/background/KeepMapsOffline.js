export const KeepMapsOffline = () => null;
