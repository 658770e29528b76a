import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a program with its output shown, and stops this script if it fails. */
export function run(command, args, { cwd = ROOT, env, shell = false } = {}) {
  const { status, error } = spawnSync(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', shell });
  if (status === 0) return;
  console.error(`\nFailed: ${[command, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

export const runNpm = (args, options) => run('npm', args, { ...options, shell: process.platform === 'win32' });

export function toolPath(packageName, bin) {
  const require = createRequire(path.join(ROOT, 'mobile/package.json'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const bins = require(manifest).bin;
  return path.join(path.dirname(manifest), bins[bin] ?? bins);
}

export const runTool = (packageName, bin, args, options) =>
  run(process.execPath, [toolPath(packageName, bin), ...args], options);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const runExpo = (args) =>
  runTool('expo', 'expo', args, { cwd: path.join(ROOT, 'mobile'), env: { ...EXPO_ENV, CI: '1' } });

function isProgram(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export const findProgram = (names) =>
  names
    .flatMap((name) =>
      path.isAbsolute(name) ? [name] : process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
    )
    .find(isProgram);
