import { rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../http/errors.js';
import { listOsmClaims } from '../../models/osmListings.js';
import { buildRegion, refuseIfTooLarge } from './buildRegion.js';
import { currentRegions } from '../catalog.js';
import { download } from './download.js';
import { updateListings } from './listings.js';
import { adoptArchive } from './readyArchive.js';
import { joinRoads } from '../roads/joinRoads.js';
import { withSteps } from './runStep.js';
import { isUrl, kindOfFile } from './source.js';
import { inWorkFolder, putInService } from '../storage.js';

async function fetchInto(folder, { source, cutTo, report = () => {}, signal }) {
  const file = path.join(folder, 'download.osm.pbf');
  const isUsedWhole = !cutTo && new URL(source).pathname.endsWith('.pbf');
  await download(source, file, {
    checkSize: (bytes) => isUsedWhole && refuseIfTooLarge(bytes),
    onProgress: (share) => report('download', share),
    signal,
  });
  return file;
}

async function importInto(folder, server, options) {
  const { source, name, cutTo, automatic } = options;
  const previous = (await currentRegions(server)).find((region) => region.name === name);
  const file = isUrl(source) ? await fetchInto(folder, options) : path.resolve(source);

  if ((await kindOfFile(file)) === 'archive') {
    if (cutTo) throw new OperatorError('A tile archive is added whole. Cut it with `pmtiles extract`.');
    if (previous?.hasSearch)
      throw new OperatorError(`${name} has search and roads, which an archive lacks. Give the archive its own --name.`);
    const about = await adoptArchive(file, folder);
    await putInService(server, name, folder, about);
    return about;
  }

  const knownIds = (await listOsmClaims(server.db)).map(({ osmId }) => osmId);
  const { about, unlisted } = await withSteps(options, (steps) =>
    buildRegion({ ...options, file, folder, knownIds, previous, steps }),
  );
  if (isUrl(source)) await rm(file);
  const listings = await updateListings(server, { ...about, folder, unlisted }, previous);
  await putInService(server, name, folder, { ...about, automatic });
  return { ...about, listings };
}

/**
 * Imports an extract or a tile archive at `source` as region `name`, in place of any region of that name, and then
 * joins its roads to its neighbours'. Nothing that is in service changes until every file has been built.
 *
 * `cutTo` is the box to keep. `date` is the day of the data, and `dateIfNone` the day to assume if the extract has none.
 * `automatic` is kept with a region that no operator asked for. The other options are those of `withSteps`.
 */
export async function addRegion(server, options) {
  const { name } = options;
  const about = await inWorkFolder(server, (folder) => importInto(folder, server, options));
  return { name, ...about, ...(await joinRoads(server, name, options)) };
}
