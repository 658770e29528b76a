import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../http/errors.js';
import { boxText, overlapOf } from '../boxes.js';
import { REGION_FILES } from '../catalog.js';
import { dayOf } from './extract/readExtract.js';

// The tile builder holds every shape in memory.
const MAX_EXTRACT_BYTES = 200e6;

export function refuseIfTooLarge(bytes) {
  if (bytes <= MAX_EXTRACT_BYTES) return;
  throw new OperatorError(
    `The extract is ${Math.round(bytes / 1e6)} MB, and the tile builder takes up to ${MAX_EXTRACT_BYTES / 1e6} MB. ` +
      'Cut it with --around CITY [--radius KM] or --box=WEST,SOUTH,EAST,NORTH.',
  );
}

function refuseIfOlder(dataDate, previous) {
  if (previous?.dataDate > dataDate)
    throw new OperatorError(
      `The extract’s data is from ${dataDate}, and ${previous.name} already has newer data, from ${previous.dataDate}. ` +
        'To go back, remove the region first.',
    );
}

/**
 * Turns an extract into a region's files in `folder`. Gives what region.json says `about` them, and which of the
 * places with `knownIds` the extract shows to be `unlisted`. `steps` comes from `withSteps`.
 */
export async function buildRegion({ file, folder, cutTo, date, dateIfNone, knownIds, previous, steps }) {
  const { size } = await stat(file);
  if (!cutTo) refuseIfTooLarge(size);
  const header = await steps.run('inspect', { pbfFile: file });
  const statedDate = date ?? dayOf(header.timestampMs) ?? (header.hasEditTimes ? undefined : dateIfNone);
  if (!statedDate && !header.hasEditTimes)
    throw new OperatorError('The extract does not say when its data is from. Give the day with --date YYYY-MM-DD.');
  if (statedDate) refuseIfOlder(statedDate, previous);
  const statedBox = cutTo && header.box ? overlapOf(cutTo, header.box) : (cutTo ?? header.box);
  if (cutTo && !statedBox)
    throw Object.assign(new OperatorError(`That area is outside the extract, which covers ${boxText(header.box)}.`), {
      code: 'nothing_there',
    });

  const cutFile = path.join(folder, 'cut.osm.pbf');
  const scanned = await steps.run('scan', {
    pbfFile: file,
    folder,
    cutFile,
    box: cutTo,
    knownIds,
    maxCutBytes: MAX_EXTRACT_BYTES,
    withInfo: !statedDate,
  });
  const dataDate = statedDate ?? dayOf(scanned.newestEditMs);
  refuseIfOlder(dataDate, previous);

  const pbfFile = cutTo ? cutFile : file;
  async function buildSearchAndTiles() {
    const found = await steps.run('search', { pbfFile, folder, box: cutTo, statedBox });
    await steps.run('tiles', { pbfFile, outFile: path.join(folder, REGION_FILES.tiles), box: found.box });
    return found;
  }
  // Valhalla crashes on an extract with no roads.
  const buildRoads = () =>
    scanned.hasRoads && steps.run('roads', { pbfFile: path.join(folder, REGION_FILES.ownRoads), folder });
  const [{ box, counts }, hasRoads] = await Promise.all([buildSearchAndTiles(), buildRoads()]);
  await rm(cutFile, { force: true });

  return {
    about: {
      box,
      isBoxEstimated: !statedBox,
      dataDate,
      hasSearch: true,
      hasRoads,
      counts: { ...counts, listing: scanned.listingCount },
      // Regions with the same `id` were cut from one extract, and so have the same main roads.
      extract: { id: `${dataDate} ${size}`, box: scanned.extent },
    },
    unlisted: scanned.unlisted,
  };
}
