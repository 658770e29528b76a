import { deviceDate } from '../../../../../domain/dates.js';
import { useDevices, useSignOutOthers } from '../../../api/accountAccess';
import { Button, Card, confirm, ListRow, Loaded, Notice, Page, Text, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { fullDate } from '../../../i18n/format';
import { Globe, LogOut, Smartphone } from '../../../theme/icons';

function DeviceRow({ kind, browser, system, isCurrent, signedInAt, lastUsedAt }) {
  const { t } = useTranslation();
  const dateOf = (instant) => ({ date: fullDate(deviceDate(instant)) });
  return (
    <ListRow icon={kind === 'app' ? Smartphone : Globe} title={t(`account.devices.names.${kind}`, { browser, system })}>
      <Text variant={isCurrent ? 'label' : 'meta'} tone={isCurrent ? 'action' : 'muted'}>
        {isCurrent ? t('account.devices.current') : t('account.devices.lastUsed', dateOf(lastUsedAt))}
      </Text>
      <Text variant="meta">{t('account.devices.signedIn', dateOf(signedInAt))}</Text>
    </ListRow>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const devices = useDevices();
  const signingOut = useSignOutOthers();

  async function signOutOthers() {
    const isSure = await confirm({
      title: t('account.devices.askTitle'),
      message: t('account.devices.askMessage'),
      confirmLabel: t('account.devices.confirm'),
      destructive: true,
    });
    if (isSure) signingOut.mutate(undefined, { onSuccess: () => toast(t('account.devices.done')) });
  }

  const footer = devices.data?.items.length > 1 && (
    <Button
      kind="danger"
      icon={LogOut}
      title={t('account.devices.signOutOthers')}
      busy={signingOut.isPending}
      onPress={signOutOthers}
    />
  );
  return (
    <Page title={t('account.links.Devices')} footer={footer}>
      <Loaded query={devices}>
        {({ items }) => (
          <Card>
            {items.map((device, index) => (
              <DeviceRow key={index} {...device} />
            ))}
          </Card>
        )}
      </Loaded>
      <Notice message={t('account.devices.about')} />
      <Notice tone="danger" message={signingOut.error?.message} />
    </Page>
  );
}
