import { deleteMatching, insertUnlessTaken } from './queries.js';

export const insertInterest = (db, interest) => insertUnlessTaken(db, 'eventInterests', interest);

export const deleteInterest = (db, userId, eventId) => deleteMatching(db, 'eventInterests', { userId, eventId });

/** The events that have not ended, whether or not they are still on, soonest first. */
export const listInterests = (db, userId, at) =>
  db
    .selectFrom('eventInterests')
    .innerJoin('events', 'events.id', 'eventId')
    .selectAll('events')
    .select('eventInterests.createdAt as interestedAt')
    .where('userId', '=', userId)
    .where('endsAt', '>=', at)
    .orderBy('startsAt')
    .orderBy('events.id')
    .execute();
