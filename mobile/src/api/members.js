import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsPlus, useUser } from '../store/session';
import { flushQueue, tripActions } from '../sync';
import { api } from './client';

const keepPrevious = (previous) => previous;

/** `{ items, seats }`, which adds links and the owner's seat limit to what the cached trip knows. */
export const useSeats = (trip) =>
  useQuery({
    queryKey: ['members', trip.id, trip.revision, useIsPlus()],
    queryFn: () => api.get(`/trips/${trip.id}/members`),
    placeholderData: keepPrevious,
  });

export const useInvitePreview = (code) =>
  useQuery({
    queryKey: ['invite', code, useUser()?.id],
    queryFn: () => api.get(`/invites/${code}`),
    gcTime: 0,
    // Each look at a wrong code counts as a guess.
    refetchOnWindowFocus: false,
  });

export const useHistory = (trip) =>
  useInfiniteQuery({
    queryKey: ['history', trip.id],
    queryFn: ({ pageParam }) => api.get(`/trips/${trip.id}/history`, { cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
  });

/** The trip may itself be waiting in the queue, so that goes first. If the refresh fails, the next poll brings the change. */
async function changeMembers(tripId, call) {
  await flushQueue();
  const member = await call();
  await tripActions.refreshTrip(tripId).catch(() => null);
  return member;
}

export const createInvite = (tripId, invite) =>
  changeMembers(tripId, () => api.post(`/trips/${tripId}/invites`, invite));

export const resendInvite = ({ id, tripId }) => changeMembers(tripId, () => api.post(`/members/${id}/resend`));

export const changeRole = ({ id, tripId }, role) => changeMembers(tripId, () => api.patch(`/members/${id}`, { role }));

export const removeMember = ({ id, tripId }) => changeMembers(tripId, () => api.delete(`/members/${id}`));

export async function leaveTrip({ id, tripId }) {
  await flushQueue();
  await api.delete(`/members/${id}`);
  await tripActions.forgetTrip(tripId);
}

export async function acceptInvite(code) {
  const trip = await api.post(`/invites/${code}/accept`);
  await tripActions.takeTrip(trip);
  return trip;
}
