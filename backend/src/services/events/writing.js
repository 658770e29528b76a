// Submitted and imported events are stored the same way, so both alert and mark trips alike.
import { toInstant } from '../../../../domain/dates.js';
import { changeStamps } from '../../../../domain/events/events.js';
import { namesZone } from '../../../../domain/schemas/events.js';
import { momentOfLocalTime, localTimeAt } from '../../../../domain/localTime.js';
import { deleteAlertsByAuthor } from '../../models/alerts.js';
import {
  findNextDate,
  insertEvent,
  raiseRevision,
  removeEventsBy,
  reviseTripsAtEvent,
  updateEvent,
} from '../../models/events.js';
import { scheduleAlerts } from '../alerts/fanOut.js';
import { localityOf } from './locality.js';

/** An event's city, zone, instants and local times. A time with no zone is read on the venue's clock. */
export function placeAndTime({ lat, lng, startsAt, endsAt }) {
  const locality = localityOf({ lat, lng });
  const [start, end] = [startsAt, endsAt].map((time) =>
    namesZone(time) ? Date.parse(time) : momentOfLocalTime(time.slice(0, 16), locality.timeZone),
  );
  return {
    lat,
    lng,
    ...locality,
    startsAt: toInstant(start),
    endsAt: toInstant(end),
    localStart: localTimeAt(start, locality.timeZone),
    localEnd: localTimeAt(end, locality.timeZone),
  };
}

/** The event that an alert about this one shows: itself, or the next date of its series. */
const alertedFor = async (db, event, at) => (event.seriesId ? findNextDate(db, event.seriesId, at) : event);

const scheduleEventAlerts = (db, event) =>
  scheduleAlerts(db, { ...event, id: event.seriesId ?? event.id, kind: 'event' });

/** Undefined when its id or import key is taken. */
export async function addEvent(db, fields, at) {
  const event = await insertEvent(db, { ...fields, createdAt: at, updatedAt: at });
  if (event && (await alertedFor(db, event, at))?.id === event.id) await scheduleEventAlerts(db, event);
  return event;
}

export async function changeEvent(db, event, changes, at) {
  const after = { ...event, ...changes };
  const stamps = changeStamps(event, after, at);
  const isNews = Boolean(stamps.changedAt) || after.cancelledAt !== event.cancelledAt;
  const shownBefore = isNews && (await alertedFor(db, event, at));
  const changed = await updateEvent(db, event.id, {
    ...changes,
    ...stamps,
    updatedAt: at,
    revision: event.revision + Number(isNews),
  });
  await reviseTripsAtEvent(db, event.id);
  const shown = isNews && (await alertedFor(db, changed, at));
  if (shown && [shown.id, shownBefore?.id].includes(event.id)) {
    if (changed.seriesId && changed.seriesId !== event.id) await raiseRevision(db, changed.seriesId);
    // It may now concern other people, or enter its window at another time.
    await scheduleEventAlerts(db, shown);
  }
  return changed;
}

/** For a suspended account: its events are removed, and every alert about anything that it posted goes. */
export async function withdrawEventsAndAlertsOf(db, userId) {
  await removeEventsBy(db, userId);
  await deleteAlertsByAuthor(db, userId);
}
