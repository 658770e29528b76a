import { randomUUID } from 'node:crypto';
import { distanceM } from '../../../domain/geo.js';
import { isOpenTo } from '../../../domain/reports.js';
import { truckEndProblem } from '../../../domain/truckStops.js';
import { instantAndId } from '../../../domain/schemas/cursors.js';
import { idTaken, invalidField, notFound } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { enqueueJob } from '../models/jobs.js';
import { findTruckStop, insertTruckStop, listUpcomingTruckStops } from '../models/truckStops.js';
import { authorFor } from '../services/authorship.js';
import { placeAndTime } from '../services/events/writing.js';

const present = ({ band: _band, ...truckStop }, user) => ({
  ...truckStop,
  source: 'community',
  createdBy: authorFor(user, truckStop),
});

export async function list({ db, user, query, at }) {
  const { near, radiusKm, gfLevel, from, to, limit, cursor } = query;
  const after = readCursor(cursor, instantAndId);
  const area = near && { ...near, radiusM: radiusKm * 1000 };
  const search = { userId: user.id, at, area, gfLevels: gfLevel, from, to };
  const found = await listUpcomingTruckStops(db, { ...search, after, limit: limit + 1 });
  const { items, next } = toPage(found, limit, (truckStop) => [truckStop.startsAt, truckStop.id]);
  return { items: items.map((row) => ({ ...present(row, user), distanceM: near && distanceM(near, row) })), next };
}

export async function show({ db, user, params }) {
  const truckStop = await findTruckStop(db, params.id);
  if (!truckStop || !isOpenTo(user, truckStop)) throw notFound('food truck stop');
  return present(truckStop, user);
}

export async function create({ db, user, body, now, at }) {
  const { id = randomUUID(), ...fields } = body;
  const repeated = await findTruckStop(db, id);
  if (repeated?.createdBy === user.id) return present(repeated, user);

  const { cityId: _cityId, cityName: _cityName, ...times } = placeAndTime(fields);
  const problem = truckEndProblem(times, now);
  if (problem) throw invalidField('endsAt', problem);

  const truckStop = await insertTruckStop(db, { ...fields, ...times, id, createdBy: user.id, createdAt: at });
  if (truckStop) await enqueueJob(db, 'truck-stop-added', { truckStopId: id });
  const stored = truckStop ?? (await findTruckStop(db, id));
  if (stored.createdBy !== user.id) throw idTaken();
  return present(stored, user);
}
