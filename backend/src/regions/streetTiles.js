import { statSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { OperatorError } from '../http/errors.js';

// Left to itself, V8 lets garbage grow to several times the live data before it collects any.
const LEAST_HEAP_MB = 700;
const HEAP_MB_PER_EXTRACT_MB = 8;

const TOO_LARGE = 'This extract is too large for the tile builder. Cut it to a box, or to a radius around a city.';

/**
 * Writes an extract's streets, buildings, parks, lakes and names as a PMTiles archive.
 * Land is left out, and so is any sea whose coastline is cut: the tile service lays every region over the world's coast.
 */
export function buildStreetTiles({ pbfFile, outFile, box, onProgress }) {
  const heapMb = Math.max(LEAST_HEAP_MB, Math.round((statSync(pbfFile).size / 1e6) * HEAP_MB_PER_EXTRACT_MB));
  const worker = new Worker(new URL('streets/worker.js', import.meta.url), {
    workerData: { pbfFile, outFile, box },
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  return new Promise((resolve, reject) => {
    worker.on('message', (share) => onProgress?.(share));
    worker.on('exit', () => resolve());
    worker.on('error', (error) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new OperatorError(TOO_LARGE) : error),
    );
  });
}
