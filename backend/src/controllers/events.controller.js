import { randomUUID } from 'node:crypto';
import {
  EVENT_LIMITS,
  eventDates,
  isLikelyDuplicate,
  SAME_AREA_M,
  timingProblem,
} from '../../../domain/events/events.js';
import { distanceM } from '../../../domain/geo/points.js';
import { isOpenTo } from '../../../domain/community/reports.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { ApiError, forbidden, idTaken, invalidField, limitReached, notFound, unavailable } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { countEventsBy, findEvent, listUpcomingEvents, lockEvent } from '../models/events.js';
import { presentEvent } from '../views/events.view.js';
import { areaOfCity } from '../services/events/locality.js';
import { addEvent, changeEvent, placeAndTime } from '../services/events/writing.js';
import { findCity } from '../services/search/gazetteer.js';
import { requireUsablePlace } from '../services/places/access.js';

const MAX_COMPARED = 200;
const MAX_DUPLICATES = 3;

function areaOf({ cityId, near, radiusKm }) {
  if (!cityId) return near && { ...near, radiusM: radiusKm * 1000 };
  const city = findCity(cityId);
  if (!city) throw notFound('city');
  return areaOfCity(city);
}

export async function list(context) {
  const { db, user, query, at } = context;
  const { from, to, limit, cursor } = query;
  const area = areaOf(query);
  const after = readCursor(cursor, instantAndId);
  const found = await listUpcomingEvents(db, { userId: user.id, at, area, from, to, after, limit: limit + 1 });
  const { items, next } = toPage(found, limit, (event) => [event.startsAt, event.id]);
  const present = (event) => ({ ...presentEvent(event, context), distanceM: area && distanceM(area, event) });
  return { items: items.map(present), next };
}

function requireVisible(event, user) {
  if (!event) throw notFound('event');
  if (!isOpenTo(user, event)) throw unavailable('event', event);
  return event;
}

export const show = async (context) =>
  presentEvent(requireVisible(await findEvent(context.db, context.params.id), context.user), context);

function checkedPlaceAndTime(fields, nowMs) {
  const placed = placeAndTime(fields);
  const problem = timingProblem(placed, nowMs);
  if (problem) throw invalidField('endsAt', problem);
  return placed;
}

/** An event may be held at a private pin, but does not point to it. */
async function publicPlaceId(context, placeId) {
  if (!placeId) return placeId;
  const place = await requireUsablePlace(context, placeId);
  return place.source === 'user' ? null : place.id;
}

export async function create(context) {
  const { db, user, body, now, at } = context;
  const { id = randomUUID() } = body;
  if ((await countEventsBy(db, user.id)) >= EVENT_LIMITS.perAccount)
    throw limitReached(`An account can post at most ${EVENT_LIMITS.perAccount.toLocaleString('en')} events.`);
  const fields = { ...body, ...checkedPlaceAndTime(body, now), placeId: await publicPlaceId(context, body.placeId) };
  const event =
    (await addEvent(db, { ...fields, id, source: 'community', createdBy: user.id }, at)) ?? (await findEvent(db, id));
  if (event.createdBy !== user.id) throw idTaken();
  return presentEvent(event, context);
}

export async function duplicates(context) {
  const { db, user, body, now, at } = context;
  const draft = { title: body.title, ...checkedPlaceAndTime(body, now) };
  const { startDate: from, endDate: to } = eventDates(draft);
  const area = { lat: draft.lat, lng: draft.lng, radiusM: SAME_AREA_M };
  const nearby = await listUpcomingEvents(db, { userId: user.id, at, area, from, to, limit: MAX_COMPARED });
  const likely = nearby.filter((event) => event.id !== body.id && isLikelyDuplicate(draft, event));
  return { items: likely.slice(0, MAX_DUPLICATES).map((event) => presentEvent(event, context)), next: null };
}

async function lockOwnEvent({ db, user, params }) {
  const event = requireVisible(await lockEvent(db, params.id), user);
  if (event.createdBy !== user.id) throw forbidden('Only the person who posted an event can change it.');
  return event;
}

export async function update(context) {
  const { db, body, now, at } = context;
  const event = await lockOwnEvent(context);
  if (event.removed) throw unavailable('event', event);
  if (event.cancelledAt) throw new ApiError(409, 'event_cancelled', 'This event is cancelled. Post a new one instead.');
  const placed = checkedPlaceAndTime({ ...event, ...body }, now);
  const changes = { ...body, ...placed, placeId: await publicPlaceId(context, body.placeId) };
  return presentEvent(await changeEvent(db, event, changes, at), context);
}

export async function cancel(context) {
  const { db, at } = context;
  const event = await lockOwnEvent(context);
  return presentEvent(event.cancelledAt ? event : await changeEvent(db, event, { cancelledAt: at }, at), context);
}
