import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { pointText } from '../../../domain/geo/points.js';
import { legsOfDay } from '../../../domain/trips/legs.js';
import { decodePolyline, MAX_LEGS_PER_BATCH, TRAVEL_MODES } from '../../../domain/geo/routes.js';
import { isWorthAsking, waysOf } from '../../../domain/trips/travel.js';
import { persisterFor, readCachedResult } from '../offline/useCachedQuery';
import { useMapVersion } from '../store/maps';
import { useUser } from '../store/session';
import { api } from './client';
import { queryClient } from './queryClient';

// Roads change slowly, but a missing route may appear as soon as the server has more streets.
const ASK_AGAIN_MS = { routed: 24 * 60 * 60_000, unrouted: 10 * 60_000 };
const CHECK_EVERY_MS = 30_000;
// Legs that the trip no longer has are kept for a while, so that undoing a move needs no request.
const SPARE_ROUTES = 80;
const NO_ROUTES = {};

const positionOf = ({ lat, lng }) => ({ lat, lng });
const keyOf = ({ from, to }, mode) => `${pointText(from)} ${pointText(to)}${mode === 'walk' ? ' walk' : ''}`;

function isFresh(route) {
  if (!route) return false;
  const ageMs = Date.now() - route.askedAtMs;
  if (route.available) return ageMs < ASK_AGAIN_MS.routed;
  const { version = route.mapVersion } = useMapVersion.getState();
  return ageMs < ASK_AGAIN_MS.unrouted && route.mapVersion === version;
}

/** `routes` with new answers, and with only the newest of those that `wanted` does not name. */
function withAnswers(routes, answers, wanted) {
  const all = Object.entries({ ...routes, ...answers });
  const spare = all.filter(([key]) => !wanted.has(key)).sort(([, a], [, b]) => b.askedAtMs - a.askedAtMs);
  return Object.fromEntries([...all.filter(([key]) => wanted.has(key)), ...spare.slice(0, SPARE_ROUTES)]);
}

/** Routes by key. An engine failure says nothing about the road, so it is left out and replaces nothing. */
async function askForRoutes(legs, mode) {
  const pairs = legs.map(({ from, to }) => ({ from: positionOf(from), to: positionOf(to) }));
  const mapVersion = useMapVersion.getState().version;
  const { items } = await api.send('post', '/routes', { pairs, mode });
  return Object.fromEntries(
    items.flatMap(({ available, reason, durationS, distanceM, polyline }, i) =>
      reason === 'engine_failed'
        ? []
        : [
            [
              keyOf(legs[i], mode),
              { available, reason, durationS, distanceM, polyline, mapVersion, askedAtMs: Date.now() },
            ],
          ],
    ),
  );
}

const legsIn = (days, stops) => days.flatMap((day) => legsOfDay({ days, stops }, day));
const keysOf = (legs) => new Set(legs.flatMap((leg) => TRAVEL_MODES.map((mode) => keyOf(leg, mode))));
const routesName = (tripId) => `legs:${tripId}`;

/** Every route that is known for a trip. It starts from the saved ones, and `fillRoutes` adds to it. */
const knownRoutes = (userId, tripId) => ({
  queryKey: ['known-routes', userId, tripId],
  queryFn: async () => (tripId && (await readCachedResult(userId, routesName(tripId)))) ?? NO_ROUTES,
  staleTime: Infinity,
});

/** Asks for the routes of `legs` that `isEnough` turns down, and saves the answers. */
async function fillRoutes(client, { userId, tripId, legs, isEnough }) {
  const query = knownRoutes(userId, tripId);
  const wanted = keysOf(legs);
  // Drives go first, since a long walk is asked for only where no car can go.
  for (const mode of TRAVEL_MODES) {
    const known = await client.ensureQueryData(query);
    const isMissing = (leg) =>
      isWorthAsking(mode, leg, known[keyOf(leg, 'drive')]) && !isEnough(known[keyOf(leg, mode)]);
    const missing = [...new Map(legs.filter(isMissing).map((leg) => [keyOf(leg, mode), leg])).values()];
    while (missing.length > 0) {
      const answers = await askForRoutes(missing.splice(0, MAX_LEGS_PER_BATCH), mode);
      const routes = client.setQueryData(query.queryKey, (before) => before && withAnswers(before, answers, wanted));
      if (routes && tripId) await persisterFor(userId, routesName(tripId)).persistQueryByKey(query.queryKey, client);
    }
  }
}

const tripsWithRoutes = new WeakSet();

/** Saves a trip's routes on the phone, unless it is open and so asks for its own. */
export async function saveRoutes(userId, trip) {
  const query = queryClient.getQueryCache().find({ queryKey: knownRoutes(userId, trip.id).queryKey });
  if (tripsWithRoutes.has(trip) || query?.isActive()) return;
  const isEnough = (route) => route?.available || isFresh(route);
  await fillRoutes(queryClient, { userId, tripId: trip.id, legs: legsIn(trip.days, trip.stops), isEnough });
  tripsWithRoutes.add(trip);
}

const decoded = new WeakMap();

function wayOf(route) {
  if (!route?.available) return undefined;
  const { durationS, distanceM, polyline } = route;
  if (!decoded.has(route)) decoded.set(route, { durationS, distanceM, points: decodePolyline(polyline) });
  return decoded.get(route);
}

function presentLeg(leg, known, travelMode, isAsking) {
  const [drive, walk] = [known[keyOf(leg, 'drive')], known[keyOf(leg, 'walk')]];
  const ways = waysOf(leg, { drive: wayOf(drive), walk: wayOf(walk) }, travelMode);
  if (ways.available) return { ...leg, ...ways };
  const lacksAnswer = !drive || (!walk && isWorthAsking('walk', leg, drive));
  return { ...leg, ...ways, reason: drive?.reason, pending: lacksAnswer && isAsking };
}

/**
 * Each of `legsOfDay`, by its id. It has its straight line at once, and `waysOf` when they arrive.
 * Routes are asked for by position, so a stop that is still in the queue gets one. With `tripId` they are saved offline.
 */
export function useLegs(days, stops, { tripId, travelMode } = {}) {
  const client = useQueryClient();
  const userId = useUser()?.id;
  const legs = useMemo(() => legsIn(days, stops), [days, stops]);
  const signature = useMemo(() => [...new Set(legs.map((leg) => keyOf(leg, 'drive')))].sort().join(), [legs]);
  // An edit is drawn before its routes are asked for.
  const askedFor = useDeferredValue(signature);
  const { data: known } = useQuery(knownRoutes(userId, tripId));

  const { isFetched } = useQuery({
    queryKey: ['routes', tripId, askedFor],
    queryFn: () => fillRoutes(client, { userId, tripId, legs, isEnough: isFresh }).then(() => null),
    enabled: Boolean(known) && legs.length > 0,
    refetchInterval: CHECK_EVERY_MS,
    staleTime: 0,
    gcTime: 0,
  });

  const isAsking = askedFor !== signature || !isFetched;
  return useMemo(
    () => new Map(legs.map((leg) => [leg.id, presentLeg(leg, known ?? NO_ROUTES, travelMode, isAsking)])),
    [legs, known, travelMode, isAsking],
  );
}

/** The server's quickest order for each of the `shorteningPlans`. */
export function useShorterOrders(plans) {
  const questions = plans.map(({ mode, points }) => ({
    mode,
    points: points.map(({ stop, fixed }) => ({ ...positionOf(stop), fixed })),
  }));
  return useQuery({
    queryKey: ['shorter-order', questions],
    queryFn: () => Promise.all(questions.map((question) => api.send('post', '/routes/shorter-order', question))),
    gcTime: 0,
  });
}
