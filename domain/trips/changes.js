// A phone that has a trip asks only for what has changed since its copy, and puts the two together here.
import { inIdeaOrder } from './ideas.js';
import { stopsByDay } from './ordering.js';

const LINKS = { places: 'placeId', events: 'eventId', truckStops: 'truckStopId' };

/** A reply to `?since=` is the whole trip unless it repeats `since`. */
export const isPartial = (reply) => reply.since !== undefined;

/** The point in the trip's history from which to ask for changes. */
export const baseOf = ({ revision, lastChange }) => ({ revision, changedAt: lastChange?.createdAt ?? null });

export const earlierBase = (a, b) => a && b && (a.revision <= b.revision ? a : b);

/** False when the server's history is not the one that this copy came from, as after restoring a backup. */
export const followsOn = (base, changes) => changes.previousChangeAt === base.changedAt;

/** Moving a stop shifts its neighbours, and they are not sent. They keep their order and fill the other positions. */
function interleaved(unchanged, changed) {
  const stops = [...unchanged];
  for (const stop of changed) stops.splice(stop.orderIndex, 0, stop);
  return stops.map((stop, orderIndex) => (stop.orderIndex === orderIndex ? stop : { ...stop, orderIndex }));
}

const byTakenAt = (a, b) => (`${a.takenAt}${a.id}` < `${b.takenAt}${b.id}` ? -1 : 1);

/** The trip as the server would now send it whole. */
export function withChanges(trip, changes) {
  const { since: _since, previousChangeAt: _previous, removedIds, ...sent } = changes;
  const replaced = [...sent.stops, ...sent.ideas, ...sent.photos].map(({ id }) => id);
  const outdatedIds = new Set([...replaced, ...removedIds]);
  const unchanged = (records) => records.filter(({ id }) => !outdatedIds.has(id));

  const days = trip.days.map((day) => sent.days.find(({ id }) => id === day.id) ?? day);
  const [kept, arrived] = [stopsByDay(days, unchanged(trip.stops)), stopsByDay(days, sent.stops)];
  const stops = days.flatMap(({ id }) => interleaved(kept.get(id), arrived.get(id)));
  const ideas = [...unchanged(trip.ideas), ...sent.ideas].sort(inIdeaOrder);

  function stillLinked([list, field]) {
    const usedIds = new Set([...stops, ...ideas].map((stop) => stop[field]));
    const records = Object.entries({ ...trip[list], ...sent[list] });
    return [list, Object.fromEntries(records.filter(([id]) => usedIds.has(id)))];
  }

  const photos = [...unchanged(trip.photos), ...sent.photos].sort(byTakenAt);
  return {
    ...trip,
    ...sent,
    days,
    stops,
    ideas,
    photos,
    ...Object.fromEntries(Object.entries(LINKS).map(stillLinked)),
  };
}
