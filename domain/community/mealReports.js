import { QUESTIONS } from '../places/visits.js';
import { pick } from '../trips/merging.js';

/**
 * What a published trip shows of its author's visit reports, by place id. `places` are those of its shown stops, and
 * `reports` the author's own by venue id. A visit outside the trip's dates was not one of its meals. No date, id or
 * comment is taken, since a comment can name people and days.
 */
export function mealReportsOf(places, reports, { startDate, endDate }) {
  const isShown = (report) => report && !report.hidden && startDate <= report.visitedOn && report.visitedOn <= endDate;
  return Object.fromEntries(
    places
      .filter((place) => !place.hidden && isShown(reports[place.venueId]))
      .map((place) => [place.id, pick(reports[place.venueId], ['outcome', ...QUESTIONS])]),
  );
}
