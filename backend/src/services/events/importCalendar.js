import { hash, randomUUID } from 'node:crypto';
import { addDays, toInstant } from '../../../../domain/dates.js';
import { EVENT_LIMITS, timingProblem } from '../../../../domain/events/events.js';
import { readCalendar } from '../../../../domain/calendar/readCalendar.js';
import { LIMITS } from '../../../../domain/limits.js';
import { webLink } from '../../../../domain/schemas/common.js';
import { clip } from '../../../../domain/text.js';
import { listImportedEvents, lockEvent } from '../../models/events.js';
import { plainText } from '../plainText.js';
import { geocodeText } from '../search/geocode.js';
import { addEvent, changeEvent, placeAndTime } from './writing.js';

const DAYS_AHEAD = 365;

const keyPrefixOf = (uid) => `${hash('sha256', uid)} `;

/** Occurrences by key prefix and then by key. Events that share a UID without repeating are told apart by their start. */
function bySeries(occurrences) {
  const series = new Map();
  for (const occurrence of occurrences) {
    const prefix = keyPrefixOf(occurrence.uid);
    const keyed = series.get(prefix) ?? series.set(prefix, new Map()).get(prefix);
    // A repeat is known by its date, so a series that moves by an hour keeps its events.
    const key = prefix + (occurrence.recurrenceId?.slice(0, 10) ?? '');
    keyed.set(keyed.has(key) ? `${key} ${occurrence.start}` : key, occurrence);
  }
  return series;
}

function venueIn(location) {
  const [venueName, ...address] = location.split(/\s*[,\n]\s*/);
  return { venueName: clip(venueName, EVENT_LIMITS.venueName), address: clip(address.join(', '), LIMITS.address) };
}

const holdsAll = (stored, fields) => Object.entries(fields).every(([name, value]) => stored[name] === value);

/** `{ fields }` to store, the `{ reason }` that it cannot be, and `isOff` when users must not be sent to it. */
async function readOccurrence(occurrence, stored, { locate, sourceName, nowMs }) {
  const { title, location, geo, description, url, allDay, start, end, startsAt, endsAt } = occurrence;
  if (!title) return { reason: 'It has no title.' };
  if (!geo && !location) return { isOff: true, reason: 'It has no location.' };
  const point = geo ?? (await locate(location)) ?? (stored && holdsAll(stored, venueIn(location)) && stored);
  if (!point) return { isOff: true, reason: `"${location}" was not found, or could be several places.` };

  const placed = placeAndTime({ lat: point.lat, lng: point.lng, startsAt: startsAt ?? start, endsAt: endsAt ?? end });
  if (Date.parse(placed.endsAt) < nowMs) return { isOff: true };
  const reason = timingProblem(placed, nowMs);
  if (reason) return { reason };

  return {
    fields: {
      ...placed,
      title: clip(title, EVENT_LIMITS.title),
      description: clip(plainText(description), EVENT_LIMITS.description),
      link: webLink.safeParse(url).data ?? null,
      ...venueIn(location),
      allDay,
      source: 'calendar',
      sourceName,
      cancelledAt: null,
    },
  };
}

async function importOne({ db }, { importKey, occurrence, stored }, reading) {
  const at = toInstant(reading.nowMs);
  const change = (changes) =>
    db.transaction().execute(async (trx) => changeEvent(trx, await lockEvent(trx, stored.id), changes, at));

  if (occurrence?.isPrivate) {
    if (!stored) return { reason: 'The calendar does not mark it as public.' };
    // Without its key, the event is added afresh if the calendar makes it public again.
    await change({ hidden: true, removed: true, description: '', link: null, importKey: null });
    return { reason: 'It is no longer marked as public, so what was imported earlier is removed.' };
  }

  const isOn = occurrence && occurrence.status !== 'cancelled';
  const { fields, reason, isOff } = isOn ? await readOccurrence(occurrence, stored, reading) : { isOff: true };
  if (!fields) {
    if (!isOff || !stored || stored.cancelledAt || stored.endsAt < at) return { reason };
    // An event that has moved to somewhere unknown must not go on sending people to its old venue.
    await change({ cancelledAt: at });
    return { outcome: 'cancelled', reason };
  }
  if (!stored) {
    await db.transaction().execute((trx) => addEvent(trx, { ...fields, id: randomUUID(), importKey }, at));
    return { outcome: 'added' };
  }
  if (holdsAll(stored, fields)) return { outcome: 'unchanged' };
  await change(fields);
  return { outcome: 'updated' };
}

/**
 * Loads the coming year of an .ics file, updating earlier imports by UID. Gives the counts, and what was
 * `skipped` or `notPublic` as `{ title, start?, reason }`. Throws a CalendarError when the file cannot be read at all.
 */
export async function importCalendar(server, text, { sourceName: givenName, fileName, near }) {
  const nowMs = server.now();
  const today = toInstant(nowMs).slice(0, 10);
  const range = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD), timeZone: 'UTC' };
  const { name, occurrences, unreadable } = readCalendar(text, range);
  const sourceName = givenName || name || fileName;

  const located = new Map();
  const locate = (location) =>
    located.get(location) ?? located.set(location, geocodeText(server, location, near)).get(location);
  const report = { added: 0, updated: 0, cancelled: 0, unchanged: 0, skipped: [...unreadable], notPublic: [] };

  for (const [prefix, listed] of bySeries(occurrences)) {
    const known = new Map((await listImportedEvents(server.db, prefix)).map((event) => [event.importKey, event]));
    // A stored repeat that its series no longer lists has been called off.
    for (const importKey of new Set([...listed.keys(), ...known.keys()])) {
      const [occurrence, stored] = [listed.get(importKey), known.get(importKey)];
      const { outcome, reason } = await importOne(
        server,
        { importKey, occurrence, stored },
        { locate, sourceName, nowMs },
      );
      if (outcome) report[outcome] += 1;
      if (reason)
        report[occurrence.isPrivate ? 'notPublic' : 'skipped'].push({
          title: occurrence.title,
          start: occurrence.start,
          reason,
        });
    }
  }
  return report;
}
