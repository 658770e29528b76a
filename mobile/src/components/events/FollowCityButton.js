import { useCity } from '../../api/alerts';
import { Button } from '..';
import { useTranslation } from '../../i18n';
import { Bell, BellRing } from '../../theme/icons';
import { useFollowing } from './useFollowing';

export function FollowCityButton({ cityId, style }) {
  const { t } = useTranslation();
  const { follows, toggle } = useFollowing();
  const city = useCity(cityId).data?.name ?? t('alerts.city.thisCity');
  const following = follows(cityId);
  return (
    <Button
      small
      kind={following ? 'secondary' : 'soft'}
      icon={following ? BellRing : Bell}
      title={t(following ? 'alerts.city.following' : 'alerts.city.follow', { city })}
      busy={toggle.isPending}
      onPress={() => toggle.mutate(cityId)}
      style={style}
    />
  );
}
