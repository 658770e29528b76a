import { findTruckStops } from '../../models/truckStops.js';
import { presentTruckStop } from '../../views/truckStops.view.js';

const inTrip = (truckStop) =>
  truckStop.hidden
    ? { id: truckStop.id, hidden: true, removed: truckStop.removed, gfLevel: 'unknown' }
    : presentTruckStop(truckStop);

/** The food truck stops that stops were made from, by id, so that each shows its claim and any change. */
export default async (db, trip) => {
  const truckStops = await findTruckStops(db, [...new Set(trip.stops.flatMap((stop) => stop.truckStopId ?? []))]);
  return { truckStops: Object.fromEntries(truckStops.map((truckStop) => [truckStop.id, inTrip(truckStop)])) };
};
