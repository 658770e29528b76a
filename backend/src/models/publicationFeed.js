// The feed's index: one entry, in the `listings` table, for each publication that has a stop.
import { isAmong } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { ALL_DEDICATED_TAG, spaced } from './publicationMeals.js';
import { closenessTo, onSphere, recountSpot, runsOutward, spotOf } from './publicationSpots.js';
import { passing, saveWords, shortlistFor } from './publicationWords.js';
import { notMutedBy } from './mutes.js';
import { upsert, valuesOf } from './queries.js';

const RANK_COLUMNS = { copied: 'copyCount', meals: 'mealScore' };

/** An entry's `cityId` is its destination. Its other cities are indexed as words that no search can contain. */
export const passesThroughWord = (cityId) => `@${cityId}`;

export const toFeedRow = ({ position, tags, words, ...fields }) => ({
  ...fields,
  ...spotOf(position),
  tags: spaced(tags),
  words: spaced(words),
});

/** An update keeps the entry's `publishedMs`, so that updating does not push a trip back to the top. */
export async function saveFeedEntry(db, entry) {
  const { id, publishedMs, ...changing } = toFeedRow(entry);
  await upsert(db, 'listings', { id, publishedMs, ...changing }, ['id'], changing).execute();
  await recountSpot(db, changing);
  await saveWords(db, { id, ...changing }, entry.words);
}

export const deleteFeedEntry = (db, id) => db.deleteFrom('listings').where('id', '=', id).execute();

/** One page of the trips that are published now, in id order. */
export async function listPublishedTripIds(db, { after, limit }) {
  const published = db.selectFrom('publications').select('tripId').where('snapshot', 'is not', null);
  return valuesOf('tripId', published.where('tripId', '>', after).orderBy('tripId').limit(limit));
}

/** Every index of the table, and that of their words, answers these without reading a row. */
const filtersOf = ({ tag, dedicated, minDays, maxDays }) =>
  [
    minDays && ['dayCount', '>=', minDays],
    maxDays && ['dayCount', '<=', maxDays],
    tag && ['tags', 'like', `% ${tag} %`],
    // A database uses the indexes of dedicated trips only if their condition is written out, not sent as a parameter.
    dedicated && ['tags', 'like', sql.lit(`% ${ALL_DEDICATED_TAG} %`)],
  ].filter(Boolean);

function matching(db, search, shortlist) {
  const { words, viewerId } = search;
  let query = db
    .selectFrom('listings')
    .select(['id', 'publishedMs'])
    .where(passing(filtersOf(search)));
  if (shortlist) query = query.where(shortlist.condition);
  // Folded words hold only letters and digits, so they need no escaping.
  for (const word of words) if (!shortlist?.words.includes(word)) query = query.where('words', 'like', `% ${word}%`);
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

/** One position's trips come out of the index newest first, so a crowded city costs no more than a small one. */
async function readRun(query, spots, closeness, { after, limit }) {
  const zs = spots.map((spot) => spot.z);
  if (spots.length > 1) {
    const inRun = query.where('z', 'in', zs).where((eb) => eb.between(closeness, spots.at(-1).rank, spots[0].rank));
    return ranked(inRun, closeness, { after, limit });
  }
  const [{ x, y, z, rank }] = spots;
  const atSpot = query.where((eb) => eb.and({ z, x, y }));
  const rows = await ranked(atSpot, null, { after: after?.[0] === rank ? after : null, limit });
  return rows.map((row) => ({ ...row, rank }));
}

async function nearestFirst(db, query, { near, after, limit }) {
  const centre = onSphere(near);
  const rows = [];
  for await (const spots of runsOutward(db, centre, after?.[0] ?? 0)) {
    rows.push(...(await readRun(query, spots, closenessTo(centre), { after, limit: limit - rows.length })));
    if (rows.length === limit) break;
  }
  return rows;
}

const inFeedOrder = (a, b) => b.rank - a.rank || b.publishedMs - a.publishedMs || (a.id < b.id ? 1 : -1);

/** Trips to a city and trips through it are read apart, so that each uses its own index. All are equally near. */
async function inCity(db, query, rank, search) {
  const { cityId, limit } = search;
  const through = db.selectFrom('listingWords').select('listingId').where('word', '=', passesThroughWord(cityId));
  const rows = [
    ...(await ranked(query.where('cityId', '=', cityId), rank, search)),
    ...(await ranked(query.where(isAmong(db, 'id', through)), rank, search)),
  ];
  return rows.sort(inFeedOrder).slice(0, limit);
}

/** Up to `limit` rows of `{ id, rank, publishedMs }`. Each of `words` must start a word of the trip. */
export async function searchFeed(db, search) {
  const shortlist = await shortlistFor(db, search.words, filtersOf(search));
  const query = matching(db, search, shortlist);
  const rank = RANK_COLUMNS[search.sort] ? sql.ref(RANK_COLUMNS[search.sort]) : null;
  if (search.cityId) return inCity(db, query, rank, search);
  if (search.sort !== 'nearest') return ranked(query, rank, search);
  return shortlist ? ranked(query, closenessTo(onSphere(search.near)), search) : nearestFirst(db, query, search);
}
