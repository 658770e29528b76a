import { execFile } from 'node:child_process';
import { constants } from 'node:fs';
import { copyFile, lstat, mkdir, readdir, readlink, realpath, rename, rm, rmdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { sqliteFile } from '../db/open.js';
import { OperatorError } from '../http/errors.js';
import { flushToDisk } from './mediaFiles.js';

export const POSTGRES_DUMP = 'database.dump';

function snapshotSqlite(settings, outFile) {
  const database = new Database(sqliteFile(settings), { readonly: true });
  try {
    database.prepare('vacuum into ?').run(outFile);
  } finally {
    database.close();
  }
}

async function snapshotPostgres({ databaseUrl }, outFile) {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)('pg_dump', ['--format=custom', '--no-password', `--file=${outFile}`, `--dbname=${url}`], {
    env,
  }).catch((error) => {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? 'Backing up PostgreSQL needs pg_dump. Install PostgreSQL’s client programs.'
        : `pg_dump failed: ${error.stderr.trim()}`,
    );
  });
}

/** Copies what `seen` does not yet hold in its present version. The running server can delete a file at any moment. */
async function copyChanges(from, to, { seen, skips }) {
  try {
    const stats = await lstat(from);
    if (stats.isDirectory()) {
      await mkdir(to, { recursive: true });
      for (const name of await readdir(from))
        if (!skips(path.join(from, name)))
          await copyChanges(path.join(from, name), path.join(to, name), { seen, skips });
      await flushToDisk(to);
      return;
    }
    const version = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
    if (seen.get(from) === version) return;
    if (stats.isSymbolicLink()) {
      await rm(to, { force: true });
      await symlink(await readlink(from), to);
    } else if (stats.isFile()) {
      await copyFile(from, to, constants.COPYFILE_FICLONE);
      await flushToDisk(to);
    }
    seen.set(from, version);
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
  }
}

async function prepareFolder(folder, dataDir) {
  const made = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (`${await realpath(folder)}${path.sep}`.startsWith(`${dataDir}${path.sep}`)) {
    if (made) await rmdir(folder);
    throw new OperatorError('Choose a folder outside DATA_DIR for the backup.');
  }
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Choose a new folder.`);
}

/** Makes `folder` a copy of the database and of DATA_DIR, and gives the number of files beside the database. */
export async function backUp(settings, folder) {
  const dataDir = await realpath(settings.dataDir);
  await prepareFolder(folder, dataDir);
  const liveDatabase = sqliteFile({ dataDir });
  const skips = (file) => file.startsWith(liveDatabase) || file === path.join(dataDir, POSTGRES_DUMP);
  const copying = { seen: new Map(), skips };
  const snapshot = settings.databaseUrl ? path.join(folder, POSTGRES_DUMP) : sqliteFile({ dataDir: folder });
  const unfinished = `${snapshot}.unfinished`;

  // The pass before the snapshot catches files deleted just after it; the pass after, files added just before it.
  await copyChanges(dataDir, folder, copying);
  await (settings.databaseUrl ? snapshotPostgres : snapshotSqlite)(settings, unfinished);
  await copyChanges(dataDir, folder, copying);

  // The database gets its name last, so a backup that was cut short cannot pass for a whole one.
  await flushToDisk(unfinished);
  await rename(unfinished, snapshot);
  await flushToDisk(folder);
  return copying.seen.size;
}
