import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../services/storage';
import { i18n } from '.';

export const UNIT_CHOICES = ['system', 'kilometres', 'miles'];

// A browser tells only its region, not its measurement system.
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

const [{ measurementSystem, regionCode }] = getLocales();
const localeUsesMiles = measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode);

export const useUnitChoice = create(
  persist(() => ({ choice: 'system' }), { name: 'units', storage: createJSONStorage(() => storage) }),
);

// Units are part of the wording, so a change redraws all that a change of language does.
useUnitChoice.subscribe(({ choice }, before) => choice !== before.choice && i18n.changeLanguage(i18n.language));

export function usesMiles() {
  const { choice } = useUnitChoice.getState();
  return choice === 'system' ? localeUsesMiles : choice === 'miles';
}
