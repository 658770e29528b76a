import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { OperatorError } from '../http/errors.js';

/** Adds the settings in `.env` to the environment, in whichever encoding the file was saved. PowerShell writes UTF-16. */
export async function loadEnvFile() {
  const file = path.resolve('.env');
  if (!existsSync(file)) return;
  const { decodeText } = await import('../../../domain/decodeText.js');
  const text = decodeText(readFileSync(file));
  // Settings that were silently skipped would leave a public server with a private one's defaults.
  if (text.includes('\0') || (/^\s*[^\s#]/m.test(text) && Object.keys(dotenv.parse(text)).length === 0))
    throw new OperatorError(`${file} cannot be read. Save it as UTF-8, with one NAME=value on each line.`);
  dotenv.populate(process.env, dotenv.parse(text));
}
