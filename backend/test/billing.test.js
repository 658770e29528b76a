import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY_MS } from '../../domain/dates.js';
import { startApi } from './support/api.js';
import { CLI } from './support/process.js';

test('a purchase gives a year of Plus, which a repeat does not lengthen and restoring does not revive', async (t) => {
  const api = await startApi(t);
  const user = await api.user();
  assert.equal((await user.post('/billing/restore')).plan, 'free');
  const bought = await user.post('/billing/purchase');
  assert.deepEqual([bought.plan, bought.plusExpiresAt], ['plus', api.clock.instant(365 * DAY_MS)]);
  api.clock.advance(DAY_MS);
  assert.equal((await user.post('/billing/purchase')).plusExpiresAt, bought.plusExpiresAt);
  assert.equal((await user.post('/billing/restore')).plan, 'plus');
  await api.passTime(364 * DAY_MS);
  assert.equal((await user.post('/billing/restore')).plan, 'free');
});

test('a public server gives Plus away only when told to', async (t) => {
  const PUBLIC_URL = 'https://trips.example.org';
  const refused = await (await startApi(t, { env: { PUBLIC_URL } })).user();
  assert.equal((await refused.get('/billing')).mode, 'off');
  assert.equal((await refused.raw.post('/billing/purchase')).body.code, 'billing_off');
  const allowed = await (await startApi(t, { env: { PUBLIC_URL, BILLING: 'local' } })).user();
  assert.equal((await allowed.post('/billing/purchase')).plan, 'plus');
});

test('the operator sets a plan by email', async (t) => {
  const api = await startApi(t, { startsAt: new Date().toISOString() });
  const user = await api.user();
  const setPlan = (plan) =>
    promisify(execFile)(process.execPath, [CLI, 'plan', user.email, plan], { env: { ...process.env, ...api.env } });
  for (const plan of ['plus', 'free']) {
    await setPlan(plan);
    assert.equal((await user.get('/me')).plan, plan);
  }
  await assert.rejects(setPlan('gold'), /must be plus or free/);
});
