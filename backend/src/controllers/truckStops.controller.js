import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../domain/dates.js';
import { touchesDates } from '../../../domain/explore.js';
import { truckEndProblem } from '../../../domain/truckStops.js';
import { momentOfWall, wallAt } from '../../../domain/wallClock.js';
import { idTaken, invalidField, notFound } from '../http/errors.js';
import { pageByOffset } from '../http/offsetPaging.js';
import { enqueueJob } from '../models/jobs.js';
import { findTruckStop, insertTruckStop, listTruckStopsAround } from '../models/truckStops.js';
import { localityOf } from '../services/events/locality.js';

/** Who added it is never told. `localStart` and `localEnd` are what clocks at the truck show. */
const present = ({ band: _band, createdBy: _createdBy, ...truckStop }) => ({
  ...truckStop,
  source: 'community',
  localStart: wallAt(Date.parse(truckStop.startsAt), truckStop.timeZone),
  localEnd: wallAt(Date.parse(truckStop.endsAt), truckStop.timeZone),
});

export function list({ db, user, query, at }) {
  const { near, radiusKm, gfLevel } = query;
  return pageByOffset(query, async () => {
    const area = { near, radiusM: radiusKm * 1000, gfLevels: gfLevel, userId: user.id, at };
    return (await listTruckStopsAround(db, area)).map(present).filter((truckStop) => touchesDates(truckStop, query));
  });
}

export async function show({ db, user, params }) {
  const truckStop = await findTruckStop(db, params.id);
  if (!truckStop || (truckStop.hidden && truckStop.createdBy !== user.id && !user.isModerator))
    throw notFound('food truck stop');
  return present(truckStop);
}

function inVenueZone({ lat, lng, startsAt, endsAt }) {
  const { timeZone } = localityOf({ lat, lng });
  const resolve = (time) => (time.endsWith('Z') ? time : toInstant(momentOfWall(time, timeZone)));
  return { timeZone, startsAt: resolve(startsAt), endsAt: resolve(endsAt) };
}

export async function create({ db, user, body, now, at }) {
  const { id = randomUUID(), ...fields } = body;
  const repeated = await findTruckStop(db, id);
  if (repeated?.createdBy === user.id) return present(repeated);

  const times = inVenueZone(fields);
  const problem = truckEndProblem(times, now);
  if (problem) throw invalidField('endsAt', problem);

  const truckStop = await insertTruckStop(db, { ...fields, ...times, id, createdBy: user.id, createdAt: at });
  if (!truckStop) throw idTaken();
  await enqueueJob(db, 'truck-stop-added', { truckStopId: id });
  return present(truckStop);
}
