import { withStopPlaced } from '../../../../../domain/trips/ordering.js';
import { newStop } from '../../../../../domain/trips/stops.js';

/** The trip as it would be with one drafted day accepted. The new stops have `isDrafted`. */
export function previewTrip(trip, drafted, places) {
  const stops = drafted.stops.reduce((placed, fields) => {
    const stop = newStop({ ...fields, id: `draft ${fields.dayId} ${fields.orderIndex}`, isDrafted: true }, {});
    return withStopPlaced(placed, stop, fields.orderIndex);
  }, trip.stops);
  return { ...trip, stops, places: { ...trip.places, ...places } };
}
