import { z } from 'zod';
import { MEALS } from '../trips/days.js';
import { calendarDate, clockTime, point } from './common.js';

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
