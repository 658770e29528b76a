// The text index of public places: one row for each word of a name.
import { idAmong, inChunks, isPostgres } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { wordsOf } from '../services/search/words.js';
import { notMutedBy } from './mutes.js';

const LAST_CHARACTER = '\u{10ffff}';
const NEAR_DEGREES = 0.5;
// A word as common as "cafe" is read only this far, beyond the area around the trip.
const FAR_ROWS = 150;

export async function indexPlaces(db, places) {
  const rows = places
    .filter(({ source }) => source !== 'user')
    .flatMap(({ id, name, category, lat, lng }) =>
      [...new Set(wordsOf(`${name} ${category ?? ''}`))].map((word) => ({ word, placeId: id, lat, lng })),
    );
  for (const chunk of inChunks(rows)) await db.insertInto('placeWords').values(chunk).execute();
}

export async function reindexPlace(db, place) {
  await db.deleteFrom('placeWords').where('placeId', '=', place.id).execute();
  await indexPlaces(db, [place]);
}

// One parameter for the whole list, so that the statement's text does not change with its length.
// The subquery keeps PostgreSQL's planner from weighing each of several hundred typos.
const isOneOf = (db, words) =>
  isPostgres(db)
    ? sql`word = any(array(select unnest(${words}::text[])))`
    : sql`word in (select value from json_each(${JSON.stringify(words)}))`;

/** Visible places that have the most of `terms`, nearest first. A term is `{ words, typos?, prefix? }`. */
export function findPlacesByWords(db, { terms, near, limit, userId }) {
  const { lat, lng } = near ?? { lat: 0, lng: 0 };
  const isNear = sql`lat between ${lat - NEAR_DEGREES} and ${lat + NEAR_DEGREES}`;
  const hits = terms.flatMap(({ words, typos, prefix }, term) => {
    const rows = (condition) =>
      sql`select ${sql.lit(term)} as term, "placeId", lat, lng from "placeWords" where ${condition}`;
    const nearAndSomeFar = (condition) => [
      sql`${rows(condition)} and ${isNear}`,
      sql`select * from (${rows(condition)} order by word limit ${sql.lit(FAR_ROWS)}) as far`,
    ];
    return [
      ...nearAndSomeFar(isOneOf(db, words)),
      ...(prefix ? nearAndSomeFar(sql`word > ${prefix} and word < ${prefix + LAST_CHARACTER}`) : []),
      ...(typos?.length > 0 ? [rows(isOneOf(db, typos))] : []),
    ];
  });
  const best = sql`(
    select "placeId" from (${sql.join(hits, sql` union all `)}) as hits group by "placeId"
    order by count(distinct term) desc, min(abs(lat - ${lat}) + abs(lng - ${lng}) * ${Math.cos((lat * Math.PI) / 180)})
    limit ${limit})`;
  return db
    .selectFrom('places')
    .selectAll()
    .where(idAmong(db, best))
    .where('source', '!=', 'user')
    .where('hidden', '=', false)
    .$if(Boolean(userId), (query) => query.where(notMutedBy(userId, 'places.createdBy')))
    .execute();
}
