// Finds towns, islands, regions and parks by name or position.
import { LRUCache } from 'lru-cache';
import { boxesAround, distanceM } from '../../../../domain/geo/points.js';
import { foldText, wordsOf } from '../../../../domain/text.js';
import { cityQuery } from '../../models/cities.js';
import { typosOf } from '../../../../domain/places/words.js';

// Shorter prefixes match tens of thousands of names, so they search only the larger towns.
const FULL_SEARCH_FROM = 4;
const CONTENDER_SHARE = 0.5;

export const findCity = (id) => cityQuery('byId')(id)[0];

const areaOf = (id) => cityQuery('areaById')(id)[0].area;

export const citiesNamed = (name) => cityQuery('byName')(foldText(name));

const SURE_NAME = { population: 100_000, lead: 15 };

/** The one town that "Rome" or "Portland, Maine" can mean. A bare "Portland", or a village's bare name, gives none. */
export function cityMeantBy(text) {
  const [name, ...area] = text.split(',');
  const areaWords = wordsOf(area.join(' '));
  const isInArea = ({ id }) => areaWords.every((word) => `${areaOf(id)} `.includes(` ${word} `));
  const [best, ...others] = citiesNamed(name).filter(isInArea);
  if (best?.radiusKm > 0) return best;
  if (!best || (areaWords.length === 0 && best.population < SURE_NAME.population)) return undefined;
  const isRival = (city) =>
    foldText(city.name) === foldText(name) && city.population * SURE_NAME.lead > best.population;
  return others.some(isRival) ? undefined : best;
}

/** Towns within the radius, nearest first, each with `distanceM`. */
export const citiesAround = (point, radiusM) =>
  boxesAround(point, radiusM)
    .flatMap((box) => cityQuery('inBox')(box))
    .map((city) => ({ ...city, distanceM: distanceM(point, city) }))
    .filter((city) => city.distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);

export const listAreas = () => cityQuery('areas');

// California is a destination, but San Diego is not near San Francisco.
const LARGEST_LOCAL_AREA_KM = 200;

/** The islands, regions and parks that a point lies in, if they are small enough to cross on one trip. */
export const areasHolding = (point) =>
  listAreas().filter(
    (area) => area.radiusKm <= LARGEST_LOCAL_AREA_KM && distanceM(point, area) <= area.radiusKm * 1000,
  );

const AREA_CELLS_PER_DEGREE = 20;
const AREA_REACH_M = { usual: 12_000, remote: 60_000 };

const ownCountryNames = new LRUCache({
  max: 300,
  memoMethod(region) {
    const { language } = new Intl.Locale('und', { region }).maximize();
    return new Intl.DisplayNames(language, { type: 'region' }).of(region);
  },
});

const areas = new LRUCache({
  max: 2000,
  memoMethod(cell) {
    const [lat, lng] = cell.split(' ').map((steps) => steps / AREA_CELLS_PER_DEGREE);
    const near = citiesAround({ lat, lng }, AREA_REACH_M.usual);
    const towns = near.length > 0 ? near : citiesAround({ lat, lng }, AREA_REACH_M.remote);
    if (towns.length === 0) return { towns, countryCodes: new Set(), words: new Set() };
    const largest = towns.reduce((a, b) => (b.population > a.population ? b : a));
    const likely = [...towns.slice(0, 6), largest];
    // By a border the nearest town may be on the other side, as Vatican City is for half of Rome, so all of them count.
    const names = likely.map(({ id, countryCode }) => `${areaOf(id)} ${ownCountryNames.memo(countryCode)}`);
    return {
      towns: likely,
      countryCode: towns[0].countryCode,
      countryCodes: new Set(likely.map(({ countryCode }) => countryCode)),
      words: new Set(foldText(names.join(' ')).split(' ')),
    };
  },
});

/** What is around a point: some `towns`, the nearest's `countryCode`, all their `countryCodes`, and the `words` that name them. */
export const areaAt = ({ lat, lng }) =>
  areas.memo(`${Math.round(lat * AREA_CELLS_PER_DEGREE)} ${Math.round(lng * AREA_CELLS_PER_DEGREE)}`);

/** The town that a point is most likely in. A large town reaches further than a small one. */
export function townAt(point) {
  const remoteness = (town) => (distanceM(point, town) + 500) / Math.sqrt(town.population + 100);
  return areaAt(point).towns.toSorted((a, b) => remoteness(a) - remoteness(b))[0];
}

/** Lomé is also called "Rome". A town that matches only by such a name goes last, unless it is a contender for first. */
function ownNamesFirst(prefix, cities) {
  const isAfterthought = ({ name, score, radiusKm }) =>
    radiusKm === 0 && score < cities[0].score * CONTENDER_SHARE && !foldText(name).includes(prefix);
  const [own, others] = [[], []];
  for (const city of cities) (isAfterthought(city) ? others : own).push(city);
  return [...own, ...others];
}

// While the later words are typed, the first ones are asked for again with every key.
const candidatesByPrefix = new LRUCache({
  maxSize: 10_000,
  sizeCalculation: (cities) => cities.length + 1,
  memoMethod: (prefix) =>
    prefix.length >= FULL_SEARCH_FROM
      ? ownNamesFirst(prefix, cityQuery('byPrefix')({ prefix }))
      : [
          ...ownNamesFirst(prefix, cityQuery('byShortPrefix')({ prefix })),
          ...citiesNamed(prefix).map((city) => ({ ...city, area: '' })),
        ],
});

const matchesOf = (prefix, areaWords) =>
  candidatesByPrefix.memo(prefix).filter(({ area }) => areaWords.every((word) => area.includes(` ${word}`)));

/** Best first. Trailing words may name the region or country, as in "portland maine". */
export function searchCities(text, limit) {
  const words = wordsOf(text).slice(0, 8);
  const found = new Map();
  for (let nameLength = words.length; nameLength > 0 && found.size < limit; nameLength -= 1) {
    for (const city of matchesOf(words.slice(0, nameLength).join(' '), words.slice(nameLength)))
      found.set(city.id, city);
  }
  return [...found.values()].slice(0, limit).map(({ area: _area, score: _score, ...city }) => city);
}

/** For someone to choose from, so it also guesses: a country's largest towns, and larger towns one typo away. */
export function suggestCities(text, limit) {
  const name = foldText(text);
  const found = [...cityQuery('byCountry')(name), ...searchCities(text, limit)];
  const cities = found.length > 0 ? found : cityQuery('byAnyMajorName')(JSON.stringify(typosOf(name)));
  return [...new Map(cities.map((city) => [city.id, city])).values()].slice(0, limit);
}
