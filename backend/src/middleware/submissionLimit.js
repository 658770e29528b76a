import { HOUR_MS } from '../../../domain/dates.js';
import { byUser } from './rateLimits.js';

/** Submissions are public at once and send alerts, so one account cannot add them without end. */
export const submissionLimit = { name: 'submit', max: 60, windowMs: HOUR_MS, by: byUser };
