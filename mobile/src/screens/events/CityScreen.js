import { useCityEvents } from '../../api/events';
import { useCity, useCityPlaces } from '../../api/places';
import { Button, Card, Loaded, LoadingPage, Page, SafetyNotice, Text } from '../../components';
import { PlaceRow } from '../../components/places/PlaceRow';
import { CommunityStrip } from '../../components/community/CommunityStrip';
import { EventCard } from '../../components/events/EventCard';
import { FollowCityButton } from '../../components/events/FollowCityButton';
import { useTranslation } from '../../i18n';
import { cityArea } from '../../i18n/format';
import { Luggage, Plus } from '../../theme/icons';

const AddButton = (button) => <Button small kind="soft" icon={Plus} {...button} />;

export default function CityScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { cityId } = route.params;
  const query = useCity(cityId);
  const city = query.data;
  const events = useCityEvents(cityId);
  const places = useCityPlaces(city);
  if (!city) return <LoadingPage query={query} />;

  const none = (key) => <Text tone="muted">{t(key, { city: city.name })}</Text>;
  const postEvent = (
    <AddButton title={t('events.editor.new')} onPress={() => navigation.navigate('EventEditor', { cityId })} />
  );
  const renderPlace = (place) => (
    <PlaceRow key={place.id} place={place} onPress={() => navigation.navigate('Place', { placeId: place.id })} />
  );
  return (
    <Page
      kicker={cityArea(city)}
      title={city.name}
      footer={
        <Button
          icon={Luggage}
          title={t('alerts.city.plan')}
          onPress={() => navigation.navigate('TripEditor', { cityId })}
        />
      }
    >
      <FollowCityButton listsEvents cityId={cityId} />
      <Text variant="heading">{t('alerts.city.events')}</Text>
      <Loaded query={events}>
        {({ items }) =>
          items.length > 0 ? (
            <>
              {items.map((event) => (
                <EventCard key={event.id} event={event} />
              ))}
              {postEvent}
            </>
          ) : (
            <Card>
              {none('alerts.city.noEventsIn')}
              {postEvent}
            </Card>
          )
        }
      </Loaded>
      <CommunityStrip cityId={cityId} />
      <Text variant="heading">{t('alerts.city.places')}</Text>
      <Loaded query={places}>
        {({ items }) => (
          <Card>
            {items.length > 0 ? items.map(renderPlace) : none('alerts.city.noPlacesIn')}
            <AddButton
              title={t('explore.submit.title')}
              onPress={() => navigation.navigate('SubmitPlace', { lat: city.lat, lng: city.lng })}
            />
          </Card>
        )}
      </Loaded>
      <SafetyNotice />
    </Page>
  );
}
