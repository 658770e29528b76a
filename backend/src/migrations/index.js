import * as accounts from './01-accounts.js';
import * as jobs from './02-jobs.js';
import * as places from './03-places.js';
import * as trips from './04-trips.js';
import * as placeWords from './10-place-words.js';
import * as events from './20-events.js';
import * as alerts from './21-alerts.js';
import * as truckStops from './25-truck-stops.js';
import * as moderation from './26-moderation.js';
import * as placeSearch from './27-place-search.js';
import * as publications from './30-publications.js';
import * as media from './35-media.js';
import * as upcomingSearch from './55-upcoming-search.js';
import * as placeCheckDate from './56-place-check-date.js';
import * as listingSpots from './70-listing-spots.js';
import * as listsWithoutArea from './80-lists-without-area.js';
import * as alertsByTime from './81-alerts-by-time.js';
import * as listingWordFilters from './82-listing-word-filters.js';
import * as venueClaims from './90-venue-claims.js';
import * as stopMeals from './91-stop-meals.js';
import * as eventChanges from './92-event-changes.js';
import * as editingTogether from './93-editing-together.js';
import * as accountGuards from './94-account-guards.js';
import * as mapAreas from './95-map-areas.js';
import * as placeWordTails from './96-place-word-tails.js';
import * as saferPublishing from './97-safer-publishing.js';
import * as replyDigests from './98-reply-digests.js';
import * as staysAndJourneys from './99-stays-and-journeys.js';
import * as ideas from './a1-ideas.js';
import * as cardPins from './a3-card-pins.js';
import * as visitReports from './a4-visit-reports.js';
import * as diners from './a6-diners.js';
import * as placeFood from './a6-place-food.js';
import * as eventFeeds from './a7-event-feeds.js';
import * as accountRecovery from './b1-account-recovery.js';
import * as guests from './a8-guests.js';
import * as communityMeals from './a9-community-meals.js';
import * as unlistedEvents from './b7-unlisted-events.js';

/** Every migration, under the name that databases have stored for it. They run in name order. */
export const migrations = {
  '01-accounts': accounts,
  '02-jobs': jobs,
  '03-places': places,
  '04-trips': trips,
  '10-place-words': placeWords,
  '20-events': events,
  '21-alerts': alerts,
  '25-truck-stops': truckStops,
  '26-moderation': moderation,
  '27-place-search': placeSearch,
  '30-publications': publications,
  '35-media': media,
  '55-upcoming-search': upcomingSearch,
  '56-place-check-date': placeCheckDate,
  '70-listing-spots': listingSpots,
  '80-lists-without-area': listsWithoutArea,
  '81-alerts-by-time': alertsByTime,
  '82-listing-word-filters': listingWordFilters,
  '90-venue-claims': venueClaims,
  '91-stop-meals': stopMeals,
  '92-event-changes': eventChanges,
  '93-editing-together': editingTogether,
  '94-account-guards': accountGuards,
  '95-map-areas': mapAreas,
  '96-place-word-tails': placeWordTails,
  '97-safer-publishing': saferPublishing,
  '98-reply-digests': replyDigests,
  '99-stays-and-journeys': staysAndJourneys,
  'a1-ideas': ideas,
  'a3-card-pins': cardPins,
  'a4-visit-reports': visitReports,
  'a6-diners': diners,
  'a6-place-food': placeFood,
  'a7-event-feeds': eventFeeds,
  'b1-account-recovery': accountRecovery,
  'a8-guests': guests,
  'a9-community-meals': communityMeals,
  'b7-unlisted-events': unlistedEvents,
};
