// Reads a region's search file. An entry's id is its place along a Hilbert curve, so the matches nearest to a
// point are found by reading outward from that point's id, however many matches there are.
import Database from 'better-sqlite3';
import { zxyToTileId } from 'pmtiles';
import { boxesAround, distanceM } from '../../../domain/geo/points.js';
import { rowReader } from '../db/sqliteRows.js';

export const WORD_TABLES = ['names', 'addresses', 'namesAtAddresses'];
export const INDEXED_PREFIX_LENGTHS = [1, 2, 3];

const CURVE_ZOOM = 21;
const ROWS_PER_DEGREE = 500;
const MATCHES_EACH_WAY = 24;
const NAMESAKES = 12;
// A longer prefix is merged in memory, so one with more entries than this is narrowed to its commonest words.
const MAX_PREFIX_ENTRIES = 5000;
const WORDS_PER_PREFIX = 16;

const cellOf = (share) => Math.min(2 ** CURVE_ZOOM - 1, Math.floor(share * 2 ** CURVE_ZOOM));

export const curvePosition = ({ lat, lng }) =>
  zxyToTileId(CURVE_ZOOM, cellOf((lng + 180) / 360), cellOf((lat + 90) / 180));

export const rowOf = (lat) => Math.floor(lat * ROWS_PER_DEGREE);

const quoted = (word) => `"${word}"`;

export function openRegionIndex(path) {
  const file = new Database(path, { readonly: true, fileMustExist: true });
  file.pragma('cache_size = -8000');
  const reader = (sql) => rowReader(file.prepare(sql));
  const outward = (table, comparison, order) => `select * from (select rowid from ${table}
    where ${table} match :match and rowid ${comparison} :position order by rowid ${order} limit ${MATCHES_EACH_WAY})`;
  const matchingIn = (table) =>
    reader(
      `select * from entries where id in (${outward(table, '>=', 'asc')} union all ${outward(table, '<', 'desc')})`,
    );
  const byTable = Object.fromEntries(WORD_TABLES.map((table) => [table, matchingIn(table)]));
  const knownWords = file.prepare('select word from json_each(?) cross join words on word = value').pluck();
  const completions = reader(`select word, sum(uses) over () as total from words
    where word >= :prefix and word < :prefix || char(1114111) order by uses desc limit ${WORDS_PER_PREFIX}`);
  const byWholeName = reader(`select * from entries where id in (
    select entries.id from json_each(:names) cross join entries on wholeName = value
    order by abs(entries.id - :position) limit ${NAMESAKES})`);
  const inBox = reader(`select entries.* from json_each(:rows) cross join entries
    on latRow = value and lng between :west and :east`);

  function completionsOf(prefix) {
    if (prefix.length <= INDEXED_PREFIX_LENGTHS.at(-1)) return [`${quoted(prefix)}*`];
    const rows = completions({ prefix });
    const isWorthMerging = rows.length === WORDS_PER_PREFIX && rows[0].total <= MAX_PREFIX_ENTRIES;
    return isWorthMerging ? [`${quoted(prefix)}*`] : rows.map(({ word }) => quoted(word));
  }

  // One search asks for the same term in several combinations.
  const choicesByTerm = new WeakMap();
  function choicesFor(term) {
    if (!choicesByTerm.has(term)) {
      const words = knownWords.all(JSON.stringify([...term.words, ...term.typos])).map(quoted);
      const choices = new Set([...words, ...(term.prefix ? completionsOf(term.prefix) : [])]);
      choicesByTerm.set(term, [...choices].join(' OR '));
    }
    return choicesByTerm.get(term);
  }

  // Bound as a float, a limit on rowid would be ignored by the full-text index.
  const positionOf = (near) => BigInt(near ? curvePosition(near) : 0);

  return {
    /** Entries near a point that have, for every term, one of its `words` or `typos`, or a word that starts with its `prefix`. */
    matching(table, terms, near) {
      const choices = terms.map(choicesFor);
      if (choices.includes('')) return [];
      return byTable[table]({ match: `(${choices.join(') AND (')})`, position: positionOf(near) });
    },
    named: (wholeNames, near) => byWholeName({ names: JSON.stringify(wholeNames), position: positionOf(near) }),
    around: (point, radiusM) =>
      boxesAround(point, radiusM)
        .flatMap(({ south, north, west, east }) => {
          const rows = Array.from({ length: rowOf(north) - rowOf(south) + 1 }, (_, i) => rowOf(south) + i);
          return inBox({ rows: JSON.stringify(rows), west, east });
        })
        .map((entry) => ({ ...entry, distanceM: distanceM(point, entry) }))
        .filter((entry) => entry.distanceM <= radiusM),
    close: () => file.close(),
  };
}
