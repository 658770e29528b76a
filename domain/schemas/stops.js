import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { STOP_MEALS } from '../meals/guess.js';
import { refusal } from '../messages.js';
import { STOP_TYPES } from '../places/places.js';
import { MEALS } from '../trips/days.js';
import { TRANSPORT_MODES } from '../trips/stops.js';
import {
  calendarDate,
  clockTime,
  editStamp,
  flag,
  id,
  latitude,
  longitude,
  note,
  optionalText,
  phone,
  requiredText,
  webLink,
} from './common.js';

export const stopType = z.enum(STOP_TYPES, { error: `The type must be one of: ${STOP_TYPES.join(', ')}.` });

const required = { dayId: id, type: stopType, title: requiredText('name', LIMITS.stopTitle) };

const blankAsNull = (schema) =>
  z.preprocess((text) => (typeof text === 'string' ? text.trim() || null : text), schema.nullable());

export const wholePoint = [
  (stop) => typeof stop.lat === typeof stop.lng,
  { path: ['lat'], error: 'Give lat and lng together.' },
];

/** Where and when a journey ends. The date and time are on the clock of that place. */
const arrival = z
  .object({
    title: optionalText('name', LIMITS.stopTitle).default(''),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    date: calendarDate('arrivalDate').nullable().default(null),
    time: clockTime.nullable().default(null),
  })
  .refine(...wholePoint);

const optional = z
  .object({
    placeId: id.nullable(),
    truckStopId: id.nullable(),
    sourceSeen: optionalText('sourceSeen', 4000).nullable(),
    calendarEventId: requiredText('calendarEventId', 600).nullable(),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    address: optionalText('address', LIMITS.address),
    time: clockTime.nullable(),
    activity: optionalText('activity', LIMITS.activity),
    meal: z.enum(STOP_MEALS, { error: `The meal must be one of: ${STOP_MEALS.join(', ')}, or null.` }).nullable(),
    link: blankAsNull(webLink),
    durationMin: z.int(refusal('duration')).min(1, refusal('duration')).max(1440, refusal('duration')).nullable(),
    phone: blankAsNull(phone),
    bookingRef: blankAsNull(optionalText('bookingRef', LIMITS.bookingDetail)),
    checkOutDate: calendarDate('checkOut').nullable(),
    hasBreakfast: flag,
    mode: z.enum(TRANSPORT_MODES, { error: `The mode must be one of: ${TRANSPORT_MODES.join(', ')}.` }).nullable(),
    serviceNumber: blankAsNull(optionalText('serviceNumber', LIMITS.bookingDetail)),
    seat: blankAsNull(optionalText('seat', LIMITS.bookingDetail)),
    arrival: arrival.nullable(),
    // Never stored: the date that the stop's day had when its check-out or arrival was written.
    dayDate: calendarDate('dayDate'),
    note,
    notePrivate: flag,
    visited: flag,
    orderIndex: z
      .int({ error: 'orderIndex must be a whole number.' })
      .min(0, { error: 'orderIndex cannot be negative.' }),
  })
  .partial().shape;

export const newStopInput = z
  .object({
    id: id.optional(),
    ...required,
    ...optional,
    eventId: id.nullish(),
    // Never stored: the idea that becomes this stop.
    ideaId: id.nullish(),
    // Never stored: the stop that this one repeats, so that what its owner kept from the public stays so.
    copyOf: id.optional(),
    updatedAt: editStamp.updatedAt,
  })
  .refine(...wholePoint);

const checkedVenue = z.object(
  { placeId: id.nullable(), lat: latitude.nullable(), lng: longitude.nullable(), title: required.title },
  { error: 'Give checkedVenue as the stop’s { placeId, lat, lng, title }.' },
);

const stopChanges = z
  .object({ ...required, ...optional, dayId: id.nullable(), venueChecked: flag, checkedVenue, ...editStamp })
  .partial()
  .refine(...wholePoint);

export const selfCatered = z.array(z.enum(MEALS)).max(MEALS.length);

/** Only compared with what is stored, and never stored itself. */
const seen = z.looseObject(
  { note: z.string().optional(), selfCatered: selfCatered.optional() },
  { error: 'Give seen as an object of the values that the edit started from.' },
);

/** Spread into an edit of a stop, day or trip note. docs/contributor/sync.md explains each field. */
export const editBasis = { ...editStamp, seen: seen.optional(), merge: flag.optional() };

export const removalBasis = z.object({ seen: seen.optional() });

export const stopEdit = stopChanges.safeExtend(editBasis);

/** The new stop goes where the old one is, so it names no day. */
export const swapInput = newStopInput.safeExtend({ dayId: newStopInput.shape.dayId.optional(), seen: seen.optional() });
