// Loads a file of gluten-free listings, whichever of the four formats it is in.
import { open, readFile, stat } from 'node:fs/promises';
import { toInstant } from '../../../../../domain/dates.js';
import { decodeText } from '../../../../../domain/decodeText.js';
import { OperatorError } from '../../../http/errors.js';
import { listOsmClaims } from '../../../models/osmListings.js';
import { listSeeds, markSeeded } from '../../../models/seeds.js';
import { readListings } from '../../../regions/import/extract/scanExtract.js';
import { saveListings } from '../listings.js';
import { saveAssociationList } from './associationList.js';
import { readCsv, recordOfProperties } from './listRows.js';
import { GLUTEN_TAG, objectsOfGeoJson, objectsOfOverpass, sortObjects } from './osmFiles.js';

// Text is parsed whole, in memory.
const MOST_TEXT_MB = 300;

const WRONG_FILES = [
  [/^$/, 'The file is empty.'],
  [/^\s*</, 'The file is a web page or XML. An Overpass query must begin with [out:json].'],
  [/^(.\x8b|BZh|PK[^ -~]|\xd0\xcf)/, 'The file is an archive or a workbook. Unpack it, or save it as CSV.'],
];

async function isExtract(file) {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(64), 0, 64, 0).finally(() => handle.close());
  const start = buffer.toString('latin1', 0, bytesRead);
  if (start.startsWith('OSMHeader', 6)) return true;

  const [, cause] = WRONG_FILES.find(([pattern]) => pattern.test(start)) ?? [];
  if (cause) throw new OperatorError(cause);
  if (stats.size > MOST_TEXT_MB * 2 ** 20)
    throw new OperatorError(`A JSON or CSV file can be at most ${MOST_TEXT_MB} MB. An .osm.pbf can be any size.`);
  return false;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The file is not valid JSON, and may be cut short: ${error.message}`);
  }
}

function readJson(text, { sourceName }) {
  const { elements, features, osm3s, timestamp, remark } = parseJson(text);
  if (!Array.isArray(elements ?? features))
    throw new OperatorError('The file is neither an Overpass result nor a GeoJSON FeatureCollection.');
  const objects = elements ? objectsOfOverpass(elements) : objectsOfGeoJson(features);
  const warning = remark && `Overpass said: ${remark}`;

  // A file with the tag on no object may have had its tags stripped, so it is no evidence against stored claims.
  if (objects.some(({ tags }) => tags[GLUTEN_TAG]))
    return {
      ...sortObjects(objects),
      date: /^\d{4}-\d\d-\d\d/.exec(osm3s?.timestamp_osm_base ?? timestamp)?.[0],
      warning,
    };
  if (!sourceName)
    throw new OperatorError(
      warning ||
        `Nothing in the file has the tag ${GLUTEN_TAG}. If it is an association's list, give --source and --level.`,
    );
  const records = objects.map(({ tags, point }, i) => ({
    label: `Feature ${i + 1}`,
    record: { ...recordOfProperties(tags), ...(point && { lat: String(point.lat), lng: String(point.lng) }) },
  }));
  return { records };
}

/** OpenStreetMap data gives `listings`, and an association's list gives `records`. */
async function readListingFile(db, file, options) {
  if (await isExtract(file))
    return readListings(file, { knownIds: (await listOsmClaims(db)).map(({ osmId }) => osmId) });
  const text = decodeText(await readFile(file));
  return /^\s*[{[]/.test(text) ? readJson(text, options) : { records: readCsv(text) };
}

/**
 * A source's first import into an area is not news, so it sends no alerts. Areas are squares of one degree.
 * `announce(place)` notes each new place's area, and `remember()` stores them once the import has finished.
 */
async function firstImports(db, source) {
  const [before, now] = [new Set(await listSeeds(db)), new Set()];
  return {
    note: ({ lat, lng }) => {
      const area = `listings ${source} ${Math.floor(lat)} ${Math.floor(lng)}`;
      if (!before.has(area)) now.add(area);
      return before.has(area);
    },
    remember: () =>
      db.transaction().execute(async (trx) => {
        for (const area of now) await markSeeded(trx, area);
      }),
  };
}

async function importOsm(
  server,
  { listings, unlisted, date: fileDate, ...report },
  { date = fileDate, sourceName, level },
) {
  if (!date) throw new OperatorError('The file does not say how old its data is. Give --date YYYY-MM-DD.');
  const areas = await firstImports(server.db, 'osm');
  listings.forEach(areas.note);
  const counts = await saveListings(server, { listings, unlisted, date, announce: areas.note });
  await areas.remember();
  const ignored = (sourceName || level) && 'This is OpenStreetMap data, so --source and --level were not used.';
  return { ...report, ...counts, warning: report.warning || ignored };
}

async function importList(server, records, { date = toInstant(server.now()).slice(0, 10), ...options }) {
  if (!options.sourceName)
    throw new OperatorError('Give --source with the name of whoever keeps this list. Users see it.');
  if (!options.level && !records.some(({ record }) => record.level))
    throw new OperatorError('The list has no "level" column. Give --level dedicated, gf_menu or options.');
  const areas = await firstImports(server.db, `list ${options.sourceName}`);
  const report = await saveAssociationList(server, records, { ...options, date, announce: areas.note });
  await areas.remember();
  return report;
}

/** `options` are `sourceName`, `level`, `near` and `date`. */
export async function importListings(server, file, options) {
  const read = await readListingFile(server.db, file, options);
  const report = read.records
    ? await importList(server, read.records, options)
    : await importOsm(server, read, options);
  return { leftOut: 0, skipped: [], absent: [], ...report };
}
