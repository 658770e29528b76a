// Turns a list into rows. It runs in a worker thread, because parsing a large file takes seconds.
import { readFile } from 'node:fs/promises';
import { decodeText } from '../../../../domain/decodeText.js';
import { LIST_LIMITS } from '../../../../domain/lists.js';
import { splitCsv } from '../tables.js';
import { readLines } from './lines.js';
import { ListProblem, requireFewRows } from './rows.js';
import { readCsv, readOneColumn, readWorkbook } from './sheets.js';

// Its libraries are slow to load, and a pasted list needs none of them.
const mapFiles = () => import('./mapFiles.js');

async function readText(text, { isSpreadsheet } = {}) {
  if (/^\s*<[?!a-z]/i.test(text)) return (await mapFiles()).readXml(text);
  if (/^\s*(\{|\[\s*\{)/.test(text)) return (await mapFiles()).readJson(text);
  const rows = readCsv(text);
  if (rows) return rows;
  const table = isSpreadsheet && splitCsv(text, (cells) => cells.length > 1);
  return table ? readOneColumn(table.rows) : readLines(text.split(/\r\n?|\n/));
}

/** A KMZ or an xlsx. A zip states its entries' sizes, and the library unpacks no more than was stated. */
async function readZip(bytes) {
  const { unzipSync } = await import('fflate');
  const entries = [];
  unzipSync(bytes, { filter: (entry) => void entries.push(entry) });
  if (entries.reduce((sum, { originalSize }) => sum + originalSize, 0) > LIST_LIMITS.unpackedMb * 2 ** 20)
    throw new ListProblem('unpackedTooLarge', { max: LIST_LIMITS.unpackedMb });
  if (entries.some(({ name }) => name === 'xl/workbook.xml')) return readWorkbook(bytes);

  const isMap = ({ name }) => /\.kml$/i.test(name) && !name.startsWith('__MACOSX');
  const texts = Object.values(unzipSync(bytes, { filter: isMap })).map(decodeText);
  if (texts.length === 0) throw new ListProblem('otherZip');
  // An export of several lists has a first file that only links to the others.
  const withPlaces = texts.filter((text) => text.includes('<Placemark'));
  const { readXml } = await mapFiles();
  return (withPlaces.length > 0 ? withPlaces : texts).flatMap(readXml);
}

/** The content tells the format, since phones give files all sorts of names and types. */
async function readUpload({ path, name }) {
  const bytes = await readFile(path);
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readZip(bytes);
  const text = decodeText(bytes);
  if (text.includes('\0') || text.startsWith('%PDF')) throw new ListProblem('unreadable');
  return readText(text, { isSpreadsheet: /\.[ct]sv$/i.test(name) });
}

/** Gives `{ rows }`, or the `{ reason, values }` of a problem, since an error loses its fields between threads. */
export default async function readList({ file, text }) {
  try {
    const rows = await (file ? readUpload(file) : readText(text));
    requireFewRows(rows.length);
    if (rows.length === 0) throw new ListProblem('noPlaces');
    return { rows };
  } catch (error) {
    // Each parser has its own errors for a damaged file.
    if (!(error instanceof ListProblem)) return { reason: 'unreadable', cause: error.message };
    return { reason: error.reason, values: error.values };
  }
}
