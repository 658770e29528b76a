import { prepared, preparedOne } from '../db/prepared.js';
import { insertUnlessTaken, updateById } from './queries.js';

export const insertMember = (db, member) =>
  db.insertInto('tripMembers').values(member).returningAll().executeTakeFirstOrThrow();

const withNames = (db) =>
  db
    .selectFrom('tripMembers')
    .leftJoin('users', 'users.id', 'tripMembers.userId')
    .selectAll('tripMembers')
    .select('users.displayName');

const selectMembers = prepared((db, $) =>
  withNames(db)
    .where('tripId', '=', $.tripId)
    .where('state', '!=', 'removed')
    .orderBy('invitedAt')
    .orderBy('tripMembers.id'),
);

/** Active and pending members, in the order they were invited. */
export const listMembers = (db, tripId) => selectMembers(db, { tripId });

export const findMember = (db, id) => withNames(db).where('tripMembers.id', '=', id).executeTakeFirst();

export const updateMember = (db, id, changes) => updateById(db, 'tripMembers', id, changes).execute();

export const updateOwnerSeat = (db, tripId, changes) =>
  db.updateTable('tripMembers').set(changes).where('tripId', '=', tripId).where('role', '=', 'owner').execute();

const activeSeat = (query, tripId, userId) =>
  query.where('tripId', '=', tripId).where('userId', '=', userId).where('state', '=', 'active');

export const findSeenRevision = async (db, tripId, userId) =>
  (await activeSeat(db.selectFrom('tripMembers').select('seenRevision'), tripId, userId).executeTakeFirst())
    ?.seenRevision;

/** It never goes back, since another device may have seen more. */
export const raiseSeenRevision = (db, tripId, userId, seenRevision) =>
  activeSeat(db.updateTable('tripMembers').set({ seenRevision }), tripId, userId)
    .where((eb) => eb('seenRevision', 'is', null).or('seenRevision', '<', seenRevision))
    .execute();

const selectGuestSeat = preparedOne((db, $) =>
  db
    .selectFrom('tripMembers')
    .innerJoin('trips', 'trips.id', 'tripMembers.tripId')
    .leftJoin('suspensions', 'suspensions.userId', 'trips.ownerId')
    .select(['tripId', 'role', 'guestToken', 'inviteCode', 'privateNotes', 'bookings'])
    .select(['trips.revision', 'trips.updatedAt'])
    .where('guestToken', '=', $.token)
    .where('state', '=', 'pending')
    .where('suspensions.userId', 'is', null),
);

/** The seat that a guest link opens, with its trip's revision. A suspended owner cannot revoke one, so theirs are shut. */
export const findGuestSeat = (db, token) => selectGuestSeat(db, { token });

/** Undefined when the id or the code is taken. */
export const insertInvite = (db, invite) => insertUnlessTaken(db, 'tripMembers', invite);

/** The seat that a code was made for, in any state, with what its preview shows of the trip. */
export const findInvite = (db, code) =>
  db
    .selectFrom('tripMembers')
    .innerJoin('trips', 'trips.id', 'tripMembers.tripId')
    .innerJoin('users as owners', 'owners.id', 'trips.ownerId')
    .selectAll('tripMembers')
    .select([
      'trips.title',
      'trips.destinationCity',
      'trips.cityId',
      'trips.startDate',
      'trips.endDate',
      'trips.ownerId',
    ])
    .select('owners.displayName as ownerName')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
