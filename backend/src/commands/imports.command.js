import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { toInstant } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { LISTED_LEVELS } from '../../../domain/places/places.js';
import { codePointCount } from '../../../domain/text.js';
import { typedPath } from '../config/paths.js';
import { OperatorError } from '../http/errors.js';
import { download } from '../regions/import/download.js';
import { isUrl } from '../regions/import/source.js';
import { searchCities } from '../services/search/gazetteer.js';

/** The town that `--city` names. It is printed, so that the operator sees a wrong namesake. */
function cityCalled(name) {
  const [city] = searchCities(name, 1);
  if (!city) throw new OperatorError(`No city is called ${name}.`);
  console.log(`Looking for venues around ${[city.name, city.region, city.country].filter(Boolean).join(', ')}.`);
  return city;
}

async function readCalendarFile(file) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (found.size > LIMITS.calendarBytes)
    throw new OperatorError(`A calendar file can be at most ${LIMITS.calendarBytes / 2 ** 20} MB.`);
  return readFile(file);
}

/** A line for each event. Its repeats are counted, not listed. */
function describeSkipped(skipped) {
  const events = new Map();
  for (const one of skipped) {
    const key = `${one.title} ${one.reason}`;
    events.set(key, { ...one, ...events.get(key), count: (events.get(key)?.count ?? 0) + 1 });
  }
  return [...events.values()].map(({ title, start, reason, count }) => {
    const when = start ? ` (${start.slice(0, 10)}${count > 1 ? ` and ${count - 1} more` : ''})` : '';
    return `  ${title || '(no title)'}${when}: ${reason}`;
  });
}

const eventsImport = {
  name: 'events import',
  args: ['FILE'],
  usage: '[--city NAME] [--source NAME]',
  summary: 'Load the coming year of an .ics calendar as public events. Run it again to update them.',
  options: { city: { type: 'string' }, source: { type: 'string' } },
  async run(server, [file], { city, source }) {
    // Loaded here, so that the server and other commands start without ical.js.
    const { CalendarError, calendarText } = await import('../../../domain/calendar/readCalendar.js');
    const { importCalendar } = await import('../services/events/importCalendar.js');

    const text = calendarText(await readCalendarFile(typedPath(file)));
    const options = {
      sourceName: source,
      fileName: path.parse(file).name,
      near: city && cityCalled(city),
    };
    const { added, updated, cancelled, unchanged, skipped, notPublic } = await importCalendar(
      server,
      text,
      options,
    ).catch((error) => {
      throw error instanceof CalendarError ? new OperatorError(error.message) : error;
    });
    console.log(`${added} added, ${updated} updated, ${cancelled} cancelled, ${unchanged} unchanged.`);
    const leftOut = { 'could not be placed': skipped, 'left out as private': notPublic };
    for (const [why, events] of Object.entries(leftOut))
      if (events.length > 0) console.log([`${events.length} ${why}:`, ...describeSkipped(events)].join('\n'));
    if (added + updated + cancelled + unchanged + skipped.length + notPublic.length === 0)
      console.log('The file has no events in the coming year.');
  },
};

const LONGEST_SOURCE = 80;

function readOptions({ source, level, city, date }, today) {
  const sourceName = source?.trim();
  if (sourceName && codePointCount(sourceName) > LONGEST_SOURCE)
    throw new OperatorError(`--source can be at most ${LONGEST_SOURCE} characters.`);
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

export default [eventsImport, placesImport];
