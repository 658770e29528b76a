import { addDays, MINUTE_MS } from '../dates.js';
import { datePart, localTimeToMs, timePart } from '../localTime.js';
import { hoursState, spansOn } from './openingHours.js';

/** Less time than this is too little to get there and eat. */
const CLOSING_SOON_MIN = 30;

const isSure = ([, , doubt]) => !doubt;

/** When the span that holds `time` ends, as a date and a time. Null if it runs on through all of the next day. */
function closing(hours, date, time) {
  const [, closes] = spansOn(hours, date).find((span) => isSure(span) && span[0] <= time && time < span[1]);
  if (closes !== '24:00') return `${date}T${closes}`;
  const tomorrow = addDays(date, 1);
  const [, closesLate = '00:00'] = spansOn(hours, tomorrow)?.find((span) => isSure(span) && span[0] === '00:00') ?? [];
  return closesLate === '24:00' ? null : `${tomorrow}T${closesLate}`;
}

/** The status of something that is open at `localTime`, until `closesOn`. */
export function openUntil(closesOn, localTime) {
  const minutesLeft = closesOn ? (localTimeToMs(closesOn) - localTimeToMs(localTime)) / MINUTE_MS : Infinity;
  return {
    state: 'open',
    closesAt: minutesLeft < 24 * 60 ? timePart(closesOn) : null,
    closesSoon: minutesLeft <= CLOSING_SOON_MIN,
  };
}

/**
 * What listed hours say of a local time. `state` is that of `hoursState`. An open place has `closesAt`, which is null
 * around the clock, and `closesSoon`. A closed one that opens later that day has `opensAt` and `opensInMin`.
 */
export function openStatus(hours, localTime) {
  const [date, time] = [datePart(localTime), timePart(localTime)];
  const state = hoursState(hours, date, time);
  if (state === 'open') return openUntil(closing(hours, date, time), localTime);
  const next =
    state === 'closed' && spansOn(hours, date).find(([opens, , doubt]) => opens > time && doubt !== 'unclear');
  if (!next) return { state };
  const opensInMin = (localTimeToMs(`${date}T${next[0]}`) - localTimeToMs(localTime)) / MINUTE_MS;
  return { state, opensAt: next[0], opensInMin };
}
