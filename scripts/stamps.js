// A step is skipped while the fingerprint of its inputs matches the one saved when it last succeeded.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const NOT_INPUTS = new Set(['node_modules', 'dist', 'test', '.expo', 'generated', 'android', 'ios']);

function addToHash(hash, file) {
  if (!statSync(file).isDirectory()) return hash.update(file).update(readFileSync(file));
  for (const name of readdirSync(file).sort()) if (!NOT_INPUTS.has(name)) addToHash(hash, path.join(file, name));
  return hash;
}

export const fingerprint = (files, extra = '') =>
  files.reduce(addToHash, createHash('sha1').update(extra)).digest('hex');

export const isStamped = (stampFile, print) => existsSync(stampFile) && readFileSync(stampFile, 'utf8') === print;

export async function stampAfter(stampFile, print, work) {
  rmSync(stampFile, { force: true });
  await work();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, print);
}
