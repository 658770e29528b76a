import { hash } from 'node:crypto';
import { mkdtemp, readdir, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { HOUR_MS } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { isStorageOutage } from '../db/outages.js';
import { ApiError, parseInput } from '../http/errors.js';
import { perServer } from '../runtime.js';
import { removeFolder } from '../services/media/files.js';
import { readJsonBody } from './jsonBody.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;
// An account's share holds a whole reel and a few photos.
const FILES_AT_ONCE = { account: 20, server: 200 };
const FOLDER_PREFIX = 'planner-upload-';

const PHOTO = { noun: 'photo', maxBytes: LIMITS.photoBytes };

const tooLarge = ({ noun, maxBytes }) =>
  new ApiError(413, 'too_large', `A ${noun} can be at most ${maxBytes / 2 ** 20} MB.`);

function toRefusal(error, kind, maxFiles) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(kind);
  if (error.code === 'LIMIT_FILE_COUNT')
    return new ApiError(400, 'limit_reached', `Send at most ${maxFiles} ${kind.noun}${maxFiles === 1 ? '' : 's'}.`);
  if (error.syscall && isStorageOutage(error)) return error;
  return new ApiError(400, 'invalid_input', 'The upload could not be read. Try again.');
}

/** An upload is too slow for a transaction with a stored reply, so its Idempotency-Key becomes its record's id. */
function idFromKey({ req, user }) {
  const key = req.headers['idempotency-key'];
  if (!key) return {};
  const digest = hash('sha256', `${user.id} ${req.path} ${key}`);
  return { id: digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5') };
}

const filesUnderWay = perServer(() => new Set());

/** Counts one more temporary file, or refuses it. Gives the function that stops counting it. */
function claimRoom({ server, user }, { noun }) {
  const files = filesUnderWay(server);
  const ownCount = [...files].filter(({ userId }) => userId === user.id).length;
  if (server.settings.rateLimits && (ownCount >= FILES_AT_ONCE.account || files.size >= FILES_AT_ONCE.server))
    throw new ApiError(429, 'too_fast', `Too many ${noun}s are being sent at once. Try again shortly.`);
  const file = { userId: user.id };
  files.add(file);
  return () => files.delete(file);
}

/**
 * Reads a multipart form, or a JSON body with no files, and gives `use(fields, files)`.
 * Nothing of a file is written until `wantsFile(fields, name)` has seen the unchecked fields that came before it.
 * That throws to refuse the upload, or gives false to skip the file. The files are gone when this returns.
 */
export async function withUpload(context, { schema, kind = PHOTO, maxFiles, wantsFile }, use) {
  const { req, res } = context;
  const withId = (body) => ({ ...idFromKey(context), ...body });
  if (!req.is('multipart/form-data')) return use(parseInput(schema, withId(await readJsonBody(req, res))), []);
  if (req.headers['content-length'] > maxFiles * kind.maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge(kind);

  const { default: multer } = await import('multer');
  const dest = await mkdtemp(path.join(os.tmpdir(), FOLDER_PREFIX));
  const limits = { fileSize: kind.maxBytes, files: maxFiles, fields: 24, fieldSize: 4096, fieldNameSize: 64 };
  const checks = [];
  const releases = [];

  async function admitFile(name) {
    const wanted = await wantsFile(withId(req.body), name);
    if (wanted) releases.push(claimRoom(context, kind));
    return wanted;
  }
  function fileFilter(_req, file, answer) {
    checks.push(admitFile(file.fieldname));
    checks.at(-1).then((wanted) => answer(null, wanted), answer);
  }

  try {
    await promisify(multer({ dest, limits, fileFilter }).any())(req, res).catch(async (error) => {
      // A check's own error is the one to report.
      await Promise.all(checks);
      throw toRefusal(error, kind, maxFiles);
    });
    return await use(parseInput(schema, withId(req.body)), req.files ?? []);
  } finally {
    await Promise.allSettled(checks);
    await removeFolder(dest).finally(() => releases.forEach((release) => release()));
  }
}

/** A server that is killed during an upload leaves the photo as it was sent, with its location. */
export async function removeAbandonedUploads() {
  for (const name of await readdir(os.tmpdir())) {
    if (!name.startsWith(FOLDER_PREFIX)) continue;
    const folder = path.join(os.tmpdir(), name);
    const stats = await stat(folder).catch(() => undefined);
    const isOurs = stats && stats.uid === (process.getuid?.() ?? stats.uid);
    if (isOurs && stats.mtimeMs < Date.now() - HOUR_MS) await removeFolder(folder);
  }
}
