import { Serialized, toJson } from '../http/respond.js';
import { requireUsableKey } from '../middleware/idempotency.js';
import { ABANDONED, abandonKey, findReply } from '../models/replies.js';
import { replyFrom } from '../middleware/storedReplies.js';

/** A write that has not arrived may still be on its way, so its key is taken: "not saved" then stays true. */
export async function settle(context) {
  const { db, user, params, at } = context;
  requireUsableKey(params.key);
  const id = { userId: user.id, key: params.key };
  await abandonKey(db, { ...id, createdAt: at });
  const stored = await findReply(db, id);
  if (stored.request === ABANDONED) return { saved: false, reply: null };
  return new Serialized(`{"saved":true,"reply":${toJson(await replyFrom(context, stored))}}`);
}
