import { distanceM, pointText } from '../geo/points.js';
import { TRAVEL_MODES } from '../geo/routes.js';

const SHORT_WALK_S = 30 * 60;
// What the routing engine's walker, at 5.1 km/h, covers in that time.
const SHORT_WALK_M = 2550;
export const LONGEST_WALK_M = 10_000;
const NEAR_A_ROAD_M = 300;

export const isShortWalk = (straightLineM) => straightLineM <= SHORT_WALK_M;

/** Whether a leg's route in this mode could be shown. `drive` is the server's answer for the car, if there is one. */
export function isWorthAsking(mode, { straightLineM }, drive) {
  if (mode === 'drive') return true;
  if (drive?.reason === 'no_coverage') return false;
  return straightLineM <= (drive?.reason === 'no_road' ? LONGEST_WALK_M : SHORT_WALK_M);
}

/** A drive runs between the roads nearest to its stops. In Venice those can be further off than half the whole way. */
function missesItsStops({ from, to, straightLineM }, { points }) {
  const gapM = (stop, [lat, lng]) => distanceM(stop, { lat, lng });
  const gaps = [gapM(from, points[0]), gapM(to, points.at(-1))];
  return Math.max(...gaps) > NEAR_A_ROAD_M && gaps[0] + gaps[1] > straightLineM / 2;
}

/**
 * The `drive` and `walk` that a leg shows, and the `mode` that the trip uses, with that route's fields.
 * A walk shows when it is short, or when no car can go. A trip on foot drives only the legs that show no walk.
 */
export function waysOf(leg, routes, travelMode) {
  const drive = routes.drive && routes.walk && missesItsStops(leg, routes.drive) ? undefined : routes.drive;
  const walk = !drive || routes.walk?.durationS <= SHORT_WALK_S ? routes.walk : undefined;
  const isOnFoot = travelMode === 'walk';
  const walks = drive || walk ? Boolean(walk) && (isOnFoot || !drive) : isOnFoot && isShortWalk(leg.straightLineM);
  const used = walks ? walk : drive;
  return { drive, walk, mode: walks ? 'walk' : 'drive', available: Boolean(used), ...used };
}

/** What a day's routed legs add up to, for each mode that it uses. */
export const travelTotals = (legs) =>
  TRAVEL_MODES.flatMap((mode) => {
    const routed = legs.filter((leg) => leg.available && leg.mode === mode);
    const sum = (field) => routed.reduce((total, leg) => total + leg[field], 0);
    return routed.length > 0 ? [{ mode, durationS: sum('durationS'), distanceM: sum('distanceM') }] : [];
  });

/**
 * A day's legs as `{ mode, points }`, one for each link to a maps app. A part ends at a journey, where the mode
 * changes, and when it has `mostWaypoints(mode)` stops between its ends.
 */
export function directionParts(legs, mostWaypoints) {
  const parts = [];
  for (const { from, to, mode } of legs) {
    if (pointText(from) === pointText(to)) continue;
    const last = parts.at(-1);
    const goesOn = last?.mode === mode && pointText(last.points.at(-1)) === pointText(from);
    if (goesOn && last.points.length - 2 < mostWaypoints(mode)) last.points.push(to);
    else parts.push({ mode, points: [from, to] });
  }
  return parts;
}
