import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { findCity } from '../../src/services/gazetteer.js';
import { ROME } from './api.js';

const METRES_PER_DEGREE = (6371008.8 * Math.PI) / 180;

const { lat, lng } = findCity(ROME.cityId);
export const ROME_CENTRE = { lat, lng };

export const northOf = (point, metres) => ({ lat: point.lat + metres / METRES_PER_DEGREE, lng: point.lng });

const times = ({ clock }, inMs, forMs) => ({ startsAt: clock.instant(inMs), endsAt: clock.instant(inMs + forMs) });

export const postEvent = (api, author, { inMs = 20 * DAY_MS, forMs = 3 * HOUR_MS, ...fields } = {}) =>
  author.post('/events', { title: 'Pizza festival', ...ROME_CENTRE, ...times(api, inMs, forMs), ...fields });

export const postTruck = (api, author, { inMs = HOUR_MS, forMs = 3 * HOUR_MS, ...fields } = {}) =>
  author.post('/truck-stops', { truckName: 'Arepa van', ...ROME_CENTRE, ...times(api, inMs, forMs), ...fields });

export const postPlace = (author, fields) =>
  author.post('/places', { name: 'Forno', type: 'restaurant', gfLevel: 'options', ...ROME_CENTRE, ...fields });

export async function followerOf(api, cityId = ROME.cityId, columns) {
  const user = await api.user('Follower', columns);
  await user.post('/wishlist', { cityId });
  return user;
}

export const livingAt = ({ lat: homeLat, lng: homeLng }, homeRadiusKm) => ({ homeLat, homeLng, homeRadiusKm });

/** A user's alerts once every job that is due has run. */
export async function alertsOf(api, user) {
  await api.jobs.drain();
  return (await user.get('/alerts', { limit: 100 })).items;
}

export const alertTitles = async (api, user) => (await alertsOf(api, user)).map((alert) => alert.title).sort();
