// Food along a drive. A `line` is the road as `{ lat, lng }` points, or just its two ends when no route is known.
import { clamp, distanceM, radians } from '../geo/points.js';
import { hasGlutenClaim } from '../places/places.js';
import { isRuledOut, rankByVisits } from '../places/visits.js';

export const DRIVE_LIMITS = { lengthKm: 2000, points: 1000, places: 60 };

/** How far to either side of the line a place may be. */
export const CORRIDOR_M = 10_000;

const LONG_DRIVE_S = 60 * 60;
// Roads wind, so ends this far apart are about an hour's drive. It only decides what is offered, and is never shown.
const LONG_STRAIGHT_LINE_M = 60_000;
const SEARCH_EVERY_M = 10_000;
const PLACES_PER_PART = 3;

/** A search this wide around each of `searchPoints` covers the whole corridor. */
export const SEARCH_RADIUS_M = Math.ceil(Math.hypot(CORRIDOR_M, SEARCH_EVERY_M / 2));

export const isLongDrive = (leg) =>
  leg.mode === 'drive' &&
  (leg.available ? leg.durationS > LONG_DRIVE_S : !leg.pending && leg.straightLineM > LONG_STRAIGHT_LINE_M);

/** A longitude, or a difference of two, taken the short way round. */
const wrapped = (lng) => ((lng + 540) % 360) - 180;

const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: wrapped(a.lng + wrapped(b.lng - a.lng) * share),
});

/** The line's points, each with how far along it is. */
function measured(line) {
  let alongM = 0;
  return line.map(({ lat, lng }, i) => ({ lat, lng, alongM: (alongM += i && distanceM(line[i - 1], line[i])) }));
}

export const lengthOf = (line) => measured(line).at(-1).alongM;

/** Evenly spaced points of a line, at most `stepM` apart, with both ends. */
function pointsEvery(line, stepM) {
  const points = measured(line);
  const lengthM = points.at(-1).alongM;
  const steps = Math.max(1, Math.ceil(lengthM / stepM));
  let next = 1;
  return Array.from({ length: steps + 1 }, (_, i) => {
    const alongM = (lengthM * i) / steps;
    while (next < points.length - 1 && points[next].alongM < alongM) next += 1;
    const [a, b] = [points[next - 1], points[next]];
    return between(a, b, (alongM - a.alongM) / (b.alongM - a.alongM || 1));
  });
}

export const searchPoints = (line) => pointsEvery(line, SEARCH_EVERY_M);

const rounded = ({ lat, lng }) => ({ lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) });

/** A leg's line, in few enough points to send. */
export function lineOfLeg({ available, points, from, to }) {
  if (!available) return [from, to].map(rounded);
  const road = points.map(([lat, lng]) => ({ lat, lng }));
  const fits = road.length <= DRIVE_LIMITS.points;
  return (fits ? road : pointsEvery(road, lengthOf(road) / (DRIVE_LIMITS.points - 2))).map(rounded);
}

/** Where a measured line passes nearest to a place. Its pieces are short, so the earth is flat enough around them. */
function nearestOn(points, place) {
  const eastScale = Math.cos(radians(place.lat));
  let best = { squared: Infinity };
  for (let i = 1; i < points.length; i += 1) {
    const [a, b] = [points[i - 1], points[i]];
    const [x, y] = [wrapped(place.lng - a.lng) * eastScale, place.lat - a.lat];
    const [dx, dy] = [wrapped(b.lng - a.lng) * eastScale, b.lat - a.lat];
    const share = clamp((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
    const squared = (x - dx * share) ** 2 + (y - dy * share) ** 2;
    if (squared < best.squared) best = { squared, a, b, share };
  }
  const { a, b, share } = best;
  return { alongM: a.alongM + (b.alongM - a.alongM) * share, asideM: distanceM(place, between(a, b, share)) };
}

/** The longest stretch between the ends of the drive and `options`, which are in order. */
function longestGapOf(options, lengthM) {
  const marks = [{ alongM: 0 }, ...options, { alongM: lengthM }];
  const gaps = marks.slice(1).map((end, i) => ({ start: marks[i], end, lengthM: end.alongM - marks[i].alongM }));
  return gaps.reduce((longest, gap) => (gap.lengthM > longest.lengthM ? gap : longest));
}

const bestFirst = (a, b) =>
  Boolean(a.place.unconfirmed) - Boolean(b.place.unconfirmed) ||
  (b.place.gfLevel === 'dedicated') - (a.place.gfLevel === 'dedicated') ||
  a.detourM - b.detourM;

/** The best few of each part of the drive, so that the city at one end cannot fill the list. */
function spreadOut(options, lengthM, traveller) {
  // Two places are kept free for those on either side of the longest gap.
  const partCount = Math.floor((DRIVE_LIMITS.places - 2) / PLACES_PER_PART);
  const partM = Math.max(SEARCH_EVERY_M, (lengthM + 1) / partCount);
  const parts = Array.from({ length: partCount }, () => []);
  for (const option of options) parts[Math.floor(option.alongM / partM)].push(option);
  return parts.flatMap((part) => rankByVisits(part.sort(bestFirst), traveller).slice(0, PLACES_PER_PART));
}

/**
 * The listed places in the corridor as `items` of `{ place, alongM, detourM }`, in driving order. A detour is the
 * straight line there and back. `longestGap` is `{ fromM, toM }`, and no unconfirmed submission shortens it.
 */
export function foodAlong(line, places, traveller) {
  const points = measured(line.length === 2 ? searchPoints(line) : line);
  const lengthM = Math.round(points.at(-1).alongM);
  const options = places
    .filter((place) => hasGlutenClaim(place) && !isRuledOut(place, traveller))
    .map((place) => ({ place, ...nearestOn(points, place) }))
    .filter(({ asideM }) => asideM <= CORRIDOR_M)
    .map(({ place, alongM, asideM }) => ({ place, alongM: Math.round(alongM), detourM: Math.round(2 * asideM) }))
    .sort((a, b) => a.alongM - b.alongM);

  const confirmed = options.filter(({ place }) => !place.unconfirmed);
  const { start, end } = longestGapOf(confirmed, lengthM);
  const shown = new Set([...spreadOut(options, lengthM, traveller), start, end]);
  return {
    items: options.filter((option) => shown.has(option)),
    lengthM,
    longestGap: { fromM: start.alongM, toM: end.alongM },
  };
}
