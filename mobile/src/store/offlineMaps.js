import { create } from 'zustand';

/** How far each current or upcoming trip's map is saved on this device, by trip id. */
export const useOfflineMaps = create(() => ({}));
