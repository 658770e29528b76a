import { randomUUID } from 'node:crypto';
import { soughtWordsOf } from '../../../domain/places/words.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { idTaken, invalidField, unavailable } from '../http/errors.js';
import { pageByOffset, readCursor, toPage } from '../http/paging.js';
import { findPlace } from '../models/places.js';
import { listNewestPlaces, searchPlaces } from '../models/placeSearch.js';
import { searchPlacesByWords } from '../models/placesByWords.js';
import { deleteSavedPlace, findSavedPlace, listSavedPlaces } from '../models/savedPlaces.js';
import { openOwnPlace, openPlace } from '../services/places/access.js';
import { firstOpenNow, withHoursNow, withHoursOn } from '../services/places/hoursNow.js';
import { addSubmission, correctPlace, savePlace, withdrawPlace } from '../services/places/submissions.js';
import { suggestPlaces } from '../services/places/suggestions.js';
import { presentPlaceTo, presentSavedPlace } from '../views/places.view.js';

const presentTo = (user) => (place) => presentPlaceTo(user, place);

const areaOf = ({ user, query }) => ({
  near: query.near,
  radiusM: query.radiusKm * 1000,
  types: query.type,
  userId: user.id,
});

// Open places are picked from this many of the nearest, which bounds the hours that one request may read.
const LOOKED_AT_FOR_OPEN = 500;

export async function list(context) {
  const { db, query } = context;
  const { near, hours, openNow } = query;
  if (!near && (query.q || hours || openNow)) throw invalidField('near', 'Give near with q, hours or openNow.');

  const words = soughtWordsOf(query.q);
  const search = words.length > 0 ? searchPlacesByWords : near ? searchPlaces : listNewestPlaces;
  const find = (limit) => search(db, { ...areaOf(context), gfLevels: query.gfLevel, words, limit });
  const findOpen = async (limit) => firstOpenNow(context, await find(LOOKED_AT_FOR_OPEN), { near, limit });
  const { items, next } = await pageByOffset(query, openNow ? findOpen : find);

  const shown = items.map(presentTo(context.user));
  return { items: hours || openNow ? await withHoursNow(context, shown, near) : shown, next };
}

export async function suggest(context) {
  const { server, user, query } = context;
  const items = (await suggestPlaces(server, areaOf(context), query.limit)).map(presentTo(user));
  return { items: query.date ? await withHoursOn(server, items, query) : items, next: null };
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

export async function listSaved({ db, user, query }) {
  const rows = await listSavedPlaces(db, user.id, {
    after: readCursor(query.cursor, instantAndId),
    limit: query.limit + 1,
  });
  const saved = rows.map(({ savedId, savedAt, ...place }) =>
    presentSavedPlace(user, { id: savedId, createdAt: savedAt }, place),
  );
  return toPage(saved, query.limit, (item) => [item.createdAt, item.id]);
}

export async function save(context) {
  const { db, user, body, at } = context;
  const place = await openPlace(context, body.placeId);
  await savePlace(db, { id: body.id, userId: user.id, placeId: place.id, createdAt: at });
  const saved = await findSavedPlace(db, user.id, place.id);
  if (!saved) throw idTaken();
  return presentSavedPlace(user, saved, place);
}

export async function unsave({ db, user, params }) {
  await deleteSavedPlace(db, user.id, params.placeId);
}
