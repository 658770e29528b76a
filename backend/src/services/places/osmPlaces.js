import { hash } from 'node:crypto';

// `no` is left out, and nothing maps to gf_menu: OpenStreetMap has no tag that says so.
const LEVELS = { only: 'dedicated', yes: 'options', limited: 'options', options: 'options' };

const TYPES = { restaurant: 'restaurant', cafe: 'restaurant', bakery: 'restaurant', supermarket: 'grocery' };

export const gfLevelOfTag = (tag) => (Object.hasOwn(LEVELS, tag) ? LEVELS[tag] : undefined);

/** The same OpenStreetMap object has the same id on every server and after every import. */
export const placeIdOf = (osmId) =>
  hash('md5', `osm:${osmId}`).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');

/** Mappers often leave the scheme off, or list several addresses. */
export function toWebLink(text) {
  const first = text?.split(';')[0].trim();
  if (!first) return null;
  const link = /^https?:\/\//i.test(first) ? first : `https://${first}`;
  return URL.canParse(link) ? link : null;
}

const wholeDate = (text) => (/^\d{4}-\d\d-\d\d$/.test(text ?? '') ? text : null);

const foodColumns = ({ cuisine = [], diets = {}, brand, latinName }) => ({
  cuisine: cuisine.join(';') || null,
  dietsJson: Object.keys(diets).length > 0 ? JSON.stringify(diets) : null,
  brand: brand ?? null,
  latinName: latinName ?? null,
});

/** A `places` row from an OpenStreetMap listing, as of `sourceDate`. */
export const placeFromOsm = (
  {
    osmId,
    lat,
    lng,
    name,
    level,
    category,
    address,
    website,
    phone,
    opening_hours,
    check_date,
    gluten_check_date,
    ...food
  },
  sourceDate,
  createdAt,
) => ({
  id: placeIdOf(osmId),
  osmId,
  name,
  type: TYPES[category] ?? 'other',
  category,
  lat,
  lng,
  address: address ?? '',
  gfLevel: gfLevelOfTag(level) ?? 'unknown',
  checkedOn: wholeDate(check_date),
  gfCheckedOn: wholeDate(gluten_check_date),
  source: 'osm',
  sourceDate,
  phone: phone?.split(';')[0].trim() ?? null,
  website: toWebLink(website),
  openingHours: opening_hours ?? null,
  ...foodColumns(food),
  createdAt,
});
