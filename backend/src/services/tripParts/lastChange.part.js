import { findLastChange } from '../../models/changes.js';

/** Lets a phone name who made a change that leaves no row to carry a name, such as removing a stop. */
export default async (db, trip) => ({ lastChange: (await findLastChange(db, { tripId: trip.id })) ?? null });
