import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/dates.js';
import { ALERT_RULES } from '../../../domain/events/alerts.js';
import { pointText } from '../../../domain/geo/points.js';
import { LIMITS } from '../../../domain/limits.js';
import { MAX_SEARCH_RADIUS_KM } from '../../../domain/places/explore.js';
import { useCachedQuery } from '../offline/useCachedQuery';
import { api } from './client';

const FRESH_MS = MINUTE_MS;
const MOST_PAGES = 3;

async function listSoonest(path, search) {
  const items = [];
  let cursor;
  for (let pages = 0; pages === 0 || (cursor && pages < MOST_PAGES); pages += 1) {
    const page = await api.get(path, { ...search, limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

async function readWhatsOn({ city, from, to }) {
  const radiusKm = Math.min(MAX_SEARCH_RADIUS_KM, Math.max(ALERT_RULES.cityRadiusM / 1000, city.radiusKm ?? 0));
  const [events, truckStops] = await Promise.all([
    listSoonest('/events', { cityId: city.id, from, to }),
    listSoonest('/truck-stops', { near: pointText(city), radiusKm, from, to }),
  ]);
  return { events, truckStops };
}

/** The `events` and `truckStops` during a trip's stay in one city, from `visitOfDay`. They are saved for no signal. */
export const useWhatsOn = (tripId, visit) =>
  useCachedQuery({
    cacheAs: `whats-on:${tripId}:${visit.city.id}:${visit.firstDayIndex}`,
    queryKey: ['events', 'whats-on', tripId, visit.city.id, visit.from, visit.to],
    queryFn: () => readWhatsOn(visit),
    staleTime: FRESH_MS,
  });

/** A city's events between two dates, either of which may be missing. One that repeats is listed once. */
export const useEventsBetween = ({ cityId, from, to }) =>
  useQuery({
    queryKey: ['events', 'between', cityId, from, to],
    queryFn: () => api.get('/events', { cityId, from, to, dates: 'next', limit: LIMITS.pageSize }),
    staleTime: FRESH_MS,
  });
