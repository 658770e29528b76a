// A stop's `calendarEventId` says which occurrence it came from, and what the calendar said at the time:
// `uid@start|repeatOf|location`. Stops imported by version 0.1.0 have only `uid@start`.
import { HOUR_MS } from '../dates.js';
import { clip, foldText } from '../text.js';
import { localTimeToMs } from '../localTime.js';

const MAX_UID = 500;
const MAX_LOCATION = 40;
// When a whole series moves a little, the `repeatOf` of each repeat moves with it.
const SAME_REPEAT_MS = 12 * HOUR_MS;

const ID = /^(.*)@(\d{4}-[\d\-T:.]+Z?)(?:\|([^|]*)\|([^|]*))?$/s;

/** The id of the event that an exported stop becomes, by which it is known when the file comes back. */
export const uidOfStop = (stop) => `${stop.id}@gluten-free-trip-planner`;

const uidOf = (uid) => clip(uid, MAX_UID).trimStart();
const startOf = (occurrence) => occurrence.startsAt ?? occurrence.start;
const locationOf = (occurrence) => clip(foldText(occurrence.location), MAX_LOCATION).trim();
const msOf = (time) => (time.endsWith('Z') ? Date.parse(time) : localTimeToMs(time));

export const calendarEventIdOf = (occurrence) =>
  `${uidOf(occurrence.uid)}@${startOf(occurrence)}|${occurrence.repeatOf ?? ''}|${locationOf(occurrence)}`;

function importsByUid(stops) {
  const imports = new Map();
  for (const stop of stops) {
    const [, uid, start, repeatOf, location] = ID.exec(stop.calendarEventId ?? '') ?? [];
    if (start) imports.set(uid, [...(imports.get(uid) ?? []), { stop, start, repeatOf: repeatOf || start, location }]);
  }
  return imports;
}

// An earlier version read a zone that it did not know as no zone at all.
const startsAlike = (earlier, occurrence) => [occurrence.startsAt, occurrence.start].includes(earlier.start);

/**
 * For each occurrence that a stop was imported from: `{ stop, start, retimed, relocated }`, where `start` is the
 * occurrence's start at that time, and the other two say whether the calendar has changed it since.
 */
export function findImportedStops(stops, occurrences) {
  const imports = importsByUid(stops);
  const importsOf = ({ uid, seriesUid = uid }) => [uid, seriesUid].flatMap((id) => imports.get(uidOf(id)) ?? []);
  const known = occurrences.filter((occurrence) => importsOf(occurrence).length > 0);
  const isAlone = (occurrence) =>
    !occurrence.repeatOf && !known.some((each) => each !== occurrence && each.uid === occurrence.uid);
  const isSameRepeat = (earlier, occurrence) =>
    Math.abs(msOf(earlier.repeatOf) - msOf(occurrence.repeatOf ?? startOf(occurrence))) < SAME_REPEAT_MS;

  const found = new Map();
  const taken = new Set();
  function pair(occurrence, earlier) {
    if (!earlier) return;
    taken.add(earlier);
    const relocated = earlier.location !== undefined && earlier.location !== locationOf(occurrence);
    const retimed = !startsAlike(earlier, occurrence);
    found.set(occurrence, { stop: earlier.stop, start: earlier.start, retimed, relocated });
  }

  // Occurrences that have not moved choose first, so that a neighbour is never mistaken for them.
  for (const occurrence of known)
    pair(
      occurrence,
      importsOf(occurrence).find((earlier) => startsAlike(earlier, occurrence)),
    );
  for (const occurrence of known.filter((each) => !found.has(each))) {
    const isItself = (earlier) => !taken.has(earlier) && (isSameRepeat(earlier, occurrence) || isAlone(occurrence));
    pair(occurrence, importsOf(occurrence).find(isItself));
  }
  return found;
}
