import { z } from 'zod';
import { DRIVE_LIMITS, lengthOf } from '../meals/longDrives.js';
import { calendarDate, latitude, longitude } from './common.js';

const pointCount = { error: `Give line as 2 to ${DRIVE_LIMITS.points} points, each { lat, lng }.`, abort: true };

export const driveFoodRequest = z.object({
  line: z
    .array(z.object({ lat: latitude, lng: longitude }), pointCount)
    .min(2, pointCount)
    .max(DRIVE_LIMITS.points, pointCount)
    .refine((line) => lengthOf(line) <= DRIVE_LIMITS.lengthKm * 1000, {
      error: `Food is listed for drives of up to ${DRIVE_LIMITS.lengthKm} km. Add a stop on the way.`,
    }),
  date: calendarDate('date'),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, { error: 'countryCode must be two capital letters.' })
    .optional(),
});
