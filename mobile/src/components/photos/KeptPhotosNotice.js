import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '..';
import { useTranslation } from '../../i18n';
import { useKeptPhotos } from './phoneOnlyPhotos';

export function KeptPhotosNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useKeptPhotos().length;
  return (
    <Notice message={count > 0 && t('media.kept.notice', { count })}>
      <Button small kind="card" title={t('media.kept.open')} onPress={() => navigation.navigate('KeptPhotos')} />
    </Notice>
  );
}
