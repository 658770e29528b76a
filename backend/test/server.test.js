import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import supertest from 'supertest';
import { publicServerWarnings, readSettings } from '../src/config/settings.js';
import { seedSamples } from '../src/seed/samples.js';
import { createTrip, PASSWORD, startApi } from './support/api.js';
import { apiClient } from './support/client.js';
import { CLI } from './support/process.js';
import { createSandbox } from './support/sandbox.js';

const admin = (env, ...words) =>
  spawnSync(process.execPath, [CLI, ...words], { env: { ...process.env, ...env }, encoding: 'utf8' });

test('bad settings stop the start and are each named', () => {
  const { status, stderr } = admin({ PORT: 'eighty', DATABASE_URL: 'mysql://x', PUBLIC_URL: 'trips' }, 'serve');
  assert.equal(status, 1);
  for (const name of ['PORT', 'DATABASE_URL', 'PUBLIC_URL']) assert.match(stderr, new RegExp(`${name}: must`));
});

test('storage that cannot be used stops the start with one line', async (t) => {
  const { env, remove } = await createSandbox();
  t.after(remove);
  const damaged = path.join(env.DATA_DIR, 'planner.sqlite');
  writeFileSync(damaged, 'This is not a database, but it is long enough to be read as one.');
  const DATABASE_URL = env.DATABASE_URL ? `${env.DATABASE_URL}_missing` : '';
  assert.match(admin({ ...env, DATABASE_URL }, 'serve').stderr, /^The database cannot be used: .*\n$/);
  assert.match(admin({ ...env, DATA_DIR: damaged }, 'serve').stderr, /^EEXIST.*planner.sqlite'\n$/);
});

test('settings are read as people type them, and a doubtful one is refused', () => {
  const { trustProxy, billing, corsOrigins } = readSettings({
    TRUST_PROXY: 'TRUE',
    BILLING: 'Off',
    CORS_ORIGINS: 'https://a.example/, http://b.example:8081',
  });
  assert.deepEqual([trustProxy, billing, corsOrigins], [1, 'off', ['https://a.example', 'http://b.example:8081']]);
  assert.deepEqual(readSettings({ TRUST_PROXY: '10.0.0.0/8, ::1' }).trustProxy, ['10.0.0.0/8', '::1']);
  const doubtful = {
    TRUST_PROXY: 'yes',
    DATA_DIR: '~/trips',
    DATABASE_URL: 'postgres://me:p#w@db/x',
    CORS_ORIGINS: '*',
  };
  for (const [name, value] of Object.entries(doubtful))
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`${name}: must`));
});

test('a public server warns of settings that weaken it', () => {
  const warnings = (env) =>
    publicServerWarnings(readSettings({ PUBLIC_URL: 'https://trips.example.org', ...env })).join();
  assert.equal(warnings({ TRUST_PROXY: 'true' }), '');
  assert.match(warnings({ BILLING: 'local', RATE_LIMITS: 'off' }), /TRUST_PROXY.*BILLING.*RATE_LIMITS/);
  assert.match(warnings({ PUBLIC_URL: 'http://trips.example.org' }), /plain HTTP/);
});

test('a refusal names the field that is missing or of the wrong kind', async (t) => {
  const user = await (await startApi(t)).user();
  const stops = `/trips/${(await createTrip(user)).id}/stops`;
  for (const [request, message] of [
    [user.raw.get('/cities'), 'q is required.'],
    [user.raw.get('/route', { from: '1,1', to: 'Rome' }), 'to must be a position, as lat,lng.'],
    [user.raw.post(stops, { type: 'other', title: 'Walk' }), 'dayId must be a UUID.'],
    [user.raw.patch('/me', { alertEvents: 'no' }), 'alertEvents must be true or false.'],
    [user.raw.patch('/me', []), 'The request must be an object.'],
  ])
    assert.equal((await request).body.message, message);
});

test('the operator makes moderators and resets passwords', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  admin(api.env, 'moderator', user.email.toUpperCase());
  assert.equal((await user.get('/me')).isModerator, true);

  const password = admin(api.env, 'password', user.email).stdout.trim().split(' ').at(-1);
  assert.equal((await user.raw.get('/me')).status, 401);
  assert.equal((await api.anonymous.post('/auth/login', { email: user.email, password })).user.id, user.id);
  assert.match(admin(api.env, 'password', 'nobody@example.com').stderr, /No account/);
});

test('with a certificate the server speaks HTTPS and asks browsers to keep to it', async (t) => {
  const { env } = await startApi(t);
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(env.DATA_DIR, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  );
  execFileSync('openssl', [...request, '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  const { url } = await startApi(t, { env: { TLS_CERT, TLS_KEY } });
  const reply = await supertest(url).get('/api/health').ca(readFileSync(TLS_CERT));
  assert.match(url, /^https:/);
  assert.match(reply.headers['strict-transport-security'], /max-age/);
});

test('a public server grants no Plus, and logs no token, password or invite code', async (t) => {
  const lines = [];
  const log = pino({ level: 'debug' }, { write: (line) => lines.push(line) });
  const api = await startApi(t, { env: { PUBLIC_URL: 'https://trips.example.org' }, log });
  const { token } = await api.anonymous.post('/auth/register', {
    email: 'a@example.com',
    password: PASSWORD,
    displayName: 'A',
  });
  const owner = apiClient(api.url, token);
  await owner.raw.post('/billing/purchase');
  assert.equal((await owner.get('/me')).plan, 'free');

  const { inviteCode } = await owner.post(`/trips/${(await createTrip(owner)).id}/invites`, { role: 'editor' });
  await supertest(api.url).get(`/join/${inviteCode}`);
  await (await api.user()).post(`/invites/${inviteCode}/accept`);
  assert.match(lines.join(), /\/invites\/:code\/accept/);
  for (const secret of [token, PASSWORD, inviteCode]) assert.ok(!lines.join().includes(secret));
});

test('the OpenAPI file describes calls from their schemas', async (t) => {
  const { paths } = (await (await startApi(t)).anonymous.raw.get('/openapi.json')).body;
  assert.equal(paths['/trips'].post.requestBody.content['application/json'].schema.properties.title.maxLength, 80);
  assert.deepEqual(Object.keys(paths['/stops/{id}']).sort(), ['delete', 'patch']);
  const names = Object.values(paths).flatMap((calls) => Object.values(calls).map(({ operationId }) => operationId));
  assert.ok(names.includes('getTripsIdMembers'));
  assert.equal(new Set(names).size, names.length);
});

test('the demo content is added once, and all of it says that it is a sample', async (t) => {
  const api = await startApi(t, { starterPlaces: true });
  await seedSamples(api.server);
  await seedSamples(api.server);
  const user = await api.user();
  for (const list of ['/events', '/truck-stops', '/community/trips']) {
    const { items } = await user.get(list, { near: '41.89,12.51' });
    assert.deepEqual(
      items.map((item) => (item.title ?? item.truckName).slice(0, 7)),
      ['Sample:'],
    );
  }
});
