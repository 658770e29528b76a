// Gets an area's streets from MAP_SOURCE: choose the extract, fetch it if it is on the web, cut and import.
import { stat } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DAY_MS, toInstant } from '../../../../../domain/dates.js';
import { OperatorError } from '../../../http/errors.js';
import { addRegion } from '../addRegion.js';
import { overlapOf } from '../../boxes.js';
import { currentRegions } from '../../catalog.js';
import { DownloadError } from '../download.js';
import { withSteps } from '../runStep.js';
import { isUrl, kindOfFile } from '../source.js';
import { boxOfArea, isOld, regionHolds } from './areas.js';
import { capBytes, makeRoom, noSpace, trimToCap } from './diskSpace.js';
import { downloadFolderOf, forgetDownload, cachedDownload } from './downloads.js';

const CATALOGUE_KEPT_MS = 7 * DAY_MS;
const MAX_CATALOGUE_BYTES = 100e6;

async function locateSource(server, signal) {
  const { mapSource } = server.settings;
  if (!isUrl(mapSource)) {
    const isFolder = (await stat(mapSource)).isDirectory();
    return isFolder ? { folder: mapSource } : { catalogueFile: mapSource, base: pathToFileURL(mapSource).href };
  }
  const { file, finalUrl } = await cachedDownload(server, mapSource, {
    signal,
    hasChecksum: false,
    isDue: ({ checkedAtMs }) => server.now() - checkedAtMs > CATALOGUE_KEPT_MS,
    checkSize(bytes) {
      if (bytes > MAX_CATALOGUE_BYTES) throw new DownloadError('refused', 'MAP_SOURCE is too large for a catalogue');
    },
  });
  return { catalogueFile: file, base: finalUrl };
}

async function listExtracts(server, area, options) {
  const input = { ...(await locateSource(server, options.signal)), point: area, box: boxOfArea(area) };
  const { extracts, skipped } = await withSteps(options, (steps) => steps.run('choose', input)).catch(async (error) => {
    // What was fetched may have been an error page.
    if (error instanceof OperatorError) await forgetDownload(server, server.settings.mapSource);
    throw error;
  });
  for (const problem of skipped) server.log.warn({ problem }, 'a file in MAP_SOURCE was skipped');
  return extracts;
}

/** An address that a mirror does not know can redirect to a web page. */
async function refuseUnlessExtract(file) {
  if ((await kindOfFile(file).catch(() => undefined)) !== 'extract')
    throw new DownloadError('refused', 'the server sent something other than an .osm.pbf extract');
}

async function fetchExtract(server, area, url, options) {
  const keep = [area.id, downloadFolderOf(server, url)];
  let hasRoom = false;
  const { file } = await cachedDownload(server, url, {
    signal: options.signal,
    onProgress: (share) => options.report('download', share),
    checkFile: refuseUnlessExtract,
    async checkSize(bytes, bytesOnDisk) {
      if (bytes > capBytes(server)) throw noSpace();
      if (!hasRoom) await makeRoom(server, { bytes: bytes - bytesOnDisk, keep });
      hasRoom = true;
    },
    // Mirrors ask not to be asked for one file again and again, and update theirs once a day.
    async isDue({ file: pbfFile, checkedAtMs }) {
      if (server.now() - checkedAtMs < DAY_MS) return false;
      const { timestampMs } = await withSteps(options, (steps) => steps.run('inspect', { pbfFile }));
      return area.isRefresh || isOld(timestampMs ?? checkedAtMs, server.now());
    },
  });
  return file;
}

async function importFrom(server, area, extract, options) {
  const isRemote = isUrl(extract.url ?? '');
  const source = isRemote
    ? await fetchExtract(server, area, extract.url, options)
    : (extract.file ?? fileURLToPath(extract.url));
  const { size, mtimeMs } = await stat(source);
  const sourceStamp = `${size} ${mtimeMs}`;
  const previous = (await currentRegions(server)).find(({ name }) => name === area.id);
  if (area.isRefresh && previous?.automatic?.sourceStamp === sourceStamp) return;

  await makeRoom(server, { keep: [area.id, ...(isRemote ? [downloadFolderOf(server, extract.url)] : [])] });
  const { joinProblem } = await addRegion(server, {
    ...options,
    source,
    name: area.id,
    cutTo: overlapOf(boxOfArea(area), extract.box ?? boxOfArea(area)),
    dateIfNone: toInstant(Math.min(mtimeMs, server.now())).slice(0, 10),
    automatic: { outline: extract.outline, sourceStamp },
  }).catch(async (error) => {
    if (isRemote && error.code === 'damaged') await forgetDownload(server, extract.url);
    throw error;
  });
  if (joinProblem) server.log.warn({ region: area.id, problem: joinProblem }, 'roads were not joined');
  await trimToCap(server, [area.id]);
}

/** Gives whether the area's point now has streets. `report(step, share)` follows the progress. */
export async function importArea(server, area, { report, signal }) {
  const options = { report, signal, isBackground: true };
  for (const extract of await listExtracts(server, area, options)) {
    try {
      await importFrom(server, area, extract, options);
      break;
    } catch (error) {
      if (error.code !== 'nothing_there') throw error;
      // A file in a folder is known only by its box, which takes in parts of its neighbours. An outline is exact.
      if (extract.url) break;
    }
  }
  return (await currentRegions(server)).some((region) => region.name === area.id && regionHolds(region, area));
}
