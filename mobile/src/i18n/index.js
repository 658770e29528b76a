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

translateMessagesWith((key, values) => i18n.t(`rules.${key}`, values));

// Components and hooks take `t` from `useTranslation`, so that they follow the language. Other code calls `i18n.t`.
export { useTranslation } from 'react-i18next';
export { i18n };
