import { confirm, ListRow, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { signOut } from '../../store/account';
import { useOffline } from '../../store/connection';
import { useOwnVisits } from '../../store/visits';
import { useSync } from '../../sync';
import { isEdit } from '../../sync/operations';
import { usePhoneOnlyPhotoCount } from '../../components/photos/phoneOnlyPhotos';
import { LogOut } from '../../theme/icons';

export function SignOutRow() {
  const { t } = useTranslation();
  const unsent = useSync((state) => state.ops.filter(isEdit).length);
  const unsentVisits = useOwnVisits((own) => own.unsentCount);
  const photos = usePhoneOnlyPhotoCount();
  const offline = useOffline();

  async function ask() {
    const warnings = [
      unsent > 0 && t('account.signOut.unsent', { count: unsent }),
      unsentVisits > 0 && t('visits.unsent', { count: unsentVisits }),
      photos > 0 && t('account.signOut.photos', { count: photos }),
      offline && t('account.signOut.offline'),
    ].filter(Boolean);
    const sure = await confirm({
      title: t('account.signOut.title'),
      message: warnings.join('\n\n') || t('account.signOut.message'),
      confirmLabel: t(warnings.length > 0 ? 'account.signOut.anyway' : 'account.signOut.action'),
      destructive: warnings.length > 0,
    });
    if (sure) await signOut();
  }

  return <ListRow icon={LogOut} title={t('account.signOut.action')} onPress={() => ask().catch(toastError)} />;
}
