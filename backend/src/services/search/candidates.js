// Fetches what might answer a query from each source, in one shape for ranking.js.
import { findPlacesByWords } from '../../models/placeWords.js';
import { presentPlace } from '../../views/places.view.js';
import { indexesNear, presentEntry } from '../../regions/index.js';
import { citiesNamed, searchCities } from './gazetteer.js';
import { readSight, sightIndex } from './sights.js';
import { hasDigit } from '../../../../domain/places/words.js';

const PLACE_TERMS = 3;
const CITIES = 4;
const WELL_KNOWN_POPULATION = 100_000;
const BOOST = {
  place: 0.03,
  unconfirmedPlace: -0.03,
  street: 0.01,
  sight: 0.04,
  sightByFame: 0.06,
  area: 0.16,
  cityByTenfoldPopulation: 0.06,
};

// One Latin letter starts too many of the world's places and towns to say anything.
const isOneLetter = (text) => /^\w$/.test(text);

const lookupOf = (term, withTypos) => ({
  words: term.synonyms,
  typos: withTypos ? [...term.typos()] : [],
  prefix: term.isUnfinished ? term.word : undefined,
});

export function placeResult(place) {
  const { name, address, lat, lng, type, category } = place;
  return { kind: 'place', name, address, lat, lng, type, category, place: presentPlace(place) };
}

export async function placeCandidates(db, { terms, near, userId, withTypos }) {
  const telling = terms.filter(({ word }) => terms.length === 1 || word.length > 1).slice(0, PLACE_TERMS);
  if (telling.length === 0) return [];
  const lookups = telling.map((term) => (isOneLetter(term.word) ? { words: [term.word] } : lookupOf(term, withTypos)));
  return (await findPlacesByWords(db, { terms: lookups, near, userId })).map((place) => {
    const { id, osmId, name, address, lat, lng, type, category } = place;
    return {
      key: id,
      osmId,
      names: [name, place.latinName].filter(Boolean),
      context: `${address} ${category ?? type} ${place.cuisine ?? ''} gluten free`,
      lat,
      lng,
      isPlace: true,
      isUnconfirmed: place.unconfirmed,
      boost: place.unconfirmed ? BOOST.unconfirmedPlace : BOOST.place,
      present: () => placeResult(place),
    };
  });
}

const entryCandidate = (entry) => ({
  key: `${entry.kind} ${entry.id} ${entry.name}`,
  osmId: entry.osmId,
  names: [entry.name, ...entry.otherNames.split(';').filter(Boolean)],
  context: `${entry.street} ${entry.town} ${entry.category ?? ''}`,
  lat: entry.lat,
  lng: entry.lng,
  boost: entry.kind === 'street' ? BOOST.street : 0,
  present: () => presentEntry(entry),
});

function sightCandidate(entry) {
  const { fame, item } = readSight(entry);
  const boost = BOOST.sight + BOOST.sightByFame * fame;
  return { ...entryCandidate(entry), isWellKnown: true, isSight: true, code: item.code, boost, present: () => item };
}

/** Sights and regions' entries that have every one of some set of terms, or whose whole name is one of `wholeNames`. */
export async function entryCandidates(server, { termSets, wholeNames = [], near, withTypos }) {
  const lookups = new Map(termSets.flat().map((term) => [term, lookupOf(term, withTypos)]));
  const entriesIn = (index) => {
    const matches = termSets.flatMap((terms) => {
      const wanted = terms.map((term) => lookups.get(term));
      const named = index.matching('names', wanted, near);
      if (terms.length === 1) return named;
      const addresses = terms.some(({ word }) => hasDigit(word)) ? index.matching('addresses', wanted, near) : [];
      return [...named, ...addresses, ...(named.length > 0 ? [] : index.matching('namesAtAddresses', wanted, near))];
    });
    return [...index.named(wholeNames, near), ...matches];
  };
  const inRegions = (await indexesNear(server, near)).flatMap(entriesIn);
  const byOtherName = sightIndex().matching('names', [{ words: wholeNames, typos: [] }], near);
  return [...[...entriesIn(sightIndex()), ...byOtherName].map(sightCandidate), ...inRegions.map(entryCandidate)];
}

export function cityCandidates(text) {
  if (hasDigit(text) || isOneLetter(text)) return [];
  // The gazetteer also knows a town by its names in other languages.
  const calledExactlyThat = new Set(citiesNamed(text).map(({ id }) => id));
  return searchCities(text, CITIES).map(({ id, name, region, country, lat, lng, population, radiusKm }) => {
    const address = [region, country].filter(Boolean).join(', ');
    return {
      key: `city ${id}`,
      names: calledExactlyThat.has(id) ? [name, text] : [name],
      context: address,
      lat,
      lng,
      isWellKnown: radiusKm > 0 || population >= WELL_KNOWN_POPULATION,
      isCity: true,
      boost: radiusKm > 0 ? BOOST.area : BOOST.cityByTenfoldPopulation * Math.log10((population + 100) / 10_000),
      present: () => ({ kind: 'city', name, address, lat, lng, type: 'other', cityId: id }),
    };
  });
}
