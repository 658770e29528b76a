// Runs one step of an import and exits, which hands its memory back.
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';
import { OperatorError } from '../../http/errors.js';

const STEPS = {
  choose: async () => (await import('./onDemand/chooseExtracts.js')).chooseExtracts,
  inspect: async () => (await import('./extract/readExtract.js')).describeExtract,
  scan: async () => (await import('./extract/scanExtract.js')).scanExtract,
  search: async () => (await import('../search/searchStep.js')).buildSearch,
  tiles: async () => (await import('../tiles/streets/cutTiles.js')).cutTiles,
  roads: async () => (await import('../roads/buildRoads.js')).buildRoads,
  merge: async () => (await import('../roads/mergeRoads.js')).mergeRoads,
};
const BACKGROUND_PRIORITY = 5;

const step = process.argv[2];
const parentId = process.ppid;
const stopping = new AbortController();
let reported = 0;

function stop() {
  stopping.abort();
  process.exit();
}

function onProgress(share) {
  // A busy step never gets to hear that its parent has gone.
  if (process.ppid !== parentId) stop();
  if (share < 1 && share - reported >= 0.01) process.send({ share: (reported = share) });
}

process.on('disconnect', stop);
// This step has a program of its own to end. The others are too busy to run a handler, and simply die.
if (step === 'roads') process.on('SIGTERM', stop);
if (!process.connected) stop();
try {
  const [{ input, isBackground }] = await once(process, 'message');
  if (isBackground) setPriority(Math.max(getPriority(), BACKGROUND_PRIORITY));
  const run = await STEPS[step]();
  process.send({ done: true, result: await run({ ...input, onProgress, signal: stopping.signal }) }, stop);
} catch (error) {
  if (!(error instanceof OperatorError) && error.code !== 'ENOSPC' && error.code !== 'SQLITE_FULL') throw error;
  process.send({ problem: error.message, code: error.code }, stop);
}
