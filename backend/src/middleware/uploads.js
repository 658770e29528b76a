import { mkdtemp } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '../../../domain/limits.js';
import { isStorageOutage } from '../db/outages.js';
import { ApiError, parseInput } from '../http/errors.js';
import { removeFolder } from '../services/mediaFiles.js';
import { readJsonBody } from './jsonBody.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new ApiError(413, 'too_large', `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);

function toRefusal(error, maxFiles) {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  if (error.code === 'LIMIT_FILE_COUNT')
    return new ApiError(400, 'limit_reached', `Send at most ${maxFiles} ${maxFiles === 1 ? 'photo' : 'photos'}.`);
  if (error.syscall && isStorageOutage(error)) return error;
  return new ApiError(400, 'invalid_input', 'The upload could not be read. Try again.');
}

/**
 * Reads a multipart form, or a JSON body with no files, and gives `use(fields, files)`.
 * The files are temporary: they are gone when this returns.
 */
export async function withUpload({ req, res }, { schema, maxFiles }, use) {
  if (!req.is('multipart/form-data')) return use(parseInput(schema, await readJsonBody(req, res)), []);
  if (req.headers['content-length'] > maxFiles * LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

  const { default: multer } = await import('multer');
  const dest = await mkdtemp(path.join(os.tmpdir(), 'planner-upload-'));
  const limits = { fileSize: LIMITS.photoBytes, files: maxFiles, fields: 24, fieldSize: 4096, fieldNameSize: 64 };
  try {
    await promisify(multer({ dest, limits }).any())(req, res).catch((error) =>
      Promise.reject(toRefusal(error, maxFiles)),
    );
    return await use(parseInput(schema, { ...req.body }), req.files ?? []);
  } finally {
    await removeFolder(dest);
  }
}
