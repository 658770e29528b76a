// Keeps downloads, automatic regions and joined road graphs under MAP_DISK_GB.
import { DAY_MS, toInstant } from '../../../../../domain/dates.js';
import { OperatorError } from '../../../http/errors.js';
import { deleteArea, findArea, hasTripIn } from '../../../models/mapAreas.js';
import { removeFolder } from '../../../services/media/files.js';
import { currentRegions } from '../../catalog.js';
import { joinedGraphs } from '../../roads/joinedGraphs.js';
import { pruneJoinedGraphs } from '../../roads/joinRoads.js';
import { folderBytes, removeRegion } from '../../storage.js';
import { listDownloads } from './downloads.js';

export const capBytes = (server) => server.settings.mapDiskGb * 1e9;

export const noSpace = () =>
  Object.assign(new OperatorError('There is no room for this area. Raise MAP_DISK_GB, or free some disk space.'), {
    code: 'ENOSPC',
  });

/** Everything that counts towards the cap. What may go has `remove`, and `isNeeded` if a trip can hold it back. */
async function listStored(server) {
  const { db, now } = server;
  const regions = await currentRegions(server);
  const yesterday = toInstant(now() - DAY_MS).slice(0, 10);
  const stored = (await listDownloads(server)).map((one) => ({ ...one, remove: () => removeFolder(one.folder) }));
  for (const { name, folder, box } of regions.filter(({ automatic }) => automatic))
    stored.push({
      name,
      folder,
      usedAtMs: Date.parse((await findArea(db, name))?.usedAt) || 0,
      isNeeded: () => hasTripIn(db, box, yesterday),
      remove: () => removeRegion(server, name).then(() => deleteArea(db, name)),
    });
  stored.push(...joinedGraphs(server, regions).filter(({ members }) => members.some(({ automatic }) => automatic)));
  for (const one of stored) one.bytes = await folderBytes(one.folder);
  return stored;
}

/** What can go to bring the total under the cap, the least used first, and whether that `isEnough`. */
async function planRemovals(server, { bytes = 0, keep }) {
  const stored = await listStored(server);
  let excess = stored.reduce((sum, one) => sum + one.bytes, bytes) - capBytes(server);
  const removable = stored.filter(({ remove, name, folder }) => remove && !keep.includes(name ?? folder));
  const going = [];
  for (const one of removable.sort((a, b) => a.usedAtMs - b.usedAtMs)) {
    if (excess <= 0) break;
    if (await one.isNeeded?.()) continue;
    going.push(one);
    excess -= one.bytes;
  }
  return { going, isEnough: excess <= 0 };
}

async function removeAll(server, going) {
  for (const { name, folder, remove } of going) {
    await remove();
    server.log.info({ removed: name ?? folder }, 'map data removed to stay under MAP_DISK_GB');
  }
  await pruneJoinedGraphs(server);
}

/** Frees room for `bytes` more, or else throws and removes nothing. `keep` lists region names and download folders. */
export async function makeRoom(server, options) {
  const { going, isEnough } = await planRemovals(server, options);
  if (!isEnough) throw noSpace();
  await removeAll(server, going);
}

/** Comes as near to the cap as it can. A region's size is known only once it is built. */
export const trimToCap = async (server, keep) => removeAll(server, (await planRemovals(server, { keep })).going);
