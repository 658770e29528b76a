import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnce } from '../src/middleware/idempotency.js';
import { startApi } from './support/api.js';

test('repeats that arrive before the first write is on disk all get its reply', async (t) => {
  const api = await startApi(t);
  const req = { method: 'POST', path: '/trips', headers: { 'idempotency-key': 'once' } };
  const context = { db: api.db, req, user: await api.user(), at: api.clock.instant() };
  const replies = await Promise.all([1, 2, 3].map((attempt) => runOnce(context, () => ({ attempt }))));
  assert.equal(new Set(replies.map((reply) => reply.json)).size, 1);
});
