// What every table of places has in common, whether an association or a traveller made it.
import Papa from 'papaparse';
import { foldText } from '../../../domain/text.js';

const DELIMITERS = [',', ';', '\t', '|'];
export const MOST_TITLE_ROWS = 20;

/** From `{ key: 'word, other word' }` to a map from each word to its key. */
export const lookUp = (...groups) =>
  new Map(groups.flatMap(Object.entries).flatMap(([key, words]) => words.split(',').map((word) => [word.trim(), key])));

const COLUMNS = {
  name: 'name, title, venue, venue name, business name, restaurant name, nombre, establecimiento, nome, nom, naam',
  address:
    'address, street, street address, full address, direccion, domicilio, indirizzo, adresse, strasse, morada, endereco, adres',
  houseNumber: 'house number, housenumber, street number, hausnummer, civico',
  postcode: 'postcode, postal code, zip, zip code, cp, codigo postal, cap, plz, code postal',
  city: 'city, town, ciudad, localidad, poblacion, municipio, citta, comune, ort, stadt, ville, cidade, plaats',
  lat: 'lat, latitude, latitud, latitudine, breitengrad',
  lng: 'lng, lon, long, longitude, longitud, longitudine, langengrad',
  website: 'website, web, url, link, sito, webseite, site',
  category: 'type, category, kind, tipo, categoria, kategorie, categorie',
  note: 'note, notes, gf note, gfnote, notas, observaciones',
};

/** Gives the function that says which column a heading names, of the common ones and `ownColumns`. */
export function columnNamer(ownColumns) {
  const columns = lookUp(COLUMNS, ownColumns);
  // "Latitude (WGS84)" and "postalCode" are known headings too.
  return (heading) =>
    columns.get(foldText(heading.replace(/\(.*\)|\[.*\]/, ''))) ??
    columns.get(foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2')));
}

export const isBlank = (cells) => cells.every((cell) => !cell.trim());

/**
 * A CSV's `rows` of cells, split at the `delimiter` that gives it a row of headings, or nothing if none does.
 * `openQuoteRow` is the number of a row whose quotation mark is not closed.
 */
export function splitCsv(text, isHeadingRow) {
  const lines = text.replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) => Papa.parse(lines, { delimiter, newline: '\n', preview });
  const delimiter = DELIMITERS.find((one) => parse(one, MOST_TITLE_ROWS).data.some(isHeadingRow));
  if (!delimiter) return undefined;
  const { data, errors } = parse(delimiter);
  return { rows: data, delimiter, openQuoteRow: errors[0] && errors[0].row + 1 };
}

/** No coordinate reaches a thousand, so a comma in one is always a decimal comma. */
export function degreesOf(text = '') {
  const number = text.replace('−', '-').replace(',', '.').replace(/\s*°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(number) ? Number(number) : NaN;
}

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** A row's `street` with its house number, and its whole `address`. */
export function addressOfRecord({ address, houseNumber, postcode, city }) {
  const street = joined([address?.replace(/[\s,.]+$/, ''), houseNumber], ' ');
  return { street, address: joined([street, joined([postcode, city], ' ')], ', ') };
}

const CATEGORIES = [
  ['bakery', /\b(bakery|panaderia|pasteleria|obrador|panificio|pasticceria|backerei|boulangerie|padaria)/],
  ['supermarket', /\b(grocery|supermarket|shop|store|tienda|supermercado|negozio|laden|epicerie)/],
  ['cafe', /\b(cafe|caffe|coffee)/],
  ['hotel', /\b(hotel|hostel|lodging|alojamiento|albergo)/],
];

/** The category of venue that a cell names, if any. */
export const categoryNamed = (text = '') => CATEGORIES.find(([, words]) => words.test(foldText(text)))?.[0];

export const typeOfCategory = (category) => ({ supermarket: 'grocery', hotel: 'lodging' })[category] ?? 'restaurant';
