import { StyleSheet } from 'react-native';
import { usePlace } from '../../api/explore';
import { Button, Card, ListRow, LoadingPage, Notice, Page, Row, Text } from '../../components';
import { ReportButton } from '../../components/community/ReportButton';
import { PlacePhotos } from '../../components/photos/StopPhotos';
import { OtherDiets } from '../../components/places/OtherDiets';
import { SavePlaceButton } from '../../components/places/SavePlaceButton';
import { VenueCard } from '../../components/places/VenueCard';
import { i18n, useTranslation } from '../../i18n';
import { CalendarDays, CircleCheck, Plus, WifiOff } from '../../theme/icons';
import { AuthorActions } from './AuthorActions';
import { ClaimCard } from './ClaimCard';
import { MarkVisited, useTripsAt, visitsAt, visitText } from './MarkVisited';
import { IllnessNotice, PlaceVisits } from './PlaceVisits';

const kindOf = ({ category, type }) =>
  i18n.t(`explore.place.categories.${category}`, { defaultValue: i18n.t(`common.stopTypes.${type}`) });

function stopAt(place) {
  const { id, name, type, lat, lng, address } = place;
  return { placeId: id, title: name, type, lat, lng, address, place };
}

export default function PlaceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { placeId, tripId } = route.params;
  const trips = useTripsAt(placeId, tripId);
  const visits = visitsAt(placeId, trips);
  const query = usePlace(placeId, trips);
  const place = query.data;

  if (!place) return <LoadingPage title={t('explore.place.title')} query={query} />;

  const addToTrip = () => navigation.navigate('AddToTrip', { stops: [stopAt(place)] });
  return (
    <Page
      kicker={kindOf(place)}
      title={place.name}
      actions={<SavePlaceButton place={place} kind="card" />}
      footer={
        <Row wrap>
          <MarkVisited visits={visits} onAddToTrip={addToTrip} style={styles.action} />
          <Button icon={Plus} title={t('explore.addToTrip')} onPress={addToTrip} style={styles.action} />
        </Row>
      }
    >
      {query.error && <Notice icon={WifiOff} message={t('explore.cachedCopy')} />}
      <IllnessNotice place={place} tripId={trips[0]?.id} />
      <ClaimCard place={place}>
        {place.unconfirmed && !place.createdBy && (
          <Button
            small
            kind="soft"
            title={t('explore.claim.addYours')}
            onPress={() => navigation.navigate('SubmitPlace', { sameAs: place.id })}
          />
        )}
      </ClaimCard>
      <VenueCard place={place} />
      <OtherDiets place={place} />
      <PlaceVisits place={place} />
      {visits.length > 0 && (
        <Card>
          <Text variant="heading">{t('explore.visits.title')}</Text>
          {visits.map((visit) => (
            <ListRow
              key={visit.stop.id}
              icon={visit.stop.visited ? CircleCheck : CalendarDays}
              title={visit.trip.title}
              detail={visitText(visit)}
              onPress={() => navigation.navigate('Trip', { tripId: visit.trip.id }, { pop: true })}
            />
          ))}
        </Card>
      )}
      <PlacePhotos visits={visits} />
      <AuthorActions list="places" place={place} />
      {place.source !== 'user' && !place.removed && <ReportButton targetType="place" targetId={place.id} />}
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 140, paddingHorizontal: 8 } });
