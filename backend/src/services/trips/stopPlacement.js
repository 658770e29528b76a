import { withoutStop, withStopPlaced } from '../../../../domain/trips/ordering.js';
import { stopLimitProblem } from '../../../../domain/trips/stops.js';
import { invalidField, limitReached } from '../../http/errors.js';
import { findLandingDay } from '../../models/days.js';
import { countStops, listPositions, savePositions } from '../../models/stops.js';

/**
 * Makes room for a stop on a day and returns its `dayId` and `orderIndex`, for the caller to store.
 * `fromDayId` is given when the stop is already in the trip.
 */
export async function makeRoomFor(db, stop, { dayId, position, fromDayId }) {
  const day = await findLandingDay(db, stop.tripId, dayId);
  if (!day) throw invalidField('dayId', 'That day is not part of this trip.');

  const before = await listPositions(db, [day.id, fromDayId ?? day.id]);
  const problem = stopLimitProblem({
    dayCount: before.filter((other) => other.dayId === day.id && other.id !== stop.id).length,
    tripCount: fromDayId ? 0 : await countStops(db, stop.tripId),
  });
  if (problem) throw limitReached(problem);

  // A position on a day that has since been removed means nothing on another.
  const after = withStopPlaced(
    before,
    { id: stop.id, dayId: day.id, type: stop.type, time: stop.time },
    day.id === dayId ? position : undefined,
  );
  await savePositions(
    db,
    before,
    after.filter((other) => other.id !== stop.id),
  );
  return { dayId: day.id, orderIndex: after.find((other) => other.id === stop.id).orderIndex };
}

export async function closeGapOf(db, stop) {
  const before = await listPositions(db, [stop.dayId]);
  await savePositions(db, before, withoutStop(before, stop.id));
}
