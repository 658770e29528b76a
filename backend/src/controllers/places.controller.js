import { randomUUID } from 'node:crypto';
import { idTaken, unavailable } from '../http/errors.js';
import { pageByOffset } from '../http/offsetPaging.js';
import { findPlace } from '../models/places.js';
import { listNewestPlaces, searchPlaces } from '../models/placeSearch.js';
import { openOwnPlace, openPlace } from '../services/places/access.js';
import { addSubmission, correctPlace, withdrawPlace } from '../services/places/submissions.js';
import { suggestPlaces } from '../services/places/suggestions.js';
import { presentPlaceTo } from '../views/places.view.js';

const presentTo = (user) => (place) => presentPlaceTo(user, place);

const areaOf = ({ user, query }) => ({
  near: query.near,
  radiusM: query.radiusKm * 1000,
  types: query.type,
  userId: user.id,
});

export async function list(context) {
  const { db, query } = context;
  const find = query.near ? searchPlaces : listNewestPlaces;
  const { items, next } = await pageByOffset(query, (limit) =>
    find(db, { ...areaOf(context), gfLevels: query.gfLevel, limit }),
  );
  return { items: items.map(presentTo(context.user)), next };
}

export async function suggest(context) {
  const items = await suggestPlaces(context.db, areaOf(context), context.query.limit);
  return { items: items.map(presentTo(context.user)), next: null };
}

export const show = async (context) => presentPlaceTo(context.user, await openPlace(context, context.params.id));

export async function create({ db, user, body, at }) {
  const { id = randomUUID(), ...fields } = body;
  const place =
    (await findPlace(db, id)) ??
    (await addSubmission(db, { ...fields, id, sourceDate: at.slice(0, 10), createdBy: user.id, createdAt: at }));
  if (place.createdBy !== user.id) throw idTaken();
  return presentPlaceTo(user, place);
}

export async function update(context) {
  const { db, user, params, body, at } = context;
  const place = await openOwnPlace(context, params.id);
  // A moderator must see what was reported, so it cannot be changed while it is hidden.
  if (place.hidden) throw unavailable('place', place);
  return presentPlaceTo(user, await correctPlace(db, place, body, at));
}

export async function withdraw(context) {
  await withdrawPlace(context.db, await openOwnPlace(context, context.params.id));
}
