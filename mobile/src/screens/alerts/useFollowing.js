import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useWishlist, WISHLIST } from '../../api/alerts';
import { api } from '../../api/client';
import { toastError } from '../../components';
import { askToNotify } from '../../services/notifier';

/** The wishlist, with `toggle.mutate(cityId)` to follow or unfollow. */
export function useFollowing() {
  const client = useQueryClient();
  const wishlist = useWishlist();
  const entryOf = (cityId) => wishlist.data?.find((entry) => entry.cityId === cityId);
  const toggle = useMutation({
    async mutationFn(cityId) {
      if (entryOf(cityId)) return api.delete(`/wishlist/${entryOf(cityId).id}`);
      // The first city is when the reason to allow notifications is plain. Following does not wait for the answer.
      if (!wishlist.data?.length) askToNotify().catch(console.warn);
      return api.post('/wishlist', { cityId });
    },
    onSuccess: () => client.invalidateQueries({ queryKey: WISHLIST }),
    onError: toastError,
  });
  return { wishlist, follows: (cityId) => Boolean(entryOf(cityId)), toggle };
}
