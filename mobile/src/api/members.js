import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isExpiredInvite } from '../../../domain/accounts/plans.js';
import { useIsPlus, useUser } from '../store/session';
import { flushQueue, readTrip, tripActions } from '../sync';
import { serverNow } from '../store/connection';
import { api } from './client';

/** `{ items, seats }`, which adds links and the owner's seat limit to what the cached trip knows. */
export const useSeats = (trip) =>
  useQuery({
    queryKey: ['members', trip.id, trip.revision, useIsPlus()],
    queryFn: () => api.get(`/trips/${trip.id}/members`),
    placeholderData: keepPreviousData,
  });

/** Decided by the server's clock, since the phone's may be wrong. */
export const hasExpired = (invite) => isExpiredInvite(invite, serverNow());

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
async function changeOnServer(tripId, call) {
  await flushQueue(tripId);
  const record = await call();
  await tripActions.refreshTrip(tripId).catch(() => null);
  return record;
}

/** An invite whose reply was lost still shows in the list, from where it may have been used or revoked. */
async function isSpent({ id, tripId }) {
  await tripActions.refreshTrip(tripId);
  return !readTrip(tripId)?.members.some((member) => member.id === id && member.state === 'pending');
}

export const createInvite = (tripId, invite, config) =>
  changeOnServer(tripId, () => api.post(`/trips/${tripId}/invites`, invite, { ...config, isSpent }));

export const resendInvite = ({ id, tripId }) =>
  changeOnServer(tripId, () => api.post(`/members/${id}/resend`, undefined, { repeatable: true }));

export const changeRole = ({ id, tripId }, role) => changeOnServer(tripId, () => api.patch(`/members/${id}`, { role }));

export const changeGuestLink = ({ id, tripId }, choices) =>
  changeOnServer(tripId, () => api.patch(`/members/${id}/guest-link`, choices));

export async function handTripOver(tripId, memberId) {
  await flushQueue(tripId);
  await tripActions.takeTrip(await api.post(`/trips/${tripId}/owner`, { memberId }));
}

export const removeMember = ({ id, tripId }) => changeOnServer(tripId, () => api.delete(`/members/${id}`));

/** For a stop that this phone no longer has a copy of, which the queue could not show until it was sent. */
export const bringBackStop = (tripId, stopId) =>
  changeOnServer(tripId, () => api.post(`/stops/${stopId}/restore`, undefined, { repeatable: true }));

export async function leaveTrip({ id, tripId }) {
  await flushQueue(tripId);
  await api.delete(`/members/${id}`);
  await tripActions.forgetTrip(tripId);
}

export async function acceptInvite(code) {
  const trip = await api.post(`/invites/${code}/accept`);
  await tripActions.takeTrip(trip);
  return trip;
}
