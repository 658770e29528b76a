import { create } from 'zustand';

/** The `version` of the server's streets, as a trip's coverage last gave it, and how often its tiles have changed since the app started. */
export const useMapVersion = create(() => ({ version: undefined, tileChanges: 0 }));

export const useTileChanges = () => useMapVersion((state) => state.tileChanges);

/** How far each current or upcoming trip's map is saved on this device, by trip id. */
export const useOfflineMaps = create(() => ({}));
