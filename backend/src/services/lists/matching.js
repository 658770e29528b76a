// Finds where a list's rows are, and which of them are listed places. A doubtful row gets choices and never a pin.
import { setImmediate as otherRequests } from 'node:timers/promises';
import { splitAddress } from '../../../../domain/geo/pastedText.js';
import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { LIMITS } from '../../../../domain/limits.js';
import { withChoice } from '../../../../domain/lists.js';
import { typeOfName } from '../../../../domain/places/typeOfName.js';
import { isSameVenue } from '../../../../domain/places/venues.js';
import { webLink } from '../../../../domain/schemas/common.js';
import { clip, foldText, wordsOf } from '../../../../domain/text.js';
import { routeOf } from '../../../../domain/trips/dayCity.js';
import { currentRegions, distanceToBoxM } from '../../regions/index.js';
import { readPasted } from '../search/pasted.js';
import { rankedMatches } from '../search/rankedMatches.js';
import { readAddress } from './addresses.js';

const CANDIDATES = 10;
const MOST_CHOICES = 4;
// A name with a typo, or with a word missing, covers less than this.
const WHOLE_NAME = 0.96;
const LIKELY_MATCH = 0.68;
const IN_TOWN_M = 30_000;
const DAY_TRIP_M = 150_000;
const AT_THE_PIN_M = 150;
const SAME_DOOR_M = 300;
const BRANCHES_OF_A_CHAIN = 6;
// A search also finds what is far away, unless this many nearer things share its words. Only then is it repeated.
const CROWDED_FROM = 24;
const MOST_CITIES_SEARCHED = 3;
// Looking for typos and other wordings is several times slower, so only this many rows of one list get it.
const MOST_LOOSE_SEARCHES = 50;

/** The trip's cities, longest stay first. A destination that was typed has no position, so its stops stand in. */
function centresOf(trip) {
  const cities = routeOf(trip)
    .filter(hasLocation)
    .sort((a, b) => b.dayCount - a.dayCount);
  const centres = [];
  for (const point of cities.length > 0 ? cities : trip.stops.filter(hasLocation))
    if (!centres.some((centre) => distanceM(centre, point) < IN_TOWN_M))
      centres.push({ lat: point.lat, lng: point.lng, radiusM: (point.radiusKm ?? 0) * 1000 });
  return centres;
}

/** Adds what a row's link or plus code says. The link is only read, never fetched. */
function withPasted(row, near) {
  const linked = row.link ? readPasted(row.link, near) : {};
  const said = linked.point ? linked : splitAddress(linked.words ?? '');
  const title = row.title || said.name || '';
  const address = row.address || said.address || '';
  const point = row.point ?? linked.point ?? readPasted([title, address].filter(Boolean).join(', '), near).point;
  return { ...row, title, address, point };
}

/** Something to call a row that has no name. */
const fallbackTitle = ({ address, point, link }) =>
  splitAddress(address).name ||
  (point ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : (link ?? '?').replace(/^https?:\/\/(www\.)?/, ''));

function choiceOf(found) {
  const { name, address, lat, lng, type, place } = found.present();
  return { name, address: address ?? '', lat, lng, type, place: place ?? null };
}

const hasWholeName = (found) => found.isComplete && found.nameCover >= WHOLE_NAME && !found.isCity;

/** What is known at a row's own pin. A café may be named after the sight beside it, so the sight comes first. */
async function venueAt(search, { title, point }) {
  const here = await search(title, { near: point, accepts: (found) => distanceM(found, point) <= AT_THE_PIN_M });
  const named = here.filter(hasWholeName);
  // "Mama Eat" and "Mama Eat Trastevere" are one venue, but one shared word says too little.
  const isSameListing = ({ isPlace, names: [name], lat, lng }) =>
    isPlace &&
    [title, name].every((text) => wordsOf(text).length > 1) &&
    isSameVenue({ name: title, ...point }, { name, lat, lng });
  const venue =
    named.find(({ isSight }) => isSight) ??
    named.find(({ isPlace }) => isPlace) ??
    here.find(isSameListing) ??
    named[0];
  return venue && choiceOf(venue);
}

async function createMatcher(server, trip, userId) {
  const centres = centresOf(trip);
  const hasStreets = (await currentRegions(server)).some(({ box }) =>
    centres.some((centre) => distanceToBoxM(box, centre) <= DAY_TRIP_M),
  );
  const isWithin = (reachM, point) =>
    centres.some((centre) => distanceM(centre, point) <= Math.max(reachM, centre.radiusM));
  const isInTown = (point, address) => isWithin(IN_TOWN_M, point) || address.namesTownAt(point);
  const search = (text, options) =>
    rankedMatches(server, text, { userId, typing: false, limit: CANDIDATES, asTyped: true, ...options });
  let looseSearchesLeft = MOST_LOOSE_SEARCHES;

  /** The `candidates` near the trip, searching in `cities` until one has the whole name. */
  async function searchNear(cities, text, address, asTyped = true) {
    const [seen, branches, name] = [new Map(), new Set(), foldText(text)];
    let weighed = 0;
    function accepts(found) {
      weighed += 1;
      if (found.isPlace && foldText(found.names[0]) === name) branches.add(found.key);
      return isWithin(DAY_TRIP_M, found) && !address.namesOtherTown(found);
    }
    for (const near of cities) {
      for (const found of await search(text, { near, asTyped, accepts })) seen.set(found.key, found);
      if (weighed < CROWDED_FROM || [...seen.values()].some(hasWholeName)) break;
    }
    return { candidates: [...seen.values()], isChain: branches.size >= BRANCHES_OF_A_CHAIN };
  }

  /** The one thing that has the row's whole name, in one of the trip's cities and at no other address. */
  function onlyNamesake({ candidates, isChain }, address) {
    const named = candidates.filter(hasWholeName);
    const hasDoor = (found) => address.hasDoorOf(found.present().address);
    const groups = [
      named.filter(hasDoor),
      // Shops and streets are called after a famous sight, and someone who gives only its name means the sight.
      named.filter((found) => found.isSight && (isWithin(IN_TOWN_M, found) || named.length === 1)),
      // The one branch of a chain that happens to be listed is not likely to be the one that is meant.
      isChain ? [] : named.filter((found) => isInTown(found, address) && hasDoor(found) !== false),
    ];
    const [best, ...rivals] = groups.find((group) => group.length > 0) ?? [];
    return rivals.length === 0 && !best?.isUnconfirmed ? best : undefined;
  }

  async function doorOf(cities, address) {
    const doors = (await searchNear(cities, address.door, address)).candidates.filter(
      (found) => hasWholeName(found) && found.present().kind === 'address',
    );
    const [door] = doors;
    const isOnlyOne = door && doors.every((other) => distanceM(other, door) <= SAME_DOOR_M);
    return isOnlyOne && isInTown(door, address) ? door : undefined;
  }

  /** Gives `{ sure }`, or else `{ choices }`. */
  async function locate(row) {
    const atPin = async (point, known) => ({
      sure: { ...known, ...(row.title && (await venueAt(search, { ...row, point }))), lat: point.lat, lng: point.lng },
    });
    if (row.point) return atPin(row.point);

    const address = readAddress(row.address);
    const named = centres.filter(address.namesTownAt);
    const cities = (named.length > 0 ? named : centres).slice(0, MOST_CITIES_SEARCHED);
    const asWritten = await searchNear(cities, row.title, address);
    let { candidates } = asWritten;
    let namesake = onlyNamesake(asWritten, address);
    const door = !namesake && hasStreets && address.door && (await doorOf(cities, address));
    if (door) return atPin(door, choiceOf(door));

    if (!candidates.some(hasWholeName) && looseSearchesLeft > 0) {
      looseSearchesLeft -= 1;
      const loose = await searchNear(cities.slice(0, 1), row.title, address, false);
      candidates = [...new Map([...candidates, ...loose.candidates].map((found) => [found.key, found])).values()];
      namesake = onlyNamesake({ ...loose, candidates }, address);
    }
    if (namesake) return { sure: choiceOf(namesake) };
    const likely = candidates.filter(({ match }) => match >= LIKELY_MATCH).sort((a, b) => b.score - a.score);
    return { choices: likely.slice(0, MOST_CHOICES).map(choiceOf) };
  }

  return async function match(given) {
    const row = withPasted(given, centres[0]);
    const { sure, choices = [] } = await locate(row);
    // A link that an idea cannot hold, such as a very long one, is kept in its note.
    const isLinkKept = webLink.safeParse(row.link).success;
    const item = {
      title: clip(row.title || fallbackTitle(row), LIMITS.stopTitle),
      type: 'other',
      lat: null,
      lng: null,
      address: null,
      note: clip([row.note, !isLinkKept && row.link].filter(Boolean).join('\n'), LIMITS.note) || null,
      link: isLinkKept ? row.link : null,
      placeId: null,
      place: null,
      match: sure ? 'matched' : choices.length > 0 ? 'unsure' : 'not_found',
      matchedName: sure?.name ?? null,
      choices,
    };
    const found = sure ? withChoice(item, sure) : item;
    const address = clip(row.address || found.address || '', LIMITS.address) || null;
    const foundType = found.type === 'other' ? null : found.type;
    return { ...found, address, type: row.type ?? foundType ?? typeOfName(found.title) ?? 'other' };
  };
}

/** An item of the API for each row, in order. */
export async function matchRows(server, rows, { trip, userId }) {
  const match = await createMatcher(server, trip, userId);
  const items = [];
  for (const row of rows) {
    items.push(await match(row));
    // SQLite answers without ever yielding, so a long list would hold up everyone else.
    await otherRequests();
  }
  return items;
}
