// Listed hours for the present moment, on the clock where each place is.
import { LRUCache } from 'lru-cache';
import { coarsePosition } from '../../../../domain/events/alerts.js';
import { pointText } from '../../../../domain/geo/points.js';
import { clocksAt, datePart, timePart } from '../../../../domain/localTime.js';
import { openStatus } from '../../../../domain/places/openNow.js';
import { inChunks } from '../../db/columns.js';
import { zoneAt } from '../events/locality.js';
import { townAt } from '../search/gazetteer.js';
import { DAY_MINUTES, TIMES } from './lateHours.js';
import { withHours } from './openingHours.js';

// Tonight's closing time may fall tomorrow.
const TODAY_AND_TOMORROW = 2;
const READ_AT_A_TIME = 25;

// Places within a kilometre of each other share a look-up.
const zones = new LRUCache({ max: 5000, memoMethod: (_key, _stale, { context }) => zoneAt(context) });

function zoneNear(point) {
  const coarse = coarsePosition(point);
  return zones.memo(pointText(coarse), { context: coarse });
}

/** Like `withHours`, for `date` and the morning after, with the public holidays of the country at `near`. */
export const withHoursOn = (server, places, { near, date }) =>
  withHours(server, places, { from: date, dayCount: TODAY_AND_TOMORROW, countryCode: townAt(near)?.countryCode });

/** The places around `near`, each with its `timeZone` and its `hours` for today and tomorrow. */
export async function withHoursNow({ server, now }, places, near) {
  const read = await withHoursOn(server, places, { near, date: datePart(clocksAt(now)(zoneNear(near))) });
  return read.map((place) => ({ ...place, timeZone: zoneNear(place) }));
}

const minutesOf = (hour, minute) => hour * 60 + Number(minute);

/** Whether any range of times in a listing touches the `withinMin` minutes from `time`, on whatever day it applies. */
function namesTimeNear(text, time, withinMin) {
  const from = minutesOf(...time.split(':'));
  const ranges = [...text.matchAll(TIMES)];
  if (ranges.length === 0 || text.includes('24/7')) return true;
  return ranges.some(([range, opensHour, opensMinute, closesHour, closesMinute]) => {
    const opens = minutesOf(opensHour, opensMinute);
    const end = closesHour === undefined || range.endsWith('+') ? opens : minutesOf(closesHour, closesMinute);
    const closes = end <= opens ? end + DAY_MINUTES : end;
    return [-DAY_MINUTES, 0, DAY_MINUTES].some((shift) => opens + shift <= from + withinMin && from < closes + shift);
  });
}

/**
 * The places whose hours could have them open now or within `withinMin` minutes. Reading hours properly takes
 * far longer, and late at night this spares nearly all of it. It never decides that a place is open.
 */
export function possiblyOpen(places, nowMs, withinMin = 0) {
  const clockIn = clocksAt(nowMs);
  return places.filter(
    (place) => place.openingHours && namesTimeNear(place.openingHours, timePart(clockIn(zoneNear(place))), withinMin),
  );
}

/**
 * Reads the hours of `places` in order, until `limit` of them are listed as open now. Gives those that it read, as
 * `withHoursNow` does, each as `{ place, status }`. It skips those that cannot open within `withinMin` minutes.
 */
export async function readUntilOpen(context, places, { near, limit, withinMin }) {
  const clockIn = clocksAt(context.now);
  const read = [];
  let openCount = 0;
  for (const chunk of inChunks(possiblyOpen(places, context.now, withinMin), READ_AT_A_TIME)) {
    for (const place of await withHoursNow(context, chunk, near)) {
      const status = openStatus(place.hours, clockIn(place.timeZone));
      read.push({ place, status });
      if (status.state === 'open' && (openCount += 1) === limit) return read;
    }
  }
  return read;
}

/** The first `limit` of `places` that are listed as open now. */
export const firstOpenNow = async (context, places, search) =>
  (await readUntilOpen(context, places, search))
    .filter(({ status }) => status.state === 'open')
    .map(({ place }) => place);
