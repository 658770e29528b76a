import { inChunks } from '../db/columns.js';
import { prepared } from '../db/prepared.js';
import { bandOf } from './nearby.js';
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

const selectPlacesOfTrip = prepared((db, $) =>
  db
    .selectFrom('places')
    .selectAll()
    .where(
      'id',
      'in',
      db.selectFrom('stops').select('placeId').where('tripId', '=', $.tripId).where('deletedAt', 'is', null),
    ),
);

export const listPlacesOfTrip = (db, tripId) => selectPlacesOfTrip(db, { tripId });
