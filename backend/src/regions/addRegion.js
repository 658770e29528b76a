import { rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../http/errors.js';
import { buildRegion, refuseIfTooLarge } from './buildRegion.js';
import { currentRegions } from './catalog.js';
import { updateListings } from './listings.js';
import { adoptArchive } from './readyArchive.js';
import { download, isUrl, kindOfFile } from './source.js';
import { createWorkFolder, deleteFolder, putInService } from './storage.js';

/**
 * Imports an extract or a tile archive as region `name`, in place of any region of that name.
 * Nothing that is in service changes until every file has been built. `report(step, share)` follows the progress.
 */
export async function addRegion(server, { source, name, cutTo, date, report = () => {} }) {
  const previous = (await currentRegions(server)).find((region) => region.name === name);
  const folder = await createWorkFolder(server);
  const downloaded = path.join(folder, 'download.osm.pbf');
  try {
    const file = isUrl(source) ? downloaded : path.resolve(source);
    if (isUrl(source)) {
      const isUsedWhole = !cutTo && new URL(source).pathname.endsWith('.pbf');
      await download(source, file, {
        checkSize: (bytes) => isUsedWhole && refuseIfTooLarge(bytes),
        onProgress: (share) => report('download', share),
      });
    }

    const isArchive = (await kindOfFile(file)) === 'archive';
    if (isArchive && cutTo) throw new OperatorError('A tile archive is added whole. Cut it with `pmtiles extract`.');
    if (isArchive && previous?.hasSearch)
      throw new OperatorError(`${name} has search and roads, which an archive lacks. Give the archive its own --name.`);
    const about = isArchive
      ? await adoptArchive(file, folder)
      : await buildRegion({ file, folder, cutTo, date, previous, report });
    await rm(downloaded, { force: true });

    const listings = isArchive ? undefined : await updateListings(server, { ...about, folder }, previous);
    await putInService(server, name, folder, about);
    return { name, ...about, listings };
  } finally {
    await deleteFolder(folder);
  }
}
