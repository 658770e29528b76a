import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id } from './common.js';

export const DRAFT_PACES = ['relaxed', 'full'];

const dayCount = { error: `Give dayIds as a list of up to ${LIMITS.tripDays} of the trip’s days.` };
const wholeNumber = { error: 'variant must be a whole number, 0 or more.' };

export const draftRequest = z.object({
  dayIds: z.array(id, dayCount).max(LIMITS.tripDays, dayCount).nullish(),
  pace: z.enum(DRAFT_PACES, { error: 'The pace must be relaxed or full.' }).default('relaxed'),
  variant: z.int(wholeNumber).min(0, wholeNumber).default(0),
});
