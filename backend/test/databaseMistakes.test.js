import assert from 'node:assert/strict';
import { test } from 'node:test';
import { preparedOne } from '../src/db/prepared.js';
import { findUser, updateUser } from '../src/models/users.js';
import { startApi } from './support/api.js';

test('a prepared query refuses a misspelt parameter', async (t) => {
  const { db } = await startApi(t);
  const query = preparedOne((on, $) => on.selectFrom('users').select('id').where('id', '=', $.userId));
  await assert.rejects(query(db, { userid: 'someone' }), /needs the value "userId", and was given: userid/);
});

test('on SQLite, a write that goes round its own transaction fails, and later writes go on', async (t) => {
  const { db, user: addUser } = await startApi(t, { env: { DATABASE_URL: '' } });
  const user = await addUser('Before');
  const mistaken = db.transaction().execute(async (trx) => {
    await updateUser(trx, user.id, { displayName: 'Inside' });
    await updateUser(db, user.id, { displayName: 'Outside' });
  });
  await assert.rejects(mistaken, /never `server.db`/);
  assert.equal((await findUser(db, user.id)).displayName, 'Before');
  assert.equal((await user.patch('/me', { displayName: 'After' })).displayName, 'After');
});
