import { sql } from '../db/kysely.js';
import { prepared, preparedByShape, preparedOne } from '../db/prepared.js';
import { insertUnlessTaken, updateById } from './queries.js';

const nextRevision = sql`revision + 1`;

/** Undefined when the id is taken. */
export const insertTrip = (db, trip) => insertUnlessTaken(db, 'trips', trip, 'id');

const selectTrip = preparedOne((db, $) => db.selectFrom('trips').selectAll().where('id', '=', $.id));

export const findTrip = (db, id) => selectTrip(db, { id });

export const updateTrip = (db, id, changes) => updateById(db, 'trips', id, changes).execute();

export const deleteTrip = (db, id) => db.deleteFrom('trips').where('id', '=', id).execute();

/** Locks the trip's row until the transaction ends, and tells every phone and cache that it changed. */
export const reviseTrip = prepared((db, $) =>
  db.updateTable('trips').set({ revision: nextRevision, updatedAt: $.at }).where('id', '=', $.tripId),
);

/** For a change elsewhere that shows in trips. `tripIds` is a list or a subquery. */
export const reviseTrips = (db, tripIds) =>
  db.updateTable('trips').set({ revision: nextRevision }).where('id', 'in', tripIds).execute();

export const reviseTripsOfUser = (db, userId) =>
  reviseTrips(db, db.selectFrom('tripMembers').select('tripId').where('userId', '=', userId));

/** Locks the owner's published trips and gives their ids. */
export const revisePublishedTripsOf = (db, ownerId) =>
  db
    .updateTable('trips')
    .set({ revision: nextRevision })
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'published')
    .returning('id')
    .execute();

export const reviseTripsAtPlaces = (db, placeIds) =>
  reviseTrips(db, db.selectFrom('stops').select('tripId').where('placeId', 'in', placeIds));

const activeMemberships = (db, userId) =>
  db
    .selectFrom('tripMembers')
    .innerJoin('trips', 'trips.id', 'tripMembers.tripId')
    .where('tripMembers.userId', '=', userId)
    .where('tripMembers.state', '=', sql.lit('active'));

export const findMembership = preparedOne((db, $) =>
  activeMemberships(db, $.userId)
    .select(['trips.id', 'trips.ownerId', 'trips.status', 'trips.revision', 'trips.updatedAt', 'trips.timeZone'])
    .select('tripMembers.role')
    .where('tripMembers.tripId', '=', $.tripId),
);

export const listMemberships = prepared((db, $) =>
  activeMemberships(db, $.userId).select([
    'trips.id',
    'trips.startDate',
    'trips.endDate',
    'trips.revision',
    'trips.updatedAt',
    'tripMembers.role',
  ]),
);

const selectTripId = preparedByShape((db, $, table) => db.selectFrom(table).select('tripId').where('id', '=', $.id));

export const findTripIdOf = async (db, table, id) => (await selectTripId(db, table, { id }))[0]?.tripId;
