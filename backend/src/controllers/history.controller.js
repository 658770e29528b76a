import { z } from 'zod';
import { readCursor, toPage } from '../http/paging.js';
import { changeKey, listChanges } from '../models/changes.js';
import { deleteCollision } from '../models/collisions.js';

const cursorKey = z.tuple([z.int32(), z.string(), z.string()]);

export async function list({ db, trip, query: { cursor, limit } }) {
  const changes = await listChanges(db, trip.id, { after: readCursor(cursor, cursorKey), limit: limit + 1 });
  return toPage(changes, limit, changeKey);
}

export async function dismissCollision({ db, trip, user, params }) {
  await deleteCollision(db, { id: params.collisionId, tripId: trip.id, userId: user.id });
}
