import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../http/errors.js';
import { boxText, overlapOf } from './boxes.js';
import { REGION_FILES } from './catalog.js';
import { inspectExtract } from './extract/readExtract.js';
import { runStep } from './runStep.js';

// The tile builder holds every shape in memory.
const MAX_EXTRACT_BYTES = 200e6;
// Tools that strip edit times leave values in 1970.
const OSM_BEGAN_MS = Date.parse('2004-08-09');

export function refuseIfTooLarge(bytes) {
  if (bytes <= MAX_EXTRACT_BYTES) return;
  throw new OperatorError(
    `The extract is ${Math.round(bytes / 1e6)} MB, and the tile builder takes up to ${MAX_EXTRACT_BYTES / 1e6} MB. ` +
      'Cut it with --around CITY [--radius KM] or --box=WEST,SOUTH,EAST,NORTH.',
  );
}

const dayOf = (ms) => (ms > OSM_BEGAN_MS && ms < 1e14 ? new Date(ms).toISOString().slice(0, 10) : undefined);

function checkedDate(dataDate, previous) {
  if (!dataDate)
    throw new OperatorError('The extract does not say when its data is from. Give the day with --date YYYY-MM-DD.');
  if (previous?.dataDate > dataDate)
    throw new OperatorError(
      `The extract’s data is from ${dataDate}, and ${previous.name} already has newer data, from ${previous.dataDate}. ` +
        'To go back, remove the region first.',
    );
  return dataDate;
}

/** Builds the road graph while `work` runs. If both fail, `work` says better what is wrong with the extract. */
async function alongsideRoads(input, report, work) {
  const givingUp = new AbortController();
  const roads = runStep('roads', input, () => {}, givingUp.signal);
  const roadsEnded = Promise.allSettled([roads]);
  try {
    const result = await work();
    report('roads', 0);
    // Valhalla crashes on an extract with none.
    const hasRoads = result.found.hasHighways && (await roads);
    report('roads', 1);
    return { ...result, hasRoads };
  } finally {
    givingUp.abort();
    await roadsEnded;
  }
}

/** Turns an extract into a region's files in `folder`, and gives what region.json says about them. */
export async function buildRegion({ file, folder, cutTo, date, previous, report }) {
  if (!cutTo) refuseIfTooLarge((await stat(file)).size);
  const header = inspectExtract(file);
  const statedDate = date ?? dayOf(header.timestampMs);
  if (statedDate) checkedDate(statedDate, previous);
  const box = cutTo && header.box ? overlapOf(cutTo, header.box) : (cutTo ?? header.box);
  if (cutTo && !box) throw new OperatorError(`That area is outside the extract, which covers ${boxText(header.box)}.`);

  const withInfo = !statedDate;
  const cutFile = path.join(folder, 'cut.osm.pbf');
  const cutting = { pbfFile: file, outFile: cutFile, box: cutTo, maxBytes: MAX_EXTRACT_BYTES, withInfo };
  const cut = cutTo && (await runStep('cut', cutting, report));
  const pbfFile = cut ? cutFile : file;

  const { found, dataDate, hasRoads } = await alongsideRoads({ pbfFile, folder }, report, async () => {
    const read = await runStep('search', { pbfFile, folder, box: cutTo, statedBox: box, withInfo }, report);
    return { found: read, dataDate: checkedDate(statedDate ?? dayOf((cut || read).newestEditMs), previous) };
  });
  await runStep('tiles', { pbfFile, outFile: path.join(folder, REGION_FILES.tiles), box: found.box }, report);
  await rm(cutFile, { force: true });
  return { box: found.box, dataDate, hasSearch: true, hasRoads, counts: found.counts };
}
