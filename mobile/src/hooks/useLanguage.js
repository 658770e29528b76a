import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { i18n } from '../i18n';
import { loadLanguage } from '../i18n/language';

const RETRY_MS = 3000;

/**
 * Loads the app's words, trying until it has those that are wanted, and follows the device's language and clock.
 * False until there are words to show.
 */
export function useLanguage() {
  const [isLoaded, setLoaded] = useState(false);
  const [failures, setFailures] = useState(0);
  const locales = useLocales();
  const calendars = useCalendars();
  useEffect(() => {
    let retry;
    loadLanguage()
      .catch(() => (retry = setTimeout(setFailures, RETRY_MS, failures + 1)))
      .then(() => setLoaded(Boolean(i18n.resolvedLanguage)));
    return () => clearTimeout(retry);
  }, [locales, calendars, failures]);
  return isLoaded;
}
