import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { Button, Notice, toastError } from '..';
import { useTranslation } from '../../i18n';
import { askToNotify, mayNotify } from '../../services/notifier';
import { BellOff } from '../../theme/icons';

export const MAY_NOTIFY = ['may-notify'];

export const useMayNotify = () => useQuery({ queryKey: MAY_NOTIFY, queryFn: mayNotify, staleTime: 0 });

export function PermissionNotice() {
  const { t } = useTranslation();
  const { data: allowed, refetch } = useMayNotify();

  async function allow() {
    // Once refused, the system asks no more. A browser has no settings page to open.
    if (!(await askToNotify())) await Linking.openSettings?.();
    await refetch();
  }

  return (
    <Notice icon={BellOff} message={allowed === false && t('alerts.settings.notificationsOff')}>
      <Button small kind="card" title={t('alerts.settings.allow')} onPress={() => allow().catch(toastError)} />
    </Notice>
  );
}
