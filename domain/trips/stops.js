import { distanceM, hasLocation } from '../geo/points.js';
import { LIMITS } from '../limits.js';
import { message } from '../messages.js';
import { foldText } from '../text.js';

export const TRANSPORT_MODES = ['flight', 'train', 'bus', 'ferry'];

const BLANK_STOP = {
  placeId: null,
  eventId: null,
  truckStopId: null,
  sourceSeen: null,
  calendarEventId: null,
  lat: null,
  lng: null,
  address: '',
  time: null,
  activity: '',
  meal: null,
  link: null,
  durationMin: null,
  phone: null,
  bookingRef: null,
  checkOutDate: null,
  hasBreakfast: false,
  mode: null,
  serviceNumber: null,
  seat: null,
  arrival: null,
  note: '',
  notePrivate: true,
  visited: false,
  checkedBy: null,
  checkedAt: null,
};

/** The fields that only one type of stop has, each with that type. */
export const TYPE_OF_FIELD = {
  checkOutDate: 'lodging',
  hasBreakfast: 'lodging',
  mode: 'transport',
  serviceNumber: 'transport',
  seat: 'transport',
  arrival: 'transport',
};

export const typeHasField = (type, field) => (TYPE_OF_FIELD[field] ?? type) === type;

/** A blank for each filled field that the stop's type does not have. */
const blanksFor = (stop) =>
  Object.fromEntries(
    Object.keys(TYPE_OF_FIELD)
      .filter((field) => stop[field] && !typeHasField(stop.type, field))
      .map((field) => [field, BLANK_STOP[field]]),
  );

/** The fields that an edit empties, because they do not apply to the type that it leaves the stop with. */
export function clearedByType(stop, changes) {
  const isMealMadeJourney = stop.meal && stop.type !== 'transport' && changes.type === 'transport';
  return { ...(isMealMadeJourney && { meal: changes.meal ?? null }), ...blanksFor({ ...stop, ...changes }) };
}

/** An edit that waited in a queue may give a seat to what someone has since made a restaurant. */
export const editsOtherType = (stop, changes, seen) =>
  Boolean(seen?.type) && seen.type !== stop.type && Object.keys(blanksFor({ type: stop.type, ...changes })).length > 0;

export const newStop = (fields, { userId, at }) => ({
  ...BLANK_STOP,
  ...fields,
  ...blanksFor(fields),
  updatedBy: userId,
  updatedAt: at,
});

// Dragging a pin onto the right door is not a change of venue.
const SAME_DOOR_M = 25;

/** Many stops have no place, so their position tells one venue from the next, or failing that their name. */
function changesVenue(stop, fields) {
  const edited = { ...stop, ...fields };
  if (edited.placeId !== stop.placeId || edited.truckStopId !== stop.truckStopId) return true;
  if (!hasLocation(stop)) return foldText(edited.title) !== foldText(stop.title);
  return !hasLocation(edited) || distanceM(stop, edited) > SAME_DOOR_M;
}

/** "Lunch at Mo's" still names Mo's. */
export const namesVenue = (title, name) => title === name || foldText(title).includes(foldText(name));

export const venueOf = ({ placeId, lat, lng, title }) => ({ placeId, lat, lng, title });

const isAt = (stop, venue) => !venue || !changesVenue(venue, venueOf(stop));

/** A check that waited in a queue may find the stop at another venue than the one that was asked. */
export const checksOtherVenue = (stop, { venueChecked, checkedVenue, ...fields }) =>
  Boolean(venueChecked) && !isAt(stop, checkedVenue) && !isAt({ ...stop, ...fields }, checkedVenue);

/** The stored fields that an edit sets. Position is left to ordering.js. */
export function stopEdits(stop, changes, { userId, at }) {
  const { venueChecked, checkedVenue, dayId: _dayId, orderIndex: _orderIndex, ...fields } = changes;
  const edits = { ...fields, ...clearedByType(stop, fields), updatedBy: userId, updatedAt: at };
  // A check made with one venue says nothing about the next, and one made for dinner nothing about breakfast.
  const gainsBreakfast = edits.hasBreakfast && !stop.hasBreakfast && stop.meal !== 'breakfast';
  if (changesVenue(stop, fields) || gainsBreakfast || venueChecked === false)
    Object.assign(edits, { checkedBy: null, checkedAt: null });
  // Nor does the gluten claim of a place or truck follow a pin that is moved away from it.
  if (changesVenue(stop, fields)) {
    if (!('placeId' in fields)) edits.placeId = null;
    if (!('truckStopId' in fields)) edits.truckStopId = null;
  }
  if (venueChecked && isAt({ ...stop, ...edits }, checkedVenue))
    Object.assign(edits, { checkedBy: userId, checkedAt: at });
  return edits;
}

export const isMove = (changes) => changes.dayId !== undefined || changes.orderIndex !== undefined;

/** Where a move lands when it names only a day or only a position. A `dayId` of null is the Ideas list. */
export function moveTarget(stop, changes) {
  const dayId = changes.dayId === undefined ? stop.dayId : changes.dayId;
  return { dayId, position: changes.orderIndex ?? (dayId === stop.dayId ? stop.orderIndex : undefined) };
}

/** Why one more stop does not fit, or null. */
export function stopLimitProblem({ dayCount, tripCount }) {
  if (tripCount >= LIMITS.stopsPerTrip) return message('fullTrip', { max: LIMITS.stopsPerTrip });
  return dayCount >= LIMITS.stopsPerDay ? message('fullDay', { max: LIMITS.stopsPerDay }) : null;
}

export const stopFieldsFromPlace = (place) => ({
  placeId: place.id,
  type: place.type,
  title: place.name,
  lat: place.lat,
  lng: place.lng,
  address: place.address ?? '',
});
