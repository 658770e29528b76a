import { useNavigation } from '@react-navigation/native';
import { Meta, PlaceRow } from '../../components';
import { timesText } from '../../i18n/format';
import { SavePlaceButton } from '../../components/places/SavePlaceButton';
import { Clock } from '../../theme/icons';

/** A truck stop in the shape of a place, for the parts that show a name and a claim. */
export const truckAsPlace = (truckStop) => ({
  ...truckStop,
  name: truckStop.truckName,
  type: 'food_truck',
  sourceDate: truckStop.sourceDate ?? truckStop.createdAt.slice(0, 10),
});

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
