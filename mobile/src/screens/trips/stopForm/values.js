import { LIMITS } from '../../../../../domain/limits.js';
import { clip } from '../../../../../domain/text.js';
import { dateOfDay } from '../../../../../domain/trips/days.js';
import { isJourney } from '../../../../../domain/trips/journeys.js';
import { movedDates } from '../../../../../domain/trips/schedule.js';
import { newStop, typeHasField } from '../../../../../domain/trips/stops.js';
import { guessStopType } from '../../../../../domain/trips/writtenStop.js';
import { i18n } from '../../../i18n';

const FIELDS = [
  ...['title', 'type', 'dayId', 'time', 'durationMin', 'activity', 'meal', 'note', 'notePrivate', 'link'],
  ...['placeId', 'lat', 'lng', 'address', 'phone', 'bookingRef'],
  ...['checkOutDate', 'hasBreakfast', 'mode', 'serviceNumber', 'seat', 'arrival'],
];

/** What a journey is called until the user names it. */
export function journeyName({ mode, arrival }) {
  const name = i18n.t(mode ? `stopForm.modes.${mode}` : 'common.stopTypes.transport');
  const place = arrival?.title.trim();
  return place ? clip(i18n.t('stopForm.journey.named', { mode: name, place }), LIMITS.stopTitle) : name;
}

// A new stop's meal is guessed for as long as it is left undefined.
const guessesFor = ({ type, title }) => ({ meal: undefined, type: type === 'other' ? guessStopType(title) : type });

/** A stop as its form holds it. `timeZone` is there for checking a journey, and is never sent. */
export function valuesOf(stop) {
  // A stop that an earlier release cached lacks the newer fields.
  const whole = newStop(stop, {});
  return {
    ...Object.fromEntries(FIELDS.map((name) => [name, whole[name]])),
    ...(!stop.id && guessesFor(stop)),
    timeZone: stop.timeZone,
  };
}

/** What was typed for another type stays in the form, in case the type is switched back, and is not saved. */
export const inputOf = (values) => ({
  ...Object.fromEntries(Object.entries(values).filter(([name]) => typeHasField(values.type, name))),
  ...(isJourney(values) && { title: values.title.trim() || journeyName(values), meal: null, durationMin: null }),
});

/** The changes that put a stop on another day. A stay keeps its nights, and a journey its length. */
export const onDay = (trip, values, dayId) => ({
  dayId,
  ...movedDates(values, dateOfDay(trip, values.dayId), dateOfDay(trip, dayId)),
});

// These are only understood together. A new day without its dates would have the server shift them a second time.
const SENT_WITH = { lat: ['lng'], lng: ['lat'], dayId: ['checkOutDate', 'arrival'] };

/** The fields to send for an edit that took the form from `before` to `after`. */
export function changedFields(before, after) {
  const [old, next] = [inputOf(before), inputOf(after)];
  const changed = FIELDS.filter((name) => JSON.stringify(old[name]) !== JSON.stringify(next[name]));
  const along = changed.flatMap((name) => SENT_WITH[name] ?? []).filter((name) => next[name] !== null);
  return [...new Set([...changed, ...along])].filter((name) => typeHasField(next.type, name));
}
