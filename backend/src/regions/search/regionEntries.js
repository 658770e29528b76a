import path from 'node:path';
import { openRegionIndex } from '../../models/regionIndex.js';
import { distanceToBoxM } from '../boxes.js';
import { currentRegions, REGION_FILES } from '../catalog.js';
import { perServer } from '../../runtime.js';
import { townAt } from '../../services/search/gazetteer.js';

const MAX_REGIONS_SEARCHED = 8;

const openIndexes = perServer((server) => {
  const byFolder = new Map();
  server.onClose(() => byFolder.forEach((index) => index.close()));
  return byFolder;
});

/** The search indexes of the regions nearest to a point. Use them before the next `await`, as an import may close them. */
export async function indexesNear(server, point, withinM = Infinity) {
  const regions = (await currentRegions(server)).filter(({ hasSearch }) => hasSearch);
  const open = openIndexes(server);
  for (const [folder, index] of open) {
    if (regions.some((region) => region.folder === folder)) continue;
    index.close();
    open.delete(folder);
  }
  return regions
    .map(({ folder, box }) => ({ folder, awayM: point ? distanceToBoxM(box, point) : 0 }))
    .filter(({ awayM }) => awayM <= withinM)
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, MAX_REGIONS_SEARCHED)
    .map(({ folder }) => {
      if (!open.has(folder)) open.set(folder, openRegionIndex(path.join(folder, REGION_FILES.search)));
      return open.get(folder);
    });
}

/** An entry as the API shows it. The nearest town stands in where the mapper gave none. */
export function presentEntry(entry) {
  const { kind, name, category, type, lat, lng } = entry;
  const town = /\p{L}{3}/u.test(entry.town) ? entry.town : `${entry.town} ${townAt(entry)?.name ?? ''}`.trim();
  const address = [kind === 'poi' ? entry.street : name, town].filter(Boolean).join(', ');
  return { kind: kind === 'poi' ? 'poi' : 'address', name, address, lat, lng, type, category };
}
