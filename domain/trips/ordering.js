const byOrder = (a, b) => a.orderIndex - b.orderIndex;

const renumber = (stops) =>
  stops.map((stop, orderIndex) => (stop.orderIndex === orderIndex ? stop : { ...stop, orderIndex }));

export const stopsOfDay = (stops, dayId) => stops.filter((stop) => stop.dayId === dayId).sort(byOrder);

export function stopsByDay(days, stops) {
  const grouped = new Map(days.map((day) => [day.id, []]));
  for (const stop of stops) grouped.get(stop.dayId)?.push(stop);
  for (const dayStops of grouped.values()) dayStops.sort(byOrder);
  return grouped;
}

/** A timed stop goes before the first one that is later; any other goes last. */
export function naturalPosition(dayStops, time) {
  const later = time ? dayStops.findIndex((stop) => stop.time && stop.time > time) : -1;
  return later === -1 ? dayStops.length : later;
}

/**
 * A stay is often entered before the journey that leads to it. So a journey goes before a check-in that has no time,
 * unless that would put it before an earlier stop.
 */
function positionOfNew(dayStops, { type, time }) {
  const position = naturalPosition(dayStops, time);
  if (type !== 'transport') return position;
  const lastTimed = dayStops.slice(0, position).findLastIndex((stop) => stop.time);
  const checkIn = dayStops.findIndex((stop, i) => i > lastTimed && i < position && stop.checkOutDate);
  return checkIn === -1 ? position : checkIn;
}

/** The stops without one, with its day renumbered. */
export function withoutStop(stops, stopId) {
  const gone = stops.find((stop) => stop.id === stopId);
  if (!gone) return stops;
  const rest = stops.filter((stop) => stop !== gone);
  return [...rest.filter((stop) => stop.dayId !== gone.dayId), ...renumber(stopsOfDay(rest, gone.dayId))];
}

/** The stops with one added or moved to `stop.dayId`, at `position` or else where its time fits. */
export function withStopPlaced(stops, stop, position) {
  const others = withoutStop(stops, stop.id);
  const dayStops = stopsOfDay(others, stop.dayId);
  dayStops.splice(position ?? positionOfNew(dayStops, stop), 0, stop);
  return [...others.filter((other) => other.dayId !== stop.dayId), ...renumber(dayStops)];
}

/** Ids of stops timed earlier than the timed stop above them. They get a hint and are never re-sorted. */
export function outOfOrderIds(dayStops) {
  const timed = dayStops.filter((stop) => stop.time);
  // A flight to the west can land at an earlier time than it left.
  const earliestAfter = ({ time, arrival }) => (arrival?.time && arrival.time < time ? arrival.time : time);
  return new Set(timed.filter((stop, i) => i > 0 && stop.time < earliestAfter(timed[i - 1])).map((stop) => stop.id));
}
