import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { followCity, unfollowCity, useWishlist, WISHLIST } from '../../api/alerts';
import { useCity } from '../../api/places';
import { useTranslation } from '../../i18n';
import { askToNotify } from '../../services/notifier';
import { Bell, BellRing } from '../../theme/icons';
import { Button, toast, toastError, toastWithUndo } from '..';
import { MAY_NOTIFY } from './PermissionNotice';

/** The wishlist, with `toggle.mutate(cityId)` to follow or unfollow. */
export function useFollowing() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const wishlist = useWishlist();
  const entryOf = (cityId) => wishlist.data?.find((entry) => entry.cityId === cityId);
  const refresh = () => client.invalidateQueries({ queryKey: WISHLIST });

  async function unfollow({ id, cityId, cityName }) {
    await unfollowCity(id);
    toastWithUndo(t('alerts.city.unfollowed', { city: cityName }), () => followCity(cityId).then(refresh));
  }

  const toggle = useMutation({
    async mutationFn(cityId) {
      if (entryOf(cityId)) return unfollow(entryOf(cityId));
      // Ask to notify at the first city, when the user can see why. Following does not wait for the answer.
      if (!wishlist.data?.length)
        askToNotify().then((allowed) => client.setQueryData(MAY_NOTIFY, allowed), console.warn);
      return followCity(cityId);
    },
    onSuccess: refresh,
    onError: toastError,
  });
  return { wishlist, follows: (cityId) => Boolean(entryOf(cityId)), toggle };
}

/** Following sends no alert for what a city already has, so this offers it at once, unless the screen `listsEvents`. */
export function FollowCityButton({ cityId, listsEvents, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { follows, toggle } = useFollowing();
  const city = useCity(cityId).data?.name ?? t('alerts.city.thisCity');
  const following = follows(cityId);

  function offerEvents(followed) {
    if (listsEvents || !followed?.eventCount) return;
    toast(t('feeds.whatsOn.followed', { count: followed.eventCount, city: followed.cityName }), {
      title: t('feeds.whatsOn.see'),
      onPress: () => navigation.navigate('City', { cityId }),
    });
  }

  return (
    <Button
      small
      kind={following ? 'secondary' : 'soft'}
      icon={following ? BellRing : Bell}
      title={t(following ? 'alerts.city.following' : 'alerts.city.follow', { city })}
      busy={toggle.isPending}
      onPress={() => toggle.mutate(cityId, { onSuccess: offerEvents })}
      style={style}
    />
  );
}
