import { constants } from 'node:fs';
import { copyFile, lstat, mkdir, readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../http/errors.js';
import { flushToDisk } from '../media/files.js';

async function copyFolder(from, to, copying) {
  const real = await realpath(from);
  if (copying.outerFolders.includes(real))
    throw new OperatorError(`${from} is a link to ${real}, which holds it or is the backup itself.`);
  const inner = { ...copying, outerFolders: [...copying.outerFolders, real] };
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from))
    if (!copying.skips(path.join(from, name))) await copyChanges(path.join(from, name), path.join(to, name), inner);
  await flushToDisk(to);
}

const isLink = async (file) => (await lstat(file).catch(() => undefined))?.isSymbolicLink();

/**
 * Copies what `seen` does not yet hold in its present version. A link is followed, since a copy of the link
 * itself would hold nothing once the original disk is gone.
 */
export async function copyChanges(from, to, copying) {
  try {
    const stats = await stat(from);
    if (stats.isDirectory()) return await copyFolder(from, to, copying);
    const version = `${stats.ino} ${stats.size} ${stats.mtimeMs}`;
    if (!stats.isFile() || copying.seen.get(to)?.version === version) return;
    await copyFile(from, to, constants.COPYFILE_FICLONE);
    await flushToDisk(to);
    copying.seen.set(to, { version, bytes: stats.size });
  } catch (error) {
    // The running server can delete a file at any moment.
    if (error.code !== 'ENOENT') throw error;
    if (await isLink(from)) throw new OperatorError(`${from} is a link to something that is not there.`);
  }
}
