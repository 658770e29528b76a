// A stop's source is the event or food truck that it was made from. The stop keeps, in `sourceSeen`, what its source
// said at the time, so a later change is told apart from the traveller's own title or time and outlives other edits.
import { eventDates, SAME_VENUE_M, stopFieldsFromEvent } from '../events/events.js';
import { distanceM, hasLocation } from '../geo/points.js';

/** A truck's stay in the shape of an event, so that one set of rules serves both. */
const truckAsEvent = (truck) => ({ ...truck, title: truck.truckName });

/** The stop's event or truck in the shape of an event, or undefined. */
export function sourceOf(stop, { events, truckStops }) {
  const truck = truckStops?.[stop.truckStopId];
  return truck ? truckAsEvent(truck) : events?.[stop.eventId];
}

function detailsOf(source) {
  const { title, address, lat, lng } = stopFieldsFromEvent(source);
  return { title, address, lat, lng, start: source.localStart, end: source.localEnd };
}

/** The edit that accepts a change and leaves the stop as it is. */
export const keepStop = (source) => ({ sourceSeen: JSON.stringify(detailsOf(source)) });

/** The `sourceSeen` field of a stop that is made from this event or truck. A hidden one gives nothing away. */
export function seenFields({ event, truckStop }) {
  const source = truckStop ? truckAsEvent(truckStop) : event;
  return source && !source.hidden ? keepStop(source) : {};
}

function lastSeen(stop, source) {
  try {
    const seen = JSON.parse(stop.sourceSeen);
    if (seen) return seen;
  } catch {
    // The field is opaque to API clients, so one that sent its own text is treated as having sent none.
  }
  // With nothing remembered, the stop's own details stand in if the source has changed since its last edit.
  if (!(source.changedAt > stop.updatedAt)) return detailsOf(source);
  return { title: stop.title, address: stop.address, lat: stop.lat, lng: stop.lng };
}

/** Which of `renamed`, `moved` and `retimed` the source has been since the stop last took its details. */
export function sourceChanges(stop, source) {
  const [seen, now] = [lastSeen(stop, source), detailsOf(source)];
  return {
    renamed: seen.title !== now.title,
    moved: seen.address !== now.address || (hasLocation(seen) && distanceM(seen, now) > SAME_VENUE_M),
    retimed: seen.start !== now.start || seen.end !== now.end,
  };
}

/** A listing can be corrected after a stop was made from it, and its claim is not about whatever is at the old pin. */
export const hasPlaceMoved = (stop, place) => hasLocation(stop) && distanceM(stop, place) > SAME_VENUE_M;

/** The edit that takes a stop to where its place is now. It names the link, which a moved pin would otherwise drop. */
export const updateFromPlace = ({ id, address, lat, lng }) => ({ placeId: id, address, lat, lng });

export function isOnDate(source, date) {
  const { startDate, endDate } = eventDates(source);
  return startDate <= date && date <= endDate;
}

export const isOnAt = (source, date, time) =>
  isOnDate(source, date) && (!time || (source.localStart <= `${date}T${time}` && `${date}T${time}` <= source.localEnd));

/**
 * The edit behind "Update this stop". It takes only what changed, so a title or time of the traveller's own stays
 * while it still holds. If the source is now outside the trip's dates, the stop keeps its day and time.
 */
export function updateFromSource(stop, source, days) {
  const { renamed, moved } = sourceChanges(stop, source);
  const ownDay = days.find(({ id }) => id === stop.dayId);
  const day = [ownDay, ...days].find(({ date }) => isOnDate(source, date));
  const { title, address, lat, lng, time } = stopFieldsFromEvent(source, day?.date);
  const followedStart = lastSeen(stop, source).start?.endsWith(`T${stop.time}`);
  const keepsTime = !day || (day === ownDay && !followedStart && isOnAt(source, day.date, stop.time));
  return {
    ...keepStop(source),
    ...(renamed && { title }),
    ...(moved && { address, lat, lng }),
    ...(day && day !== ownDay && { dayId: day.id }),
    ...(!keepsTime && time !== stop.time && { time }),
    // A stop drops its link when its pin moves, unless the edit names the link.
    ...(moved && stop.truckStopId && { truckStopId: stop.truckStopId }),
  };
}
