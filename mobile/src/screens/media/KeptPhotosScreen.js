import { Button, confirm, Page, Placeholder, Text, toast, toastError } from '../../components';
import { useKeptPhotos } from '../../components/photos/phoneOnlyPhotos';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { savePhoto } from '../../components/photos/tripPhotos';
import { i18n, useTranslation } from '../../i18n';
import { removeOwnPhoto } from '../../store/photos';
import { Images } from '../../theme/icons';

async function saveAll(photos) {
  for (const photo of photos) toast(await savePhoto(photo));
}

async function deleteAll(photos) {
  const question = { title: i18n.t('media.kept.deleteTitle'), message: i18n.t('media.kept.deleteMessage') };
  if (await confirm({ ...question, confirmLabel: i18n.t('common.delete'), destructive: true }))
    for (const photo of photos) await removeOwnPhoto(photo);
}

export default function KeptPhotosScreen() {
  const { t } = useTranslation();
  const photos = useKeptPhotos().map((photo) => ({ ...photo, backupState: 'local' }));
  return (
    <Page title={t('media.kept.title')}>
      {photos.length === 0 ? (
        <Placeholder icon={Images} title={t('media.kept.emptyTitle')} message={t('media.kept.emptyMessage')} />
      ) : (
        <>
          <Text tone="muted">{t('media.kept.explanation')}</Text>
          <PhotoGrid photos={photos} onPress={(photo) => saveAll([photo]).catch(toastError)} />
          <Button title={t('media.kept.saveAll')} onPress={() => saveAll(photos).catch(toastError)} />
          <Button kind="danger" title={t('media.kept.deleteAll')} onPress={() => deleteAll(photos).catch(toastError)} />
        </>
      )}
    </Page>
  );
}
