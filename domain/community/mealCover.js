// How well a published trip's meals are covered. Where it eats is fixed by the snapshot, and the claims are today's.
import { hasGlutenClaim } from '../places/places.js';
import { MEALS } from '../trips/days.js';
import { isFoodStop } from '../trips/stopState.js';

const SCORE_STEPS = 1000;

/** A submission that no second account has confirmed does not count, or an author could list their own stops. */
const isListed = (place) => hasGlutenClaim(place) && !place.unconfirmed;

export const isDedicated = (place) => isListed(place) && place.gfLevel === 'dedicated';

/**
 * `meals` has the place ids of each planned breakfast, lunch and dinner, and `placeIds` those of every stop for food.
 * A stop that is masked or at no public place has the id null, which never has a claim.
 */
export function diningOf({ days }) {
  const idsOf = (stops) => [...new Set(stops.map((stop) => stop.placeId ?? null))];
  const meals = days.flatMap(({ stops }) => MEALS.map((meal) => idsOf(stops.filter((stop) => stop.meal === meal))));
  return {
    meals: meals.filter((ids) => ids.length > 0),
    placeIds: idsOf(days.flatMap(({ stops }) => stops.filter(isFoodStop))),
  };
}

/** A card that was stored before cards had `dining` claims nothing until it is written again. */
const NO_DINING = { meals: [], placeIds: [] };

export const diningPlaceIds = ({ dining = NO_DINING }) => dining.placeIds.filter(Boolean);

/**
 * For a stored card and today's `places` by id. A meal with several stops counts only if all of them do.
 * `score` orders trips by their share of listed meals, and then by their share of dedicated ones.
 */
export function mealCoverOf({ dayCount, dining = NO_DINING }, places) {
  const areAll = (passes) => (ids) => ids.every((id) => passes(places[id]));
  const total = dayCount * MEALS.length;
  const [listed, dedicated] = [isListed, isDedicated].map((passes) => dining.meals.filter(areAll(passes)).length);
  const share = (count) => Math.round((count / total) * SCORE_STEPS);
  return {
    total,
    listed,
    score: share(listed) * (SCORE_STEPS + 1) + share(dedicated),
    isAllDedicated: dining.placeIds.length > 0 && areAll(isDedicated)(dining.placeIds),
  };
}
