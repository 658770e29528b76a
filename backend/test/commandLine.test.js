import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../src/config/settings.js';
import serveCommand from '../src/commands/serve.command.js';
import { openServer } from '../src/runtime.js';
import { seedStarterPlaces } from '../src/seed/starter.js';
import { startApi } from './support/api.js';
import { CLI } from './support/process.js';
import { createSandbox } from './support/sandbox.js';

/** Runs a command in `cwd` with no settings but `env`. */
const admin = ({ cwd, env }, ...words) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...words],
      { cwd, env: { PATH: process.env.PATH, ...env } },
      (error, out, errors) => resolve({ failed: Boolean(error), out, errors }),
    );
  });

async function emptySandbox(t) {
  const { env, remove } = await createSandbox();
  t.after(remove);
  return { env, folder: await realpath(env.DATA_DIR) };
}

test('a command run from another folder names the data folder that it looked for, and makes none', async (t) => {
  const { folder } = await emptySandbox(t);
  for (const words of [
    ['region', 'add', 'rome.osm.pbf'],
    ['backup', 'copy'],
  ]) {
    const { failed, errors } = await admin({ cwd: folder }, ...words);
    assert.ok(failed);
    assert.ok(errors.startsWith(`No server has used the data folder ${path.join(folder, 'var')}.`), errors);
  }
  assert.deepEqual(await readdir(folder), []);
});

test('a stray database that only a command has written to is refused too', async (t) => {
  const { env } = await emptySandbox(t);
  assert.match((await admin({ env }, 'region', 'list')).errors, /^No server has used/);
  const stray = await openServer(readSettings(env));
  await seedStarterPlaces(stray).finally(stray.close);
  assert.match((await admin({ env }, 'region', 'list')).errors, /^No server has used/);
});

test('a .env is read in any encoding, or the command stops and says why', async (t) => {
  const api = await startApi(t);
  const { folder } = await emptySandbox(t);
  const lines = Object.entries(api.env).map(([name, value]) => `${name}=${value}\r\n`);
  const text = `\ufeff${lines.join('')}# Réglages\r\n`;
  const withEnvFile = async (bytes) => {
    await writeFile(path.join(folder, '.env'), bytes);
    return admin({ cwd: folder }, 'region', 'list');
  };
  for (const bytes of [Buffer.from(text, 'utf16le'), Buffer.from(text), Buffer.from(text.slice(1), 'latin1')]) {
    const { failed, errors } = await withEnvFile(bytes);
    assert.ok(!failed && errors.startsWith(`Using the data folder ${api.env.DATA_DIR}`), errors);
  }
  assert.match((await withEnvFile('{\\rtf1 settings}')).errors, /\.env cannot be read/);
});

test('--maps is the same as MAP_SOURCE', () => {
  const sourceOf = (maps) => readSettings({ MAP_SOURCE: '/maps', ...serveCommand.environment({ maps }) }).mapSource;
  const catalogue = 'https://maps.example.org/index.json';
  assert.deepEqual(
    [sourceOf(undefined), sourceOf('/extracts'), sourceOf(catalogue)],
    ['/maps', '/extracts', catalogue],
  );
  assert.throws(() => sourceOf('ftp://maps.example.org'), /MAP_SOURCE: must/);
});
