import { countRows, deleteMatching, insertUnlessTaken } from './queries.js';

/** Saving a place twice keeps the first record. */
export const insertSavedPlace = (db, saved) => insertUnlessTaken(db, 'savedPlaces', saved);

export const findSavedPlace = (db, userId, placeId) =>
  db
    .selectFrom('savedPlaces')
    .selectAll()
    .where('userId', '=', userId)
    .where('placeId', '=', placeId)
    .executeTakeFirst();

export const deleteSavedPlace = (db, userId, placeId) => deleteMatching(db, 'savedPlaces', { userId, placeId });

/** The places, last saved first, each with `savedId` and `savedAt`. `after` is `[savedAt, savedId]`. */
export const listSavedPlaces = (db, userId, { after, limit }) =>
  db
    .selectFrom('savedPlaces')
    .innerJoin('places', 'places.id', 'savedPlaces.placeId')
    .selectAll('places')
    .select(['savedPlaces.id as savedId', 'savedPlaces.createdAt as savedAt'])
    .where('savedPlaces.userId', '=', userId)
    .$if(Boolean(after), (query) =>
      query.where((eb) => eb(eb.refTuple('savedPlaces.createdAt', 'savedPlaces.id'), '<', eb.tuple(...after))),
    )
    .orderBy('savedPlaces.createdAt', 'desc')
    .orderBy('savedPlaces.id', 'desc')
    .limit(limit)
    .execute();

export const countSavedPlaces = (db, userId) => countRows(db.selectFrom('savedPlaces').where('userId', '=', userId));
