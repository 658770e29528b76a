import { withoutMealName } from '../meals/guess.js';
import { isFoodType } from '../places/places.js';

/**
 * The changes to a stop whose meal moves to another venue, or null when the stop goes. A hotel or a park is there
 * for more than the meal, so it stays, with its time and whatever else is done there.
 */
export const leftAfterSwap = (stop) =>
  isFoodType(stop.type) ? null : { meal: null, activity: withoutMealName(stop.activity) };

/** True when a stop has no meal left to swap. */
export const isSwappedOut = (stop) => Boolean(stop.deletedAt) || (!isFoodType(stop.type) && !stop.meal);

/** The new stop follows an old one that stays. Otherwise it takes its position, and stands for its calendar event. */
export const replacementOf = (stop, fields) =>
  leftAfterSwap(stop)
    ? { ...fields, dayId: stop.dayId, orderIndex: stop.orderIndex + 1, calendarEventId: null }
    : { ...fields, dayId: stop.dayId, orderIndex: stop.orderIndex, calendarEventId: stop.calendarEventId };

/** For Undo: each field that a swap changes on a stop that stays, as `{ field, from, to }`. Null when the stop goes. */
export function takenBySwap(stop) {
  const left = leftAfterSwap(stop);
  return left && Object.entries(left).map(([field, to]) => ({ field, from: stop[field], to }));
}

/** The changes that undo a swap. A field that someone has written since is left alone. */
export const untouchedSince = (stop, taken) =>
  Object.fromEntries(taken.filter(({ field, to }) => stop[field] === to).map(({ field, from }) => [field, from]));
