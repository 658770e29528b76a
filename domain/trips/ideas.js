// An idea is a stop that has no day yet. It keeps its id and every field when it moves to a day and back, so edits,
// deletion, Undo and the history treat both alike. A trip lists them apart, as `stops` and `ideas`.
import { distanceM, hasLocation } from '../geo/points.js';
import { LIMITS } from '../limits.js';
import { message } from '../messages.js';
import { isFoodType } from '../places/places.js';
import { compareText, foldText } from '../text.js';
import { holdsText, pick } from './merging.js';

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

export const IDEA_FILTERS = {
  all: () => true,
  hearted: (idea) => idea.hearts.length > 0,
  eat: (idea) => isFoodType(idea.type),
  see: (idea) => idea.type === 'activity' || idea.type === 'other',
  unplaced: (idea) => !hasLocation(idea),
};

/** The ideas whose name, address or note has this text. */
export function ideasMentioning(ideas, text = '') {
  const sought = foldText(text);
  return ideas.filter(
    ({ title, address, note }) => !text.trim() || (sought && foldText(`${title} ${address} ${note}`).includes(sought)),
  );
}

/**
 * Ideas in the order to offer them for a day spent `near` a point: those within its `reachKm`, the most hearted and
 * then the nearest, then those with no position, and last those that are somewhere else.
 */
export function ideasAround(ideas, near) {
  const keysOf = (idea) => {
    const awayM = near && hasLocation(idea) ? distanceM(near, idea) : null;
    const group = awayM === null ? 1 : awayM <= near.reachKm * 1000 ? 0 : 2;
    return { idea, group, awayM };
  };
  return rankIdeas(ideas)
    .map(keysOf)
    .sort((a, b) => a.group - b.group || b.idea.hearts.length - a.idea.hearts.length || a.awayM - b.awayM)
    .map(({ idea }) => idea);
}

/** `{ stop, distanceM }` for the one of these stops that is nearest to an idea, if both have a position. */
export const nearestStop = (stops, idea) =>
  (hasLocation(idea) ? stops.filter(hasLocation) : [])
    .map((stop) => ({ stop, distanceM: distanceM(stop, idea) }))
    .sort((a, b) => a.distanceM - b.distanceM)[0];

/**
 * The `places` on offer for a meal, with those of the trip's ideas added or marked by `isIdea`. The dining `guide` has
 * the hours and reports of the trip's own places.
 */
export function withIdeaPlaces(places, trip, guide) {
  const offered = new Map(places.map((place) => [place.id, place]));
  for (const { placeId } of trip.ideas.filter((idea) => trip.places[idea.placeId])) {
    const own = { ...trip.places[placeId], hours: guide?.hours[placeId] ?? null, visits: guide?.visits?.[placeId] };
    offered.set(placeId, { ...(offered.get(placeId) ?? own), isIdea: true });
  }
  return [...offered.values()];
}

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

// Every row of a list asks, and an edit of a stop leaves the ideas as they are.
const indexes = new WeakMap();

/** The trip's idea with this id, or for this place, event or search result, if it has one. */
export function findIdeaFor({ ideas }, fields) {
  if (!indexes.has(ideas)) indexes.set(ideas, indexOfDoubles(ideas));
  return ideas.find(({ id }) => id === fields.id) ?? indexes.get(ideas).find(fields)[0];
}

const WHEN = ['dayId', 'orderIndex', 'time', 'meal', 'durationMin'];

/**
 * The changes that make an idea the new stop with these fields. It keeps its own name and texts, which someone may have
 * changed since the fields were read, and takes their place and position only if it has none.
 */
export const plannedFields = (idea, fields) =>
  knownFields(pick(fields, hasLocation(idea) ? WHEN : [...WHEN, 'placeId', 'lat', 'lng']));
