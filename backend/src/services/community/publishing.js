import { cardOf, searchWordsOf } from '../../../../domain/community/card.js';
import { levelsOf } from '../../../../domain/community/copyCheck.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { homeOf } from '../../../../domain/community/masking.js';
import { placeIdsOfSnapshot, stopsOfSnapshot } from '../../../../domain/community/publishing.js';
import { routeOf } from '../../../../domain/trips/dayCity.js';
import { listDays } from '../../models/days.js';
import { deleteFeedEntry, passesThroughWord, saveFeedEntry } from '../../models/publicationFeed.js';
import { mealFieldsOf, saveDiningPlaces } from '../../models/publicationMeals.js';
import { listPlacesOfTrip } from '../../models/places.js';
import { findPlaceLevels, listMasks, savePublication } from '../../models/publications.js';
import { listStops } from '../../models/stops.js';
import { findTrip } from '../../models/trips.js';
import { findUser } from '../../models/users.js';
import { findCity } from '../search/gazetteer.js';

/** The private trip as it is now, with its `owner` and what decides which stops are masked. */
export async function loadForPublishing(db, tripId) {
  const row = await findTrip(db, tripId);
  const owner = await findUser(db, row.ownerId);
  const places = await listPlacesOfTrip(db, tripId);
  const trip = {
    ...row,
    days: (await listDays(db, tripId)).map((day) => ({ ...day, city: day.cityId && findCity(day.cityId) })),
    stops: await listStops(db, tripId),
    places: Object.fromEntries(places.map((place) => [place.id, place])),
  };
  return { trip, owner, masking: { masks: await listMasks(db, tripId), home: homeOf(owner) } };
}

/** `places` are those of its stops as they are today, by id. */
export function feedEntryOf({ id, tripId, ownerId, copyCount, snapshot, card }, places, publishedMs) {
  const city = snapshot.cityId && findCity(snapshot.cityId);
  const otherIds = new Set(routeOf(snapshot).map((stage) => stage.id));
  otherIds.delete(snapshot.cityId);
  const others = [...otherIds].map(findCity).filter(Boolean);
  const cities = [city, ...others].filter(Boolean);
  const area = cities.flatMap(({ name, region, country }) => [name, region, country]).join(' ');
  return {
    ...{ id, tripId, ownerId, copyCount, publishedMs },
    cityId: snapshot.cityId,
    dayCount: snapshot.days.length,
    ...mealFieldsOf(card, places),
    position: cities[0] ?? stopsOfSnapshot(snapshot).find(hasLocation),
    words: [...searchWordsOf(snapshot, area), ...others.map((other) => passesThroughWord(other.id))],
  };
}

/**
 * Stores the snapshot as the trip's public page, card and search entry. A trip left with no stops leaves the feed.
 * `levels` are the gluten levels that it was published with, which are today's unless they are given.
 */
export async function storeSnapshot(db, trip, { snapshot, sources, levels }, nowMs) {
  const card = cardOf(snapshot);
  const places = await findPlaceLevels(db, placeIdsOfSnapshot(snapshot));
  const publication = await savePublication(db, trip, { snapshot, sources, card, levels: levels ?? levelsOf(places) });
  if (card.stopCount > 0) {
    await saveFeedEntry(db, feedEntryOf(publication, places, nowMs));
    await saveDiningPlaces(db, publication.id, card);
  } else await deleteFeedEntry(db, publication.id);
  return publication;
}

/** Showing visit reports has to be chosen again the next time. */
export async function clearSnapshot(db, trip) {
  const { id } = await savePublication(db, trip, {
    snapshot: null,
    sources: null,
    card: null,
    levels: null,
    reportsBy: null,
  });
  await deleteFeedEntry(db, id);
}
