// A journey is a transport stop on its departure day. Its own position and `time` are the departure's, and each end's
// date and time are on that end's clock. An arrival with no date is on the date of the departure.
import { momentOfLocalTime } from '../localTime.js';
import { cityOfDay } from './dayCity.js';
import { dateOfDay } from './days.js';

export const isJourney = (stop) => stop.type === 'transport';

/** A journey's `departure` and `arrival`, each as `{ date, time, timeZone }`. An end with no zone has its day's city's. */
export function journeyEnds(trip, stop) {
  const date = dateOfDay(trip, stop.dayId);
  const timeZone = stop.timeZone ?? cityOfDay(trip, stop.dayId).timeZone;
  const arrivalDate = stop.arrival?.date ?? date;
  const arrivalDay = trip.days.find((day) => day.date === arrivalDate);
  return {
    departure: { date, time: stop.time, timeZone },
    arrival: {
      date: arrivalDate,
      time: stop.arrival?.time ?? null,
      timeZone: stop.arrival?.timeZone ?? (arrivalDay && cityOfDay(trip, arrivalDay.id).timeZone) ?? timeZone,
    },
  };
}

const momentOf = ({ date, time, timeZone }) => (date && time ? momentOfLocalTime(`${date}T${time}`, timeZone) : null);

/** Each instant is null when its end has no time. So is an arrival that a guessed zone puts before the departure. */
export function journeyTimes(trip, stop) {
  const { departure, arrival } = journeyEnds(trip, stop);
  const [departsAtMs, arrivesAtMs] = [momentOf(departure), momentOf(arrival)];
  const isBackwards = departsAtMs !== null && arrivesAtMs < departsAtMs;
  return { departsAtMs, arrivesAtMs: isBackwards ? null : arrivesAtMs };
}

/**
 * The journey under way at a time of the plan, or null. The traveller's clock shows every time from the departure's
 * to the arrival's. A flight that lands at an earlier time than it left is read on the clock of its departure.
 */
export function journeyDuring(trip, date, time) {
  const asked = `${date}T${time}`;
  const isUnderWay = (stop) => {
    const { departure, arrival } = journeyEnds(trip, stop);
    const [leaves, lands] = [departure, arrival].map((end) => `${end.date}T${end.time}`);
    if (asked < leaves) return false;
    if (leaves < lands) return asked < lands;
    return momentOfLocalTime(asked, departure.timeZone) < journeyTimes(trip, stop).arrivesAtMs;
  };
  return trip.stops.find((stop) => isJourney(stop) && stop.time && stop.arrival?.time && isUnderWay(stop)) ?? null;
}
