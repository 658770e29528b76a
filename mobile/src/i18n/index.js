import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'expo-localization';
import { MESSAGES, translateMessagesWith } from '../../../domain/messages.js';
import common, { sending } from './en/common';
import auth from './en/auth';
import trips from './en/trips';
import map from './en/map';
import routes from './en/routes';
import members from './en/members';
import account from './en/account';
import alerts from './en/alerts';
import events from './en/events';
import explore from './en/explore';
import moderation from './en/moderation';
import community from './en/community';
import publishing from './en/publishing';
import media from './en/media';
import meals from './en/meals';
import calendar from './en/calendar';
import cities from './en/cities';
import stays from './en/stays';
import stopForm from './en/stopForm';
import travel from './en/travel';
import duplicates from './en/duplicates';
import longDrives from './en/longDrives';
import search from './en/search';
import { METRES_PER_MILE, useUnitChoice, usesMiles } from './units';

const en = {
  common,
  auth,
  trips,
  map,
  routes,
  members,
  account,
  alerts,
  events,
  explore,
  moderation,
  community,
  publishing,
  media,
  meals,
  calendar,
  cities,
  stays,
  stopForm,
  travel,
  duplicates,
  longDrives,
  search,
  sending,
  rules: MESSAGES,
};

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0]?.languageCode ?? 'en',
  fallbackLng: 'en',
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// `{{km, radius}}` writes a round number of kilometres in the reader's units.
i18n.services.formatter.add('radius', (km) =>
  usesMiles()
    ? i18n.t('travel.miles', { value: Number(((km * 1000) / METRES_PER_MILE).toFixed(1)) })
    : i18n.t('common.kilometres', { value: km }),
);

// Units are part of the wording, so a change redraws all that a change of language does.
useUnitChoice.subscribe(({ choice }, before) => choice !== before.choice && i18n.changeLanguage(i18n.language));

translateMessagesWith((key, values) => i18n.t(`rules.${key}`, values));

// Components and hooks take `t` from `useTranslation`, so that they follow the language. Other code calls `i18n.t`.
export { useTranslation } from 'react-i18next';
export { i18n };
