import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { regionUsesMiles } from '../../../domain/i18n/formats.js';
import { storage } from '../services/storage';

export const UNIT_CHOICES = ['system', 'kilometres', 'miles'];

const [{ measurementSystem, regionCode }] = getLocales();
// A browser tells only its region, not its measurement system.
const localeUsesMiles = measurementSystem ? measurementSystem !== 'metric' : regionUsesMiles(regionCode);

export const useUnitChoice = create(
  persist(() => ({ choice: 'system' }), { name: 'units', storage: createJSONStorage(() => storage) }),
);

export function usesMiles() {
  const { choice } = useUnitChoice.getState();
  return choice === 'system' ? localeUsesMiles : choice === 'miles';
}
