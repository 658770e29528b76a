// The text index of public places: one row for each word of a name or a kind of food.
import { inChunks, isAmong, isOneOf, pastPrefix } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { preparedByShape } from '../db/prepared.js';
import { searchWordsOf } from '../../../domain/places/words.js';
import { notMutedBy } from './mutes.js';
import { IS_PUBLIC } from './placeSearch.js';

const MOST_PLACES = 24;
const NEAR_DEGREES = 0.5;
// A word as common as "cafe" is read only this far, beyond the area around the trip.
const FAR_ROWS = 150;

export async function indexPlaces(db, places) {
  const rows = places
    .filter(({ source }) => source !== 'user')
    .flatMap((place) =>
      searchWordsOf(place).map((word) => ({ word, placeId: place.id, lat: place.lat, lng: place.lng })),
    );
  for (const chunk of inChunks(rows)) await db.insertInto('placeWords').values(chunk).execute();
}

export async function reindexPlace(db, place) {
  await db.deleteFrom('placeWords').where('placeId', '=', place.id).execute();
  await indexPlaces(db, [place]);
}

function hitsOf(db, $, { hasPrefix, hasTypos }, term) {
  const rows = (condition) =>
    sql`select ${sql.lit(term)} as term, "placeId", lat, lng from "placeWords" where ${condition}`;
  const nearAndSomeFar = (condition) => [
    sql`${rows(condition)} and lat between ${$.south} and ${$.north}`,
    sql`select * from (${rows(condition)} order by word limit ${sql.lit(FAR_ROWS)}) as far`,
  ];
  return [
    ...nearAndSomeFar(isOneOf(db, 'word', $[`words${term}`])),
    ...(hasPrefix ? nearAndSomeFar(sql`word > ${$[`prefix${term}`]} and word < ${$[`pastPrefix${term}`]}`) : []),
    ...(hasTypos ? [rows(isOneOf(db, 'word', $[`typos${term}`]))] : []),
  ];
}

const selectByWords = preparedByShape((db, $, terms) => {
  const hits = terms.flatMap((term, i) => hitsOf(db, $, term, i));
  const best = sql`(
    select "placeId" from (${sql.join(hits, sql` union all `)}) as hits group by "placeId"
    order by count(distinct term) desc, min(abs(lat - ${$.lat}) + abs(lng - ${$.lng}) * ${$.lngScale})
    limit ${sql.lit(MOST_PLACES)})`;
  return db
    .selectFrom('places')
    .selectAll()
    .where(isAmong(db, 'id', best))
    .where(IS_PUBLIC)
    .where(notMutedBy($.userId, 'places.createdBy'));
});

/** Visible places that have the most of `terms`, nearest first. A term is `{ words, typos?, prefix? }`. */
export function findPlacesByWords(db, { terms, near, userId = null }) {
  const { lat, lng } = near ?? { lat: 0, lng: 0 };
  const [south, north, lngScale] = [lat - NEAR_DEGREES, lat + NEAR_DEGREES, Math.cos((lat * Math.PI) / 180)];
  const values = { lat, lng, south, north, lngScale, userId };
  for (const [i, { words, typos, prefix }] of terms.entries()) {
    values[`words${i}`] = JSON.stringify(words);
    values[`typos${i}`] = JSON.stringify(typos);
    values[`prefix${i}`] = prefix;
    values[`pastPrefix${i}`] = prefix && pastPrefix(prefix);
  }
  const shape = terms.map(({ prefix, typos }) => ({ hasPrefix: Boolean(prefix), hasTypos: typos?.length > 0 }));
  return selectByWords(db, shape, values);
}
