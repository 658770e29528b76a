import { useState } from 'react';
import { routeOf } from '../../../../domain/trips/dayCity.js';
import { Card, CityField, ListRow, Page, Text } from '../../components';
import { useFollowing } from '../../components/events/FollowCityButton';
import { useTranslation } from '../../i18n';
import { readTrip, useCachedTripCards } from '../../sync';
import { Luggage } from '../../theme/icons';

const SUGGESTED = 5;

/** A trip that is not on this phone is known only by its card, which has its destination. */
function citiesOf({ id, title, cityId, destinationCity }) {
  const trip = readTrip(id);
  const cities = trip ? routeOf(trip) : [{ id: cityId, name: destinationCity }];
  return cities.map((city) => ({ cityId: city.id, name: city.name, title }));
}

export default function FollowCityScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { follows, toggle } = useFollowing();

  const cities = (useCachedTripCards() ?? []).flatMap(citiesOf).filter(({ cityId }) => cityId && !follows(cityId));
  const suggested = [...new Map(cities.map((city) => [city.cityId, city])).values()].slice(0, SUGGESTED);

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
          {suggested.map(({ cityId, name, title }) => (
            <ListRow
              key={cityId}
              icon={Luggage}
              title={name}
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
