import { useNavigation } from '@react-navigation/native';
import { citiesOfDays, hasCityDays } from '../../../../domain/trips/dayCity.js';
import { RoundButton, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { routeText } from '../../i18n/route';
import { MapPin } from '../../theme/icons';
import { useShownTrip } from './shownTrip';

/** "Day 2", or where days name their cities "Day 2 · Rome", and on a day of travel "Day 5 · Rome → Florence". */
export function DayKicker({ number }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const cities = citiesOfDays(trip);
  const [before, city] = [cities[number - 2], cities[number - 1]];
  const passed = before && before.id !== city?.id ? [before, city] : [city];
  const where = city && hasCityDays(trip) && routeText(passed.map(({ name }) => name));
  return <Text variant="kicker">{[t('trips.day', { number }), where].filter(Boolean).join(' · ')}</Text>;
}

export function DayCityButton({ tripId, dayId, number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon={MapPin}
      kind="quiet"
      label={t('cities.day.title', { number })}
      onPress={() => navigation.navigate('DayCity', { tripId, dayId })}
    />
  );
}
