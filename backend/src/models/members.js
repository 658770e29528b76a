import { prepared } from '../db/prepared.js';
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

/** Undefined when the id or the code is taken. */
export const insertInvite = (db, invite) => insertUnlessTaken(db, 'tripMembers', invite);

/** The seat that a code was made for, in any state, with what its preview shows of the trip. */
export const findInvite = (db, code) =>
  db
    .selectFrom('tripMembers')
    .innerJoin('trips', 'trips.id', 'tripMembers.tripId')
    .innerJoin('users as owners', 'owners.id', 'trips.ownerId')
    .selectAll('tripMembers')
    .select(['trips.title', 'trips.destinationCity', 'trips.startDate', 'trips.endDate', 'trips.ownerId'])
    .select('owners.displayName as ownerName')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
