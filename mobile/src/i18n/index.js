import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'expo-localization';
import en from '../../../domain/i18n/en/index.js';
import { createFormats } from '../../../domain/i18n/formats.js';
import { translateMessagesWith } from '../../../domain/messages.js';
import { useUnitChoice, usesMiles } from './units';

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0]?.languageCode ?? 'en',
  fallbackLng: 'en',
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const formats = createFormats({
  t: (key, values) => i18n.t(key, values),
  language: () => i18n.resolvedLanguage,
  usesMiles,
  uses12Hours: () => false,
});

// `{{km, radius}}` writes a round number of kilometres in the reader's units.
i18n.services.formatter.add('radius', formats.radiusText);

// Units are part of the wording, so a change redraws all that a change of language does.
useUnitChoice.subscribe(({ choice }, before) => choice !== before.choice && i18n.changeLanguage(i18n.language));

translateMessagesWith((key, values) => i18n.t(`rules.${key}`, values));

// Components and hooks take `t` from `useTranslation`, so that they follow the language. Other code calls `i18n.t`.
export { useTranslation } from 'react-i18next';
export { i18n };
