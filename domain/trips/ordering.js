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
  dayStops.splice(position ?? naturalPosition(dayStops, stop.time), 0, stop);
  return [...others.filter((other) => other.dayId !== stop.dayId), ...renumber(dayStops)];
}

/** Ids of stops timed earlier than the timed stop above them. They get a hint and are never re-sorted. */
export function outOfOrderIds(dayStops) {
  const timed = dayStops.filter((stop) => stop.time);
  return new Set(timed.filter((stop, i) => i > 0 && stop.time < timed[i - 1].time).map((stop) => stop.id));
}
