import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { loadLanguage } from '../i18n/language';

/** Loads the app's words, and follows the device's language and clock. False until there are words to show. */
export function useLanguage() {
  const [isLoaded, setLoaded] = useState(false);
  const locales = useLocales();
  const calendars = useCalendars();
  useEffect(() => {
    loadLanguage().finally(() => setLoaded(true));
  }, [locales, calendars]);
  return isLoaded;
}
