// Reads an association's list: a table whose columns are known by their headings.
import { LIMITS } from '../../../../../domain/limits.js';
import { clip, foldText } from '../../../../../domain/text.js';
import { OperatorError } from '../../../http/errors.js';
import {
  addressOfRecord,
  categoryNamed,
  columnNamer,
  degreesOf,
  isBlank,
  lookUp,
  splitCsv,
  typeOfCategory,
} from '../../tables.js';
import { toWebLink } from '../osmPlaces.js';
import { isOnEarth } from './osmFiles.js';

const LONGEST_TEXT = 500;

const columnNamed = columnNamer({
  phone: 'phone, telephone, phone number, tel, telefono, telefon, telefone',
  level: 'level, gf level, gflevel, gluten level, diet gluten free, nivel, livello, niveau',
  status: 'status, estado, stato, statut',
  closed: 'closed, cerrado, chiuso, geschlossen, ferme',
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

/** `dedicated`, `gf_menu`, `options`, `no`, or undefined for any other text. */
const levelNamed = (text) => LEVELS.get(foldText(text));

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
  const table = splitCsv(text, isHeadingRow);
  if (!table)
    throw new OperatorError(
      'The file has no row of headings. A CSV needs the columns "name" and either "address" or "lat" and "lng".',
    );
  const { rows, delimiter, openQuoteRow } = table;
  if (openQuoteRow) throw new OperatorError(`Row ${openQuoteRow} has a quotation mark that is not closed.`);

  const first = rows.findIndex(isHeadingRow);
  const headings = rows[first].map(columnNamed);
  return rows.flatMap((cells, i) => {
    if (i <= first || isBlank(cells) || isHeadingRow(cells)) return [];
    const isTooLong = !isBlank(cells.slice(headings.length));
    const problem = isTooLong ? `it has more cells than headings (quote text that holds "${delimiter}")` : undefined;
    return [{ label: `Row ${i + 1}`, record: recordOf(headings, cells), problem }];
  });
}

/** A row as `{ fields, point?, city?, isListed }`, or `{ problem }`. `level` is for rows that name none. */
export function readRecord(record, level) {
  const { name, city, lat, lng } = record;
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
  const category = categoryNamed(record.category) ?? 'restaurant';
  const { street, address } = addressOfRecord(record);
  const fields = {
    name: clip(name, LIMITS.stopTitle),
    address: clip(address, LIMITS.address),
    type: typeOfCategory(category),
    category,
    gfLevel,
    gfNote: record.note ?? '',
    phone: record.phone ?? null,
    website: toWebLink(record.website),
    openingHours: record.hours ?? null,
  };
  return { fields, point, street, city, isListed: gfLevel !== 'no' && !isClosed };
}
