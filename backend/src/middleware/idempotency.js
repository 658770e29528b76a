import { ApiError, invalidField } from '../http/errors.js';
import { Serialized, toJson } from '../http/respond.js';
import { findReply, saveReply } from '../models/replies.js';

const MAX_KEY_LENGTH = 200;

/** Runs a write in a transaction. With an Idempotency-Key, a repeat gets the first reply and changes nothing. */
export async function runOnce(context, write) {
  const { db, req, user, at } = context;
  const key = user && req.headers['idempotency-key'];
  if (!key) return db.transaction().execute((trx) => write({ ...context, db: trx }));
  if (key.length > MAX_KEY_LENGTH)
    throw invalidField('Idempotency-Key', `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);

  const request = `${req.method} ${req.path}`;
  try {
    return await db.transaction().execute(async (trx) => {
      const json = toJson(await write({ ...context, db: trx }));
      await saveReply(trx, { userId: user.id, key, request, json, createdAt: at });
      return new Serialized(json);
    });
  } catch (error) {
    // A repeat always ends here, rolled back: either the write refused it or its key was taken.
    // On SQLite only a transaction sees a first reply that still waits for its flush, and it waits for that too.
    const first = await db.transaction().execute((trx) => findReply(trx, { userId: user.id, key }));
    if (!first) throw error;
    if (first.request !== request)
      throw new ApiError(409, 'key_reused', 'That Idempotency-Key was used for another request.');
    return new Serialized(first.json);
  }
}
