import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { isFoodType } from '../../../../domain/places/places.js';
import { isSameVenue } from '../../../../domain/places/venues.js';
import { isFoodStop } from '../../../../domain/trips/stopState.js';
import { useOwnVisits } from '../../store/visits';

const SAME_PIN_M = 1;

/** A place as offline/ownVisits.js takes it. */
export const venueOfPlace = ({ id, venueId = id, name, lat, lng }) => ({ venueId, placeName: name, lat, lng });

export const isPublicPlace = (place) => Boolean(place) && place.source !== 'user';

/** Whether a stop is at a venue that can be reported on. One that is not listed needs a position, to be submitted. */
export function takesReport(trip, stop) {
  const place = trip.places[stop.placeId];
  if (isPublicPlace(place)) return !place.removed && (isFoodStop(stop) || isFoodType(place.type));
  return isFoodType(stop.type) && hasLocation(stop) && !stop.truckStopId && !stop.eventId;
}

/**
 * The user's report of a stop's venue, from among their `reports`. A stop is never linked to the place that its report
 * submitted, since that edit would tell the trip's other members who wrote the report.
 */
export function ownReportAt(trip, stop, reports) {
  const place = trip.places[stop.placeId];
  if (isPublicPlace(place)) return reports[venueOfPlace(place).venueId];
  const isHere = (report) =>
    distanceM(stop, report) <= SAME_PIN_M ||
    isSameVenue({ ...stop, name: stop.title }, { ...report, name: report.placeName });
  return hasLocation(stop) ? Object.values(reports).find(isHere) : undefined;
}

/** Whether marking this stop visited should ask how it went. */
export const asksForReport = (trip, stop) =>
  takesReport(trip, stop) && !ownReportAt(trip, stop, useOwnVisits.getState().reports);
