import { pageByOffset } from '../http/paging.js';
import { recordChange } from '../models/changes.js';
import { deleteHeart, insertHeart, listHeartsOf } from '../models/hearts.js';
import { listIdeas, listStops } from '../models/stops.js';
import { addIdeas } from '../services/trips/ideaWriting.js';
import { loadIdeaViews, loadStopView } from '../views/trips.view.js';

export const list = async ({ db, trip, query }) =>
  pageByOffset(query, async () => loadIdeaViews(db, trip, await listIdeas(db, trip.id)));

export async function create(context) {
  const [idea] = await addIdeas(context, [context.body]);
  return loadStopView(context.db, context.trip, idea);
}

export async function createMany(context) {
  const { db, trip, body } = context;
  const wanted = body.ideas.map((idea) => ({ updatedAt: body.updatedAt, ...idea }));
  const records = await addIdeas(context, wanted, await listStops(db, trip.id));
  const ideas = [...new Set(records)].filter((record) => !record.dayId && !record.deletedAt);
  const doubles = wanted.flatMap(({ id }, i) => (id && id !== records[i].id ? [[id, records[i].id]] : []));
  return { items: await loadIdeaViews(db, trip, ideas), next: null, sameAs: Object.fromEntries(doubles) };
}

const switchingHeart = (write) => async (context) => {
  const { db, trip, user } = context;
  const { id } = context.params;
  await write(db, { stopId: id, userId: user.id, tripId: trip.id });
  await recordChange(context, 'hearts_changed', id);
  return { id, hearts: await listHeartsOf(db, id) };
};

export const heart = switchingHeart(insertHeart);

export const unheart = switchingHeart(deleteHeart);
