import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';
import { removeFolder } from '../services/media/files.js';
import { listVersions, REGION_FILES, regionsFolder } from './catalog.js';

const WORK_FOLDER = /^\.work (\d+) (\S*) /;

const workFolderPath = (server) =>
  path.join(regionsFolder(server), `.work ${process.pid} ${hostname()} ${randomUUID()}`);

function isRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** A hidden folder to build in. Those that killed imports left behind are cleared first. */
export async function createWorkFolder(server) {
  const root = regionsFolder(server);
  await mkdir(root, { recursive: true });
  for (const entry of await readdir(root)) {
    const [, processId, host] = WORK_FOLDER.exec(entry) ?? [];
    if (host === hostname() && !isRunning(Number(processId))) await removeFolder(path.join(root, entry));
  }
  const folder = workFolderPath(server);
  await mkdir(folder);
  return folder;
}

/** Gives what `work(folder)` does. The folder is deleted afterwards, unless the work has moved it into place. */
export async function inWorkFolder(server, work) {
  const folder = await createWorkFolder(server);
  return work(folder).finally(() => removeFolder(folder));
}

/** Renamed first, so that no server finds half of it. */
export async function retire(server, { folder }) {
  const hidden = workFolderPath(server);
  await rename(folder, hidden).catch((error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)));
  await removeFolder(hidden);
}

const versionsOf = (server, name) => listVersions(server).filter((version) => version.name === name);

async function filesIn(folder) {
  const paths = (await readdir(folder, { recursive: true })).map((entry) => path.join(folder, entry));
  const entries = await Promise.all(paths.map(async (file) => ({ file, stats: await stat(file) })));
  return entries.filter(({ stats }) => stats.isFile());
}

export const folderBytes = async (folder) => (await filesIn(folder)).reduce((sum, { stats }) => sum + stats.size, 0);

export async function moveIntoPlace(workFolder, target) {
  // Without this, a power cut could keep the rename and lose the contents.
  for (const { file } of await filesIn(workFolder)) {
    const handle = await open(file, 'r+');
    await handle.sync().finally(() => handle.close());
  }
  await rename(workFolder, target);
}

/** Puts a built folder in service under `name`, then deletes the versions that it replaces. */
export async function putInService(server, name, workFolder, about) {
  await writeFile(path.join(workFolder, REGION_FILES.about), JSON.stringify(about, null, 2));
  const replaced = versionsOf(server, name);
  const version = Math.max(Date.now(), Number(replaced.at(-1)?.version ?? 0) + 1);
  await moveIntoPlace(workFolder, path.join(regionsFolder(server), `${name}@${version}`));
  for (const old of replaced) await retire(server, old);
}

/** False when there is no such region. */
export async function removeRegion(server, name) {
  const versions = versionsOf(server, name);
  for (const version of versions) await retire(server, version);
  return versions.length > 0;
}
