import { ideaLimitProblem, isIdea, nextIdeaIndex } from '../../../../domain/trips/ideas.js';
import { withoutStop, withStopPlaced } from '../../../../domain/trips/ordering.js';
import { stopLimitProblem } from '../../../../domain/trips/stops.js';
import { invalidField, limitReached } from '../../http/errors.js';
import { findLandingDay } from '../../models/days.js';
import { countStops, listIdeaPositions, listPositions, savePositions } from '../../models/stops.js';

async function makeRoomInIdeas(db, stop, { position, fromDayId }) {
  const others = (await listIdeaPositions(db, stop.tripId)).filter(({ id }) => id !== stop.id);
  const problem = ideaLimitProblem(others.length + 1);
  if (problem) throw limitReached(problem);
  if (fromDayId) await closeGapOf(db, { id: stop.id, dayId: fromDayId });
  return { dayId: null, orderIndex: position ?? nextIdeaIndex(others) };
}

/**
 * Makes room for a stop on a day, or with a `dayId` of null among the ideas, and returns its `dayId` and `orderIndex`, for the caller to store.
 * `fromDayId` is given when the stop is already on one of the trip's days.
 */
export async function makeRoomFor(db, stop, { dayId, position, fromDayId }) {
  if (dayId === null) return makeRoomInIdeas(db, stop, { position, fromDayId });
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
  if (isIdea(stop)) return;
  const before = await listPositions(db, [stop.dayId]);
  await savePositions(db, before, withoutStop(before, stop.id));
}
