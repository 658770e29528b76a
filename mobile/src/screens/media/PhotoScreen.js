import { StyleSheet } from 'react-native';
import { canDeletePhoto } from '../../../../domain/media/photos.js';
import { can } from '../../../../domain/trips/members.js';
import { Button, confirm, LoadingPage, Meta, Page, Placeholder, Row, toast, toastError } from '../../components';
import { BACKUP_ICONS } from '../../components/photos/PhotoGrid';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { deletePhoto, savePhoto, setCover, useCoverId, useTripPhotos } from '../../components/photos/tripPhotos';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { useUser } from '../../store/session';
import { useTrip } from '../../sync';
import { stopIn } from '../../sync/actions';
import { retryBackup } from '../../sync/photoBackup';
import { Images } from '../../theme/icons';

function Viewer({ trip, photoId, navigation }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const photo = useTripPhotos(trip).find(({ id }) => id === photoId);
  const isCover = useCoverId(trip) === photoId;
  if (!photo)
    return (
      <Page title={t('media.photos.title')}>
        <Placeholder icon={Images} title={t('media.photos.goneTitle')} message={t('media.photos.goneMessage')} />
      </Page>
    );

  async function remove() {
    const message = t(photo.backupState === 'backed_up' ? 'media.photos.deleteShared' : 'media.photos.deleteLocal');
    if (
      !(await confirm({
        title: t('media.photos.deleteTitle'),
        message,
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    await deletePhoto(photo);
    leaveScreen(navigation);
  }

  const action = (title, kind, act) => (
    <Button small title={title} kind={kind} style={styles.action} onPress={() => act().catch(toastError)} />
  );
  const footer = (
    <>
      <Meta icon={BACKUP_ICONS[photo.backupState]}>{t(`media.backup.${photo.backupState}`)}</Meta>
      <Row wrap>
        {photo.backupState === 'failed' && action(t('media.backup.retry'), 'primary', () => retryBackup(photo))}
        {can(trip.role, 'edit') &&
          action(t(isCover ? 'media.photos.clearCover' : 'media.photos.setCover'), 'soft', () =>
            setCover(photo, !isCover),
          )}
        {action(t('media.photos.saveCopy'), 'secondary', () => savePhoto(photo).then(toast))}
        {canDeletePhoto(photo, { userId, role: trip.role }) && action(t('common.delete'), 'danger', remove)}
      </Row>
    </>
  );
  const title = stopIn(trip, photo.stopId)?.title ?? t('media.photos.title');
  return (
    <Page scroll={false} kicker={trip.title} title={title} footer={footer}>
      <PhotoImage full photo={photo} style={styles.photo} />
    </Page>
  );
}

export default function PhotoScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const trip = useTrip(params.tripId);
  if (!trip.data) return <LoadingPage title={t('media.photos.title')} query={trip} />;
  return <Viewer trip={trip.data} photoId={params.photoId} navigation={navigation} />;
}

const styles = StyleSheet.create({ photo: { flex: 1 }, action: { flexGrow: 1 } });
