import { datesOf } from '../dates.js';
import { distanceM, hasLocation } from '../geo/points.js';
import { foldText } from '../text.js';
import { routeNames } from '../trips/dayCity.js';
import { readsLikeLodging } from '../trips/writtenStop.js';
import { isAtPublicPlace } from './masking.js';

const EMAIL = /[^\s@]{1,64}@[^\s@]{1,255}\.\p{L}{2,}/u;
const DIGIT_RUN = /\+?\(?\d[\d\s().-]{5,24}\d/g;
const DATE_OR_HOURS = /\d{4}-\d\d-\d\d|\b\d\d?\.\d\d?\.\d{4}\b|\b\d\d?\.\d\d\s?-\s?\d\d?\.\d\d\b/g;
const PHONE_DIGITS = 7;
const SHORTEST_NAME_PART = 3;
const SAME_SPOT_M = 30;
const SHORTEST_BOOKING_CODE = 4;
// Says that there is lodging, and not which.
const LODGING_WORDS =
  /\b(the|our|my|at|to|back|stay|night|check|in|out|hotel|hostel|apartment|flat|airbnb|b b|lodging|home|house|room)\b/g;

const findPhone = (text) =>
  text
    .replace(DATE_OR_HOURS, '/')
    .match(DIGIT_RUN)
    ?.find((run) => run.replace(/\D/g, '').length >= PHONE_DIGITS);

// Scripts written without spaces have no word edges to look for.
const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u;

// Words in a name or an invite's label that name nobody, as in "The Smiths" or "Anna and family".
const NOT_NAMES = new Set(
  [
    'the and our for with from family friend friends kids guest guests mrs miss',
    'der die das den und von van familie les des famille gli del della dei famiglia los las familia',
  ].flatMap((words) => words.split(' ')),
);

function namePatterns(name) {
  const whole = foldText(name);
  const words = whole.split(' ').filter((word) => word.length >= SHORTEST_NAME_PART && !NOT_NAMES.has(word));
  // One of "The Smiths" is a Smith.
  const singulars = whole.startsWith('the ') ? words.map((word) => word.replace(/s$/, '')) : [];
  const parts = [whole, ...words, ...singulars].filter((part) => part && !NOT_NAMES.has(part));
  // Folding drops apostrophes, so "Anna's" reads "annas".
  return parts.flatMap((part) => (UNSPACED.test(part) ? [part] : [` ${part} `, ` ${part}s `]));
}

// In English, German, French, Italian and Spanish, folded.
const MONTH_NAMES = [
  'january jan januar janvier gennaio enero',
  'february feb februar fevrier febbraio febrero',
  'march mar marz mars marzo',
  'april apr avril aprile abril',
  'may mai maggio mayo',
  'june jun juni juin giugno junio',
  'july jul juli juillet luglio julio',
  'august aug aout agosto',
  'september sep sept septembre settembre septiembre',
  'october oct oktober octobre ottobre octubre',
  'november nov novembre noviembre',
  'december dec dezember decembre dicembre diciembre',
].map((names) => names.split(' '));

// "1/5" or "1.5.", read before folding, which would make them the same as the 1.5 of "1.5 km".
const DAY_AND_MONTH = /(?:^|[^\d/.])(\d\d?)(?:\/(\d\d?)(?!\d)|\.(\d\d?)\.(?!\d))/g;

/** Gives `text => date`, for the first of the dates that is written in figures with no year, in either order. */
function shortDateFinder(dates) {
  const byFigures = new Map(
    dates.flatMap((date) => {
      const [, month, day] = date.split('-').map(Number);
      return [`${day}/${month}`, `${month}/${day}`].map((figures) => [figures, date]);
    }),
  );
  return (text) =>
    [...text.matchAll(DAY_AND_MONTH)]
      .map(([, first, slashed, dotted]) => byFigures.get(`${Number(first)}/${Number(slashed ?? dotted)}`))
      .find(Boolean);
}

/** The ways that a date is commonly written, folded. */
function datePatterns(date) {
  const [year, month, day] = date.split('-');
  const days = [day, ...['', 'st', 'nd', 'rd', 'th', 'er'].map((ending) => Number(day) + ending)];
  const worded = MONTH_NAMES[month - 1].flatMap((word) =>
    days.flatMap((d) => [`${d} ${word}`, `${d} of ${word}`, `${d} de ${word}`, `${word} ${d}`]),
  );
  const numeric = [
    [day, month],
    [Number(day), Number(month)],
  ].flatMap(([d, m]) => [`${year} ${m} ${d}`, `${d} ${m} ${year}`, `${m} ${d} ${year}`]);
  return [...worded, ...numeric];
}

/** Gives `words => name`, for the first of the `sought` whose folded `patterns` are among the words, in one pass. */
function phraseFinder(sought) {
  const tree = { next: new Map() };
  const follow = ({ next }, word) => next.get(word) ?? next.set(word, { next: new Map() }).get(word);
  for (const { name, patterns } of sought)
    for (const pattern of patterns) pattern.split(' ').reduce(follow, tree).name = name;
  return (words) => {
    for (let start = 0; start < words.length; start += 1)
      for (let [node, i] = [tree, start]; node; node = node.next.get(words[i++])) if (node.name) return node.name;
    return undefined;
  };
}

/** Each piece of public text, with where it is. */
function publicTexts(snapshot) {
  const fields = (holder, names, where) => names.map((field) => ({ text: holder[field], field, ...where }));
  return [
    ...fields(snapshot, ['title', 'destinationCity', 'summary', 'note']),
    ...snapshot.days.flatMap((day, d) => [
      ...fields(day, ['note'], { dayNumber: d + 1 }),
      ...day.stops.flatMap((stop) =>
        fields(stop, ['title', 'activity', 'address', 'note'], { dayNumber: d + 1, stopTitle: stop.title }),
      ),
    ]),
  ].filter(({ text }) => text);
}

/** The names and addresses that came with a listed place or a known sight, such as "Santa Maria Novella". */
function listedTexts({ stops, places }, sightStopIds) {
  const sights = new Set(sightStopIds);
  return new Set(
    stops.flatMap((stop) => {
      if (sights.has(stop.id)) return stop.title;
      const place = isAtPublicPlace(stop, places) && places?.[stop.placeId];
      return place ? [place.name, place.address] : [];
    }),
  );
}

function maskedLodgings({ snapshot, sources }, trip) {
  const maskedIds = new Set(
    sources.flatMap(({ stopIds }, d) => stopIds.filter((_id, s) => snapshot.days[d].stops[s].masked)),
  );
  return trip.stops.filter(
    (stop) => maskedIds.has(stop.id) && (stop.type === 'lodging' || readsLikeLodging(stop.title)),
  );
}

/** The part of a lodging's name that tells it from others, unless that is only the name of one of the trip's cities. */
function lodgingPatterns({ title }, trip) {
  const name = foldText(title.split(/[,(]/)[0]);
  const telling = foldText(name.replace(LODGING_WORDS, ''));
  if (!/\p{L}{3}/u.test(telling)) return [];
  return routeNames(trip).map(foldText).includes(telling) ? [name] : [name, telling];
}

/** The trip's references and flight or train numbers, as typed and without their spaces. */
const bookingCodes = (trip) =>
  trip.stops
    .flatMap((stop) => [stop.bookingRef, stop.serviceNumber].filter(Boolean))
    .map((name) => ({ name, patterns: [foldText(name), foldText(name).replace(/ /g, '')] }))
    .filter(({ patterns }) => patterns[1].length >= SHORTEST_BOOKING_CODE);

/** Shown stops that point to masked lodging, such as breakfast at the hotel. */
function lodgingWarnings(snapshot, lodgings) {
  return snapshot.days.flatMap((day, d) =>
    day.stops
      .filter((stop) => hasLocation(stop) && lodgings.some((lodging) => distanceM(lodging, stop) <= SAME_SPOT_M))
      .map(({ title }) => ({ kind: 'lodging', found: title, field: 'title', dayNumber: d + 1, stopTitle: title })),
  );
}

/**
 * What the owner may not mean to publish: `{ kind, found, field, dayNumber?, stopTitle? }`, where `kind` is
 * `name`, `email`, `phone`, `date`, `booking`, `lodgingName`, `lodging` or `event`. Warnings never block publishing.
 * `sightStopIds` are the stops that are a known sight under its own name, which only the server can tell.
 */
export function publishWarnings({ snapshot, sources }, trip, sightStopIds = []) {
  const listed = listedTexts(trip, sightStopIds);
  const names = [...new Set(trip.members.flatMap((member) => [member.displayName, member.label]).filter(Boolean))];
  const people = names.map((name) => ({ name, patterns: namePatterns(name) }));
  const findDate = phraseFinder(datesOf(trip).map((name) => ({ name, patterns: datePatterns(name) })));
  const findShortDate = shortDateFinder(datesOf(trip));
  const findBooking = phraseFinder(bookingCodes(trip));
  const lodgings = maskedLodgings({ snapshot, sources }, trip);
  const findLodging = phraseFinder(
    lodgings.map((stop) => ({ name: stop.title, patterns: lodgingPatterns(stop, trip) })),
  );

  const inText = publicTexts(snapshot).flatMap(({ text, ...where }) => {
    const folded = ` ${foldText(text)} `;
    const words = folded.trim().split(' ');
    const findings = {
      name:
        !listed.has(text) && people.find(({ patterns }) => patterns.some((pattern) => folded.includes(pattern)))?.name,
      // A house number can be written 7/9.
      date: findDate(words) ?? (where.field !== 'address' && findShortDate(text)),
      booking: findBooking(words),
      // Hotels are often named after their street.
      lodgingName: where.field !== 'address' && findLodging(words),
      email: text.includes('@') && EMAIL.exec(text)?.[0],
      // House numbers next to postcodes read like phone numbers.
      phone: where.field !== 'address' && findPhone(text),
    };
    return Object.entries(findings).flatMap(([kind, found]) => (found ? [{ kind, found, ...where }] : []));
  });

  const listedEvents = new Set(trip.stops.filter((stop) => stop.eventId).map((stop) => stop.id));
  const events = snapshot.days.flatMap((day, d) =>
    day.stops
      .filter((stop, s) => !stop.masked && (stop.type === 'event' || listedEvents.has(sources[d].stopIds[s])))
      .map(({ title }) => ({ kind: 'event', found: title, field: 'title', dayNumber: d + 1, stopTitle: title })),
  );
  return [...inText, ...lodgingWarnings(snapshot, lodgings.filter(hasLocation)), ...events];
}

/** Counts of what stays private in this snapshot of the trip. */
export function heldBack(snapshot, trip) {
  const stops = snapshot.days.flatMap((day) => day.stops);
  const countNotes = (holders) => holders.filter((holder) => holder.note).length;
  return {
    maskedStops: stops.filter((stop) => stop.masked).length,
    notes: countNotes([trip, ...trip.days, ...trip.stops]) - countNotes([snapshot, ...snapshot.days, ...stops]),
  };
}
