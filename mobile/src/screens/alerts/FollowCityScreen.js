import { useState } from 'react';
import { Card, CityField, ListRow, Page, Text } from '../../components';
import { useFollowing } from '../../components/events/FollowCityButton';
import { useTranslation } from '../../i18n';
import { useCachedTripCards } from '../../sync';
import { Luggage } from '../../theme/icons';

const SUGGESTED = 5;

export default function FollowCityScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { follows, toggle } = useFollowing();

  const trips = (useCachedTripCards() ?? []).filter(({ cityId }) => cityId && !follows(cityId));
  const suggested = [...new Map(trips.map((trip) => [trip.cityId, trip])).values()].slice(0, SUGGESTED);

  function follow(city) {
    const showCity = () => navigation.replace('City', { cityId: city.id });
    if (follows(city.id)) showCity();
    else toggle.mutate(city.id, { onSuccess: showCity });
  }

  return (
    <Page title={t('alerts.city.add')}>
      <CityField
        autoFocus
        label={t('alerts.city.label')}
        placeholder={t('alerts.city.example')}
        hint={t('alerts.city.hint')}
        value={text}
        picked={toggle.isPending}
        onChange={setText}
        onPick={follow}
      />
      {!text && suggested.length > 0 && (
        <Card>
          <Text variant="kicker">{t('alerts.city.fromTrips')}</Text>
          {suggested.map(({ cityId, destinationCity, title }) => (
            <ListRow
              key={cityId}
              icon={Luggage}
              title={destinationCity}
              detail={title}
              disabled={toggle.isPending}
              onPress={() => follow({ id: cityId })}
            />
          ))}
        </Card>
      )}
    </Page>
  );
}
