import { PhotoImage } from './PhotoImage';
import { useCoverId } from './tripPhotos';

export function TripCover({ trip, style }) {
  const id = useCoverId(trip);
  return id ? <PhotoImage photo={{ id, tripId: trip.id }} style={style} /> : null;
}
