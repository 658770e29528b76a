import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '..';
import { NoListings } from '../places/NoListings';
import { PlaceRow } from '../places/PlaceRow';
import { i18n, useTranslation } from '../../i18n';
import { themedStyles } from '../../theme';

/** Says when a place is already in the trip, so that the user does not pick the same one each night by accident. */
function plannedDayText(trip, place) {
  const planned = trip.stops.find((stop) => stop.placeId === place.id);
  return planned && i18n.t('meals.alsoOnDay', { number: trip.days.findIndex(({ id }) => id === planned.dayId) + 1 });
}

/** A place on offer in a sheet. `action` is a Button's props, and `onLeave` closes the sheet. */
export function PlaceOption({ trip, place, distance, date, time, action, onLeave }) {
  const styles = useStyles();
  const navigation = useNavigation();

  function open() {
    onLeave();
    navigation.navigate('Place', { placeId: place.id, tripId: trip.id });
  }

  return (
    <View style={styles.option}>
      <PlaceRow
        place={place}
        distance={distance}
        note={plannedDayText(trip, place) ?? (place.isIdea && i18n.t('ideas.isIdea'))}
        when={{ date, time }}
        onPress={open}
        end={action && <Button small kind="soft" {...action} />}
      />
    </View>
  );
}

/** For a meal with no suggestion. It says whether the area has no listings or was never loaded. */
export function NoPlaceKnown({ near, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function submit() {
    onLeave();
    navigation.navigate('SubmitPlace', { lat: near.lat, lng: near.lng });
  }
  return <NoListings near={near} action={{ title: t('meals.submit'), onPress: submit }} />;
}

const useStyles = themedStyles(({ colors }) => ({
  option: { borderTopWidth: 1, borderTopColor: colors.line, paddingTop: 6 },
}));
