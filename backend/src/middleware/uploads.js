import { hash } from 'node:crypto';
import { mkdtemp, readdir, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { HOUR_MS } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { isStorageOutage } from '../db/outages.js';
import { ApiError, parseInput } from '../http/errors.js';
import { removeFolder } from '../services/mediaFiles.js';
import { readJsonBody } from './jsonBody.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const FOLDER_PREFIX = 'planner-upload-';

const tooLarge = () => new ApiError(413, 'too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);

function toRefusal(error, maxFiles) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  if (error.code === 'LIMIT_FILE_COUNT')
    return new ApiError(400, 'limit_reached', `Send at most ${maxFiles} ${maxFiles === 1 ? 'photo' : 'photos'}.`);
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

/**
 * Reads a multipart form, or a JSON body with no files, and gives `use(fields, files)`.
 * The files are temporary: they are gone when this returns.
 */
export async function withUpload(context, { schema, maxFiles }, use) {
  const { req, res } = context;
  const fieldsOf = (body) => parseInput(schema, { ...idFromKey(context), ...body });
  if (!req.is('multipart/form-data')) return use(fieldsOf(await readJsonBody(req, res)), []);
  if (req.headers['content-length'] > maxFiles * LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

  const { default: multer } = await import('multer');
  const dest = await mkdtemp(path.join(os.tmpdir(), FOLDER_PREFIX));
  const limits = { fileSize: LIMITS.photoBytes, files: maxFiles, fields: 24, fieldSize: 4096, fieldNameSize: 64 };
  try {
    await promisify(multer({ dest, limits }).any())(req, res).catch((error) =>
      Promise.reject(toRefusal(error, maxFiles)),
    );
    return await use(fieldsOf(req.body), req.files ?? []);
  } finally {
    await removeFolder(dest);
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
