// What a day already has, as the frame that a draft fills: where and when it starts, and its planned steps.
import { distanceM, hasLocation } from '../geo/points.js';
import { datePart, timePart } from '../localTime.js';
import { timeOfMeal } from '../meals/meals.js';
import { DEFAULT_SEARCH_RADIUS_KM, reachKmFrom } from '../places/explore.js';
import { citiesOfDays, whereAt } from '../trips/dayCity.js';
import { MEALS } from '../trips/days.js';
import { isJourney, journeyDuring } from '../trips/journeys.js';
import { endsOfDay } from '../trips/legs.js';
import { stopsOfDay } from '../trips/ordering.js';
import { isStay } from '../trips/stays.js';
import { minutesOf, travelMinutes } from './timetable.js';

export const DAY_MIN = 24 * 60;
const LEAVING_THE_STAY_MIN = 30;
// An airport or a stay this close to a city serves that city.
const SERVES_CITY_M = 80_000;

const MINUTES_BEFORE = { flight: 150, ferry: 60, train: 30, bus: 30 };
const MINUTES_AFTER = { flight: 60, ferry: 30, train: 15, bus: 15 };
const USUAL_MIN = { stop: 60, errand: 15, journey: 180 };
// A journey with no time is taken to leave half the day in the day's city.
const UNTIMED_DEPARTURE = { toCity: '09:30', fromCity: '16:00' };
const LAST_UNTIMED_START = minutesOf('18:00');

const MEAL_WINDOWS = {
  breakfast: { before: 0, after: 60, minutes: 30 },
  lunch: { before: 45, after: 75, minutes: 60 },
  dinner: { before: 0, after: 90, minutes: 90 },
};

/** When a meal may start on a day, and how long it takes. */
export function mealWindow(trip, day, meal) {
  const usual = minutesOf(timeOfMeal(trip, day, meal));
  const { before, after, minutes } = MEAL_WINDOWS[meal];
  return { usual, earliest: usual - before, latest: usual + after, minutes };
}

const located = (point) => (hasLocation(point) ? point : null);

/** Each day's area, as `{ lat, lng, reachM, isRegion }`. A destination with no position borrows one from the plan. */
function areasOfDays(trip) {
  const standIn = [...trip.stops.filter((stop) => !isJourney(stop)), ...trip.ideas].find(hasLocation);
  return citiesOfDays(trip).map((city) => {
    const centre = located(city) ?? standIn;
    if (!centre) return null;
    const reachKm = reachKmFrom(centre, city);
    return { lat: centre.lat, lng: centre.lng, reachM: reachKm * 1000, isRegion: reachKm > DEFAULT_SEARCH_RADIUS_KM };
  });
}

const areaServedBy = (point, areas) =>
  areas
    .filter((area) => area && distanceM(area, point) <= Math.max(area.reachM, SERVES_CITY_M))
    .sort((a, b) => distanceM(a, point) - distanceM(b, point))[0] ?? null;

function journeyStep(stop, { day, area }) {
  const leaves = minutesOf(stop.time ?? UNTIMED_DEPARTURE[area ? 'toCity' : 'fromCity']);
  const lands = stop.arrival?.time ? minutesOf(stop.arrival.time) : leaves + (stop.durationMin ?? USUAL_MIN.journey);
  const start = leaves - (MINUTES_BEFORE[stop.mode] ?? MINUTES_BEFORE.train);
  const end = stop.arrival?.date > day.date ? DAY_MIN : lands + (MINUTES_AFTER[stop.mode] ?? MINUTES_AFTER.train);
  const journey = { to: located(stop.arrival), area };
  return { earliest: start, latest: start, minutes: Math.max(0, end - start), isTimed: true, journey };
}

function stopStep(stop, { trip, day, previous, isLast }) {
  const meal = MEALS.includes(stop.meal) ? mealWindow(trip, day, stop.meal) : null;
  const isErrand = ['lodging', 'parking', 'grocery'].includes(stop.type) || stop.meal === 'snack';
  const minutes = stop.durationMin ?? meal?.minutes ?? USUAL_MIN[isErrand ? 'errand' : 'stop'];
  if (stop.time) return { earliest: minutesOf(stop.time), latest: minutesOf(stop.time), minutes, isTimed: true };
  if (meal) return { earliest: meal.earliest, latest: meal.latest, minutes };
  if (stop.type !== 'lodging') return { earliest: 0, latest: LAST_UNTIMED_START, minutes };

  // Bags are dropped straight after a journey. A lodging with no nights that is listed last is where the day ends.
  const followsAtOnce = previous ? isJourney(previous) : !isLast;
  const endsDay = isLast && !isStay(stop) && !followsAtOnce;
  return { earliest: endsDay ? DAY_MIN : 0, latest: Infinity, minutes, followsAtOnce };
}

/** When the day's first step can be set out for, and from where. */
function setOut(trip, day, { pace, start, cameFrom, area }) {
  const setsOutAt = minutesOf(pace.startsAt) - LEAVING_THE_STAY_MIN;
  if (start?.isArrival) {
    const lands = minutesOf(start.time ?? pace.startsAt) + (MINUTES_AFTER[start.mode] ?? MINUTES_AFTER.train);
    return { setsOutAt: Math.max(setsOutAt, lands), from: located(start) };
  }
  if (!start && journeyDuring(trip, day.date, '00:00')) return { setsOutAt: DAY_MIN, from: null };
  // With no journey entered, getting to another city still takes its share of the morning.
  const origin = located(start) ?? cameFrom;
  const isFar = origin && area && distanceM(origin, area) > area.reachM;
  if (isFar) return { setsOutAt: setsOutAt + travelMinutes(distanceM(origin, area)), from: null };
  return { setsOutAt, from: located(start) };
}

/** Gives how much of a day is over, in minutes. A trip that has ended is being written down, so all its hours are free. */
function minutesGoneAt(trip, nowMs) {
  const { day: today, localTime } = whereAt(trip, nowMs);
  return ({ date }) => {
    if (!today) return 0;
    if (date < today.date) return DAY_MIN;
    return date === datePart(localTime) ? minutesOf(timePart(localTime)) : 0;
  };
}

/**
 * An outline of each of `days`, for timetable.js. `area` is where the day begins, and each journey has the area that
 * it leads to. An area is null outside the trip's cities, as before the flight out, and nothing is drafted there.
 */
export function outlinesOf(trip, days, { pace, nowMs }) {
  const areas = areasOfDays(trip);
  const minutesGone = minutesGoneAt(trip, nowMs);
  return days.map((day) => {
    const index = trip.days.indexOf(day);
    const [own, cameFrom = null] = [areas[index], areas[index - 1]];
    const areaOf = (point, otherwise) => (hasLocation(point) ? areaServedBy(point, [own, ...areas]) : otherwise);
    const stops = stopsOfDay(trip.stops, day.id);
    const journeys = stops.filter(isJourney);
    const goesHome = (stop) => index > 0 && index === trip.days.length - 1 && stop === journeys.at(-1);

    const steps = stops.map((stop, i) => ({
      stop,
      point: located(stop),
      ...(isJourney(stop)
        ? journeyStep(stop, { day, area: areaOf(stop.arrival, goesHome(stop) ? null : own) })
        : stopStep(stop, { trip, day, previous: stops[i - 1], isLast: i === stops.length - 1 })),
    }));
    const { start, end } = endsOfDay(trip, day);
    const area = journeys.length > 0 ? areaOf(journeys[0], cameFrom) : own;
    return {
      day,
      steps,
      area,
      areas: [area, ...steps.map(({ journey }) => journey?.area)].filter(Boolean),
      hasCity: Boolean(own),
      ...setOut(trip, day, { pace, start, cameFrom, area }),
      minutesGone: minutesGone(day),
      to: located(end),
      pace,
      travelMode: trip.travelMode,
    };
  });
}
