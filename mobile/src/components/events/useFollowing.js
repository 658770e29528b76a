import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useWishlist, WISHLIST } from '../../api/alerts';
import { api } from '../../api/client';
import { toast, toastError } from '..';
import { useTranslation } from '../../i18n';
import { askToNotify } from '../../services/notifier';
import { MAY_NOTIFY } from './PermissionNotice';

const follow = (cityId) => api.post('/wishlist', { cityId }, { repeatable: true });

/** The wishlist, with `toggle.mutate(cityId)` to follow or unfollow. */
export function useFollowing() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const wishlist = useWishlist();
  const entryOf = (cityId) => wishlist.data?.find((entry) => entry.cityId === cityId);
  const refresh = () => client.invalidateQueries({ queryKey: WISHLIST });

  async function unfollow({ id, cityId, cityName }) {
    await api.delete(`/wishlist/${id}`);
    const undo = {
      title: t('common.undo'),
      onPress: () => follow(cityId).then(refresh, toastError),
    };
    toast(t('alerts.city.unfollowed', { city: cityName }), undo);
  }

  const toggle = useMutation({
    async mutationFn(cityId) {
      if (entryOf(cityId)) return unfollow(entryOf(cityId));
      // The first city is when the reason to allow notifications is plain. Following does not wait for the answer.
      if (!wishlist.data?.length)
        askToNotify().then((allowed) => client.setQueryData(MAY_NOTIFY, allowed), console.warn);
      return follow(cityId);
    },
    onSuccess: refresh,
    onError: toastError,
  });
  return { wishlist, follows: (cityId) => Boolean(entryOf(cityId)), toggle };
}
