import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { message, refusal } from '../messages.js';
import { codePointCount } from '../text.js';

// Half of a surrogate pair cannot be stored as UTF-8.
const LONE_SURROGATE = /\p{Surrogate}/u;

// Anything but spaces, control characters, zero-width and filler characters, and the blank Braille pattern.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

const boundedText = (base, label, max) =>
  base
    .refine((value) => value.length <= max || codePointCount(value) <= max, refusal('tooLong', { label, max }))
    .refine((value) => !LONE_SURROGATE.test(value), refusal('brokenCharacter', { label }))
    .meta({ maxLength: max });

/** Trimmed text that may be empty, counted in code points. */
export const optionalText = (label, max) => boundedText(z.string(refusal('text', { label })).trim(), label, max);

export function requiredText(label, max) {
  const missing = refusal('required', { label });
  return boundedText(z.string(missing).trim().min(1, missing), label, max).refine(
    (value) => VISIBLE.test(value),
    missing,
  );
}

/** For a rule that several fields share: its message starts with the name of the one that broke it. */
const naming = (rule) => ({
  error: ({ path }) => `${path?.findLast((key) => typeof key === 'string') ?? 'This'} ${rule}.`,
});

export const id = z.guid(naming('must be a UUID')).toLowerCase();

export const cityId = z.coerce.string().regex(/^\d{1,10}$/, refusal('pickCity'));

export const note = boundedText(z.string(refusal('text', { label: 'note' })), 'note', LIMITS.note);

export const flag = z.boolean(naming('must be true or false'));

/** A flag in a query, off unless it is given. */
export const switchedOn = (name) => z.stringbool({ error: `${name} must be true or false.` }).default(false);

export const calendarDate = (label) =>
  z.iso
    .date({ error: ({ input }) => message(input ? 'date' : 'required', { label }), abort: true })
    .refine((date) => date >= '1900' && date < '2200', {
      ...refusal('years', { label, first: 1900, last: 2199 }),
      abort: true,
    });

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, refusal('time'));

/** A moment with a zone, stored as UTC text so that it sorts. */
export const instant = (label) =>
  z.iso
    .datetime({
      offset: true,
      ...refusal('instant', { label }),
      abort: true,
    })
    .refine((value) => value >= '1900' && value < '9000', refusal('years', { label, first: 1900, last: 8999 }))
    .transform((value) => new Date(value).toISOString());

const within = (label, bound) => {
  const error = `${label} must be a number from -${bound} to ${bound}.`;
  return z.number({ error }).min(-bound, { error }).max(bound, { error });
};
export const latitude = within('Latitude', 90);
export const longitude = within('Longitude', 180);

/** `lat,lng` in a query. */
export const point = z
  .string(naming('must be a position, as lat,lng'))
  .regex(/^\s*-?\d[\d.e-]*\s*,\s*-?\d[\d.e-]*\s*$/)
  .transform((text) => {
    const [lat, lng] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(z.object({ lat: latitude, lng: longitude }));

export const webLink = z
  .url({ protocol: /^https?$/, ...refusal('link') })
  .max(500, refusal('tooLong', { label: 'link', max: 500 }))
  // https://trusted.org@elsewhere.net reads as one site and opens another.
  .refine((link) => !/^\w+:[/\\]*[^/?#]*@/.test(link), refusal('link'));

export const searchText = boundedText(z.string().trim(), 'The search', 200);

const pageSizeError = { error: `limit must be a whole number from 1 to ${LIMITS.pageSize}.` };

/** Spread into a list call's query. */
export const paging = {
  limit: z.coerce
    .number(pageSizeError)
    .int(pageSizeError)
    .min(1, pageSizeError)
    .max(LIMITS.pageSize, pageSizeError)
    .default(50),
  cursor: z.string().max(500).optional(),
};

/** Spread into an edit that follows last-write-wins. */
export const editStamp = {
  updatedAt: instant('updatedAt').optional(),
  baseUpdatedAt: instant('baseUpdatedAt').nullish(),
};

/** The cursor of a list that is sorted by an instant, and then by id. */
export const instantAndId = z.tuple([z.string(), z.string()]);

export const phone = z
  .string()
  .trim()
  .regex(/^\+?[\d\s()./-]{3,30}$/, refusal('phone'));
