// An idea is a stop that has no day yet. It keeps its id and every field when it moves to a day and back, so edits,
// deletion, Undo and the history treat both alike. A trip lists them apart, as `stops` and `ideas`.
import { distanceM, hasLocation } from '../geo/points.js';
import { LIMITS } from '../limits.js';
import { message } from '../messages.js';
import { compareText, foldText } from '../text.js';
import { holdsText } from './merging.js';

export const isIdea = (stop) => stop.dayId === null;

/** The fields that are known, so that an unknown one gets its default, or its place's position and address. */
export const knownFields = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== undefined));

/** Why this many ideas do not fit in a trip, or null. */
export const ideaLimitProblem = (count) =>
  count > LIMITS.ideasPerTrip ? message('fullIdeas', { max: LIMITS.ideasPerTrip }) : null;

/** Ideas are kept in the order that they came in. Gaps stay, so that removing one rewrites no other. */
export const nextIdeaIndex = (ideas) => Math.max(-1, ...ideas.map((idea) => idea.orderIndex)) + 1;

export const inIdeaOrder = (a, b) => a.orderIndex - b.orderIndex || compareText(a.id, b.id);

/** The most hearted first, and then the latest. */
export const rankIdeas = (ideas) => [...ideas].sort((a, b) => b.hearts.length - a.hearts.length || inIdeaOrder(b, a));

export const withHeart = (hearts, userId, isHearted) =>
  [...hearts.filter((id) => id !== userId), ...(isHearted ? [userId] : [])].sort();

const SOURCES = ['eventId', 'truckStopId'];

// Two maps rarely put one door in the same spot.
const SAME_SPOT_M = 150;

const agree = (a, b) => !a || !b || foldText(a) === foldText(b);

/** For two that have one name. Branches of a chain differ by their position, or failing that by address or link. */
function areNamesakesSame(a, b) {
  if (a.placeId && b.placeId) return false;
  if (hasLocation(a) && hasLocation(b)) return distanceM(a, b) <= SAME_SPOT_M;
  return agree(a.address, b.address) && (!a.link || !b.link || a.link === b.link);
}

const sourceKey = (stop) => SOURCES.map((field) => stop[field] ?? '').join(' ');

const nameKey = ({ title }) => foldText(title) || title;

/** `find(fields)` gives those of the `known` stops and ideas that are the same place or event, and `add` adds one. */
export function indexOfDoubles(known) {
  const groups = new Map();
  const keysOf = (stop) => ({
    name: `${sourceKey(stop)} name ${nameKey(stop)}`,
    place: stop.placeId && `${sourceKey(stop)} place ${stop.placeId}`,
    source: SOURCES.some((field) => stop[field]) && sourceKey(stop),
  });
  function add(stop) {
    for (const key of Object.values(keysOf(stop)).filter(Boolean)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(stop);
    }
  }
  function find(fields) {
    const { name, place, source } = keysOf(fields);
    const namesakes = (groups.get(name) ?? []).filter((other) => areNamesakesSame(fields, other));
    return [...(groups.get(source) ?? []), ...(groups.get(place) ?? []), ...namesakes];
  }
  known.forEach(add);
  return { add, find };
}

/** Whether leaving out a double would lose none of its words. */
export const addsNoText = (fields, other) =>
  ['note', 'link'].every((name) => holdsText(name, other[name], fields[name]));

/** The `wanted` ideas without those that are among the `known` stops and ideas, or earlier in the list. */
export function withoutDoubles(known, wanted, isDouble = () => true) {
  const index = indexOfDoubles(known);
  return wanted.filter((fields) => {
    if (index.find(fields).some((other) => isDouble(fields, other))) return false;
    index.add(fields);
    return true;
  });
}

/** The trip's idea for this place, event or search result, if it has one. */
export const findIdeaFor = (trip, fields) => indexOfDoubles(trip.ideas).find(fields)[0];
