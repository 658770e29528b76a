import { hash } from 'node:crypto';
import { ApiError, invalidField } from '../http/errors.js';
import { Serialized } from '../http/respond.js';
import { ABANDONED, findReply, saveReply } from '../models/replies.js';
import { replyFrom, toStoredReply } from './storedReplies.js';

const MAX_KEY_LENGTH = 200;

export function requireUsableKey(key) {
  if (key.length > MAX_KEY_LENGTH)
    throw invalidField('Idempotency-Key', `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);
}

/** A queue may bring an edit's version stamps up to date between two tries, and it is still the same edit. */
const VERSION_STAMPS = new Set(['updatedAt', 'baseUpdatedAt', 'merge', 'seen']);

const digestOf = (body = {}) =>
  hash('sha1', JSON.stringify(Object.entries(body).filter(([name]) => !VERSION_STAMPS.has(name))), 'base64');

/** Runs a write in a transaction. With an Idempotency-Key, a repeat gets the first reply and changes nothing. */
export async function runOnce(context, write) {
  const { db, req, user, at } = context;
  const key = user && req.headers['idempotency-key'];
  if (!key) return db.transaction().execute((trx) => write({ ...context, db: trx }));
  requireUsableKey(key);

  const request = `${req.method} ${req.path}`;
  const digest = digestOf(context.body);
  try {
    return await db.transaction().execute(async (trx) => {
      const data = await write({ ...context, db: trx });
      const stored = toStoredReply(context, data);
      await saveReply(trx, { userId: user.id, key, request, digest, ...stored, createdAt: at });
      return stored.reloadAs ? data : new Serialized(stored.json);
    });
  } catch (error) {
    // A repeat always ends here, rolled back: either the write refused it or its key was taken.
    // On SQLite only a transaction sees a first reply that still waits for its flush, and it waits for that too.
    const first = await db.transaction().execute((trx) => findReply(trx, { userId: user.id, key }));
    if (!first) throw error;
    if (first.request === ABANDONED)
      throw new ApiError(409, 'key_abandoned', 'This request arrived after its sender had given up on it.');
    if (first.request !== request || (first.digest ?? digest) !== digest)
      throw new ApiError(409, 'key_reused', 'That Idempotency-Key was used for another request.');
    return replyFrom(context, first);
  }
}
