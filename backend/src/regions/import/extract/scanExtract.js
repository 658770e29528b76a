// Takes all that an import needs from a large extract in three passes, each spread over the processor's cores:
// a survey of every block, then the ways, then the relations and the nodes that those ways use.
import { statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import { OperatorError } from '../../../http/errors.js';
import { boxAroundAll, widened } from '../../boxes.js';
import { REGION_FILES } from '../../catalog.js';
import { idSetOf } from './idSet.js';
import { dayOf, inspectExtract, listBlocks, notSorted } from './readExtract.js';
import { outlineOf, sortVenues } from './venues.js';
import { headerFrame } from './writeExtract.js';
import { ELEMENT_TYPES } from './blockCursor.js';

// Roads just outside the box are kept, since a drive between two points inside it may use them.
const MARGIN_DEGREES = 0.02;
const BLOCKS_PER_TASK = 8;
const BYTES_PER_THREAD = 10e6;
// One core is left to the server.
const MOST_THREADS = Math.min(6, Math.max(1, availableParallelism() - 1));
// The ids of a continent's main roads would not fit in memory.
const MAX_BYTES_FOR_MAIN_ROADS = 6e9;
const PASS_STARTS_AT = { survey: 0, ways: 0.4, rest: 0.7, end: 1 };

const problem = (code, message) => Object.assign(new OperatorError(message), { code });

const knownSets = (osmIds) =>
  Object.fromEntries(
    ELEMENT_TYPES.map((type) => {
      const ids = osmIds.filter((id) => id.startsWith(type)).map((id) => Number(id.slice(type.length + 1)));
      return [type, idSetOf([ids])];
    }),
  );

async function scan({ pbfFile, box, wanted = {}, knownIds = [], withInfo, maxCutBytes, onProgress = () => {} }) {
  const threads = Math.min(MOST_THREADS, Math.ceil(statSync(pbfFile).size / BYTES_PER_THREAD));
  const filename = new URL('scanWorker.js', import.meta.url).href;
  const pool = new Piscina({ filename, minThreads: threads, maxThreads: threads });
  let cutBytes = 0;

  function runPass(pass, nextPass, blocks, input) {
    const tasks = Array.from({ length: Math.ceil(blocks.length / BLOCKS_PER_TASK) }, (_, i) =>
      blocks.slice(i * BLOCKS_PER_TASK, (i + 1) * BLOCKS_PER_TASK),
    );
    const [from, to] = [PASS_STARTS_AT[pass], PASS_STARTS_AT[nextPass]];
    let done = 0;
    return Promise.all(
      tasks.map(async (some) => {
        const result = await pool.run({ pass, file: pbfFile, blocks: some, input });
        if (result.problem) throw problem(result.code, result.problem);
        for (const type of ELEMENT_TYPES) cutBytes += result.frames[type].cut.length;
        if (cutBytes > maxCutBytes)
          throw new OperatorError('That part of the extract is still too large. Choose a smaller --radius or --box.');
        onProgress(from + ((to - from) * ++done) / tasks.length);
        return result;
      }),
    );
  }

  try {
    const blocks = listBlocks(pbfFile);
    const known = knownSets(knownIds);
    const survey = await runPass('survey', 'ways', blocks, { box, known, withInfo });
    const types = survey.flatMap((result) => result.types);
    const order = types.flat().map((type) => ELEMENT_TYPES.indexOf(type));
    if (order.some((rank, i) => rank < order[i - 1])) throw notSorted();
    const holding = (...some) => blocks.filter((_, i) => some.some((type) => types[i].includes(type)));

    const cutNodes = box && idSetOf(survey.map(({ ids }) => ids.cut));
    const outlineWays = idSetOf(survey.flatMap(({ venues }) => venues.map(outlineOf)));
    const ways = await runPass('ways', 'rest', holding('way'), { cutNodes, outlineWays, known, wanted });

    const setOf = (lists, name) => idSetOf(ways.map((result) => result[lists][name]));
    const outlines = ways.flatMap((result) => [...result.venues, ...result.outlines]);
    const rest = await runPass('rest', 'end', holding('node', 'relation'), {
      cutNodes,
      ways: { cut: setOf('ids', 'cut'), roads: setOf('ids', 'roads'), mainRoads: setOf('ids', 'mainRoads') },
      nodes: {
        roads: setOf('nodeIds', 'roads'),
        mainRoads: setOf('nodeIds', 'mainRoads'),
        corners: idSetOf(outlines.map(({ refs }) => refs)),
      },
    });

    const results = [...survey, ...ways, ...rest];
    const all = (name) => results.flatMap((result) => result[name]);
    return {
      ...sortVenues({ venues: all('venues'), outlines, corners: all('corners'), knownIds }),
      extent: boxAroundAll(all('extent')),
      newestEditMs: Math.max(0, ...all('newestEditMs')),
      hasWays: (name) => ways.some(({ ids }) => ids[name].length > 0),
      framesOf: (name) => ELEMENT_TYPES.flatMap((type) => results.map(({ frames }) => frames[type][name])),
    };
  } finally {
    await pool.destroy();
  }
}

/**
 * Writes into a region's `folder` the whole extract's gluten listings, and the roads of `box` or else of all of it.
 * With a `box` it also writes the whole extract's main roads, and everything in the box to `cutFile`.
 */
export async function scanExtract({ folder, cutFile, box, ...options }) {
  const mainRoads = Boolean(box) && statSync(options.pbfFile).size <= MAX_BYTES_FOR_MAIN_ROADS;
  const found = await scan({
    ...options,
    box: box && widened(box, MARGIN_DEGREES),
    wanted: { roads: true, mainRoads },
  });
  if (box && !found.hasWays('cut'))
    throw problem('nothing_there', 'The extract has no streets in that area. Check --around or --box.');

  const write = (name, file) => found.hasWays(name) && writeFile(file, [headerFrame({}), ...found.framesOf(name)]);
  await write('cut', cutFile);
  await write('roads', path.join(folder, REGION_FILES.ownRoads));
  await write('mainRoads', path.join(folder, REGION_FILES.mainRoads));
  await writeFile(path.join(folder, REGION_FILES.listings), JSON.stringify(found.listings));
  const { listings, unlisted, extent, newestEditMs } = found;
  return { listingCount: listings.length, unlisted, extent, newestEditMs, hasRoads: found.hasWays('roads') };
}

/**
 * The gluten `listings` of an extract of any size, and its `date` if it has one.
 * `unlisted` are those of `knownIds`, such as `node/1`, that it holds without a claim.
 */
export async function readListings(pbfFile, { knownIds, onProgress } = {}) {
  const statedDate = dayOf(inspectExtract(pbfFile).timestampMs);
  const { listings, unlisted, newestEditMs } = await scan({ pbfFile, knownIds, withInfo: !statedDate, onProgress });
  return { listings, unlisted, date: statedDate ?? dayOf(newestEditMs) };
}
