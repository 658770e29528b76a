import { hash, randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { toInstant } from '../../../../domain/dates.js';
import { EVENT_LIMITS, timingProblem } from '../../../../domain/events/events.js';
import { rhythmOf } from '../../../../domain/events/series.js';
import { LIMITS } from '../../../../domain/limits.js';
import { webLink } from '../../../../domain/schemas/common.js';
import { clip } from '../../../../domain/text.js';
import { pick } from '../../http/respond.js';
import { listImportedEvents, lockEvent } from '../../models/events.js';
import { plainText } from '../plainText.js';
import { geocodeText } from '../search/geocode.js';
import { readComingYear } from './comingYear.js';
import { addEvent, changeEvent, placeAndTime } from './writing.js';
import { inEnglish } from '../../http/errors.js';

const FEWEST_FOR_RHYTHM = 4;
const MODERATION_FLAGS = ['hidden', 'removed', 'reportCount'];

const keyPrefixOf = (uid) => `${hash('sha256', uid)} `;

const repeatDateOf = ({ recurrenceId }) => recurrenceId?.slice(0, 10);

/** Occurrences by UID, and then by the end of their key. Events that share a UID without repeating are told apart by their start. */
function byUid(occurrences) {
  const grouped = new Map();
  for (const occurrence of occurrences) {
    const keyed = grouped.get(occurrence.uid) ?? grouped.set(occurrence.uid, new Map()).get(occurrence.uid);
    // A repeat is known by its date, so a series that moves by an hour keeps its events.
    const key = repeatDateOf(occurrence) ?? '';
    keyed.set(keyed.has(key) ? `${key} ${occurrence.start}` : key, occurrence);
  }
  return grouped;
}

/**
 * The `prefix` of a UID's keys, and the events `stored` under it. A feed takes over what a file import of the same
 * calendar stored. Some writers number their events from 1, so where the UID is another calendar's, it has its own keys.
 */
async function findStored(db, uid, occurrences, { feedId, sourceName }) {
  const under = async (prefix) => ({ prefix, stored: await listImportedEvents(db, prefix) });
  const shared = await under(keyPrefixOf(uid));
  if (!feedId) return shared;
  const own = await under(keyPrefixOf(`${feedId} ${uid}`));
  if (own.stored.length > 0) return own;
  const isAlike = (event) => event.sourceName === sourceName || occurrences.some(({ title }) => title === event.title);
  const holder = shared.stored.find((event) => event.feedId)?.feedId;
  const isOurs = holder ? holder === feedId : shared.stored.length === 0 || shared.stored.some(isAlike);
  return isOurs ? shared : own;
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
  const problem = timingProblem(placed, nowMs);
  if (problem) return { reason: inEnglish(problem) };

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
      unlisted: false,
    },
  };
}

async function importOne({ db }, { occurrence, stored, links, asNew }, reading) {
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
    // Where the calendar still has it as on, it has only gone somewhere or to a time that cannot be listed.
    const unlisted = Boolean(isOn);
    const isKnown = stored?.cancelledAt && (unlisted || !stored.unlisted);
    if (!isOff || !stored || isKnown || stored.endsAt < at) return { reason };
    // An event that has moved to somewhere unknown must not go on sending people to its old venue.
    await change({ cancelledAt: at, unlisted });
    return { outcome: 'cancelled', reason };
  }
  if (!stored) {
    await db.transaction().execute((trx) => addEvent(trx, { ...fields, ...links, ...asNew }, at));
    return { outcome: 'added' };
  }
  if (holdsAll(stored, { ...fields, ...links })) return { outcome: 'unchanged' };
  await change({ ...fields, ...links });
  return { outcome: 'updated' };
}

/** What the dates of one UID share, if they repeat often enough to be a series. A new date is hidden if the others are. */
function seriesOf(occurrences, stored) {
  const sibling = stored.find((event) => event.seriesId);
  const rhythm = rhythmOf(occurrences.map(repeatDateOf).filter(Boolean));
  // The last few dates of a series may be too few to show its rhythm.
  const repeats = sibling && occurrences.length < FEWEST_FOR_RHYTHM ? sibling.repeats : (rhythm ?? sibling?.repeats);
  return repeats && { id: sibling?.seriesId, repeats, flags: sibling && pick(sibling, MODERATION_FLAGS) };
}

/** Stores the occurrences of one UID, and adds what became of them to the report. */
async function importUid(server, { uid, listed, isWhole }, reading, report) {
  const occurrences = [...listed.values()];
  const { prefix, stored: all } = await findStored(server.db, uid, occurrences, reading);
  const known = new Map(all.map((event) => [event.importKey.slice(prefix.length), event]));
  const series = seriesOf(occurrences, all);
  for (const { id } of all) report.listedIds.add(id);

  // A stored repeat that its series no longer lists has been called off.
  for (const key of new Set([...listed.keys(), ...(isWhole ? known.keys() : [])])) {
    const [occurrence, stored] = [listed.get(key), known.get(key)];
    const id = stored?.id ?? randomUUID();
    const inSeries = series && occurrence?.recurrenceId && { seriesId: series.id ?? id, repeats: series.repeats };
    const links = { ...inSeries, ...(reading.feedId && { feedId: reading.feedId }) };
    const asNew = { id, importKey: prefix + key, ...(inSeries && series.flags) };
    const { outcome, reason } = await importOne(server, { occurrence, stored, links, asNew }, reading);
    if (inSeries && outcome && outcome !== 'cancelled') series.id = inSeries.seriesId;
    report.listedIds.add(id);
    if (outcome) report[outcome] += 1;
    if (reason)
      report[occurrence.isPrivate ? 'notPublic' : 'skipped'].push({
        title: occurrence.title,
        start: occurrence.start,
        reason,
      });
    await letOthersRun();
  }
}

/**
 * Stores what was read, updating earlier imports by UID. Gives the counts, what was `skipped` or `notPublic` as
 * `{ title, start?, reason }`, and the `listedIds` of the events whose UID the calendar has.
 */
export async function storeCalendar(server, { occurrences, unreadable }, { sourceName, near, feedId, signal }) {
  const located = new Map();
  const locate = (location) =>
    located.get(location) ?? located.set(location, geocodeText(server, location, near)).get(location);
  const reading = { locate, sourceName, feedId, nowMs: server.now() };
  const counts = { added: 0, updated: 0, cancelled: 0, unchanged: 0 };
  const report = { ...counts, skipped: [...unreadable], notPublic: [], listedIds: new Set() };

  // An event that cannot be read has not been called off, so what is stored of it stays.
  const unread = new Set(unreadable.map(({ uid }) => uid));
  const grouped = byUid(occurrences);
  for (const uid of new Set([...grouped.keys(), ...unread])) {
    signal?.throwIfAborted();
    await importUid(server, { uid, listed: grouped.get(uid) ?? new Map(), isWhole: !unread.has(uid) }, reading, report);
  }
  return report;
}

/** Loads the coming year of an .ics file. Throws a CalendarError when the file cannot be read at all. */
export async function importCalendar(server, text, { sourceName, fileName, near }) {
  const calendar = readComingYear(text, server.now());
  return storeCalendar(server, calendar, { sourceName: sourceName || calendar.name || fileName, near });
}
