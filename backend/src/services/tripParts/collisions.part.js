import { listCollisions } from '../../models/collisions.js';

/** Texts that collided, each for the `userId` who has yet to look. Every member can read them in the history too. */
export default async (db, trip) => ({ collisions: await listCollisions(db, { tripId: trip.id }) });
