import { setImmediate as otherRequests } from 'node:timers/promises';
import { LISTED_WITHIN_M } from '../../../domain/places/explore.js';
import { cityId } from '../../../domain/schemas/common.js';
import { notFound, parseInput } from '../http/errors.js';
import { countListedNear } from '../models/dining.js';
import { describePoint, geocodeText, hasVenueData, ownTownNamed, searchText } from '../services/search/geocode.js';
import { findCity, suggestCities } from '../services/search/gazetteer.js';
import { sightsAround } from '../services/search/sights.js';
import { timeZoneOfStop } from '../services/trips/stopDetails.js';
import { presentCityIn } from '../views/places.view.js';
import { languageOf } from '../services/wording.js';

/** Each item has the zone that a stop there would get, so that the app can check a journey's times before it is sent. */
export async function find({ server, user, query: { q, near, limit } }) {
  const items = await searchText(server, q, { near, limit, userId: user.id });
  return { items: items.map((item) => ({ ...item, timeZone: timeZoneOfStop(item, null) })), next: null };
}

export async function listSights({ db, user, query: { near, radiusKm, limit } }) {
  const sights = sightsAround(near, radiusKm * 1000).slice(0, limit);
  const counts = await countListedNear(db, sights, { radiusM: LISTED_WITHIN_M, userId: user.id });
  return { items: sights.map((sight, i) => ({ ...sight, listedNearby: counts[i] })), next: null };
}

export const showCoverage = async ({ server, user, query }) => ({
  hasData: await hasVenueData(server, query.near, user.id),
});

export const reverseGeocode = ({ server, query }) => describePoint(server, query.at);

export async function geocode({ server, body }) {
  const items = [];
  for (const text of body.texts) {
    items.push(ownTownNamed(text, body.near) ?? (await geocodeText(server, text, body.near)));
    await otherRequests();
  }
  return { items };
}

export const listCities = ({ req, query }) => ({
  items: suggestCities(query.q, query.limit).map((city) => presentCityIn(languageOf(req), city)),
  next: null,
});

export function showCity({ req, params }) {
  const city = findCity(parseInput(cityId, params.id));
  if (!city) throw notFound('city');
  return presentCityIn(languageOf(req), city);
}
