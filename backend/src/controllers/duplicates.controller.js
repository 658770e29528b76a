import { duplicateTrip } from '../services/trips/duplication.js';
import { loadTripView } from '../views/trips.view.js';

export async function trip(context) {
  const id = await duplicateTrip(context, context.trip.id, context.body);
  return loadTripView(context.db, id, 'owner');
}
