import { CalendarError, readCalendar } from '../../../../domain/calendar/readCalendar.js';
import { addDays, toInstant } from '../../../../domain/dates.js';

const DAYS_AHEAD = 365;

/** Throws a CalendarError when the text cannot be read at all. */
export function readComingYear(text, nowMs) {
  const today = toInstant(nowMs).slice(0, 10);
  return readCalendar(text, { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD), timeZone: 'UTC' });
}

/** The same for a worker thread, as `{ calendar }` or `{ problem }`, since an error loses its class on the way out. */
export function readInWorker({ text, nowMs }) {
  try {
    return { calendar: readComingYear(text, nowMs) };
  } catch (error) {
    if (error instanceof CalendarError) return { problem: error.message };
    throw error;
  }
}
