// Makes a trip's printable plan. Plans are made one at a time, and set in a worker thread.
import { hasLocation } from '../../../../domain/geo/points.js';
import { citiesOfDays, routeOf } from '../../../../domain/trips/dayCity.js';
import { isOnMap, pinOf, pinsOfDay } from '../../../../domain/trips/handedOut.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { inChunks } from '../../db/columns.js';
import { ApiError, limitReached } from '../../http/errors.js';
import { findUser } from '../../models/users.js';
import { perServer } from '../../runtime.js';
import { loadTripView } from '../../views/trips.view.js';
import { dinersOf } from '../../views/users.view.js';
import { mapPicture } from '../media/mapPicture.js';
import { diningGuideOf } from '../places/diningGuide.js';
import { travellerOf } from '../places/marks.js';
import { inTurn } from '../turns.js';
import { wordingFor } from '../wording.js';
import { pageSizes } from './pageSizes.js';

export const MOST_IN_QUEUE = 6;
// About 200 pages. A longer plan would keep everyone else's waiting.
const MOST_NOTE_LINES = 10_000;
const CHARACTERS_IN_A_LINE = 100;

const IDLE_MS = 120_000;
const TASK_LIMIT_MS = 60_000;
// Enough pixels for 180 to the inch.
const MAP_SCALE = 2.5;
// Pictures are painted on Node's four background threads. Half of them stay free for everyone else.
const MAPS_AT_ONCE = 2;

const typesetter = perServer(async (server) => {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL('printWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  server.onClose(() => pool.destroy());
  return pool;
});

const queues = perServer(() => ({ length: 0 }));

function inQueue(server, work) {
  const queue = queues(server);
  if (queue.length >= MOST_IN_QUEUE)
    throw new ApiError(503, 'overloaded', 'Many plans are being printed. Try again shortly.', { retryAfterS: 10 });
  queue.length += 1;
  return inTurn(server, 'printing', work).finally(() => (queue.length -= 1));
}

/** Each city is numbered with the day on which the trip reaches it. A trip to one city shows its stops instead. */
function pinsOfRoute(trip) {
  const cities = routeOf(trip).filter(hasLocation);
  if (cities.length > 1) return cities.map((city) => pinOf({ ...city, type: 'other' }, city.firstDayIndex + 1));
  return trip.stops.filter(isOnMap).map((stop) => pinOf(stop));
}

async function drawMaps(server, trip, options) {
  const { t } = await wordingFor(options.language);
  const { routeMap, dayMap } = pageSizes(options);
  const [cities, stopsOfDays] = [citiesOfDays(trip), stopsByDay(trip.days, trip.stops)];
  const draw = (points, centre, size) =>
    points.length > 0 || hasLocation(centre)
      ? mapPicture(server, { points, centre, ...size, credit: t('map.credit'), scale: MAP_SCALE, format: 'jpeg' })
      : null;

  const drawDay = (day) => draw(pinsOfDay(trip, day, stopsOfDays.get(day.id)), null, dayMap);
  const maps = { route: await draw(pinsOfRoute(trip), cities[0], routeMap), days: [] };
  for (const days of inChunks(trip.days, MAPS_AT_ONCE)) maps.days.push(...(await Promise.all(days.map(drawDay))));
  return maps;
}

function requirePrintable(trip, { privateNotes }) {
  const printed = [trip, ...trip.days, ...trip.stops].filter(({ notePrivate }) => privateNotes || !notePrivate);
  const paragraphs = printed.flatMap(({ note }) => note.split('\n'));
  if (paragraphs.reduce((sum, { length }) => sum + Math.ceil(length / CHARACTERS_IN_A_LINE), 0) > MOST_NOTE_LINES)
    throw limitReached(`A printed plan holds at most ${MOST_NOTE_LINES.toLocaleString('en')} lines of notes.`);
}

/** The `title` and `pdf` of the context's trip, for its user. `options` are the call's, with a `language`. */
export const printPlan = (context, options) =>
  inQueue(context.server, async () => {
    const { server, db, user } = context;
    const trip = await loadTripView(db, context.trip.id, context.trip.role);
    requirePrintable(trip, options);
    const pool = await typesetter(server);
    const [guide, maps, traveller, account] = await Promise.all([
      diningGuideOf(context, trip),
      drawMaps(server, trip, options),
      travellerOf(context),
      findUser(db, user.id),
      pool.run(options, { name: 'prepare' }),
    ]);
    const request = { trip, guide, maps, traveller, diners: account ? dinersOf(account) : [], options };
    const pdf = await pool.run(request, { name: 'print', signal: AbortSignal.timeout(TASK_LIMIT_MS) });
    return { title: trip.title, pdf: Buffer.from(pdf) };
  });
