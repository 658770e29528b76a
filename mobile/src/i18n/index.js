import i18next from 'i18next';
import { getLocales } from 'expo-localization';
import { MESSAGES, translateMessagesWith } from '../../../domain/messages.js';
import common from './en/common';
import auth from './en/auth';
import trips from './en/trips';
import map from './en/map';
import routes from './en/routes';
import members from './en/members';
import account from './en/account';
import alerts from './en/alerts';
import explore from './en/explore';
import moderation from './en/moderation';
import community from './en/community';
import media from './en/media';
import meals from './en/meals';
import calendar from './en/calendar';
import search from './en/search';
import sending from './en/sending';
import { remembered } from './remembered';

const en = {
  common,
  auth,
  trips,
  map,
  routes,
  members,
  account,
  alerts,
  explore,
  moderation,
  community,
  media,
  meals,
  calendar,
  search,
  sending,
  rules: MESSAGES,
};

i18next.init({
  resources: { en: { translation: en } },
  lng: getLocales()[0]?.languageCode ?? 'en',
  fallbackLng: 'en',
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** The language of the text, which may not be the phone's. */
export const textLanguage = () => i18next.resolvedLanguage;

const textIn = remembered((lng, key, values) => i18next.t(key, { ...values, lng }));

export const t = (key, values) => textIn(i18next.language, key, values);

translateMessagesWith((key, values) => t(`rules.${key}`, values));
