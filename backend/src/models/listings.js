// The feed's index: one listing for each published trip that has a stop, and one row for each of its words.
import { sql } from 'kysely';
import { hasLocation } from '../../../domain/geo.js';
import { notMutedBy } from './mutes.js';

// Below this many matches, it is quicker to fetch a word's trips and sort them than to walk the feed looking for it.
const RARE_BELOW = 2000;
const RUN_LENGTH = 500;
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

/** The filters that every index of listings can answer without reading a row. */
function filtered(db, { tag, minDays, maxDays }) {
  let query = db.selectFrom('listings');
  if (minDays) query = query.where('dayCount', '>=', minDays);
  if (maxDays) query = query.where('dayCount', '<=', maxDays);
  return tag ? query.where('tags', 'like', `% ${tag} %`) : query;
}

function matching(db, search, rareWord) {
  const { words, cityId, viewerId } = search;
  let query = filtered(db, search).select(['id', 'publishedMs']);
  if (rareWord) query = query.where('id', 'in', listingsWith(db, rareWord));
  if (cityId) query = query.where('cityId', '=', cityId);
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

function closenessTo({ x, y, z }) {
  return sql`(0 - (x - ${x}) * (x - ${x}) - (y - ${y}) * (y - ${y}) - (z - ${z}) * (z - ${z}))`;
}

/** The positions in a ring, nearest first, in runs that are quick to sort. A crowded position is a run of its own. */
async function runsIn(ring, closeness) {
  const spots = await ring
    .select(['x', 'y', 'z', closeness.as('rank'), sql`count(*)`.as('count')])
    .groupBy(['z', 'x', 'y'])
    .orderBy('rank', 'desc')
    .execute();
  const runs = [];
  for (const spot of spots) {
    const run = runs.at(-1);
    // Equally near positions stay together, since their trips interleave by date.
    if (run && (run.count + spot.count <= RUN_LENGTH || run.farthest === spot.rank)) {
      run.spots.push(spot);
      Object.assign(run, { count: run.count + spot.count, farthest: spot.rank });
    } else runs.push({ spots: [spot], count: spot.count, nearest: spot.rank, farthest: spot.rank });
  }
  return runs;
}

/** One position's trips come out of the index newest first, so a crowded city costs no more than a small one. */
async function readRun(query, { spots, nearest, farthest }, closeness, { after, limit }) {
  const zs = spots.map((spot) => spot.z);
  if (spots.length > 1) {
    const inRun = query.where('z', 'in', zs).where((eb) => eb.between(closeness, farthest, nearest));
    return ranked(inRun, closeness, { after, limit });
  }
  const [{ x, y, z, rank }] = spots;
  const atSpot = query.where((eb) => eb.and({ z, x, y }));
  const rows = await ranked(atSpot, null, { after: after?.[0] === rank ? after : null, limit });
  return rows.map((row) => ({ ...row, rank }));
}

/** The circle grows until it holds a page, so that far trips are read only when near ones run out. */
async function nearestFirst(db, query, search) {
  const { near, after, limit } = search;
  const centre = onSphere(near);
  const closeness = closenessTo(centre);
  const rows = [];
  let unread = [closeness, '<=', after?.[0] ?? 0];
  for (const reach of REACHES) {
    const edge = -(reach ** 2);
    if (after && after[0] < edge) continue;
    const ring = filtered(db, search)
      .where((eb) => eb.between('z', centre.z - reach, centre.z + reach))
      .where(closeness, '>=', edge)
      .where(...unread);
    for (const run of await runsIn(ring, closeness)) {
      rows.push(...(await readRun(query, run, closeness, { after, limit: limit - rows.length })));
      if (rows.length === limit) return rows;
    }
    unread = [closeness, '<', edge];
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
  return rareWord ? ranked(query, closenessTo(onSphere(search.near)), search) : nearestFirst(db, query, search);
}
