import { z } from 'zod';
import { PUBLISH_LIMITS } from '../../../domain/community/publishing.js';
import { phrase } from '../../../domain/messages.js';
import { limitReached } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { countSavedTrips, deleteSavedTrip, insertSavedTrip, listSavedTrips } from '../models/savedTrips.js';
import { presentCards, requirePublication } from '../views/community.view.js';

const savedAtAndId = z.tuple([z.string(), z.string()]);

/** A trip that is unpublished or hidden keeps its place, since it may come back, but nothing of it is shown. */
export async function list({ db, user, query }) {
  const after = readCursor(query.cursor, savedAtAndId);
  const rows = await listSavedTrips(db, user.id, { after, limit: query.limit + 1 });
  const { items, next } = toPage(rows, query.limit, ({ savedAt, id }) => [savedAt, id]);
  const shownIds = items.filter(({ hidden }) => !hidden).map(({ id }) => id);
  const cards = new Map((await presentCards(db, shownIds)).map((card) => [card.id, card]));
  return { items: items.map(({ id, savedAt }) => ({ id, savedAt, trip: cards.get(id) ?? null })), next };
}

export async function save(context) {
  const { db, user, at } = context;
  const { id } = await requirePublication(context);
  const isNew = await insertSavedTrip(db, { userId: user.id, publicationId: id, createdAt: at });
  if (isNew && (await countSavedTrips(db, user.id)) > PUBLISH_LIMITS.savedTrips)
    throw limitReached(phrase('mostSavedTrips', { max: PUBLISH_LIMITS.savedTrips }));
}

export async function remove({ db, user, params }) {
  await deleteSavedTrip(db, user.id, params.id);
}
