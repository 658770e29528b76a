import { HOUR_MS } from '../../../domain/dates.js';
import { byUser } from './rateLimits.js';

/** Submissions are public at once and send alerts, so one account cannot add them without end. A private pin is neither. */
export const submissionLimit = {
  name: 'submit',
  max: 60,
  windowMs: HOUR_MS,
  by: byUser,
  applies: ({ body }) => body.source !== 'user',
};

/** Moving a submission alerts the people around its new position. */
export const correctionLimit = { name: 'correct', max: 120, windowMs: HOUR_MS, by: byUser };
