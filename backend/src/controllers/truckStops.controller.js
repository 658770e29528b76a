import { randomUUID } from 'node:crypto';
import { distanceM } from '../../../domain/geo/points.js';
import { isOpenTo } from '../../../domain/community/reports.js';
import { truckEndProblem } from '../../../domain/places/truckStops.js';
import { instantAndId } from '../../../domain/schemas/common.js';
import { forbidden, idTaken, invalidField, notFound, unavailable } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { enqueueJob } from '../models/jobs.js';
import { findTruckStop, insertTruckStop, listUpcomingTruckStops } from '../models/truckStops.js';
import { placeAndTime } from '../services/events/writing.js';
import { changeTruckStop, WITHDRAWN } from '../services/places/submissions.js';
import { presentTruckStop } from '../views/places.view.js';

export async function list({ db, user, query, at }) {
  const { near, radiusKm, gfLevel, from, to, limit, cursor } = query;
  const after = readCursor(cursor, instantAndId);
  const area = near && { ...near, radiusM: radiusKm * 1000 };
  const search = { userId: user.id, at, area, gfLevels: gfLevel, from, to };
  const found = await listUpcomingTruckStops(db, { ...search, after, limit: limit + 1 });
  const { items, next } = toPage(found, limit, (truckStop) => [truckStop.startsAt, truckStop.id]);
  return {
    items: items.map((row) => ({ ...presentTruckStop(row, user), distanceM: near && distanceM(near, row) })),
    next,
  };
}

const WHAT = 'food truck stop';

async function openTruckStop({ db, user, params }) {
  const truckStop = await findTruckStop(db, params.id);
  if (!truckStop) throw notFound(WHAT);
  if (!isOpenTo(user, truckStop)) throw unavailable(WHAT, truckStop);
  return truckStop;
}

async function openOwnTruckStop(context) {
  const truckStop = await openTruckStop(context);
  if (truckStop.createdBy !== context.user.id) throw forbidden(`Only the person who added a ${WHAT} can change it.`);
  return truckStop;
}

function checkedTimes(fields, nowMs) {
  const { lat, lng, timeZone, startsAt, endsAt, localStart, localEnd } = placeAndTime(fields);
  const problem = truckEndProblem({ startsAt, endsAt }, nowMs);
  if (problem) throw invalidField('endsAt', problem);
  return { lat, lng, timeZone, startsAt, endsAt, localStart, localEnd };
}

export const show = async (context) => presentTruckStop(await openTruckStop(context), context.user);

export async function create({ db, user, body, now, at }) {
  const { id = randomUUID(), ...fields } = body;
  const repeated = await findTruckStop(db, id);
  if (repeated?.createdBy === user.id) return presentTruckStop(repeated, user);

  const times = checkedTimes(fields, now);
  const truckStop = await insertTruckStop(db, { ...fields, ...times, id, createdBy: user.id, createdAt: at });
  if (truckStop) await enqueueJob(db, 'truck-stop-added', { truckStopId: id });
  const stored = truckStop ?? (await findTruckStop(db, id));
  if (stored.createdBy !== user.id) throw idTaken();
  return presentTruckStop(stored, user);
}

export async function update(context) {
  const { db, user, body, now, at } = context;
  const stored = await openOwnTruckStop(context);
  if (stored.hidden) throw unavailable(WHAT, stored);

  const times = checkedTimes({ ...stored, ...body }, now);
  const truckStop = await changeTruckStop(db, stored.id, { ...body, ...times, changedAt: at });
  if (!truckStop) throw unavailable(WHAT, WITHDRAWN);
  // It may now be near other people, or due sooner. Nobody who has its alert gets a second.
  await enqueueJob(db, 'truck-stop-added', { truckStopId: stored.id });
  return presentTruckStop(truckStop, user);
}

export async function withdraw(context) {
  await changeTruckStop(context.db, (await openOwnTruckStop(context)).id, WITHDRAWN);
}
