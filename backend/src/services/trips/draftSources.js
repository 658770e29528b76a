// Finds what a draft chooses among: each area's sights, and the listed places near wherever its days may go.
import { setImmediate as otherRequests } from 'node:timers/promises';
import { isInArea } from '../../../../domain/drafts/timetable.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { rankIdeas } from '../../../../domain/trips/ideas.js';
import { listPlacesOfTrip } from '../../models/places.js';
import { eateriesAround } from '../places/tripDining.js';
import { sightsAround } from '../search/sights.js';

// Reading a place's hours is the slow part, so the search goes no wider than the days can use.
const SPOTS_PER_DAY = 8;
const SPARE_SPOTS = 12;
const PLACES_PER_SPOT = 6;
const SPARE_PLACES = 6;
const CELLS_PER_DEGREE = 80;

/** Spots within about a kilometre of each other share one search. */
const cellOf = ({ lat, lng }) => [lat, lng].map((degrees) => Math.round(degrees * CELLS_PER_DEGREE)).join();

/** `{ sightLists, places }` for the outlines from `daysToDraft`. */
export async function gatherForDraft(context, trip, outlines) {
  const areas = new Map(outlines.flatMap((outline) => outline.areas).map((area) => [cellOf(area), area]));
  const ideas = rankIdeas(trip.ideas).filter(hasLocation);
  const sightLists = [];
  const found = [];
  for (const [cell, area] of areas) {
    const days = outlines.filter((outline) => outline.areas.some((other) => cellOf(other) === cell));
    const sights = sightsAround(area, area.reachM);
    sightLists.push(sights);

    const isHere = (point) => point && isInArea(area, point);
    const planned = days.flatMap(({ from, to, steps }) => [from, to, ...steps.map(({ point }) => point)]);
    const most = SPOTS_PER_DAY * days.length + SPARE_SPOTS;
    const spots = [planned, ideas, sights].flatMap((points) => points.filter(isHere).slice(0, most));
    // The centre alone has enough for every meal, however few the other spots are.
    found.push(...(await eateriesAround(context, area, 2 * days.length + SPARE_PLACES)));
    for (const spot of new Map(spots.map((point) => [cellOf(point), point])).values()) {
      found.push(...(await eateriesAround(context, spot, PLACES_PER_SPOT)));
      // SQLite answers without ever yielding, so a long trip would hold up everyone else.
      await otherRequests();
    }
  }

  // A private pin's level is only its author's word, so it is no listing.
  const ideaPlaceIds = new Set(trip.ideas.map(({ placeId }) => placeId));
  const ofIdeas = (await listPlacesOfTrip(context.db, trip.id)).filter(
    ({ id, source }) => ideaPlaceIds.has(id) && source !== 'user',
  );
  const byVenue = new Map([...found, ...ofIdeas].map((place) => [place.duplicateOf ?? place.id, place]));
  return { sightLists, places: [...byVenue.values()] };
}
