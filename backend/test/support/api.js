import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import bcrypt from 'bcryptjs';
import { DAY_MS, toInstant } from '../../../domain/dates.js';
import { listen } from '../../server.js';
import { readSettings } from '../../src/config/settings.js';
import { createJobRunner } from '../../src/jobs/runner.js';
import { insertMember } from '../../src/models/members.js';
import { createSession } from '../../src/models/sessions.js';
import { reviseTrips } from '../../src/models/trips.js';
import { insertUser } from '../../src/models/users.js';
import { openServer } from '../../src/runtime.js';
import { seedStarterPlaces } from '../../src/seed/starter.js';
import { apiClient } from './client.js';
import { createMigratedSandbox } from './migrated.js';
import { createSandbox } from './sandbox.js';

export const PASSWORD = 'polenta and risotto';
const passwordHash = bcrypt.hashSync(PASSWORD, 4);

export const ROME = { cityId: '3169070', destinationCity: 'Rome' };

/** A clock that stands still until it is moved. */
function testClock(startsAt) {
  let ms = Date.parse(startsAt);
  return {
    now: () => ms,
    instant: (offsetMs = 0) => toInstant(ms + offsetMs),
    advance(byMs) {
      ms += byMs;
    },
  };
}

/**
 * A real server on its own empty database, closed when test `t` ends. Jobs run only in `api.jobs.drain()`.
 * No call counts as slow, so that a busy machine cannot change an answer.
 */
export async function startApi(
  t,
  { env = {}, starterPlaces = false, startsAt = '2030-05-01T12:00:00Z', log, dataFrom } = {},
) {
  const sandbox = await (dataFrom ? createSandbox() : createMigratedSandbox());
  if (dataFrom) await cp(dataFrom, sandbox.env.DATA_DIR, { recursive: true });
  const clock = testClock(startsAt);
  const servers = [];
  t.after(async () => {
    for (const server of servers) await server.close();
    await sandbox.remove();
  });

  /** Another server on the same database and data folder. */
  async function startServer(ownEnv) {
    const server = await openServer(readSettings({ ...sandbox.env, ...env, ...ownEnv }), {
      now: clock.now,
      busyMs: () => 0,
      log,
    });
    servers.push(server);
    return { server, jobs: await createJobRunner(server), url: await listen(server) };
  }

  const { server, jobs, url } = await startServer();
  const { db } = server;
  if (starterPlaces) await seedStarterPlaces(server);

  /** A signed-in user's client, with their `id` and `email`. `columns` go into their row. */
  async function user(displayName = 'Traveller', { plus, ...columns } = {}) {
    const id = randomUUID();
    const plan = plus ? { plan: 'plus', plusExpiresAt: clock.instant(365 * DAY_MS) } : {};
    const row = await insertUser(db, {
      id,
      email: `${id}@example.com`,
      displayName,
      passwordHash,
      createdAt: clock.instant(),
      ...plan,
      ...columns,
    });
    return { ...apiClient(url, await createSession(db, id, clock.instant())), id, email: row.email };
  }

  async function addMember(trip, member, role) {
    const row = await insertMember(db, {
      id: randomUUID(),
      tripId: trip.id,
      userId: member.id,
      role,
      state: 'active',
      invitedAt: clock.instant(),
    });
    await reviseTrips(db, [trip.id]);
    return row;
  }

  /** Moves the clock a long way, as if everyone had gone on using the app meanwhile. */
  async function passTime(ms) {
    clock.advance(ms);
    await db.updateTable('sessions').set({ lastUsedMs: clock.now() }).execute();
  }

  return {
    server,
    db,
    jobs,
    url,
    clock,
    env: { ...sandbox.env, ...env },
    anonymous: apiClient(url),
    user,
    addMember,
    passTime,
    startServer,
  };
}

export const createTrip = (owner, fields) =>
  owner.post('/trips', { title: 'Rome, 3 days', ...ROME, startDate: '2030-06-01', endDate: '2030-06-03', ...fields });

export const addStop = (editor, trip, dayIndex, fields) =>
  editor.post(`/trips/${trip.id}/stops`, {
    dayId: trip.days[dayIndex].id,
    type: 'restaurant',
    title: 'Trattoria',
    ...fields,
  });

/** Each day's stop titles, in order, as the server has them now. */
export async function titlesByDay(member, trip) {
  const { days, stops } = await member.get(`/trips/${trip.id}`);
  return days.map((day) => stops.filter((stop) => stop.dayId === day.id).map((stop) => stop.title));
}
