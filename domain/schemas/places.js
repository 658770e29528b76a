import { z } from 'zod';
import { DEFAULT_SEARCH_RADIUS_KM, MAX_SEARCH_RADIUS_KM } from '../places/explore.js';
import { LIMITS } from '../limits.js';
import { GF_LEVELS, PLACE_TYPES } from '../places/places.js';
import { MEALS } from '../trips/days.js';
import {
  calendarDate,
  clockTime,
  flag,
  id,
  latitude,
  longitude,
  optionalText,
  paging,
  point,
  requiredText,
  searchText,
  phone,
  webLink,
  switchedOn,
} from './common.js';

const placeType = z.enum(PLACE_TYPES, { error: `The type must be one of: ${PLACE_TYPES.join(', ')}.` });

const GF_NOTE_LENGTH = 500;

const gfLevel = z.enum(GF_LEVELS, { error: `The gluten level must be one of: ${GF_LEVELS.join(', ')}.` });

const radiusError = { error: `radiusKm must be a number above 0 and at most ${MAX_SEARCH_RADIUS_KM}.` };
const radiusKm = z.coerce.number(radiusError).positive(radiusError).max(MAX_SEARCH_RADIUS_KM, radiusError);

/** One value, or several with commas between. */
const anyOf = (item) =>
  z
    .string({ error: 'Separate several values with commas.' })
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(item));

/** Spread into the query of a search around a point. */
export const searchArea = {
  near: point.optional(),
  radiusKm: radiusKm.default(DEFAULT_SEARCH_RADIUS_KM),
  gfLevel: anyOf(gfLevel).optional(),
};

export const placeSearch = z.object({
  ...searchArea,
  type: anyOf(placeType).optional(),
  q: searchText.default(''),
  hours: switchedOn('hours'),
  openNow: switchedOn('openNow'),
  ...paging,
});

export const suggestionSearch = placeSearch
  .pick({ radiusKm: true, type: true })
  .extend({ near: point, date: calendarDate('The date').optional(), limit: paging.limit.unwrap().default(20) });

/** Spread into a submission: where it is and what is claimed for it. */
export const venueClaim = {
  id: id.optional(),
  lat: latitude,
  lng: longitude,
  address: optionalText('address', LIMITS.address).default(''),
  gfLevel: gfLevel.default('unknown'),
  gfNote: optionalText('gfNote', GF_NOTE_LENGTH).default(''),
};

export const newPlaceInput = z.object({
  name: requiredText('name', LIMITS.stopTitle),
  type: placeType,
  ...venueClaim,
  phone: phone.nullish(),
  website: webLink.nullish(),
  source: z.enum(['community', 'user'], { error: 'The source must be community or user.' }).default('community'),
  announce: flag.optional(),
});

/** A correction names only what changes, so nothing in it has a default. */
export const changesTo = (submission) =>
  z.object(
    Object.fromEntries(
      Object.entries(submission.shape)
        .filter(([name]) => !['id', 'source', 'announce'].includes(name))
        .map(([name, field]) => [name, (field instanceof z.ZodDefault ? field.unwrap() : field).optional()]),
    ),
  );

export const placeChanges = changesTo(newPlaceInput);

export const savedPlaceInput = z.object({ id: id.optional(), placeId: id });

export const mealSuggestionQuery = z.object({
  from: point,
  to: point.optional(),
  date: calendarDate('The date'),
  time: clockTime,
  meal: z.enum(MEALS, { error: `The meal must be one of: ${MEALS.join(', ')}.` }).optional(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, { error: 'Give the country as two capital letters, such as IT.' })
    .optional(),
});
