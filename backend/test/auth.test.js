import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { seedSamples } from '../src/seed/samples.js';
import { presentUser } from '../src/views/users.view.js';
import { createTrip, PASSWORD, startApi } from './support/api.js';
import { apiClient } from './support/client.js';

const account = { email: 'traveller@example.com', password: PASSWORD, displayName: 'Traveller' };

test('register, accept the disclaimer, sign out and sign in', async (t) => {
  const api = await startApi(t);
  const { token, user } = await api.anonymous.post('/auth/register', { ...account, email: ' Traveller@Example.com ' });
  assert.deepEqual(
    [user.email, user.plan, user.disclaimerAcceptedAt, user.passwordHash],
    [account.email, 'free', null, undefined],
  );
  assert.ok(!JSON.stringify(await api.db.selectFrom('sessions').selectAll().execute()).includes(token));

  const session = apiClient(api.url, token);
  assert.equal((await session.post('/me/disclaimer')).disclaimerAcceptedAt, api.clock.instant());
  await session.put('/push/device', { token: 'phone' });
  await session.post('/auth/logout');
  assert.equal((await session.raw.get('/me')).status, 401);
  const { id, pushToken } = (await api.anonymous.post('/auth/login', account)).user;
  assert.deepEqual([id, pushToken], [user.id, null]);
  assert.equal((await api.anonymous.raw.post('/auth/register', account)).status, 409);
});

test('a failed sign-in creates nothing, and a password past 72 bytes is refused', async (t) => {
  const api = await startApi(t);
  assert.equal((await api.anonymous.raw.post('/auth/login', account)).status, 401);
  assert.match(
    (await api.anonymous.raw.post('/auth/register', { ...account, password: 'é'.repeat(37) })).body.data.fields
      .password,
    /72 bytes/,
  );
  assert.deepEqual(await api.db.selectFrom('users').select('id').execute(), []);
});

test('changing the password ends the old sessions', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  assert.equal(
    (await user.raw.post('/me/password', { currentPassword: 'wrong', newPassword: 'buckwheat galette' })).status,
    400,
  );
  const { token } = await user.post('/me/password', { currentPassword: PASSWORD, newPassword: 'buckwheat galette' });
  assert.equal((await user.raw.get('/me')).status, 401);
  assert.equal((await apiClient(api.url, token).get('/me')).id, user.id);
});

test('a user cannot give themselves Plus or moderation', async (t) => {
  const user = await (await startApi(t)).user();
  const me = await user.patch('/me', {
    plan: 'plus',
    plusExpiresAt: '2099-01-01T00:00:00Z',
    isModerator: true,
    homeRadiusKm: 5,
  });
  assert.deepEqual([me.plan, me.isModerator, me.homeRadiusKm], ['free', false, 5]);
});

test('password guessing is limited across servers until the window ends', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const { email } = await api.user();
  for (let i = 0; i < 10; i += 1)
    assert.equal((await api.anonymous.raw.post('/auth/login', { email, password: 'guess' })).status, 401);
  const other = apiClient((await api.startServer()).url);
  assert.equal((await other.raw.post('/auth/login', { email, password: PASSWORD })).status, 429);
  api.clock.advance(15 * 60_000);
  assert.equal((await other.raw.post('/auth/login', { email, password: PASSWORD })).status, 200);
});

test('sign-ins that race a password change leave the old password no session', async (t) => {
  const api = await startApi(t);
  const owner = apiClient(api.url, (await api.anonymous.post('/auth/register', account)).token);
  const tokens = [];
  async function signInUntilRefused() {
    for (let reply; (reply = await api.anonymous.raw.post('/auth/login', account)).ok;)
      tokens.push(reply.body.data.token);
  }
  await Promise.all([
    owner.post('/me/password', { currentPassword: PASSWORD, newPassword: 'buckwheat galette' }),
    ...Array.from({ length: 3 }, signInUntilRefused),
  ]);
  for (const token of tokens) await apiClient(api.url, token).raw.get('/me').expect(401);
  assert.equal((await api.db.selectFrom('sessions').select('id').execute()).length, 1);
});

test('a name with nothing visible in it is refused, and one that only contains a joiner is not', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  for (const displayName of ['\u200b', ' \u200d\u2060 ', '\u3164', '\u2800', '\u202e\u0007'])
    for (const reply of [
      await api.anonymous.raw.post('/auth/register', { ...account, displayName }),
      await user.raw.patch('/me', { displayName }),
    ])
      assert.equal(reply.body.data.fields.displayName, 'Your name is required.');
  for (const displayName of ['👩\u200d🍳', 'علی\u200cرضا', '李'])
    assert.equal((await user.patch('/me', { displayName })).displayName, displayName);
});

test('a column that is added to users stays out of replies', () => {
  assert.doesNotMatch(JSON.stringify(presentUser({ id: 'a', recoveryHash: 'secret' }, 0)), /secret/);
});

test('a token dies after 90 days unused, and lives for as long as it is used', async (t) => {
  const api = await startApi(t);
  const [regular, absent] = [await api.user(), await api.user()];
  await absent.put('/push/device', { token: 'old phone' });
  for (const days of [89, 1]) {
    api.clock.advance(days * DAY_MS);
    await regular.raw.get('/me').expect(200);
  }
  await absent.raw.get('/me').expect(401);
  await api.jobs.drain();
  assert.deepEqual(await api.db.selectFrom('sessions').select('userId').execute(), [{ userId: regular.id }]);
  assert.equal((await api.anonymous.post('/auth/login', { ...account, email: absent.email })).user.pushToken, null);
});

test('a token that was stored with no time of use works after the upgrade, and its 90 days start then', async (t) => {
  const api = await startApi(t);
  const [returning, absent] = [await api.user(), await api.user()];
  await api.db.updateTable('sessions').set({ lastUsedMs: null }).execute();
  api.clock.advance(400 * DAY_MS);
  await returning.raw.get('/me').expect(200);
  await api.jobs.drain();
  api.clock.advance(90 * DAY_MS);
  await absent.raw.get('/me').expect(401);
});

test('past the limit on sessions, the one that has gone unused longest ends', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const tokens = [];
  for (let i = 0; i < LIMITS.sessions; i += 1) {
    api.clock.advance(1000);
    tokens.push((await api.anonymous.post('/auth/login', { ...account, email: user.email })).token);
  }
  await user.raw.get('/me').expect(401);
  await apiClient(api.url, tokens[0]).raw.get('/me').expect(200);
});

test('strangers’ wrong passwords lock an account out only where it has never been used', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on', TRUST_PROXY: 'true' } });
  const { email } = await api.user();
  const logIn = (address, password) =>
    api.anonymous.raw.post('/auth/login', { email, password }).set('X-Forwarded-For', address);
  await logIn('192.0.2.1', PASSWORD).expect(200);
  for (let i = 0; i < 100; i += 1) await logIn(`198.51.100.${i}`, 'guess').expect(401);
  await logIn('203.0.113.1', PASSWORD).expect(429);
  await logIn('192.0.2.1', PASSWORD).expect(200);
});

test('a limit that was reached while the clock was 30 days ahead does not last 30 days', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on' } });
  const { email } = await api.user();
  api.clock.advance(30 * DAY_MS);
  for (let i = 0; i < 10; i += 1) await api.anonymous.raw.post('/auth/login', { email, password: 'guess' });
  api.clock.advance(-30 * DAY_MS);
  await api.anonymous.raw.post('/auth/login', { email, password: PASSWORD }).expect(200);
});

test('with REGISTRATION=invite, each account after the first uses up a trip’s invite', async (t) => {
  const api = await startApi(t, { env: { REGISTRATION: 'invite', RATE_LIMITS: 'on' }, starterPlaces: true });
  await seedSamples(api.server);
  const register = (email, inviteCode) => api.anonymous.raw.post('/auth/register', { ...account, email, inviteCode });
  const owner = apiClient(api.url, (await register(account.email).expect(201)).body.data.token);
  for (const inviteCode of [undefined, 'AAAA-AAAA']) {
    const { body } = await register(account.email, inviteCode).expect(403);
    assert.deepEqual([body.code, Object.keys(body.data.fields)], ['invite_needed', ['inviteCode']]);
  }

  const trip = await createTrip(owner);
  const { url } = await owner.post(`/trips/${trip.id}/invites`, { role: 'viewer' });
  await register(account.email, url).expect(409);
  const replies = await Promise.all(['a@example.com', 'b@example.com'].map((email) => register(email, url)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 403]);
  const guest = apiClient(api.url, replies.find(({ ok }) => ok).body.data.token);
  assert.equal((await guest.get(`/trips/${trip.id}`)).role, 'viewer');

  for (let i = 0; i < 15; i += 1) await register('c@example.com', 'AAAA-AAAA');
  await register('c@example.com', 'AAAA-AAAA').expect(429);
});
