import { sql } from '../db/kysely.js';
import { notMutedBy } from './mutes.js';
import { countRows, deleteMatching, hasRows, insertUnlessTaken } from './queries.js';

const savedBy = (db, userId) => db.selectFrom('savedTrips').where('savedTrips.userId', '=', userId);

export const insertSavedTrip = (db, saved) => insertUnlessTaken(db, 'savedTrips', saved);

export const deleteSavedTrip = (db, userId, publicationId) =>
  deleteMatching(db, 'savedTrips', { userId, publicationId });

export const isTripSaved = (db, userId, publicationId) =>
  hasRows(savedBy(db, userId).where('publicationId', '=', publicationId));

export const countSavedTrips = (db, userId) => countRows(savedBy(db, userId));

/**
 * `{ id, savedAt, hidden }`, last saved first, without the trips of authors whom the user has muted.
 * `after` is `[savedAt, id]`.
 */
export const listSavedTrips = (db, userId, { after, limit }) =>
  savedBy(db, userId)
    .innerJoin('publications', 'publications.id', 'publicationId')
    .innerJoin('trips', 'trips.id', 'publications.tripId')
    .select(['publications.id', 'savedTrips.createdAt as savedAt', 'trips.hidden'])
    .where(notMutedBy(userId, 'publications.ownerId'))
    .$if(Boolean(after), (query) =>
      query.where(sql`("savedTrips"."createdAt", "publicationId") < (${after[0]}, ${after[1]})`),
    )
    .orderBy('savedTrips.createdAt', 'desc')
    .orderBy('publicationId', 'desc')
    .limit(limit)
    .execute();
