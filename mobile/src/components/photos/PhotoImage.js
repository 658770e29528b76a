import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { photoQuery } from '../../api/media';
import { useCoverId } from './tripPhotos';

/** A full-size photo shows its small copy until the large one arrives, and when it cannot. */
export function PhotoImage({ photo, full, style }) {
  const small = useQuery(photoQuery(photo, 'small'));
  const large = useQuery({ ...photoQuery(photo, 'full'), enabled: Boolean(full) });
  const uri = (full && large.data) || small.data;
  if (!uri) return <View style={style} />;
  return (
    <Image aria-hidden source={{ uri }} resizeMode={full ? 'contain' : 'cover'} resizeMethod="resize" style={style} />
  );
}

export function TripCover({ trip, style }) {
  const id = useCoverId(trip);
  return id ? <PhotoImage photo={{ id, tripId: trip.id }} style={style} /> : null;
}
