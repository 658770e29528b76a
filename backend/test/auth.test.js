import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, startApi } from './support/api.js';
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
