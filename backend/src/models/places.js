import { distanceM } from '../../../domain/geo.js';
import { inChunks } from '../db/columns.js';
import { notMutedBy } from './mutes.js';
import { bandOf, inBoxAround } from './nearby.js';
import { indexPlaces } from './placeWords.js';

export async function insertPlaces(db, places) {
  for (const chunk of inChunks(places)) {
    const rows = chunk.map((place) => ({ ...place, band: bandOf(place.lat) }));
    const inserted = await db
      .insertInto('places')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'name', 'category', 'source', 'lat', 'lng'])
      .execute();
    await indexPlaces(db, inserted);
  }
}

export const findPlace = (db, id) => db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();

export const listPlacesOfTrips = (db, tripIds) =>
  db
    .selectFrom('places')
    .selectAll()
    .where(
      'id',
      'in',
      db.selectFrom('stops').select('placeId').where('tripId', 'in', tripIds).where('deletedAt', 'is', null),
    )
    .execute();

const FIRST_RADIUS_M = 500;

/**
 * The nearest public places, each with `distanceM`. `narrow` adds conditions to the query.
 * The circle grows until it holds enough, so a dense city costs no more than a sparse one.
 */
export async function findNearestPlaces(db, { near, radiusM, limit, userId, narrow = (query) => query }) {
  for (let reachM = Math.min(FIRST_RADIUS_M, radiusM); ; reachM = Math.min(reachM * 3, radiusM)) {
    const rows = await db
      .selectFrom('places')
      .selectAll()
      .where(inBoxAround(near, reachM))
      .where('source', '!=', 'user')
      .where('hidden', '=', false)
      .$if(Boolean(userId), (query) => query.where(notMutedBy(userId, 'places.createdBy')))
      .$call(narrow)
      .execute();
    const found = rows
      .map((row) => ({ ...row, distanceM: distanceM(near, row) }))
      .filter((row) => row.distanceM <= reachM);
    if (found.length >= limit || reachM === radiusM)
      return found.sort((a, b) => a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1)).slice(0, limit);
  }
}
