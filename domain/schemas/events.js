import { z } from 'zod';
import { EVENT_LIMITS } from '../events/events.js';
import { REPEATS } from '../events/series.js';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import {
  calendarDate,
  cityId,
  id,
  latitude,
  longitude,
  optionalText,
  paging,
  point,
  requiredText,
  webLink,
} from './common.js';
import { changesTo, searchArea, venueClaim } from './places.js';

/** An instant, or with no zone what the venue's clocks show. The server converts. */
export const venueTime = (label) =>
  z.iso
    .datetime({ offset: true, local: true, ...refusal('dateAndTime', { label }), abort: true })
    .refine((value) => value >= '1970' && value < '2200', refusal('years', { label, first: 1970, last: 2199 }));

export const namesZone = (time) => /(Z|[+-]\d\d:\d\d)$/.test(time);

const required = {
  title: requiredText('title', EVENT_LIMITS.title),
  lat: latitude,
  lng: longitude,
  startsAt: venueTime('start'),
  endsAt: venueTime('end'),
};

const optional = z
  .object({
    placeId: id.nullable(),
    venueName: optionalText('venueName', EVENT_LIMITS.venueName),
    address: optionalText('address', LIMITS.address),
    description: optionalText('description', EVENT_LIMITS.description),
    link: z.preprocess((link) => (typeof link === 'string' ? link.trim() || null : link), webLink.nullable()),
  })
  .partial().shape;

export const newEventInput = z.object({
  id: id.optional(),
  ...required,
  ...optional,
  repeats: z.enum(REPEATS, { error: `repeats must be one of: ${REPEATS.join(', ')}.` }).nullish(),
  repeatUntil: calendarDate('lastDay').nullish(),
});

/** Which dates of an event that repeats a change is for. */
export const datesToChange = z.object({
  dates: z.enum(['this', 'following'], { error: 'dates must be this or following.' }).default('this'),
});

export const eventChanges = z
  .object({ ...required, ...optional })
  .partial()
  .refine((changes) => typeof changes.lat === typeof changes.lng, {
    path: ['lat'],
    error: 'Give lat and lng together.',
  });

const radiusError = { error: 'radiusKm must be above 0 and at most 500.' };

// An instant stands for the date that it is written with.
export const rangeEnd = (label) => z.preprocess((value) => String(value).split('T')[0], calendarDate(label)).optional();

export const eventSearch = z
  .object({
    near: point.optional(),
    cityId: cityId.optional(),
    radiusKm: z.coerce.number(radiusError).gt(0, radiusError).max(500, radiusError).default(25),
    from: rangeEnd('from'),
    to: rangeEnd('to'),
    dates: z.enum(['all', 'next'], { error: 'dates must be all or next.' }).default('all'),
    ...paging,
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'to must not be before from.' });

export const newTruckStopInput = z.object({
  truckName: requiredText('name', LIMITS.stopTitle),
  ...venueClaim,
  startsAt: venueTime('start'),
  endsAt: venueTime('end'),
});

export const truckStopChanges = changesTo(newTruckStopInput);

export const truckStopSearch = z.object({ ...searchArea, from: rangeEnd('from'), to: rangeEnd('to'), ...paging });
