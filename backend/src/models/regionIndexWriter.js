import Database from 'better-sqlite3';
import { compact, tailsOf, placeWordsOf } from '../../../domain/places/words.js';
import { curvePosition, INDEXED_PREFIX_LENGTHS, rowOf, WORD_TABLES } from './regionIndex.js';

const wordTable = (table) => `create virtual table ${table} using fts5(
  words, content = '', detail = none, columnsize = 0, tokenize = 'ascii', prefix = '${INDEXED_PREFIX_LENGTHS.join(' ')}');`;

const SCHEMA = `
  create table entries (id integer primary key, kind text, name text, otherNames text, wholeName text, street text,
    town text, category text, type text, osmId text, lat real, lng real, latRow integer, details text);
  create table words (word text primary key, uses integer) without rowid;
  ${WORD_TABLES.map(wordTable).join('\n')}`;

const FINISH = `
  create index entries_wholeName on entries (wholeName);
  create index entries_position on entries (latRow, lng);
  ${WORD_TABLES.map((table) => `insert into ${table} (${table}) values ('optimize');`).join('\n')}`;

const rounded = (degrees) => Math.round(degrees * 1e7) / 1e7;

/**
 * Writes the file that regionIndex.js reads. In a region, an entry's `kind` is `poi`, `street` or `address`.
 * It may have `keywords`, which are searched and not stored, and `details`, which are stored as JSON and not searched.
 */
export function writeSearchIndex(path, entries, onProgress = () => {}) {
  const file = new Database(path);
  file.unsafeMode();
  file.exec(`pragma journal_mode = off; pragma synchronous = off; pragma cache_size = -100000; ${SCHEMA} begin`);
  const addEntry = file.prepare('insert into entries values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const adders = Object.fromEntries(
    WORD_TABLES.map((table) => [table, file.prepare(`insert into ${table} (rowid, words) values (?, ?)`)]),
  );
  const uses = new Map();
  function addWords(table, id, words) {
    adders[table].run(BigInt(id), words.join(' '));
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
  }

  const positions = Float64Array.from(entries, curvePosition);
  const order = Uint32Array.from(entries.keys()).sort((a, b) => positions[a] - positions[b]);
  let id = 0;
  order.forEach((at, done) => {
    const { kind, name, otherNames = '', street = '', town = '', category, type = 'other', osmId } = entries[at];
    const [lat, lng] = [rounded(entries[at].lat), rounded(entries[at].lng)];
    const words = placeWordsOf(name);
    id = Math.max(id + 1, positions[at]);
    const [wholeName, details] = [compact(words), JSON.stringify(entries[at].details)];
    addEntry.run(
      id,
      kind,
      name,
      otherNames,
      wholeName,
      street,
      town,
      category,
      type,
      osmId,
      lat,
      lng,
      rowOf(lat),
      details,
    );
    if (kind !== 'address') words.push(...placeWordsOf(`${otherNames} ${category ?? ''}`));
    words.push(...new Set(words.flatMap(tailsOf)), ...(entries[at].keywords ?? []));
    addWords(kind === 'address' ? 'addresses' : 'names', id, words);
    if (street) addWords('namesAtAddresses', id, [...words, ...placeWordsOf(street)]);
    if (done % 10_000 === 0) onProgress(done / entries.length);
  });

  const addWord = file.prepare('insert into words values (?, ?)');
  for (const [word, count] of uses) addWord.run(word, count);
  file.exec(`${FINISH} commit`);
  file.close();
}
