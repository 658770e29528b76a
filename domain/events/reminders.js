import { addDays, DAY_MS } from '../dates.js';
import { datePart, localTimeAt, localTimeToMs, momentOfLocalTime, timePart } from '../localTime.js';
import { isQuietAt } from './alerts.js';
import { shownStatus } from './events.js';

export const MOST_INTERESTS = 200;

const REMINDER_TIME = '10:00';

/** The morning of the day before, on the venue's clock. Quiet hours put it off, unless the event would have begun. */
export function reminderMoment({ localStart, startsAt, timeZone }, quietHours) {
  const moment = momentOfLocalTime(`${addDays(datePart(localStart), -1)}T${REMINDER_TIME}`, timeZone);
  const shown = quietHours && localTimeAt(moment, quietHours.timeZone);
  if (!shown || !isQuietAt(quietHours, timePart(shown))) return moment;
  const untilEndMs = localTimeToMs(`${datePart(shown)}T${quietHours.end}`) - localTimeToMs(shown);
  const later = moment + ((untilEndMs + DAY_MS) % DAY_MS);
  return later < Date.parse(startsAt) ? later : moment;
}

/** What a phone remembers of an event, to tell later whether it has changed. */
export const stateOf = ({ status, changedAt = null }) => ({ status, changedAt });

const NEWS_OF_STATUS = { cancelled: 'cancelled', unlisted: 'unlisted', hidden: 'removed', removed: 'removed' };

/** What to tell someone who last saw the event as `before`: `cancelled`, `unlisted`, `removed`, `restored`, `changed` or null. */
export function newsSince(before, event) {
  if (!before) return null;
  const [wasOn, isOn] = [before, event].map(({ status }) => status === 'scheduled');
  if (wasOn && isOn) return stateOf(event).changedAt === before.changedAt ? null : 'changed';
  if (isOn) return 'restored';
  return (wasOn && NEWS_OF_STATUS[shownStatus(event)]) || null;
}
