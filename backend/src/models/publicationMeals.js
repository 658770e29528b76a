// The part of the feed's index that depends on today's gluten claims.
import { diningPlaceIds, mealCoverOf } from '../../../domain/community/mealCover.js';
import { inChunks, isOneOf } from '../db/columns.js';
import { enqueueJob } from './jobs.js';
import { findPlaceLevels, listCards } from './publications.js';
import { deleteMatching, valuesOf } from './queries.js';
import { reviseTrips } from './trips.js';

/** Kept among an entry's tags, which every index of the feed already holds. No author can choose it. */
export const ALL_DEDICATED_TAG = '@dedicated';

// A trip can have 400 search words to write again, and every other write waits for that.
export const RESCORED_AT_ONCE = 20;

export const spaced = (words) => ` ${words.join(' ')} `;

/** A feed entry's `mealScore` and `tags`, given today's `places` by id. */
export function mealFieldsOf(card, places) {
  const { score, isAllDedicated } = mealCoverOf(card, places);
  return { mealScore: score, tags: isAllDedicated ? [...card.tags, ALL_DEDICATED_TAG] : card.tags };
}

export const toPlaceRows = (listingId, card) => diningPlaceIds(card).map((placeId) => ({ listingId, placeId }));

export async function saveDiningPlaces(db, listingId, card) {
  await deleteMatching(db, 'listingPlaces', { listingId });
  for (const rows of inChunks(toPlaceRows(listingId, card)))
    await db.insertInto('listingPlaces').values(rows).execute();
}

async function rescore(db, ids) {
  const entries = db.selectFrom('listings').where(isOneOf(db, 'id', JSON.stringify(ids)));
  // This locks the trips, so that none is published again between reading its card and storing its score.
  await reviseTrips(db, entries.select('tripId'));
  const storedTags = new Map((await entries.select(['id', 'tags']).execute()).map(({ id, tags }) => [id, tags]));
  const rows = await listCards(db, ids);
  const places = await findPlaceLevels(
    db,
    rows.flatMap(({ card }) => diningPlaceIds(card)),
  );
  for (const { id, card } of rows) {
    const fields = mealFieldsOf(card, places);
    const tags = spaced(fields.tags);
    await db.updateTable('listings').set({ mealScore: fields.mealScore, tags }).where('id', '=', id).execute();
    if (tags !== storedTags.get(id))
      await db.updateTable('listingWords').set({ tags }).where('listingId', '=', id).execute();
  }
}

/**
 * Scores again the published trips that eat at these places, whose claims have just changed. A job goes on with those
 * that do not fit in this transaction, `after` the last one's id. The caller holds `lockVenues`.
 */
export async function rescoreTripsAt(db, placeIds, after = '') {
  if (placeIds.length === 0) return;
  const links = db.selectFrom('listingPlaces').where(isOneOf(db, 'placeId', JSON.stringify(placeIds)));
  const next = links.distinct().where('listingId', '>', after).orderBy('listingId').limit(RESCORED_AT_ONCE);
  const ids = await valuesOf('listingId', next);
  if (ids.length > 0) await rescore(db, ids);
  if (ids.length === RESCORED_AT_ONCE) await enqueueJob(db, 'rescore-meals', { placeIds, after: ids.at(-1) });
}
