import { z } from 'zod';
import { MEALS } from '../trips/days.js';
import { editStamp, flag } from './common.js';
import { newStopInput, stopChanges } from './stops.js';

export const selfCatered = z.array(z.enum(MEALS)).max(MEALS.length);

/** Only compared with what is stored, and never stored itself. */
const seen = z.looseObject(
  { note: z.string().optional(), selfCatered: selfCatered.optional() },
  { error: 'Give seen as an object of the values that the edit started from.' },
);

/** Spread into an edit of a stop, day or trip note. docs/sharing.md explains each field. */
export const editBasis = { ...editStamp, seen: seen.optional(), merge: flag.optional() };

export const removalBasis = z.object({ seen: seen.optional() });

export const stopEdit = stopChanges.safeExtend(editBasis);

/** The new stop goes where the old one is, so it names no day. */
export const swapInput = newStopInput.safeExtend({ dayId: newStopInput.shape.dayId.optional(), seen: seen.optional() });
