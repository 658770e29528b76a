// What OpenStreetMap's tags mean for search.
import { EATING, GROCERIES, oneOf } from '../../../services/places/osmTags.js';

const LODGING = oneOf('hotel hostel motel guest_house apartment chalet camp_site caravan_site alpine_hut resort');
const PARKING = oneOf('parking parking_entrance');
const OUTINGS = oneOf('theatre cinema arts_centre place_of_worship library planetarium casino nightclub beach peak');
const SIGHT_KEYS = oneOf('tourism historic leisure');
const NOT_STREETS = oneOf('bus_stop platform proposed construction elevator corridor');
const STATIONS = oneOf('station halt aerodrome terminal');
const POI_KEYS = [...oneOf('tourism amenity shop leisure historic office craft healthcare natural man_made place')];
const OTHER_NAME_KEYS = ['name:en', 'int_name', 'alt_name', 'short_name', 'official_name'];

function stopTypeOf(key, value) {
  if (EATING.has(value)) return 'restaurant';
  if (GROCERIES.has(value) && key !== 'place') return 'grocery';
  if (LODGING.has(value)) return 'lodging';
  if (PARKING.has(value)) return 'parking';
  return SIGHT_KEYS.has(key) || OUTINGS.has(value) ? 'activity' : 'other';
}

/** `{ category, type }` for something that a traveller might go to. */
export function poiKindOf(tags) {
  const key =
    POI_KEYS.find((one) => tags[one]) ??
    ['railway', 'aeroway'].find((one) => STATIONS.has(tags[one])) ??
    (tags.building && 'building');
  if (!key) return undefined;
  const category = key === 'building' || tags[key] === 'yes' ? key : tags[key];
  return { category, type: stopTypeOf(key, category) };
}

/** Most car parks have no name, and are still worth finding. */
export const nameOf = (tags) =>
  tags.name ?? (tags.amenity === 'parking' && ['yes', undefined].includes(tags.access) ? 'Parking' : undefined);

export const otherNamesOf = (tags) =>
  OTHER_NAME_KEYS.map((key) => tags[key])
    .filter((name) => name && name !== tags.name)
    .join(';');

export const isStreet = (tags) => Boolean(tags.highway && tags.name) && !NOT_STREETS.has(tags.highway);
