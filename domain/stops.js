import { LIMITS } from './limits.js';

const BLANK_STOP = {
  placeId: null,
  eventId: null,
  calendarEventId: null,
  lat: null,
  lng: null,
  address: '',
  time: null,
  activity: '',
  note: '',
  notePrivate: true,
  visited: false,
  checkedBy: null,
  checkedAt: null,
};

export const newStop = (fields, { userId, at }) => ({ ...BLANK_STOP, ...fields, updatedBy: userId, updatedAt: at });

/** The stored fields that an edit sets. Position is left to ordering.js. */
export function stopEdits(stop, { venueChecked, dayId: _dayId, orderIndex: _orderIndex, ...fields }, { userId, at }) {
  const edits = { ...fields, updatedBy: userId, updatedAt: at };
  // A check made with one venue says nothing about the next.
  const venueChanged = 'placeId' in fields && fields.placeId !== stop.placeId;
  if (venueChanged || venueChecked === false) Object.assign(edits, { checkedBy: null, checkedAt: null });
  if (venueChecked) Object.assign(edits, { checkedBy: userId, checkedAt: at });
  return edits;
}

export const isMove = (changes) => changes.dayId !== undefined || changes.orderIndex !== undefined;

/** Where a move lands when it names only a day or only a position. */
export function moveTarget(stop, changes) {
  const dayId = changes.dayId ?? stop.dayId;
  return { dayId, position: changes.orderIndex ?? (dayId === stop.dayId ? stop.orderIndex : undefined) };
}

/** Why one more stop does not fit, or null. */
export function stopLimitProblem({ dayCount, tripCount }) {
  if (tripCount >= LIMITS.stopsPerTrip)
    return `A trip holds at most ${LIMITS.stopsPerTrip.toLocaleString('en')} stops.`;
  return dayCount >= LIMITS.stopsPerDay ? `A day holds at most ${LIMITS.stopsPerDay} stops.` : null;
}

export const stopFieldsFromPlace = (place) => ({
  placeId: place.id,
  type: place.type,
  title: place.name,
  lat: place.lat,
  lng: place.lng,
  address: place.address ?? '',
});
