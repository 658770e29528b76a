import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { notFound } from '../http/errors.js';
import { describeApi } from '../http/openApi.js';
import { Serialized, toJson } from '../http/respond.js';
import { requireUsableKey } from '../middleware/idempotency.js';
import { replyFrom } from '../middleware/storedReplies.js';
import { ABANDONED, abandonKey, findReply } from '../models/replies.js';
import { isSeeded } from '../models/seeds.js';

export async function health({ db }) {
  await isSeeded(db, 'starterPlaces');
  return { status: 'ok' };
}

let openApiJson;

export function sendOpenApi({ req, res }) {
  openApiJson ??= JSON.stringify(describeApi(req.app.locals.routes));
  res.type('json').send(openApiJson);
}

export const sendWellKnownFile =
  (name) =>
  async ({ server, res }) => {
    const content = await readFile(path.join(server.settings.dataDir, 'well-known', name)).catch((error) => {
      throw error.code === 'ENOENT' ? notFound('page') : error;
    });
    res.type('json').send(content);
  };

/** A write that has not arrived may still be on its way, so its key is marked as abandoned and it can never be saved. */
export async function settle(context) {
  const { db, user, params, at } = context;
  requireUsableKey(params.key);
  const id = { userId: user.id, key: params.key };
  await abandonKey(db, { ...id, createdAt: at });
  const stored = await findReply(db, id);
  if (stored.request === ABANDONED) return { saved: false, reply: null };
  return new Serialized(`{"saved":true,"reply":${toJson(await replyFrom(context, stored))}}`);
}
