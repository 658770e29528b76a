import { useQuery } from '@tanstack/react-query';
import { storage } from '../services/storage';
import { accountKey, useSession } from '../store/session';

/**
 * `useQuery`, with the last result kept on the phone under `keepAs` for this account.
 * Until a fresh one arrives, or if none can, `data` is the kept one and `isKept` is true.
 * `queryFn` is also given `readKept()`, for a result that builds on the last one.
 */
export function useKeptQuery({ keepAs, queryFn, ...options }) {
  const userId = useSession((session) => session.user?.id);
  const key = accountKey(userId, `cache:${keepAs}`);
  const readKept = async () => JSON.parse(await storage.getItem(key));
  const kept = useQuery({
    queryKey: ['kept', key],
    queryFn: readKept,
    enabled: Boolean(userId),
    staleTime: 0,
    gcTime: 0,
  });
  const live = useQuery({
    ...options,
    async queryFn(context) {
      const data = await queryFn(Object.assign(context, { readKept }));
      // A full phone costs only the offline copy.
      if (userId && userId === useSession.getState().user?.id)
        await storage.setItem(key, JSON.stringify(data)).catch(console.warn);
      return data;
    },
  });
  const { error, isError, isFetching, refetch } = live;
  return {
    data: live.data ?? kept.data ?? undefined,
    isKept: !live.data && Boolean(kept.data),
    error,
    isError,
    isFetching,
    refetch,
  };
}
