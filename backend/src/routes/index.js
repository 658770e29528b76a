import account from './account.routes.js';
import accountExport from './accountExport.routes.js';
import alerts from './alerts.routes.js';
import auth from './auth.routes.js';
import calendarAddress from './calendarAddress.routes.js';
import community from './community.routes.js';
import dining from './dining.routes.js';
import drafts from './drafts.routes.js';
import drives from './drives.routes.js';
import duplicates from './duplicates.routes.js';
import eatNow from './eatNow.routes.js';
import eventInterests from './eventInterests.routes.js';
import events from './events.routes.js';
import guests from './guests.routes.js';
import ideas from './ideas.routes.js';
import invites from './invites.routes.js';
import lists from './lists.routes.js';
import maps from './maps.routes.js';
import members from './members.routes.js';
import moderation from './moderation.routes.js';
import photos from './photos.routes.js';
import places from './places.routes.js';
import printing from './printing.routes.js';
import publish from './publish.routes.js';
import recovery from './recovery.routes.js';
import reels from './reels.routes.js';
import reports from './reports.routes.js';
import search from './search.routes.js';
import stops from './stops.routes.js';
import system from './system.routes.js';
import tripNews from './tripNews.routes.js';
import trips from './trips.routes.js';
import truckStops from './truckStops.routes.js';
import visits from './visits.routes.js';
import wishlist from './wishlist.routes.js';

/** Every route. Express tries them in this order. */
export const routes = [
  trips,
  stops,
  account,
  accountExport,
  alerts,
  auth,
  calendarAddress,
  community,
  dining,
  drafts,
  drives,
  duplicates,
  eatNow,
  eventInterests,
  events,
  guests,
  ideas,
  invites,
  lists,
  maps,
  members,
  moderation,
  photos,
  places,
  printing,
  publish,
  recovery,
  reels,
  reports,
  search,
  system,
  tripNews,
  truckStops,
  visits,
  wishlist,
].flat();
