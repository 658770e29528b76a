// The four kinds of thing that can be reported, each read and flagged in the same way.
import { stopsOfSnapshot } from '../../../domain/publishing.js';
import { findPublished } from './publications.js';
import { reviseTrips, updateTrip } from './trips.js';

/** A row that carries its own `hidden` and `reportCount`. `stopColumn` is how stops point at it. */
const flaggedRow = ({ table, title, texts, stopColumn }) => ({
  async find(db, id) {
    const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
    if (!row || row.source === 'user') return undefined;
    const { createdBy, hidden, gfLevel } = row;
    return { authorId: createdBy, hidden, title: row[title], gfLevel, texts: texts.map((column) => row[column]) };
  },
  async flag(db, { targetId }, flags) {
    await db.updateTable(table).set(flags).where('id', '=', targetId).execute();
    if (stopColumn) await reviseTrips(db, db.selectFrom('stops').select('tripId').where(stopColumn, '=', targetId));
  },
});

/** Read from the public snapshot, so a moderator sees nothing that the public could not. */
const publishedTrip = {
  async find(db, id) {
    const published = await findPublished(db, id);
    if (!published) return undefined;
    const { ownerId, tripId, hidden, snapshot } = published;
    const stopTitles = stopsOfSnapshot(snapshot).flatMap((stop) => stop.title ?? []);
    const texts = [snapshot.destinationCity, snapshot.summary, snapshot.note, stopTitles.slice(0, 12).join(' · ')];
    return { authorId: ownerId, tripId, hidden, title: snapshot.title, texts };
  },
  async flag(db, { tripId }, { hidden }) {
    if (hidden === undefined) return;
    await updateTrip(db, tripId, { hidden });
    await reviseTrips(db, [tripId]);
  },
};

const KINDS = {
  place: flaggedRow({
    table: 'places',
    title: 'name',
    texts: ['address', 'gfNote', 'phone', 'website'],
    stopColumn: 'placeId',
  }),
  event: flaggedRow({
    table: 'events',
    title: 'title',
    texts: ['venueName', 'address', 'description', 'link'],
    stopColumn: 'eventId',
  }),
  truck_stop: flaggedRow({ table: 'truckStops', title: 'truckName', texts: ['address', 'gfNote'] }),
  trip: publishedTrip,
};

/** `{ authorId, hidden, title, texts, gfLevel?, tripId? }`, or undefined when it is gone or was never public. */
export const findTarget = (db, { targetType, targetId }) => KINDS[targetType].find(db, targetId);

/** Stores `{ reportCount, hidden? }` on a case's target, and tells the trips that show it. */
export const flagTarget = (db, moderationCase, flags) =>
  KINDS[moderationCase.targetType].flag(db, moderationCase, flags);
