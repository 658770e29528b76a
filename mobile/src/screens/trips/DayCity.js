import { citiesOfDays, hasCityDays } from '../../../../domain/trips/dayCity.js';
import { Text } from '../../components';
import { useTranslation } from '../../i18n';
import { routeText } from '../../i18n/format';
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
