import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { flushQueue, tripActions } from '../sync';
import { deviceTiles } from '../map/tileCache';
import { useMapVersion } from '../store/maps';
import { api } from './client';
import { queryClient } from './queryClient';

/** Saves a trip's title, destination and dates. Unlike edits of stops, these need a connection. */
export const saveOutline = (tripId, changes) => api.patch(`/trips/${tripId}`, changes);

export async function undoDateChange(tripId) {
  await flushQueue(tripId);
  await tripActions.takeTrip(await api.post(`/trips/${tripId}/dates/undo`, undefined, { repeatable: true }));
}

export async function deleteTrip(tripId) {
  await flushQueue(tripId);
  await api.delete(`/trips/${tripId}`);
}

const ASK_EVERY_MS = { pending: 1500, settled: 60_000 };
// The queries whose answers come from the server's streets or from the listings that arrive with them.
const FROM_STREETS = ['routes', 'search', 'suggestions', 'sights', 'dining', 'mealSuggestions', 'explore'];

export const isPending = ({ state }) => state === 'queued' || state === 'working';

/** When the server's streets have changed, the map, search and legs ask again. */
async function noteVersion(version) {
  const known = useMapVersion.getState().version;
  if (version === known) return;
  useMapVersion.setState({ version });
  // At the app's start only the legs cached on the phone can be out of date.
  if (!known) queryClient.invalidateQueries({ queryKey: ['routes'] }, { cancelRefetch: false });
  else for (const key of FROM_STREETS) queryClient.invalidateQueries({ queryKey: [key] });
  if (await deviceTiles.hasChanged()) useMapVersion.setState(({ tileChanges }) => ({ tileChanges: tileChanges + 1 }));
}

/** How far the server is with the streets of each area of a trip. It asks again with each `revision` of the trip. */
export const useCoverage = (tripId, revision) =>
  useQuery({
    queryKey: ['coverage', tripId, revision],
    async queryFn() {
      const { items, version } = await api.get(`/trips/${tripId}/coverage`);
      noteVersion(version);
      return items;
    },
    // A trip that is still in the queue has no revision, and the server does not know it.
    enabled: Boolean(revision),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => ASK_EVERY_MS[state.data?.some(isPending) ? 'pending' : 'settled'],
    gcTime: 0,
  });

export const useRetryCoverage = (tripId) =>
  useMutation({
    mutationFn: () => api.send('post', `/trips/${tripId}/coverage/retry`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['coverage', tripId] }),
  });
