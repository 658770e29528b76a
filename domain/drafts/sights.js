// Which sights and ideas a draft may use, and which of them go on a day.
import { distanceM, hasLocation } from '../geo/points.js';
import { typeOfName } from '../places/typeOfName.js';
import { foldText } from '../text.js';
import { isActivity } from './emptyDays.js';
import { isInArea, minutesOf, withStep } from './timetable.js';
import { UNSUITED_SIGHTS } from './unsuited.js';
import { luckOf } from './variety.js';

const IDEA_TYPES = ['activity', 'other'];
const IDEA_MIN = 60;
// A longer visit, such as a theme park, leaves no time for lunch. It is drafted only if it is one of the ideas.
export const LONGEST_VISIT_MIN = 240;
const SAME_SPOT_M = 40;
const SAME_NAME_M = 1000;
const NEXT_DOOR_M = 450;

// The list of sights has no opening hours, so each kind is kept to the hours that most of its kind keep.
const ENDS_BY = { market: '17:00', landmark: '19:00', square: '20:00', street: '20:00', district: '20:00' };
const USUALLY_ENDS_BY = '18:00';
const MUSEUMS_OPEN = minutesOf('09:30');
const FOR_EVENING = ['district', 'viewpoint'];
const MONDAY = 1;

/** How far apart two sights of one day may be. */
const HOP_M = { walk: 1300, drive: 3000, usual: 1700, region: 12_000 };
const WIDER = 3;
// A sight is left out if it adds much more to the way than it may lie from the others, as an island does after lunch.
const MOST_ADDED_SHARE = 1.2;
const THIN_SHARE = 0.55;
const FRONT_LOADING = 1.2;
const EASY_REACH_M = { walk: 5000, drive: 20_000, usual: 10_000 };
const FOOD_NEARBY_M = 2000;
// So many of the likeliest visits are tried in the day, to see what each would really add to its way.
const SHORTLIST = 5;
// Finding a visit's nearest food is slow, so only this many compete on it to be what a day gathers around.
const CONTENDERS = 12;
// A day that has no room for this many in a row is full, however long the list of ideas is.
const MOST_MISFITS = 15;

/** A test of whether a sight is what this stop or idea visits, by its spot or by its name in the title. */
function sameSightAs(stop) {
  if (!IDEA_TYPES.includes(stop.type)) return () => false;
  const words = ` ${foldText(stop.title)} `;
  const isNamed = (sight) => sight.names.some((name) => words.includes(name));
  if (!hasLocation(stop)) return isNamed;
  return (sight) => distanceM(sight, stop) <= (isNamed(sight) ? SAME_NAME_M : SAME_SPOT_M);
}

/** An idea of no known type may be a trattoria, which must not be proposed as a sight: it may have no gluten-free food. */
const isToVisit = (idea) =>
  hasLocation(idea) &&
  !idea.eventId &&
  (idea.type === 'activity' || (idea.type === 'other' && !typeOfName(idea.title)));

/** Vatican City has been seen by someone who has seen what is in it. */
function isSeenAnyway(sight, betterKnown) {
  if (sight.category !== 'district') return false;
  const inside = betterKnown.filter((other) => distanceM(sight, other) <= NEXT_DOOR_M);
  return inside.length > 1 && inside.reduce((sum, { visitMin }) => sum + visitMin, 0) >= sight.visitMin;
}

function stepOf(point, { category, visitMin = IDEA_MIN } = {}, pace) {
  const minutes = point.durationMin ?? visitMin;
  const earliest = Math.max(minutesOf(pace.startsAt), category === 'museum' ? MUSEUMS_OPEN : 0);
  const latest = Math.max(earliest, minutesOf(ENDS_BY[category] ?? USUALLY_ENDS_BY) - minutes);
  return { point, minutes, earliest, latest, isForEvening: FOR_EVENING.includes(category) };
}

/**
 * A step for each idea and sight that is not in the trip yet. `sightLists` has one list for each area, best known first.
 * `tier` is 2 for a hearted idea, 1 for another idea and 0 for a sight, and `worth` orders those of one tier.
 */
export function visitsOnOffer(trip, sightLists, { pace, variant }) {
  const luck = (name) => (variant ? 0.25 + luckOf(name, variant) : 1);
  const ranked = sightLists.flatMap((list) =>
    list
      .filter(({ category }) => category !== 'station')
      .map((sight, rank, all) => {
        const betterKnown = all.slice(0, rank);
        const isByMuseum = (other) => other.category === 'museum' && distanceM(sight, other) <= NEXT_DOOR_M;
        return {
          ...sight,
          names: [sight.name, sight.localName].filter(Boolean).map((name) => ` ${foldText(name)} `),
          worth: (sight.category === 'entertainment' ? 0.3 : 1) / (1 + rank / 5),
          isSkipped:
            UNSUITED_SIGHTS.has(sight.name) || sight.visitMin > LONGEST_VISIT_MIN || isSeenAnyway(sight, betterKnown),
          // What is next to a better-known museum is best seen on the same day as it.
          avoidsMonday: [sight, ...betterKnown].some(isByMuseum),
        };
      }),
  );
  const sights = [...new Map(ranked.map((sight) => [`${sight.name} ${sight.lat}`, sight])).values()];
  const planned = trip.stops.filter(isActivity);
  const taken = new Set(planned.flatMap((stop) => sights.filter(sameSightAs(stop))));

  const ideas = [];
  for (const idea of trip.ideas.filter(isToVisit)) {
    const sight = sights.find(sameSightAs(idea));
    const isTwin = (other) => other.title === idea.title && hasLocation(other) && distanceM(other, idea) <= SAME_SPOT_M;
    if (taken.has(sight) || planned.some(isTwin)) continue;
    if (sight) taken.add(sight);
    const hearts = idea.hearts.length;
    const worth = (1 + hearts + (sight?.worth ?? 0)) * luck(idea.title);
    ideas.push({ ...stepOf(idea, sight, pace), idea, tier: hearts > 0 ? 2 : 1, worth });
  }

  const others = sights
    .filter((sight) => !sight.isSkipped && !taken.has(sight))
    .map((sight) => ({ ...stepOf(sight, sight, pace), sight, tier: 0, worth: sight.worth * luck(sight.name) }));
  return [...ideas, ...others];
}

export const isVisit = (step) => Boolean(step.idea ?? step.sight) && !step.meal;

const isOuting = (step) => isVisit(step) || Boolean(step.stop && isActivity(step.stop) && !step.stop.meal);

const bestFirst = (visits, scoreOf) =>
  visits
    .map((visit) => ({ visit, score: scoreOf(visit) }))
    .sort((a, b) => b.visit.tier - a.visit.tier || b.score - a.score)
    .map(({ visit }) => visit);

/**
 * The plan with visits added until the pace is met. The day gathers around what it already has, or else around the best
 * visit on offer. `foodM(point)` is how far the day's meals would be, and `daysLeft` counts the days that share these visits.
 */
export function withVisits(start, day, { visits, foodM, daysLeft }) {
  const { pace, travelMode, areas } = day;
  const inReach = visits.filter(({ point }) => areas.some((area) => isInArea(area, point)));
  const isRegion = areas.some((area) => area.isRegion) && travelMode !== 'walk';
  const hopM = isRegion ? HOP_M.region : (HOP_M[travelMode] ?? HOP_M.usual);
  const easyM = isRegion ? Infinity : (EASY_REACH_M[travelMode] ?? EASY_REACH_M.usual);
  // A short list is shared out, so that the last days are not left bare.
  const most = Math.min(pace.visits, Math.ceil((FRONT_LOADING * inReach.length) / daysLeft));
  const isMonday = new Date(day.day.date).getUTCDay() === MONDAY;
  const worthOf = ({ worth, sight }) => (isMonday && sight?.avoidsMonday ? worth / 4 : worth);

  let plan = start;
  const outings = () => plan.steps.filter(isOuting);
  const spentMin = () => outings().reduce((sum, { minutes }) => sum + minutes, 0);
  const unused = () => inReach.filter((visit) => !plan.steps.includes(visit));
  const anchors = () =>
    plan.steps.filter((step) => step.point && (isVisit(step) || (step.stop && isActivity(step.stop))));

  const isFull = () => outings().length >= most;

  // With hundreds of ideas, measuring is most of the work, so each distance to an anchor is measured once.
  const [measured, distances] = [new Set(), inReach.map((visit) => ({ visit, apartM: [], gapM: Infinity }))];
  function distancesOfUnused() {
    for (const anchor of anchors().filter((step) => !measured.has(step))) {
      measured.add(anchor);
      for (const known of distances) {
        known.apartM.push(distanceM(known.visit.point, anchor.point));
        known.gapM = Math.min(known.gapM, known.apartM.at(-1));
      }
    }
    return distances.filter(({ visit }) => !measured.has(visit));
  }

  /** Each of the candidates that the day has room for, with the plan that would have it. */
  function* fitting(candidates) {
    if (isFull()) return;
    const leftMin = outings().length > 0 ? pace.visitMinutes - spentMin() : Infinity;
    let misfits = 0;
    for (const visit of candidates.filter(({ minutes }) => minutes <= leftMin)) {
      const next = withStep(plan.steps, visit, day);
      misfits = next ? 0 : misfits + 1;
      if (next) yield { visit, next };
      if (misfits === MOST_MISFITS) return;
    }
  }

  function addNear(withinM, isWanted) {
    // An anchor on the other side of a journey says nothing of how far the day spreads.
    const isSpread = (metres) => metres > 2 * withinM && metres < 2 * WIDER * hopM;
    const worthAt = (visit, metres) => worthOf(visit) / (1 + (2 * Math.max(0, metres)) / hopM);
    const gapsM = new Map();
    for (const { visit, apartM, gapM } of distancesOfUnused())
      if (gapM <= withinM && isWanted(visit) && !apartM.some(isSpread)) gapsM.set(visit, gapM);

    const shortlist = [];
    for (const { visit, next } of fitting(bestFirst([...gapsM.keys()], (each) => worthAt(each, gapsM.get(each))))) {
      const addedM = next.cost - plan.cost;
      // What is next door belongs with its neighbour, even when another visit lies more squarely on the way.
      const effortM = (addedM + gapsM.get(visit)) / 2;
      if (visit.idea || addedM <= withinM * MOST_ADDED_SHARE) shortlist.push({ ...visit, next, effortM });
      if (shortlist.length === SHORTLIST) break;
    }
    const [best] = bestFirst(shortlist, (visit) => worthAt(visit, visit.effortM));
    plan = best?.next ?? plan;
    return Boolean(best);
  }

  // A day of travel has an area on each side of its journey, and the one where it ends comes first.
  for (const area of [...areas].reverse()) {
    if (anchors().some(({ point }) => isInArea(area, point))) continue;
    const base = [day.to, day.from].find((point) => point && isInArea(area, point)) ?? area;
    const worthHere = (visit) => worthOf(visit) / Math.max(1, distanceM(base, visit.point) / easyM) ** 2;
    const worthWithFood = (visit) => worthHere(visit) / Math.sqrt(Math.max(1, foodM(visit.point) / FOOD_NEARBY_M));
    const inArea = bestFirst(
      unused().filter(({ point }) => isInArea(area, point)),
      worthHere,
    );
    const [first] = fitting([...bestFirst(inArea.slice(0, CONTENDERS), worthWithFood), ...inArea.slice(CONTENDERS)]);
    plan = first?.next ?? plan;
  }

  const isIdea = ({ idea }) => Boolean(idea);
  const hasIdeasToSpare = () => unused().filter(isIdea).length >= daysLeft;
  const isThin = () => spentMin() <= THIN_SHARE * pace.visitMinutes && unused().length >= daysLeft;
  const addOne = () =>
    addNear(hopM, isIdea) ||
    (hasIdeasToSpare() && addNear(WIDER * hopM, isIdea)) ||
    addNear(hopM, () => true) ||
    (isThin() && addNear(WIDER * hopM, () => true));
  while (!isFull() && addOne());
  return plan;
}
