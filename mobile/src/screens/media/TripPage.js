import { LoadingPage } from '../../components';
import { useTrip } from '../../sync';

/** Gives `children(trip)`, and until the trip is there a page with its loading or failure. */
export function TripPage({ tripId, title, children }) {
  const trip = useTrip(tripId);
  if (trip.data) return children(trip.data);
  return <LoadingPage title={title} query={trip} />;
}
