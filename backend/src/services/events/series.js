// Posting, changing and cancelling an event that repeats.
import { randomUUID } from 'node:crypto';
import { lastAllowedDate, laterTimes, repeatsUntil, SERIES_DAYS } from '../../../../domain/events/series.js';
import { message } from '../../../../domain/messages.js';
import { invalidField } from '../../http/errors.js';
import { pick } from '../../http/respond.js';
import { listDatesOfSeries, lockEvent } from '../../models/events.js';
import { changeEvent, placeAndTime } from './writing.js';

const onVenueClock = ({ lat, lng }, { localStart, localEnd }) =>
  placeAndTime({ lat, lng, startsAt: localStart, endsAt: localEnd });

function refuseOverlap(event, repeats) {
  const [next] = laterTimes(event, repeats);
  if (event.localEnd > next.localStart) throw invalidField('endsAt', message('repeatOverlaps'));
}

/** Every date of a new event, as the fields to store. With no `until`, it repeats for a year. */
export function datesOf(first, repeats, until) {
  if (!repeats) return [first];
  const last = lastAllowedDate(first.localStart);
  if (until > last) throw invalidField('repeatUntil', message('repeatTooLong', { max: SERIES_DAYS }));
  refuseOverlap(first, repeats);
  const later = repeatsUntil(first, repeats, until ?? last);
  if (later.length === 0) throw invalidField('repeatUntil', message('repeatTooShort'));
  const shared = { ...first, repeats, seriesId: first.id };
  return [shared, ...later.map((time) => ({ ...shared, ...onVenueClock(first, time), id: randomUUID() }))];
}

const datesAfter = async (db, { id, seriesId, startsAt }) =>
  seriesId ? (await listDatesOfSeries(db, seriesId)).filter((date) => date.id !== id && date.startsAt > startsAt) : [];

const VENUE = ['lat', 'lng', 'placeId', 'venueName', 'address'];
const TEXTS = ['title', 'description', 'link'];

/** Carries an edit on to the later dates. What it left alone stays as each has it, such as one date's own venue. */
export async function changeLaterDates(db, before, after, at) {
  const later = await datesAfter(db, before);
  if (later.length === 0) return;
  const differs = (name) => before[name] !== after[name];
  const edited = pick(after, [...TEXTS.filter(differs), ...(VENUE.some(differs) ? VENUE : [])]);
  const isRetimed = differs('localStart') || differs('localEnd');
  if (isRetimed) refuseOverlap(after, after.repeats);
  const newTimes = laterTimes(after, after.repeats);
  for (const { id } of later) {
    const date = await lockEvent(db, id);
    // A cancelled date still takes its turn, so that the gap stays where it was.
    const time = isRetimed ? newTimes.next().value : date;
    if (!date.cancelledAt)
      await changeEvent(db, date, { ...edited, ...onVenueClock({ ...date, ...edited }, time) }, at);
  }
}

/** The last goes first, so that the series' alert does not step through every date. */
export async function cancelLaterDates(db, event, at) {
  for (const { id, cancelledAt } of (await datesAfter(db, event)).reverse())
    if (!cancelledAt) await changeEvent(db, await lockEvent(db, id), { cancelledAt: at }, at);
}
