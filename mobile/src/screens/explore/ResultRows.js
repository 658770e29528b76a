import { useNavigation } from '@react-navigation/native';
import { truckAsPlace } from '../../../../domain/places/truckStops.js';
import { Meta } from '../../components';
import { PlaceRow } from '../../components/places/PlaceRow';
import { timesText } from '../../i18n/format';
import { SavePlaceButton } from '../../components/places/SavePlaceButton';
import { Clock } from '../../theme/icons';

export function OpenablePlaceRow({ place }) {
  const navigation = useNavigation();
  return (
    <PlaceRow
      place={place}
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
      end={<SavePlaceButton place={place} />}
    />
  );
}

export function TruckRow({ truckStop }) {
  const navigation = useNavigation();
  return (
    <PlaceRow
      place={truckAsPlace(truckStop)}
      onPress={() => navigation.navigate('TruckStop', { truckStopId: truckStop.id })}
    >
      <Meta icon={Clock} tone="brown">
        {timesText(truckStop)}
      </Meta>
    </PlaceRow>
  );
}
