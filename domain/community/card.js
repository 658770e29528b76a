// What the feed shows and searches. All of it is worked out from the snapshot, so it cannot say more than that does.
import { formatDate } from '../dates.js';
import { hasLocation } from '../geo/points.js';
import { evenlyPicked, routePins } from '../geo/routePins.js';
import { isFoodType } from '../places/places.js';
import { routeNames } from '../trips/dayCity.js';
import { diningOf, isDedicated, mealCoverOf } from './mealCover.js';
import { stopsOfSnapshot } from './publishing.js';
import { feedWordsOf } from './search.js';

const SKETCH_POINTS = 16;
const SMALLEST_SKETCH_DEGREES = 0.0001;
const WORDS_PER_TRIP = 400;

/** The route's shape as `[x, y, type]` in a square from 0 to 100, with north up. It holds no coordinates. */
export function routeSketch(stops) {
  const picked = evenlyPicked(stops.filter(hasLocation), SKETCH_POINTS);
  if (picked.length === 0) return [];

  const [origin] = picked;
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  const xs = picked.map(({ lng }) => (((lng - origin.lng + 540) % 360) - 180) * squeeze);
  const ys = picked.map(({ lat }) => origin.lat - lat);
  const extent = (values) => Math.max(...values) - Math.min(...values);
  const size = Math.max(extent(xs), extent(ys), SMALLEST_SKETCH_DEGREES);
  const centred = (values, i) => Math.round(50 + ((values[i] - Math.min(...values) - extent(values) / 2) / size) * 100);
  return picked.map((stop, i) => [centred(xs, i), centred(ys, i), stop.type]);
}

/** The stored part of a card. `presentCard` adds what can change without publishing again. */
export function cardOf(snapshot) {
  const { title, destinationCity, cityId, countryCode, month, summary, tags, days } = snapshot;
  const stops = stopsOfSnapshot(snapshot);
  const food = stops.filter((stop) => isFoodType(stop.type));
  return {
    ...{ title, destinationCity, cityId, countryCode, month, summary, tags },
    route: routeNames(snapshot),
    dayCount: days.length,
    stopCount: stops.length,
    foodStopCount: food.length,
    sketch: routeSketch(stops),
    pins: routePins(stops),
    foodPlaceIds: food.map((stop) => stop.placeId).filter(Boolean),
    dining: diningOf(snapshot),
  };
}

/** `places` is today's places by id. */
export function presentCard(stored, places) {
  const { foodPlaceIds, dining: _dining, ...card } = stored;
  const { total, listed } = mealCoverOf(stored, places);
  return {
    ...card,
    route: routeNames(card),
    dedicatedCount: foodPlaceIds.filter((id) => isDedicated(places[id])).length,
    mealCount: total,
    listedMealCount: listed,
  };
}

const monthName = (month) => formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'MMMM');

/** The words that find a trip, most telling first. `area` names its cities, with their regions and countries. */
export function searchWordsOf(snapshot, area = '') {
  const stops = stopsOfSnapshot(snapshot);
  const texts = [
    ...[snapshot.title, snapshot.destinationCity, area, monthName(snapshot.month), ...snapshot.tags, snapshot.summary],
    ...stops.flatMap((stop) => [stop.title, stop.activity]),
    ...[snapshot, ...snapshot.days, ...stops].map((holder) => holder.note),
  ];
  return feedWordsOf(texts.filter(Boolean).join(' ')).slice(0, WORDS_PER_TRIP);
}
