import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import { MARKS, OUTCOMES, QUESTIONS } from '../places/visits.js';
import { calendarDate, flag, optionalText } from './common.js';

export const visitReportInput = z.object({
  visitedOn: calendarDate('visitDate'),
  outcome: z.enum(OUTCOMES, { error: `The outcome must be one of: ${OUTCOMES.join(', ')}.` }),
  ...Object.fromEntries(QUESTIONS.map((question) => [question, flag.nullable().default(null)])),
  comment: optionalText('comment', LIMITS.visitComment).default(''),
});

/** `visitReportInput` for someone whose date is `today`. */
export const visitReportOn = (today) =>
  visitReportInput.extend({
    visitedOn: visitReportInput.shape.visitedOn.refine((date) => date <= today, refusal('futureVisit')),
  });

export const markInput = z.object({ mark: z.enum(MARKS, { error: `The mark must be one of: ${MARKS.join(', ')}.` }) });
