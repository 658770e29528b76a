import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';

export const METRES_PER_MILE = 1609.344;
export const UNIT_CHOICES = ['system', 'kilometres', 'miles'];

// A browser tells only its region, not its measurement system.
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

const [{ measurementSystem, regionCode }] = getLocales();
const localeUsesMiles = measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode);

export const useUnitChoice = create(
  persist(() => ({ choice: 'system' }), { name: 'units', storage: createJSONStorage(() => storage) }),
);

export function usesMiles() {
  const { choice } = useUnitChoice.getState();
  return choice === 'system' ? localeUsesMiles : choice === 'miles';
}
