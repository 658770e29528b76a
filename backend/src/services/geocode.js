import { DEFAULT_SEARCH_RADIUS_KM } from '../../../domain/explore.js';
import { distanceM } from '../../../domain/geo.js';
import { foldText, withoutDietWords } from '../../../domain/text.js';
import { zoneAt } from './events/locality.js';
import { areaAt, citiesNamed, townAt } from './gazetteer.js';
import { suggestPlaces } from './placeSuggestions.js';
import { placeResult } from './search/candidates.js';
import { parseCoordinates } from './search/coordinates.js';
import { rankedMatches } from './search/rankedMatches.js';
import { indexesNear, presentEntry } from './search/regionEntries.js';
import { hasDigit } from './search/words.js';

const ADDRESS_WITHIN_M = 120;
const LANDMARK_WITHIN_M = 300;
const SURE = { nameCover: 0.72, withinM: 150_000, lead: 0.06, rivalBeyondM: 300 };
const MAX_PARTS_SKIPPED = 2;
const AT_CENTRE_M = 1000;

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

async function pastedPoint(server, text) {
  const point = parseCoordinates(text);
  if (!point) return undefined;
  const unnamed = { name: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`, address: '' };
  return { kind: 'address', ...((await describePoint(server, point)) ?? unnamed), ...point, type: 'other' };
}

/** Suggestions for what the user has typed so far, best first. */
export async function searchText(server, text, { near, userId, limit }) {
  const pasted = await pastedPoint(server, text);
  if (pasted) return [pasted];
  // "Gluten free" alone asks for what is listed nearby, whatever it is called.
  if (near && foldText(text) && !withoutDietWords(text)) {
    const area = { near, radiusM: DEFAULT_SEARCH_RADIUS_KM * 1000, userId };
    return (await suggestPlaces(server.db, area, limit)).map(placeResult);
  }
  const matches = await rankedMatches(server, text, { near, userId, limit, typing: true });
  return matches.map((match) => match.present());
}

async function sureMatch(server, text, near) {
  const [best, ...others] = await rankedMatches(server, text, { near, limit: 5, typing: false });
  if (!best?.isComplete || best.nameCover < SURE.nameCover) return undefined;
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
  const areaWords = foldText(area.join(' ')).split(' ').filter(Boolean);
  if (!areaWords.every((word) => areaAt(near).words.has(word))) return undefined;
  const town = citiesNamed(name).find((city) => distanceM(city, near) <= AT_CENTRE_M || city.id === townAt(near)?.id);
  if (!town) return undefined;
  const address = [town.region, town.country].filter(Boolean).join(', ');
  return { name: town.name, address, lat: town.lat, lng: town.lng, type: 'other', timeZone: town.timeZone };
}

/** The one venue or address that a finished text means, or null when that is in doubt. */
export async function geocodeText(server, text, near) {
  // "Room 3, Acme Ltd, Main Street 12" is found by its address once the unknown parts are left off.
  const parts = text.split(/[,\n]/);
  const tails = parts.slice(1, MAX_PARTS_SKIPPED + 1).map((_, i) => parts.slice(i + 1));
  const readings = [text, ...tails.filter(([first]) => hasDigit(first)).map((tail) => tail.join(','))];

  let item = await pastedPoint(server, text);
  for (const reading of readings) item ??= await sureMatch(server, reading, near);
  if (!item) return null;
  const { name, address, lat, lng, type, place } = item;
  return { name, address, lat, lng, type, timeZone: zoneAt(item), ...(place && { place }) };
}
