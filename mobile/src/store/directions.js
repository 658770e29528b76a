import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { directionsApps } from '../services/otherApps';
import { storage } from '../services/storage';

/** The maps `app` that the user last chose for directions. */
export const useDirectionsApp = create(
  persist(() => ({ app: directionsApps()[0] }), { name: 'directions-app', storage: createJSONStorage(() => storage) }),
);
