import { mkdir, readdir, realpath, rename, rmdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sqliteFile } from '../../db/open.js';
import { OperatorError } from '../../http/errors.js';
import { listVersions } from '../../regions/index.js';
import { flushToDisk, photoFile, reelVideoFile } from '../media/files.js';
import { copyChanges } from './copyChanges.js';
import { snapshotPostgres, snapshotSqlite } from '../../models/snapshots.js';

export const POSTGRES_DUMP = 'database.dump';

const MISSING_FILES_NAMED = 10;

async function prepareFolder(folder, dataDir) {
  const made = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (`${await realpath(folder)}${path.sep}`.startsWith(`${dataDir}${path.sep}`)) {
    if (made) await rmdir(folder);
    throw new OperatorError('Choose a folder outside DATA_DIR for the backup.');
  }
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Choose a new folder.`);
}

/** The live database is copied in its own way. Downloads and half-built regions can be made again. */
function skipsIn(dataDir) {
  const prefixes = [sqliteFile({ dataDir }), path.join(dataDir, 'regions', '.work ')];
  const names = [POSTGRES_DUMP, 'downloads'].map((name) => path.join(dataDir, name));
  return (file) => names.includes(file) || prefixes.some((prefix) => file.startsWith(prefix));
}

/** The files that the copied database names and that the backup lacks, as paths within the data folder. */
function missingFiles(backup, { photos, reels }, copied) {
  return [
    ...photos.flatMap((photo) => [photoFile(backup, photo, 'full'), photoFile(backup, photo, 'small')]),
    ...reels.map((reel) => reelVideoFile(backup, reel)),
  ]
    .filter((file) => !copied.get(file)?.bytes)
    .map((file) => path.relative(backup.settings.dataDir, file));
}

const incomplete = (missing, dataDir) =>
  new OperatorError(
    [
      `The database names files that are missing or empty in ${dataDir} (${missing.length} in all):`,
      ...missing.slice(0, MISSING_FILES_NAMED).map((file) => `  ${file}`),
      'Check DATA_DIR and its media folder. If the files are lost for good, --allow-missing backs up the rest.',
    ].join('\n'),
  );

/** Makes `folder` a copy of the database and of DATA_DIR, and gives counts of what it holds. */
export async function backUp(settings, folder, { allowMissing }) {
  const dataDir = await realpath(settings.dataDir);
  await prepareFolder(folder, dataDir);
  const copying = { seen: new Map(), skips: skipsIn(dataDir), outerFolders: [await realpath(folder)] };
  const snapshot = settings.databaseUrl ? path.join(folder, POSTGRES_DUMP) : sqliteFile({ dataDir: folder });
  const unfinished = `${snapshot}.unfinished`;

  // The pass before the snapshot catches files deleted just after it; the pass after, files added just before it.
  await copyChanges(dataDir, folder, copying);
  const contents = await (settings.databaseUrl ? snapshotPostgres : snapshotSqlite)(settings, unfinished);
  await copyChanges(dataDir, folder, copying);

  const backup = { settings: { dataDir: folder } };
  const missing = missingFiles(backup, contents, copying.seen);
  if (missing.length > 0 && !allowMissing) throw incomplete(missing, dataDir);

  // The database gets its name last, so a backup that was cut short cannot pass for a whole one.
  await flushToDisk(unfinished);
  await rename(unfinished, snapshot);
  await flushToDisk(folder);
  return {
    counts: {
      account: Number(contents.accounts),
      trip: Number(contents.trips),
      photo: contents.photos.length,
      reel: contents.reels.length,
      region: new Set(listVersions(backup).map(({ name }) => name)).size,
    },
    bytes: [...copying.seen.values()].reduce((sum, file) => sum + file.bytes, (await stat(snapshot)).size),
    missing,
  };
}
