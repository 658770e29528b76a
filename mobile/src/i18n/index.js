import '../services/languageSupport';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { createFormats } from '../../../domain/i18n/formats.js';
import { DEFAULT_LANGUAGE } from '../../../domain/i18n/languages.js';
import { translateMessagesWith } from '../../../domain/messages.js';
import { readClockSettings } from '../services/clockSettings';
import { useUnitChoice, usesMiles } from './units';

i18n.use(initReactI18next).init({
  // language.js adds the words of the language in use.
  resources: {},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** `uses12Hours` and `firstWeekday`, as the device is set. */
export const deviceClock = {};

export const readDeviceClock = () => Object.assign(deviceClock, readClockSettings());

export const formats = createFormats({
  t: (key, values) => i18n.t(key, values),
  language: () => i18n.resolvedLanguage,
  usesMiles,
  uses12Hours: () => deviceClock.uses12Hours,
});

// `{{km, radius}}` writes a round number of kilometres in the reader's units.
i18n.services.formatter.add('radius', formats.radiusText);

// Units are part of the wording, so a change redraws all that a change of language does.
useUnitChoice.subscribe(({ choice }, before) => choice !== before.choice && i18n.changeLanguage(i18n.language));

translateMessagesWith((key, values) => i18n.t(`rules.${key}`, values));

// Components and hooks take `t` from `useTranslation`, so that they follow the language. Other code calls `i18n.t`.
export { useTranslation } from 'react-i18next';
export { i18n };
