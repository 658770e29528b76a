import { randomUUID } from 'node:crypto';
import { homeOf, isMaskedForOwner } from '../../../../domain/community/masking.js';
import { addDays, daysBetween, tripLength } from '../../../../domain/dates.js';
import { dateRange } from '../../../../domain/schemas/trips.js';
import { duplicateOf } from '../../../../domain/trips/duplicates.js';
import { pick } from '../../../../domain/trips/merging.js';
import { newStop } from '../../../../domain/trips/stops.js';
import { parseInput } from '../../http/errors.js';
import { listDays, updateDay } from '../../models/days.js';
import { listMasks, saveMasks } from '../../models/publications.js';
import { insertStops, listIdeas, listStops } from '../../models/stops.js';
import { findTrip } from '../../models/trips.js';
import { findUser } from '../../models/users.js';
import { askForStreets } from './coverage.js';
import { createTrip } from './creation.js';

const TRIP_FIELDS = ['title', 'destinationCity', 'cityId', 'note', 'notePrivate', 'travelMode'];
const DAY_FIELDS = ['note', 'notePrivate', 'selfCatered', 'cityId'];

/** Makes the caller a private trip with the plan and ideas of another, from `startDate`. Gives its id. */
export async function duplicateTrip(context, sourceId, { id, startDate }) {
  const { db, user, at } = context;
  const source = await findTrip(db, sourceId);
  const range = parseInput(dateRange, { startDate, endDate: addDays(startDate, tripLength(source) - 1) });
  const { id: tripId, days } = await createTrip(context, { id, ...pick(source, TRIP_FIELDS), ...range });
  if (!days) return tripId;

  const newDayIds = new Map();
  for (const [i, day] of (await listDays(db, sourceId)).entries()) {
    newDayIds.set(day.id, days[i].id);
    await updateDay(db, days[i].id, pick(day, DAY_FIELDS));
  }
  const stops = [...(await listStops(db, sourceId)), ...(await listIdeas(db, sourceId))];
  const copies = stops.map((stop) => {
    const lastDate = stop.lastDate && addDays(stop.lastDate, daysBetween(source.startDate, startDate));
    const position = { tripId, dayId: newDayIds.get(stop.dayId) ?? null, orderIndex: stop.orderIndex, lastDate };
    return newStop(
      { ...duplicateOf(stop, source.startDate, startDate, randomUUID), ...position, id: randomUUID() },
      { userId: user.id, at },
    );
  });
  await insertStops(db, copies);
  // A stop that was kept from the public stays so. Showing one is a choice for the new trip's owner to make.
  const masking = { masks: await listMasks(db, sourceId), home: homeOf(await findUser(db, source.ownerId)) };
  const masked = copies.filter((_copy, i) => isMaskedForOwner(stops[i], masking));
  await saveMasks(db, tripId, Object.fromEntries(masked.map((copy) => [copy.id, true])));
  await askForStreets(context, tripId);
  return tripId;
}
