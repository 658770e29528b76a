import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import Utensils from 'lucide-react-native/icons/utensils';
import { distanceM, pointText } from '../../../../domain/geo.js';
import { api } from '../../api/client';
import { useSavedPlaces } from '../../api/savedPlaces';
import { useKeptQuery } from '../../api/useKeptQuery';
import { Card, Loaded, Placeholder, Text } from '../../components';
import { t } from '../../i18n';

const withDistance = (place, near) => ({ ...place, distanceM: near && distanceM(near, place) });

export function Suggestions({ tripId, near, renderPlace }) {
  const navigation = useNavigation();
  const query = useKeptQuery({
    keepAs: `suggestions:${tripId}`,
    queryKey: ['suggestions', near?.lat, near?.lng],
    queryFn: () => api.get('/places/suggestions', { near: pointText(near) }),
    enabled: Boolean(near),
  });
  if (!near)
    return (
      <Placeholder icon={Search} title={t('trips.addStop.nowhereTitle')} message={t('trips.addStop.nowhereMessage')} />
    );

  const submit = {
    title: t('trips.addStop.submit'),
    kind: 'soft',
    onPress: () => navigation.navigate('SubmitPlace', { lat: near.lat, lng: near.lng }),
  };
  // The kept list may be for another day, so it stands in only when no fresh one can come.
  return (
    <Loaded query={query.isKept && !query.error ? { data: undefined } : query}>
      {({ items }) =>
        items.length > 0 ? (
          <Card>
            <Text variant="kicker">
              {t(query.isKept ? 'trips.addStop.kept' : 'trips.addStop.near', { name: near.name })}
            </Text>
            {items.map((place) => renderPlace(withDistance(place, near)))}
          </Card>
        ) : (
          <Placeholder
            icon={Utensils}
            title={t('trips.addStop.noneTitle', { name: near.name })}
            message={t('trips.addStop.noneMessage')}
            action={submit}
          />
        )
      }
    </Loaded>
  );
}

export function SavedChoices({ near, renderPlace }) {
  const query = useSavedPlaces();
  return (
    <Loaded query={query}>
      {(items) =>
        items.length > 0 ? (
          <Card>
            {items
              .map((place) => withDistance(place, near))
              .sort((a, b) => a.distanceM - b.distanceM)
              .map(renderPlace)}
          </Card>
        ) : (
          <Placeholder
            icon={Bookmark}
            title={t('trips.addStop.noSavedTitle')}
            message={t('trips.addStop.noSavedMessage')}
          />
        )
      }
    </Loaded>
  );
}
