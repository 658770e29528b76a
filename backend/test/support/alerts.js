import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { inChunks } from '../../src/db/columns.js';
import { deviceIdOf } from '../../src/models/push.js';
import { findCity } from '../../src/services/search/gazetteer.js';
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

/** Many followers of Rome at once, each signed in on one registered device. */
export async function insertFollowers(db, count) {
  const createdAt = new Date(0).toISOString();
  const rome = { cityId: ROME.cityId, cityName: 'Rome', countryCode: 'IT', ...ROME_CENTRE };
  const rowsOf = {
    users: ({ userId }) => ({
      id: userId,
      email: `${userId}@example.com`,
      passwordHash: '',
      displayName: 'Follower',
      createdAt,
    }),
    wishlistCities: ({ userId }) => ({ id: userId, userId, ...rome, createdAt }),
    sessions: ({ userId, sessionId }) => ({ id: sessionId, userId, createdAt }),
    pushDevices: (person) => ({ id: deviceIdOf(person), ...person, token: person.sessionId }),
  };
  const people = Array.from({ length: count }, () => ({ userId: randomUUID(), sessionId: randomUUID() }));
  await db.transaction().execute(async (trx) => {
    for (const [table, rowOf] of Object.entries(rowsOf))
      for (const chunk of inChunks(people)) await trx.insertInto(table).values(chunk.map(rowOf)).execute();
  });
}
