import { findTruckStop } from '../../models/truckStops.js';

const SHOWN = [
  ...['id', 'truckName', 'address', 'lat', 'lng', 'gfLevel', 'gfNote', 'createdAt'],
  ...['startsAt', 'endsAt', 'localStart', 'localEnd', 'timeZone'],
];

const inTrip = (truck) =>
  truck.hidden
    ? { id: truck.id, hidden: true, removed: Boolean(truck.removed), gfLevel: 'unknown' }
    : {
        ...Object.fromEntries(SHOWN.map((field) => [field, truck[field]])),
        source: 'community',
        sourceDate: truck.createdAt.slice(0, 10),
      };

/** The food truck stops that stops were made from, by id, so that each shows its claim and any change. */
export default async (db, trip) => {
  const truckStops = {};
  for (const id of new Set(trip.stops.flatMap((stop) => stop.truckStopId ?? [])))
    truckStops[id] = inTrip(await findTruckStop(db, id));
  return { truckStops };
};
