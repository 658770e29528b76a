import { randomUUID } from 'node:crypto';
import {
  EVENT_LIMITS,
  eventDates,
  eventStatus,
  isLikelyDuplicate,
  SAME_AREA_M,
  shownStatus,
  timingProblem,
} from '../../../domain/events/events.js';
import { eventSourceText, repeatsText } from '../../../domain/events/wording.js';
import { distanceM } from '../../../domain/geo/points.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, forbidden, idTaken, invalidField, limitReached, notFound, unavailable } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { countEventsBy, findEvent, listDatesOfSeries, listUpcomingEvents, lockEvent } from '../models/events.js';
import { eventLink, presentEvent, presentOtherDates } from '../views/events.view.js';
import { readAppPage, withPreviewTags } from '../services/community/linkPreview.js';
import { requireVisibleEvent } from '../services/events/access.js';
import { areaOfCity } from '../services/events/locality.js';
import { cancelLaterDates, changeLaterDates, datesOf } from '../services/events/series.js';
import { addEvent, changeEvent, placeAndTime } from '../services/events/writing.js';
import { findCity } from '../services/search/gazetteer.js';
import { requireUsablePlace } from '../services/places/access.js';
import { languageOf, wordingFor } from '../services/wording.js';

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
  const { from, to, dates, limit, cursor } = query;
  const area = areaOf(query);
  const after = readCursor(cursor, instantAndId);
  const found = await listUpcomingEvents(db, { userId: user.id, at, area, from, to, dates, after, limit: limit + 1 });
  const { items, next } = toPage(found, limit, (event) => [event.startsAt, event.id]);
  const present = (event) => ({ ...presentEvent(event, context), distanceM: area && distanceM(area, event) });
  return { items: items.map(present), next };
}

export async function show(context) {
  const { db, user, params } = context;
  const event = requireVisibleEvent(await findEvent(db, params.id), user);
  const dates = event.seriesId ? await listDatesOfSeries(db, event.seriesId) : [];
  return { ...presentEvent(event, context), otherDates: presentOtherDates(dates, event, context) };
}

function previewOf(event, { t, timesText }, nowMs) {
  const status = shownStatus({ ...event, status: eventStatus(event, nowMs) });
  const where = [event.venueName || event.address, event.cityName].filter(Boolean).join(', ');
  const parts = [
    status !== 'scheduled' && t(`alerts.status.${status}`),
    timesText(event),
    repeatsText(event, t),
    where,
  ];
  return { title: event.title, description: [...parts, eventSourceText(event, t)].filter(Boolean).join(' · ') };
}

/** A link that no longer leads anywhere still gets the app, which says so. */
export async function page(context) {
  const { db, req, res, params, now } = context;
  const [html, event] = [await readAppPage(), await findEvent(db, params.id)];
  res.set('Cache-Control', 'no-store');
  if (!event || event.hidden) return res.status(404).send(html);
  const preview = previewOf(event, await wordingFor(languageOf(req)), now);
  return res.send(withPreviewTags(html, { ...preview, url: eventLink(context, event.id) }));
}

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
  const { id = randomUUID(), repeats, repeatUntil, ...given } = body;
  const placed = { ...checkedPlaceAndTime(body, now), placeId: await publicPlaceId(context, body.placeId) };
  const fields = { ...given, ...placed, id, source: 'community', createdBy: user.id };
  const [first, ...later] = datesOf(fields, repeats, repeatUntil);
  if ((await countEventsBy(db, user.id)) + later.length >= EVENT_LIMITS.perAccount)
    throw limitReached(phrase(repeats ? 'mostEventDates' : 'mostEvents', { max: EVENT_LIMITS.perAccount }));
  const added = await addEvent(db, first, at);
  if (added) for (const date of later) await addEvent(db, date, at);
  const event = added ?? (await findEvent(db, id));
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
  const event = requireVisibleEvent(await lockEvent(db, params.id), user);
  if (event.createdBy !== user.id) throw forbidden(phrase('notEventAuthor'));
  return event;
}

export async function update(context) {
  const { db, query, body, now, at } = context;
  const event = await lockOwnEvent(context);
  if (event.removed) throw unavailable('event', event);
  if (event.cancelledAt) throw new ApiError(409, 'event_cancelled', phrase('eventCancelled'));
  const placed = checkedPlaceAndTime({ ...event, ...body }, now);
  const changes = { ...body, ...placed, placeId: await publicPlaceId(context, body.placeId) };
  const changed = await changeEvent(db, event, changes, at);
  if (query.dates === 'following') await changeLaterDates(db, event, changed, at);
  return presentEvent(changed, context);
}

export async function cancel(context) {
  const { db, query, at } = context;
  const event = await lockOwnEvent(context);
  if (query.dates === 'following') await cancelLaterDates(db, event, at);
  return presentEvent(event.cancelledAt ? event : await changeEvent(db, event, { cancelledAt: at }, at), context);
}
