import account from './account.js';
import alerts from './alerts.js';
import auth from './auth.js';
import calendar from './calendar.js';
import cities from './cities.js';
import common, { sending } from './common.js';
import community from './community.js';
import diners from './diners.js';
import drafts from './drafts.js';
import duplicates from './duplicates.js';
import eatNow from './eatNow.js';
import events from './events.js';
import explore from './explore.js';
import feeds from './feeds.js';
import formats from './formats.js';
import guests from './guests.js';
import ideas from './ideas.js';
import language from './language.js';
import lists from './lists.js';
import longDrives from './longDrives.js';
import map from './map.js';
import meals from './meals.js';
import media from './media.js';
import members from './members.js';
import moderation from './moderation.js';
import outside from './outside.js';
import permissions from './permissions.js';
import printing from './printing.js';
import publishing from './publishing.js';
import refusals from './refusals.js';
import routes from './routes.js';
import rules from './rules.js';
import search from './search.js';
import stays from './stays.js';
import stopForm from './stopForm.js';
import travel from './travel.js';
import trips from './trips.js';
import visits from './visits.js';
import webApp from './webApp.js';

export default {
  account,
  alerts,
  auth,
  calendar,
  cities,
  common,
  community,
  diners,
  drafts,
  duplicates,
  eatNow,
  events,
  explore,
  feeds,
  formats,
  guests,
  ideas,
  language,
  lists,
  longDrives,
  map,
  meals,
  media,
  members,
  moderation,
  outside,
  permissions,
  printing,
  publishing,
  refusals,
  routes,
  rules,
  search,
  stays,
  stopForm,
  travel,
  trips,
  visits,
  webApp,
  sending,
};
