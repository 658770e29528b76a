// Runs one step of an import and exits, which hands its memory back.
import { OperatorError } from '../http/errors.js';

const STEPS = {
  cut: async () => (await import('./extract/cutExtract.js')).cutExtract,
  search: async () => (await import('./searchStep.js')).buildSearch,
  tiles: async () => (await import('./streets/cutTiles.js')).cutTiles,
  roads: async () => (await import('./roads/buildRoads.js')).buildRoads,
};

const [step, input] = [process.argv[2], JSON.parse(process.argv[3])];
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
  if (share - reported >= 0.01) process.send({ share: (reported = share) });
}

process.on('disconnect', stop).on('message', stop);
if (!process.connected) stop();
try {
  const run = await STEPS[step]();
  process.send({ done: true, result: await run({ ...input, onProgress, signal: stopping.signal }) }, stop);
} catch (error) {
  if (!(error instanceof OperatorError) && error.code !== 'ENOSPC' && error.code !== 'SQLITE_FULL') throw error;
  process.send({ problem: error.message }, stop);
}
