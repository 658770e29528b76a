// The feed's index: one listing for each published trip that has a stop, and one row for each of its words.
import { sql } from 'kysely';
import { hasLocation } from '../../../domain/geo.js';
import { notMutedBy } from './mutes.js';

// Below this many matches, it is quicker to fetch a word's trips and sort them than to walk the feed looking for it.
const RARE_BELOW = 2000;
const LAST_CHARACTER = String.fromCodePoint(0x10ffff);

// Positions are points on a unit sphere, where straight distance sorts as distance over the ground does,
// with no special case for the poles or longitude 180. A trip with no position lies off it, and so sorts last.
const NOWHERE = { x: 0, y: 0, z: 4 };
const EARTH_RADIUS_KM = 6371;
const REACHES = [...[10, 60, 200, 500, 1000, 2000, 4000, 7000].map((km) => km / EARTH_RADIUS_KM), 6];

function onSphere(point) {
  if (!hasLocation(point)) return NOWHERE;
  const [lat, lng] = [point.lat, point.lng].map((degrees) => (degrees * Math.PI) / 180);
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

const spaced = (words) => ` ${words.join(' ')} `;

export const toListingRow = ({ position, tags, words, ...fields }) => ({
  ...fields,
  ...onSphere(position),
  tags: spaced(tags),
  words: spaced(words),
});

/** An update keeps the listing's `publishedMs`, so that updating does not push a trip back to the top. */
export async function saveListing(db, listing) {
  const { id, publishedMs, ...changing } = toListingRow(listing);
  await db
    .insertInto('listings')
    .values({ id, publishedMs, ...changing })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changing))
    .execute();
  await db.deleteFrom('listingWords').where('listingId', '=', id).execute();
  if (listing.words.length === 0) return;
  await db
    .insertInto('listingWords')
    .values(listing.words.map((word) => ({ listingId: id, word })))
    .execute();
}

export const deleteListing = (db, id) => db.deleteFrom('listings').where('id', '=', id).execute();

const listingsWith = (db, prefix) =>
  db
    .selectFrom('listingWords')
    .select('listingId')
    .where('word', '>=', prefix)
    .where('word', '<', prefix + LAST_CHARACTER);

/** The word with the fewest matches, if any is rare. */
async function rarestOf(db, words) {
  let rarest = { count: RARE_BELOW };
  for (const word of words) {
    const { count } = await db
      .selectFrom(listingsWith(db, word).limit(rarest.count).as('matches'))
      .select(db.fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    if (count < rarest.count) rarest = { word, count };
  }
  return rarest.word;
}

function matching(db, { words, cityId, tag, minDays, maxDays, viewerId }, rareWord) {
  let query = db.selectFrom('listings').select(['id', 'publishedMs', 'copyCount']);
  if (rareWord) query = query.where('id', 'in', listingsWith(db, rareWord));
  if (cityId) query = query.where('cityId', '=', cityId);
  if (minDays) query = query.where('dayCount', '>=', minDays);
  if (maxDays) query = query.where('dayCount', '<=', maxDays);
  if (tag) query = query.where('tags', 'like', `% ${tag} %`);
  // Folded words hold only letters and digits, so they need no escaping.
  for (const word of words) query = query.where('words', 'like', `% ${word}%`);
  query = query.where(
    'tripId',
    'not in',
    db
      .selectFrom('trips')
      .select('id')
      .where(sql`hidden`),
  );
  return viewerId ? query.where(notMutedBy(viewerId, 'listings.ownerId')) : query;
}

/** Sorts by `rank`, if given, and then newest first. `after` is the last row seen, as `[rank, publishedMs, id]`. */
function ranked(query, rank, { after, limit }) {
  const key = [...(rank ? [rank] : []), sql.ref('publishedMs'), sql.ref('id')];
  let page = query.select((rank ?? sql.lit(0)).as('rank'));
  if (after) page = page.where(sql`(${sql.join(key)}) < (${sql.join(after.slice(-key.length))})`);
  for (const part of key) page = page.orderBy(part, 'desc');
  return page.limit(limit).execute();
}

/** The circle grows until it holds a page, so that far trips are read only when near ones run out. */
async function nearestFirst(query, { near, after, limit }, reaches) {
  const { x, y, z } = onSphere(near);
  const closeness = sql`(0 - (x - ${x}) * (x - ${x}) - (y - ${y}) * (y - ${y}) - (z - ${z}) * (z - ${z}))`;
  const rows = [];
  let inner;
  for (const reach of reaches) {
    const edge = -(reach ** 2);
    if (rows.length === limit) break;
    if (after && after[0] < edge) continue;
    let ring = query.where(closeness, '>=', edge);
    if (reaches.length > 1) ring = ring.where((eb) => eb.between('z', z - reach, z + reach));
    if (inner) ring = ring.where(closeness, '<', inner);
    rows.push(...(await ranked(ring, closeness, { after, limit: limit - rows.length })));
    inner = edge;
  }
  return rows;
}

/** Up to `limit` rows of `{ id, rank, publishedMs }`. Each of `words` must start a word of the trip. */
export async function searchListings(db, search) {
  const rareWord = await rarestOf(db, search.words);
  const query = matching(db, search, rareWord);
  if (search.sort === 'copied') return ranked(query, sql.ref('copyCount'), search);
  // One city's trips all lie at its centre.
  if (search.sort === 'newest' || search.cityId) return ranked(query, null, search);
  return nearestFirst(query, search, rareWord ? REACHES.slice(-1) : REACHES);
}
