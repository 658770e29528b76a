import { backupObstacle } from '../../../../domain/media/photos.js';
import { can } from '../../../../domain/trips/members.js';
import { Button, Card, LoadingPage, Notice, Page, Placeholder, Text, toastError } from '../../components';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { StopPhotos } from '../../components/photos/StopPhotos';
import { useTripPhotos } from '../../components/photos/tripPhotos';
import { useTranslation } from '../../i18n';
import { useIsPlus } from '../../store/session';
import { useTrip } from '../../sync';
import { retryBackup } from '../../sync/photoBackup';
import { Images } from '../../theme/icons';

function TripPhotos({ trip, stopId, navigation }) {
  const { t } = useTranslation();
  const photos = useTripPhotos(trip);
  const editable = can(trip.role, 'edit');
  const obstacle = backupObstacle({ plan: useIsPlus() ? 'plus' : 'free', role: trip.role, members: trip.members });
  const failed = photos.filter((photo) => photo.backupState === 'failed');
  const all = [...trip.stops, ...trip.ideas];
  const stops = all.filter((stop) =>
    stopId ? stop.id === stopId : (editable && stop.visited) || photos.some((photo) => photo.stopId === stop.id),
  );
  const strays = stopId ? [] : photos.filter((photo) => !all.some((stop) => stop.id === photo.stopId));

  return (
    <Page title={t('media.photos.title')} kicker={trip.title}>
      <Notice
        message={
          obstacle && photos.some((photo) => photo.backupState === 'local') && t(`media.backup.obstacle.${obstacle}`)
        }
      >
        {obstacle === 'plan' && (
          <Button
            small
            kind="card"
            title={t('media.backup.upgrade')}
            onPress={() => navigation.navigate('Paywall', { reason: 'backup' })}
          />
        )}
      </Notice>
      <Notice
        tone="danger"
        title={failed[0]?.error}
        message={failed.length > 0 && t('media.backup.failedCount', { count: failed.length })}
      >
        <Button
          small
          kind="card"
          title={t('media.backup.retry')}
          onPress={() => Promise.all(failed.map(retryBackup)).catch(toastError)}
        />
      </Notice>
      {stops.map((stop) => (
        <Card key={stop.id}>
          <Text variant="heading">{stop.title}</Text>
          <StopPhotos trip={trip} stop={stop} />
        </Card>
      ))}
      {strays.length > 0 && (
        <Card>
          <Text variant="heading">{t('media.photos.removedStop')}</Text>
          <PhotoGrid
            photos={strays}
            onPress={({ id }) => navigation.navigate('Photo', { tripId: trip.id, photoId: id })}
          />
        </Card>
      )}
      {stops.length + strays.length === 0 && (
        <Placeholder
          icon={Images}
          title={t('media.photos.emptyTitle')}
          message={t(editable ? 'media.photos.emptyMessage' : 'media.photos.emptyForViewer')}
        />
      )}
    </Page>
  );
}

export default function PhotosScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const trip = useTrip(params.tripId);
  if (!trip.data) return <LoadingPage title={t('media.photos.title')} query={trip} />;
  return <TripPhotos trip={trip.data} stopId={params.stopId} navigation={navigation} />;
}
