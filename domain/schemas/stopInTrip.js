import { z } from 'zod';
import { scheduleProblems } from '../trips/schedule.js';
import { newStopInput } from './stops.js';

/** A stop's form. The rules for its dates come first, since they need the zones that `newStopInput` leaves out. */
export const stopInTrip = (trip) =>
  z
    .any()
    .superRefine((stop, context) => {
      for (const [field, message] of Object.entries(scheduleProblems(trip, stop)))
        context.addIssue({ code: 'custom', path: field.split('.'), message });
    })
    .pipe(newStopInput);
