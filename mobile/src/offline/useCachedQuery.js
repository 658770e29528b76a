import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { storage } from '../services/storage';
import { accountKey, useSession, useUser } from '../store/session';

const restoredResults = new WeakSet();

/** Whether a result was read from the phone's storage, and has not come from the server since the app started. */
export const isCachedResult = (data) => restoredResults.has(data);

// Only the result is stored, with no date, so it is restored as very old and the server is asked again at once.
function deserialize(json) {
  const data = JSON.parse(json);
  restoredResults.add(data);
  return { buster: '', queryKey: [], queryHash: '', state: { data, dataUpdatedAt: 1 } };
}

/**
 * TanStack's persister for one of an account's results. It is stored under `name` rather than the query's key, so that
 * a new search replaces the last one. Each result has its own entry, as Android limits an entry to about 2 MB.
 * Signing out removes them all, and a result with a trip's id in its name is removed with that trip.
 */
export function persisterFor(userId, name) {
  const key = accountKey(userId, `cache:${name}`);
  // A slow reply must not be saved after sign-out. On a full phone, only the offline copy is lost.
  const save = (json) => userId === useSession.getState().user?.id && storage.setItem(key, json).catch(console.warn);
  return createQueryPersister({
    storage: userId && {
      getItem: () => storage.getItem(key),
      setItem: (_queryKey, json) => save(json),
      removeItem: () => storage.removeItem(key),
    },
    serialize: ({ state }) => JSON.stringify(state.data),
    deserialize,
    maxAge: Infinity,
  });
}

export const readCachedResult = (userId, name) => persisterFor(userId, name).retrieveQuery(name);

/** The options that make a query save its result on the phone, and start from the saved one. */
export const cachedAs = (userId, name) => ({
  persister: persisterFor(userId, name).persisterFn,
  // A reply that equals the saved result must still replace it, or it would go on counting as saved.
  structuralSharing: (before, after) => (isCachedResult(before) ? after : replaceEqualDeep(before, after)),
});

/**
 * `useQuery`, with the last result saved on the phone under `cacheAs`.
 * Until a fresh one arrives, or if none can, `data` is the saved one and `isCached` is true.
 */
export function useCachedQuery({ cacheAs, ...options }) {
  const { data, error, isError, isFetching, refetch } = useQuery({ ...options, ...cachedAs(useUser()?.id, cacheAs) });
  const isCached = isCachedResult(data);
  // The persister starts the request a moment after it restores a result.
  return { data, isCached, error, isError, isFetching: isFetching || (isCached && !isError), refetch };
}
