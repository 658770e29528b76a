import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../domain/dates.js';
import commands from '../src/commands/accounts.command.js';
import { PASSWORD, startApi } from './support/api.js';
import { apiClient } from './support/client.js';

const NEW_PASSWORD = 'buckwheat galettes';
const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1';

const makeCode = async (user) => (await user.post('/me/recovery-code', { password: PASSWORD })).code;
const recover = (api, email, code) => api.anonymous.raw.post('/auth/recover', { email, code, password: NEW_PASSWORD });
const logIn = (api, email, password = PASSWORD) => api.anonymous.raw.post('/auth/login', { email, password });
const reset = (api, token) => api.anonymous.raw.post('/auth/reset', { token, password: NEW_PASSWORD });

async function admin(t, api, name, email) {
  const log = t.mock.method(console, 'log', () => {});
  await commands.find((command) => command.name === name).run(api.server, [email], {});
  log.mock.restore();
  return log.mock.calls.map((call) => call.arguments[0]).join('\n');
}

const resetToken = async (t, api, user) =>
  /reset-password\/(\S+)/.exec(await admin(t, api, 'reset-link', user.email))[1];

test('a recovery code sets a password once, however it is typed, and ends every session', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  await user.raw.post('/me/recovery-code', { password: 'not the password' }).expect(400);
  const [replaced, code] = [await makeCode(user), await makeCode(user)];
  assert.equal((await user.get('/me')).recoveryCodeAt, api.clock.instant());
  await user.put('/push/device', { token: 'Old phone' });
  await user.patch('/me', { recoveryOfferDismissed: true });
  await recover(api, user.email, replaced).expect(401);
  await recover(api, (await api.user()).email, code).expect(401);

  const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
  const replies = await Promise.all([recover(api, user.email, typed), recover(api, user.email, typed)]);
  assert.equal(replies.filter(({ ok }) => ok).length, 1);
  const me = await apiClient(api.url, replies.find(({ ok }) => ok).body.data.token).get('/me');
  assert.deepEqual([me.id, me.pushToken, me.recoveryCodeAt, me.recoveryOfferDismissed], [user.id, null, null, false]);
  await user.raw.get('/me').expect(401);
  await logIn(api, user.email).expect(401);
  await logIn(api, user.email, NEW_PASSWORD).expect(200);
});

test('no table and no log holds a code or a link', async (t) => {
  const lines = [];
  const write = (...parts) => lines.push(parts);
  const api = await startApi(t, { log: { debug: write, info: write, warn: write, error: write } });
  const user = await api.user();
  const withKey = async (path, body) => (await user.raw.post(path, body).set('Idempotency-Key', path)).body.data;
  const { code } = await withKey('/me/recovery-code', { password: PASSWORD });
  const [, download] = /exports\/([^?]+)/.exec((await withKey('/me/export-link')).path);
  const token = await resetToken(t, api, user);
  await api.anonymous.post('/auth/reset/preview', { token });
  await api.anonymous.raw.get(`/exports/${download}x`).expect(404);

  const stored = [lines];
  for (const { name } of await api.db.introspection.getTables())
    stored.push(await api.db.selectFrom(name).selectAll().execute());
  assert.ok(lines.length > 0);
  for (const secret of [code, code.replaceAll('-', ''), download, token])
    assert.ok(!JSON.stringify(stored).includes(secret));
});

test('wrong codes are limited, tell nothing of which emails exist, and do not lock the owner out', async (t) => {
  const api = await startApi(t, { env: { RATE_LIMITS: 'on', TRUST_PROXY: 'true' } });
  const user = await api.user();
  const code = await makeCode(user);
  const guess = (email) => recover(api, email, 'AAAA-AAAA-AAAA-AAAA-AAAA').set('X-Forwarded-For', '203.0.113.7');
  for (let i = 1; i <= 11; i += 1) {
    const [known, unknown] = [await guess(user.email), await guess('nobody@example.com')];
    assert.equal(known.status, i <= 10 ? 401 : 429);
    assert.deepEqual(known.body, unknown.body);
  }
  await recover(api, user.email, code).expect(200);
});

test('a suspended account cannot be recovered, and keeps its code', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const code = await makeCode(user);
  await admin(t, api, 'suspend', user.email);
  await recover(api, user.email, code).expect(403);
  await api.db.deleteFrom('suspensions').execute();
  await recover(api, user.email, code).expect(200);
});

test('the operator’s link works once, for a day, and ends the sessions and the recovery code', async (t) => {
  const api = await startApi(t, { env: { OPERATOR_CONTACT: 'help@example.org' } });
  assert.deepEqual(await api.anonymous.get('/auth/help'), { operatorContact: 'help@example.org' });
  const user = await api.user();
  const code = await makeCode(user);
  const expired = await resetToken(t, api, user);
  api.clock.advance(DAY_MS);
  await reset(api, expired).expect(404);

  const [replaced, token] = [await resetToken(t, api, user), await resetToken(t, api, user)];
  await reset(api, replaced).expect(404);
  await api.anonymous.raw.get(`/exports/${token}`).expect(404);
  assert.deepEqual(await api.anonymous.post('/auth/reset/preview', { token }), { email: user.email });
  await user.get('/me');
  const replies = await Promise.all([reset(api, token), reset(api, token)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
  await user.raw.get('/me').expect(401);
  await recover(api, user.email, code).expect(401);
  await logIn(api, user.email, NEW_PASSWORD).expect(200);
});

test('changing the password ends a reset link and keeps the recovery code', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  const [code, token] = [await makeCode(user), await resetToken(t, api, user)];
  await user.post('/me/password', { currentPassword: PASSWORD, newPassword: 'chestnut flour' });
  await reset(api, token).expect(404);
  await recover(api, user.email, code).expect(200);
});

test('the old password cannot be changed, or delete the account, once a recovery has got ahead of it', async (t) => {
  const api = await startApi(t);
  const [first, second] = [await api.user(), await api.user()];
  const codes = [await makeCode(first), await makeCode(second)];
  await Promise.all([
    recover(api, first.email, codes[0]).expect(200),
    first.raw.post('/me/password', { currentPassword: PASSWORD, newPassword: 'not the owner’s' }),
  ]);
  await logIn(api, first.email, NEW_PASSWORD).expect(200);

  const replies = await Promise.all([
    recover(api, second.email, codes[1]),
    second.raw.delete('/me', { password: PASSWORD }),
  ]);
  assert.equal(replies.filter(({ ok }) => ok).length, 1);
});

test('the email changes with the password, to one that is free, and the code follows it', async (t) => {
  const api = await startApi(t);
  const [user, other] = [await api.user(), await api.user()];
  const code = await makeCode(user);
  const change = (email, password = PASSWORD) => user.raw.post('/me/email', { email, password });
  await change(other.email, 'not the password').expect(400);
  assert.equal((await change(other.email).expect(409)).body.code, 'email_taken');
  assert.equal((await change(' New@Example.com ').expect(200)).body.data.email, 'new@example.com');
  await change('new@example.com').expect(200);
  await logIn(api, user.email).expect(401);
  await logIn(api, 'new@example.com').expect(200);
  await recover(api, 'new@example.com', code).expect(200);
});

test('devices have a name and a last use, and signing the others out ends their push tokens', async (t) => {
  const api = await startApi(t);
  const [user, stranger] = [await api.user(), await api.user()];
  async function signIn(userAgent) {
    api.clock.advance(HOUR_MS);
    return apiClient(api.url, (await logIn(api, user.email).set('User-Agent', userAgent)).body.data.token);
  }
  const [safari, android] = [await signIn(IPHONE), await signIn('okhttp/4.12.0')];
  await signIn('GlutenFreeTrips/1 CFNetwork/1494.0.7 Darwin/23.4.0');
  await android.put('/push/device', { token: 'Lost phone' });

  const { items } = await safari.get('/me/devices');
  assert.deepEqual(
    items.map(({ kind, browser, system, isCurrent, lastUsedAt }) => [kind, browser, system, isCurrent, lastUsedAt]),
    [
      ['browser', 'Safari', 'iPhone', true, api.clock.instant()],
      ['app', null, 'iOS', false, api.clock.instant()],
      ['app', null, 'Android', false, api.clock.instant(-HOUR_MS)],
      ['unknown', null, null, false, api.clock.instant(-3 * HOUR_MS)],
    ],
  );

  assert.equal((await safari.delete('/me/devices/others')).items.length, 1);
  for (const ended of [user, android]) await ended.raw.get('/me').expect(401);
  assert.equal((await safari.get('/me')).pushToken, null);
  assert.deepEqual(await api.db.selectFrom('pushDevices').selectAll().execute(), []);
  await stranger.get('/me');
});
