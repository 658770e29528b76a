import { hash } from 'node:crypto';
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { eventSourceText } from '../../../domain/events/wording.js';
import { notFound } from '../http/errors.js';
import { publicOrigin } from '../http/respond.js';
import { listWishlist } from '../models/alertSettings.js';
import * as addresses from '../models/calendarAddresses.js';
import { listEventsAndCancellations } from '../models/events.js';
import { isSuspended } from '../models/suspensions.js';
import { areaOfFollowedCity } from '../services/events/locality.js';
import { languageOf, wordingFor } from '../services/wording.js';
import { eventLink } from '../views/events.view.js';

const MOST_EVENTS = 1000;
const LEAST_PER_CITY = 50;
// An event should not vanish from a calendar the moment that it ends.
const PAST_KEPT_MS = 7 * DAY_MS;

export async function show({ db, user }) {
  const address = await addresses.findCalendarAddressOf(db, user.id);
  return address ? { createdAt: address.createdAt } : null;
}

export async function replace(context) {
  const { db, req, user, at } = context;
  const token = await addresses.replaceCalendarAddress(db, user.id, at);
  // A calendar app does not say which language its user reads, so the address does.
  return { url: `${publicOrigin(context)}/api/event-feed/${token}/events.ics?lang=${languageOf(req)}`, createdAt: at };
}

export async function remove({ db, user }) {
  await addresses.deleteCalendarAddress(db, user.id);
}

/** Each city has a share of the calendar, so that a busy one does not crowd out the rest. */
async function eventsInFollowedCities(db, userId, nowMs) {
  const wishlist = await listWishlist(db, userId);
  const limit = Math.max(LEAST_PER_CITY, Math.floor(MOST_EVENTS / wishlist.length));
  const search = { userId, at: toInstant(nowMs - PAST_KEPT_MS), limit };
  const events = new Map();
  for (const followed of wishlist)
    for (const event of await listEventsAndCancellations(db, { ...search, area: areaOfFollowedCity(followed) }))
      events.set(event.id, event);
  return [...events.values()].sort((a, b) => a.startsAt.localeCompare(b.startsAt)).slice(0, MOST_EVENTS);
}

export async function calendar(context) {
  const { db, req, res, params, now } = context;
  const address = await addresses.findCalendarAddress(db, params.token);
  if (!address || (await isSuspended(db, address.userId))) throw notFound('calendar');

  const { writeEvents } = await import('../../../domain/calendar/writeCalendar.js');
  const { t } = await wordingFor(languageOf(req));
  const events = (await eventsInFollowedCities(db, address.userId, now)).map((event) => ({
    ...event,
    // Many calendar apps show a cancelled event like any other.
    title: event.cancelledAt
      ? t(`feeds.calendar.${event.unlisted ? 'unlisted' : 'cancelled'}`, { title: event.title })
      : event.title,
    description: [event.description, event.link, eventSourceText(event, t), t('common.gluten.notice')]
      .filter(Boolean)
      .join('\n\n'),
    url: eventLink(context, event.id),
  }));
  const text = writeEvents(t('feeds.calendar.name'), events);
  res.set({
    'Content-Type': 'text/calendar; charset=utf-8',
    'Cache-Control': 'private, no-cache',
    ETag: `"${hash('sha256', text, 'base64url')}"`,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex',
  });
  res.send(text);
}
