import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useCity } from '../../api/alerts';
import { Button } from '..';
import { t } from '../../i18n';
import { useFollowing } from './useFollowing';

export function FollowCityButton({ cityId, style }) {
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
