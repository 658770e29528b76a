import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { toInstant } from '../../../domain/dates.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { typedPath } from '../config/paths.js';
import { OperatorError } from '../http/errors.js';
import { download } from '../regions/import/download.js';
import { isUrl } from '../regions/import/source.js';
import { cityCalled, sourceNameOf } from './options.js';

function readOptions({ source, level, city, date }, today) {
  const sourceName = sourceNameOf(source);
  if (level !== undefined && !LISTED_LEVELS.includes(level))
    throw new OperatorError(`--level must be one of: ${LISTED_LEVELS.join(', ')}.`);
  if (date !== undefined && (!z.iso.date().safeParse(date).success || date > today))
    throw new OperatorError('--date must be a date that has come, as YYYY-MM-DD.');
  return { sourceName, level, date, near: city ? cityCalled(city) : undefined };
}

async function withLocalFile({ settings }, source, work) {
  if (!isUrl(source)) return work(typedPath(source));
  const folder = await mkdtemp(path.join(settings.dataDir, 'listings-'));
  try {
    const file = path.join(folder, 'download');
    await download(source, file, { hasChecksum: new URL(source).pathname.endsWith('.pbf') });
    return await work(file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function describe({ added, updated, withdrawn, outdated, leftOut, skipped, absent, warning }) {
  return [
    warning,
    `${added} added, ${updated} updated, ${withdrawn} withdrawn.`,
    outdated > 0 && `${outdated} left as they are, because newer data is stored.`,
    leftOut > 0 && `${leftOut} left out as closed or not gluten-free.`,
    skipped.length > 0 && `${skipped.length} could not be placed:`,
    ...skipped.map(({ label, reason }) => `  ${label}: ${reason}`),
    absent.length > 0 &&
      `${absent.length} from earlier imports are not in this file, and keep their claim. To withdraw one, list it with the level "no":`,
    ...absent.map((name) => `  ${name}`),
  ].filter(Boolean);
}

const placesImport = {
  name: 'places import',
  args: ['FILE_OR_URL'],
  usage: '[--source NAME] [--level LEVEL] [--city CITY] [--date YYYY-MM-DD]',
  summary:
    "Load gluten-free listings from Overpass JSON, GeoJSON, an .osm.pbf or an association's CSV. Run it again to update them.",
  options: Object.fromEntries(['source', 'level', 'city', 'date'].map((name) => [name, { type: 'string' }])),
  async run(server, [source], given) {
    // Loaded here, so that the server and other commands start without the parsers.
    const { importListings } = await import('../services/places/import/importListings.js');
    const options = readOptions(given, toInstant(server.now()).slice(0, 10));
    const report = await withLocalFile(server, source, (file) => importListings(server, file, options));
    console.log(describe(report).join('\n'));
    if (report.skipped.length > 0 && report.added + report.updated + report.outdated + report.withdrawn === 0)
      throw new OperatorError(
        'Nothing could be placed. A row needs "lat" and "lng", or an address in an area whose streets have been added with `region add`.',
      );
  },
};

export default [placesImport];
