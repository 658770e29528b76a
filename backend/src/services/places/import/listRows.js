// Reads an association's list: a table whose columns are known by their headings.
import Papa from 'papaparse';
import { LIMITS } from '../../../../../domain/limits.js';
import { clip, foldText } from '../../../../../domain/text.js';
import { OperatorError } from '../../../http/errors.js';
import { toWebLink } from '../osmPlaces.js';
import { isOnEarth } from './osmFiles.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 20;
const LONGEST_TEXT = 500;

const lookUp = (lists) =>
  new Map(Object.entries(lists).flatMap(([key, words]) => words.split(',').map((word) => [word.trim(), key])));

const COLUMNS = lookUp({
  name: 'name, title, venue, venue name, business name, restaurant name, nombre, establecimiento, nome, nom, naam',
  address:
    'address, street, street address, full address, direccion, domicilio, indirizzo, adresse, strasse, morada, endereco, adres',
  houseNumber: 'house number, housenumber, street number, hausnummer, civico',
  postcode: 'postcode, postal code, zip, zip code, cp, codigo postal, cap, plz, code postal',
  city: 'city, town, ciudad, localidad, poblacion, municipio, citta, comune, ort, stadt, ville, cidade, plaats',
  lat: 'lat, latitude, latitud, latitudine, breitengrad',
  lng: 'lng, lon, long, longitude, longitud, longitudine, langengrad',
  phone: 'phone, telephone, phone number, tel, telefono, telefon, telefone',
  website: 'website, web, url, link, sito, webseite, site',
  category: 'type, category, kind, tipo, categoria, kategorie, categorie',
  level: 'level, gf level, gflevel, gluten level, diet gluten free, nivel, livello, niveau',
  status: 'status, estado, stato, statut',
  closed: 'closed, cerrado, chiuso, geschlossen, ferme',
  note: 'note, notes, gf note, gfnote, notas, observaciones',
  hours: 'opening hours, openinghours, hours',
});

const LEVELS = lookUp({
  dedicated: 'dedicated, only',
  gf_menu: 'gf menu, menu',
  options: 'options, yes, limited',
  no: 'no, none',
});

const CLOSED = /\b(closed|cerrad[oa]|chius[oa]|geschlossen|fermee?|fechad[oa]|inactive|baja)\b/;
const YES = /^(yes|y|true|1|x|si|ja|oui|sim)$/;

const CATEGORIES = [
  ['bakery', /\b(bakery|panaderia|pasteleria|obrador|panificio|pasticceria|backerei|boulangerie|padaria)/],
  ['supermarket', /\b(grocery|supermarket|shop|store|tienda|supermercado|negozio|laden|epicerie)/],
  ['cafe', /\b(cafe|caffe|coffee)/],
  ['hotel', /\b(hotel|hostel|lodging|alojamiento|albergo)/],
];
const TYPES = { supermarket: 'grocery', hotel: 'lodging' };

/** `dedicated`, `gf_menu`, `options`, `no`, or undefined for any other text. */
const levelNamed = (text) => LEVELS.get(foldText(text));

// "Latitude (WGS84)" and "postalCode" are known headings too.
const columnNamed = (heading) =>
  COLUMNS.get(foldText(heading.replace(/\(.*\)|\[.*\]/, ''))) ??
  COLUMNS.get(foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2')));

function isHeadingRow(cells) {
  const columns = cells.map(columnNamed);
  return columns.includes('name') && ['address', 'lat', 'city'].some((column) => columns.includes(column));
}

/** `{ column: text }` from headings and their cells. Of two columns that mean the same, the first with any text wins. */
function recordOf(headings, cells) {
  const record = {};
  for (const [i, heading] of headings.entries()) {
    const text = cells[i]
      ?.normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text) record[heading] ??= clip(text, LONGEST_TEXT);
  }
  return record;
}

export const recordOfProperties = (properties) =>
  recordOf(Object.keys(properties).map(columnNamed), Object.values(properties));

/** The rows under the headings, each `{ label, record, problem? }`. Titles above the headings are passed over. */
export function readCsv(text) {
  const lines = text.replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) => Papa.parse(lines, { delimiter, newline: '\n', preview });
  const delimiter = DELIMITERS.find((one) => parse(one, MOST_TITLE_ROWS).data.some(isHeadingRow));
  if (!delimiter)
    throw new OperatorError(
      'The file has no row of headings. A CSV needs the columns "name" and either "address" or "lat" and "lng".',
    );
  const { data, errors } = parse(delimiter);
  if (errors.length > 0) throw new OperatorError(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);

  const first = data.findIndex(isHeadingRow);
  const headings = data[first].map(columnNamed);
  const isBlank = (cells) => cells.every((cell) => !cell.trim());
  return data.flatMap((cells, i) => {
    if (i <= first || isBlank(cells) || isHeadingRow(cells)) return [];
    const isTooLong = !isBlank(cells.slice(headings.length));
    const problem = isTooLong ? `it has more cells than headings (quote text that holds "${delimiter}")` : undefined;
    return [{ label: `Row ${i + 1}`, record: recordOf(headings, cells), problem }];
  });
}

/** No coordinate reaches a thousand, so a comma in one is always a decimal comma. */
function degreesOf(text = '') {
  const number = text.replace('−', '-').replace(',', '.').replace(/\s*°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(number) ? Number(number) : NaN;
}

/** A row as `{ fields, point?, city?, isListed }`, or `{ problem }`. `level` is for rows that name none. */
export function readRecord(record, level) {
  const { name, address, houseNumber, postcode, city, lat, lng } = record;
  if (!name) return { problem: 'it has no name' };
  const gfLevel = record.level ? levelNamed(record.level) : level;
  if (!gfLevel)
    return {
      problem: record.level
        ? `its level "${record.level}" is not dedicated, gf_menu, options or no`
        : 'it has no level (give --level)',
    };
  const point = lat || lng ? { lat: degreesOf(lat), lng: degreesOf(lng) } : undefined;
  if (point && !isOnEarth(point))
    return { problem: `"${lat ?? ''}" and "${lng ?? ''}" are not a latitude and a longitude in decimal degrees` };

  const isClosed = CLOSED.test(foldText(record.status ?? '')) || YES.test(foldText(record.closed ?? ''));
  const [category = 'restaurant'] = CATEGORIES.find(([, words]) => words.test(foldText(record.category ?? ''))) ?? [];
  const joined = (parts, separator) => parts.filter(Boolean).join(separator);
  const street = joined([address?.replace(/[\s,.]+$/, ''), houseNumber], ' ');
  const fields = {
    name: clip(name, LIMITS.stopTitle),
    address: clip(joined([street, joined([postcode, city], ' ')], ', '), LIMITS.address),
    type: TYPES[category] ?? 'restaurant',
    category,
    gfLevel,
    gfNote: record.note ?? '',
    phone: record.phone ?? null,
    website: toWebLink(record.website),
    openingHours: record.hours ?? null,
  };
  return { fields, point, street, city, isListed: gfLevel !== 'no' && !isClosed };
}
