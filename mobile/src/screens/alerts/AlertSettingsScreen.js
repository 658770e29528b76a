import { useMutation } from '@tanstack/react-query';
import { forgetPosition, saveAlertSettings } from '../../api/alerts';
import { Card, Page, stopIcon, SwitchRow, Text, toastError } from '../../components';
import { PermissionNotice } from '../../components/events/PermissionNotice';
import { useTranslation } from '../../i18n';
import { setUser, useUser } from '../../store/session';
import { CalendarAddress } from './CalendarAddress';
import { FollowedCities } from './FollowedCities';
import { HomeArea } from './HomeArea';
import { QuietHours } from './QuietHours';

const TOGGLES = { alertEvents: 'event', alertFoodTrucks: 'food_truck', alertNewSpots: 'restaurant' };

export default function AlertSettingsScreen() {
  const { t } = useTranslation();
  const stored = useUser();
  const save = useMutation({
    mutationFn: saveAlertSettings,
    onSuccess: setUser,
    onError: toastError,
    scope: { id: 'me' },
  });
  const user = { ...stored, ...(save.isPending && save.variables) };

  function toggle(name, on) {
    save.mutate({ [name]: on });
    if (name === 'alertFoodTrucks' && !on) forgetPosition().catch(toastError);
  }

  return (
    <Page title={t('alerts.settings.title')}>
      <PermissionNotice />
      <Card>
        <Text variant="kicker">{t('alerts.settings.tellMe')}</Text>
        {Object.entries(TOGGLES).map(([name, type]) => (
          <SwitchRow
            key={name}
            icon={stopIcon(type)}
            title={t(`alerts.settings.${name}.title`)}
            detail={t(`alerts.settings.${name}.detail`)}
            value={user[name]}
            onChange={(on) => toggle(name, on)}
          />
        ))}
      </Card>
      <HomeArea user={user} onChange={save.mutate} />
      <FollowedCities />
      <CalendarAddress />
      <QuietHours />
      <Text variant="meta">{t('alerts.settings.limits')}</Text>
    </Page>
  );
}
