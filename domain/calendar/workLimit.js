import { CalendarError } from './times.js';
import { message } from '../messages.js';

const STEPS_PER_FILE = 200_000;
const STEPS_PER_EVENT = 20_000;

export const tooMuchWork = () => new CalendarError(message('calendar.tooMuchWork'));

/**
 * Bounds the work of reading one file, so that no file can hang the reader. Call it for each event: it gives that
 * event's `spend(steps)`, which throws once the event or the file has used up its steps.
 */
export function createWorkLimit() {
  let fileSteps = 0;
  return () => {
    let eventSteps = 0;
    return (steps = 1) => {
      [fileSteps, eventSteps] = [fileSteps + steps, eventSteps + steps];
      if (steps > 0 && (fileSteps > STEPS_PER_FILE || eventSteps > STEPS_PER_EVENT)) throw tooMuchWork();
    };
  };
}
