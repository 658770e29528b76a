// The one shape that every format is read into: `{ title, address, point, note, link, type }`.
import { parseCoordinates, pointOf } from '../../../../domain/geo/coordinates.js';
import { splitLink } from '../../../../domain/geo/pastedText.js';
import { LIMITS } from '../../../../domain/limits.js';
import { LIST_LIMITS } from '../../../../domain/lists.js';
import { STOP_TYPES } from '../../../../domain/places/places.js';
import { clip, foldText } from '../../../../domain/text.js';
import { addressOfRecord, categoryNamed, columnNamer, degreesOf, lookUp, typeOfCategory } from '../tables.js';

const LONGEST_CELL = 2000;

/** Why a list cannot be read. `reason` is a key of `lists.problems` in the app's words, and `values` fill it in. */
export class ListProblem extends Error {
  constructor(reason, values = {}) {
    super(reason);
    Object.assign(this, { reason, values });
  }
}

export function requireFewRows(count) {
  if (count > LIST_LIMITS.rows) throw new ListProblem('tooManyRows', { max: LIST_LIMITS.rows });
}

export const columnNamed = columnNamer({
  name: 'place, place name, places, restaurant, sight, attraction, what, titel, titre, titolo, titulo, lugar, luogo, lieu',
  address: 'where, location, anschrift, formatted address',
  position: 'coordinates, coords, position, gps, lat lng, lat lon, lat long, latlng, koordinaten, coordenadas, wkt',
  website: 'links, google maps url, google maps link, google maps, maps link, map link, maps url, enlace, lien',
  category: 'sym, amenity, tourism, typ, art',
  note: `description, desc, comment, comments, cmt, details, notiz, notizen, kommentar, beschreibung, bemerkung, nota,
    comentario, descripcion, commento, descrizione, commentaire, remarque`,
});

const TYPES = lookUp({
  restaurant: 'restaurant, restaurants, restaurante, ristorante, food, fast food, breakfast, lunch, dinner, bar, pub',
  activity: 'sight, sights, sightseeing, attraction, museum, park, viewpoint',
});

function typeNamed(text = '') {
  const [name, category] = [foldText(text), categoryNamed(text)];
  const own = STOP_TYPES.find((type) => foldText(type) === name);
  return own ?? TYPES.get(name) ?? (category && typeOfCategory(category));
}

const WKT_POINT = /^POINT(?: Z)? ?\((\S+) ([^\s)]+)/i;

function pointOfRecord({ lat, lng, position = '' }) {
  if (lat && lng) {
    const inMinutes = /[°NSEW]/i.test(lat);
    const [north, east] = [lat, lng].map((text) => degreesOf(text.normalize('NFKC').replace(/^(.+)-$/, '-$1')));
    return pointOf(north, east) ?? (inMinutes ? parseCoordinates(`${lat} ${lng}`) : undefined);
  }
  const [, east, north] = WKT_POINT.exec(position) ?? [];
  return east ? pointOf(degreesOf(north), degreesOf(east)) : parseCoordinates(position);
}

/** Google Takeout, among others, writes 0,0 for a place whose position it does not give. */
const unlessZero = (point) => (point && (point.lat !== 0 || point.lng !== 0) ? point : undefined);

const wellFormed = (text) => text.toWellFormed().normalize();

export const oneLine = (text) =>
  wellFormed(text.slice(0, LONGEST_CELL))
    .replace(/[\s\p{Cc}\u200b\ufeff]+/gu, ' ')
    .trim();

const paragraphs = (text) =>
  wellFormed(text.replace(/\r\n?/g, '\n'))
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .trim();

const addressLine = (text) => oneLine(text.trim().replace(/ *,?[\r\n]+/g, ', '));

const longerOf = (a = '', b) => (b.length > a.length ? b : a);

/**
 * A row from `[column, text]` pairs, or nothing if they do not tell of a place. Of two columns that mean the same,
 * the first with any text wins, except that every note is kept, and the longest address: My Maps may write only
 * "geocoded" for one, and have the real one in a column of the user's.
 */
export function rowOf(cells, ownPoint) {
  const [record, notes] = [{}, new Set()];
  for (const [column, text] of cells) {
    if (!column || !text.trim()) continue;
    if (column === 'note') notes.add(paragraphs(text));
    else if (column === 'address') record.address = longerOf(record.address, addressLine(text));
    else record[column] ??= oneLine(text);
  }
  const { address } = addressOfRecord(record);
  const addressPoint = parseCoordinates(address);
  const point = unlessZero(ownPoint) ?? unlessZero(pointOfRecord(record)) ?? unlessZero(addressPoint);
  const named = splitLink(record.name ?? '');
  // A link is pasted wherever there is room, so the name's cell may hold it, and "example.com" is a link in its own.
  const link = splitLink(record.website ?? '').link ?? splitLink(`${record.website ?? ''}/`).link ?? named.link;
  const title = named.link && /\/\/|^geo:/i.test(record.name) ? named.words : (record.name ?? '');
  // A line of dashes or the like only sets rows apart.
  if (!/[\p{L}\p{N}\p{So}]/u.test(title) && !address && !point && !link) return undefined;
  return {
    title,
    address: addressPoint ? '' : address,
    point,
    note: clip([...notes].filter((note) => oneLine(note) !== title).join('\n'), LIMITS.note),
    link,
    type: typeNamed(record.category),
  };
}
