import { parentPort, workerData } from 'node:worker_threads';
import { cutTiles } from './cutTiles.js';

await cutTiles({ ...workerData, onProgress: (share) => parentPort.postMessage(share) });
