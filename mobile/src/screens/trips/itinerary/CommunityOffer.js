import { useNavigation } from '@react-navigation/native';
import { isActivity } from '../../../../../domain/drafts/emptyDays.js';
import { routeOf } from '../../../../../domain/trips/dayCity.js';
import { can } from '../../../../../domain/trips/members.js';
import { useCommunityStrip } from '../../../api/community';
import { Card, Icon, ListRow, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { ChevronRight, Route } from '../../../theme/icons';

const MOST_CITIES = 6;

function CityOffer({ city }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trips = useCommunityStrip({ cityId: city.id }).data?.items ?? [];
  if (trips.length === 0) return null;
  const title = t('community.offer', { city: city.name });
  return (
    <Card style={{ marginBottom: space.sm }} onPress={() => navigation.navigate('Community', { cityId: city.id })}>
      <ListRow icon={Route} title={title} end={<Icon glyph={ChevronRight} tone="muted" />}>
        <Text variant="meta" numberOfLines={2}>
          {trips.map((trip) => trip.title).join(' · ')}
        </Text>
      </ListRow>
    </Card>
  );
}

/** Offers a trip that has nothing planned yet what others have published for each of its cities. */
export function CommunityOffer({ trip }) {
  if (!can(trip.role, 'edit') || trip.stops.some(isActivity)) return null;
  const cities = new Map(routeOf(trip).flatMap((city) => (city.id ? [[city.id, city]] : [])));
  return [...cities.values()].slice(0, MOST_CITIES).map((city) => <CityOffer key={city.id} city={city} />);
}
