// What OpenStreetMap's tags say about a venue and its gluten claim.
import { DIETS } from '../../../../domain/places/diets.js';
import { gfLevelOfTag } from './osmPlaces.js';

export const oneOf = (text) => new Set(text.split(' '));

export const EATING = oneOf('restaurant cafe fast_food food_court ice_cream pub bar biergarten bakery pastry');
export const GROCERIES = oneOf('supermarket convenience greengrocer health_food deli butcher farm grocery marketplace');

const VENUE_KEYS = [...oneOf('amenity shop craft tourism leisure')];
const CLOSED_VALUES = oneOf('vacant disused abandoned closed no');
const ENDED = [...oneOf('disused abandoned demolished razed removed destroyed closed was')];

const usesOf = (tags) => VENUE_KEYS.map((key) => tags[key]).filter(Boolean);

/** Mappers often leave the name and the diet tags on a venue that has shut. */
export function isClosed(tags) {
  if (ENDED.some((state) => tags[state] === 'yes') || /^(closed|off)$/i.test(tags.opening_hours ?? '')) return true;
  const uses = usesOf(tags);
  if (uses.length > 0) return uses.every((use) => CLOSED_VALUES.has(use)) || tags.shop === 'vacant';
  // With a current use as well, `disused:amenity` only says what was there before.
  return ENDED.some((state) => VENUE_KEYS.some((key) => tags[`${state}:${key}`]));
}

function categoryOf(tags) {
  const uses = usesOf(tags);
  const eating = uses.find((use) => EATING.has(use));
  if (eating) return eating === 'cafe' || eating === 'bakery' ? eating : 'restaurant';
  return uses.some((use) => GROCERIES.has(use)) ? 'supermarket' : 'other';
}

const MOST_CUISINES = 5;

/** Mappers write "Pizza; italian" and "ice cream, coffee" as well as the documented "pizza;italian". */
function cuisineOf({ cuisine = '' }) {
  const kinds = cuisine.split(/[;,]/).map((kind) => kind.trim().toLowerCase().replace(/\s+/g, '_'));
  return [...new Set(kinds)].filter(Boolean).slice(0, MOST_CUISINES);
}

const DIET_VALUES = new Map(Object.entries({ only: 'only', yes: 'yes', limited: 'yes' }));

const dietsOf = (tags) =>
  Object.fromEntries(DIETS.map((diet) => [diet, DIET_VALUES.get(tags[`diet:${diet}`])]).filter(([, value]) => value));

const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}\p{Script=Common}]/u;
const ROMANIZED_KEY = /^name:.+(-Latn|_rm|_pinyin)/;

/** Undefined when the name is in Latin letters already, or includes its Latin form. */
function latinNameOf(tags) {
  if (!OTHER_SCRIPT.test(tags.name)) return undefined;
  const keys = ['name:en', 'int_name', ...Object.keys(tags).filter((key) => ROMANIZED_KEY.test(key)), 'brand:en'];
  const latinName = keys.map((key) => tags[key]).find((name) => name && !OTHER_SCRIPT.test(name));
  return latinName && !tags.name.toLowerCase().includes(latinName.toLowerCase()) ? latinName : undefined;
}

/** The fields that `placeFromOsm` takes, but for the id, position and address. Undefined unless it is a named, open venue that claims gluten-free food. */
export function listingOfTags(tags) {
  if (!tags.name || !gfLevelOfTag(tags['diet:gluten_free']) || isClosed(tags)) return undefined;
  return {
    name: tags.name,
    level: tags['diet:gluten_free'],
    category: categoryOf(tags),
    website: tags.website ?? tags['contact:website'],
    phone: tags.phone ?? tags['contact:phone'],
    opening_hours: tags.opening_hours,
    cuisine: cuisineOf(tags),
    diets: dietsOf(tags),
    brand: tags.brand,
    latinName: latinNameOf(tags),
    check_date: tags.check_date,
    gluten_check_date: tags['check_date:diet:gluten_free'],
  };
}
