import { DEFAULT_SEARCH_RADIUS_KM } from '../../../../domain/places/explore.js';
import { distanceM } from '../../../../domain/geo/points.js';
import { foldText, withoutDietWords, wordsOf } from '../../../../domain/text.js';
import { suggestPlaces } from '../places/suggestions.js';
import { currentRegions, distanceToBoxM, indexesNear, presentEntry } from '../../regions/index.js';
import { searchPlaces } from '../../models/placeSearch.js';
import { zoneAt } from '../events/locality.js';
import { areaAt, citiesNamed, townAt } from './gazetteer.js';
import { placeResult } from './candidates.js';
import { readPasted } from './pasted.js';
import { rankedMatches } from './rankedMatches.js';
import { hasDigit } from '../../../../domain/places/words.js';

const ADDRESS_WITHIN_M = 120;
const LANDMARK_WITHIN_M = 300;
const SURE = { nameCover: 0.72, withinM: 150_000, lead: 0.06, rivalBeyondM: 300 };
const MAX_PARTS_SKIPPED = 2;
const AT_CENTRE_M = 1000;
const KNOWN_VENUE_WITHIN_M = 150;
const LODGING_WORDS = /\b(hotel|hotelli|hostel|hostal|motel|ryokan|riad|albergo|guest ?house|resort)\b/;

/** What to call a point: the nearest address, or else the nearest street or named place. */
export async function describePoint(server, point) {
  const nearby = (await indexesNear(server, point, LANDMARK_WITHIN_M))
    .flatMap((index) => index.around(point, LANDMARK_WITHIN_M))
    .sort((a, b) => a.distanceM - b.distanceM);
  const entry = nearby.find((one) => one.kind === 'address' && one.distanceM <= ADDRESS_WITHIN_M) ?? nearby[0];
  if (!entry) return null;
  const { name, address } = presentEntry(entry);
  return { name, address };
}

/** A pasted position keeps its own name and point. What is known there adds an address, a type and any listing. */
async function pastedItem(server, { point, name, address }, userId) {
  const nearest = await describePoint(server, point);
  if (!name) {
    const unnamed = { name: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`, address: address ?? '' };
    return { kind: 'address', ...(nearest ?? unnamed), ...point, type: 'other' };
  }
  const matches = await rankedMatches(server, name, { near: point, userId, limit: 5, typing: false });
  const known = matches
    .find((one) => one.isComplete && one.nameCover >= SURE.nameCover && distanceM(one, point) <= KNOWN_VENUE_WITHIN_M)
    ?.present();
  const venue = known?.kind === 'poi' || known?.kind === 'place' ? known : undefined;
  const type = LODGING_WORDS.test(foldText(name)) ? 'lodging' : 'other';
  return { kind: 'poi', type, ...venue, name, address: address || venue?.address || nearest?.address || '', ...point };
}

async function searchWords(server, text, { near, userId, limit }) {
  // "Gluten free" alone asks for what is listed nearby, whatever it is called.
  if (near && foldText(text) && !withoutDietWords(text)) {
    const area = { near, radiusM: DEFAULT_SEARCH_RADIUS_KM * 1000, userId };
    return (await suggestPlaces(server, area, limit)).map(placeResult);
  }
  const matches = await rankedMatches(server, text, { near, userId, limit, typing: true });
  return matches.map((match) => match.present());
}

/** Suggestions for what the user has typed so far or pasted, best first. Each carries the `link` that was in it. */
export async function searchText(server, text, { near, userId, limit }) {
  const pasted = readPasted(text, near);
  const items = pasted.point
    ? [await pastedItem(server, pasted, userId)]
    : await searchWords(server, pasted.words, { near: pasted.near, userId, limit });
  return pasted.link ? items.map((item) => ({ ...item, link: pasted.link })) : items;
}

async function sureMatch(server, text, near) {
  const [best, ...others] = await rankedMatches(server, text, { near, limit: 5, typing: false });
  if (!best?.isComplete || best.isUnconfirmed || best.nameCover < SURE.nameCover) return undefined;
  if (near && distanceM(best, near) > SURE.withinM) return undefined;
  const isRival = (other) =>
    other.isComplete &&
    other.match > best.match - SURE.lead &&
    distanceM(other, best) > SURE.rivalBeyondM &&
    (!near || distanceM(other, near) <= SURE.withinM);
  const item = best.present();
  // The middle of a town is not where anything takes place.
  return item.kind === 'city' || others.some(isRival) ? undefined : item;
}

/** The centre of the town at `near`, if the text is only that town's name, with or without its region and country. */
export function ownTownNamed(text, near) {
  if (!near) return undefined;
  const [name, ...area] = text.split(/[,\n]/);
  const areaWords = wordsOf(area.join(' '));
  if (!areaWords.every((word) => areaAt(near).words.has(word))) return undefined;
  const town = citiesNamed(name).find((city) => distanceM(city, near) <= AT_CENTRE_M || city.id === townAt(near)?.id);
  if (!town) return undefined;
  const address = [town.region, town.country].filter(Boolean).join(', ');
  return { name: town.name, address, lat: town.lat, lng: town.lng, type: 'other', timeZone: town.timeZone };
}

/** The one venue or address that a finished text means, or null when that is in doubt. */
export async function geocodeText(server, text, near) {
  const pasted = readPasted(text, near);
  let item = pasted.point && (await pastedItem(server, pasted));
  const words = pasted.words ?? '';

  // "Room 3, Acme Ltd, Main Street 12" is found by its address once the unknown parts are left off.
  const parts = words.split(/[,\n]/);
  const tails = parts.slice(1, MAX_PARTS_SKIPPED + 1).map((_, i) => parts.slice(i + 1));
  const readings = [words, ...tails.filter(([first]) => hasDigit(first)).map((tail) => tail.join(','))];
  for (const reading of readings) item ??= await sureMatch(server, reading, near);
  if (!item) return null;
  const { name, address, lat, lng, type, place } = item;
  return { name, address, lat, lng, type, timeZone: zoneAt(item), ...(place && { place }) };
}

const NEAREST_READ = 20;

/** True inside a region that has venues, or near imported listings. A few travellers' submissions are not a survey. */
export async function hasVenueData(server, near, userId) {
  const regions = await currentRegions(server);
  if (regions.some(({ box, counts }) => counts?.poi > 0 && distanceToBoxM(box, near) === 0)) return true;
  const area = { near, radiusM: DEFAULT_SEARCH_RADIUS_KM * 1000, userId, limit: NEAREST_READ };
  return (await searchPlaces(server.db, area)).some(({ source }) => source !== 'community');
}
