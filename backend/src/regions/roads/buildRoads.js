import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { OperatorError } from '../../http/errors.js';
import { REGION_FILES } from '../catalog.js';
import { engineConfig, engineFolder } from './engine.js';

// Each thread holds its own tiles in memory.
const THREADS = 2;

/** Builds Valhalla's road graph. False when this platform has no engine, or the extract has no roads. */
export async function buildRoads({ pbfFile, folder, signal }) {
  const programs = engineFolder();
  if (!programs) return false;
  const graphFolder = path.join(folder, REGION_FILES.roads);
  const configFile = path.join(folder, 'valhalla.json');
  mkdirSync(graphFolder);
  writeFileSync(configFile, JSON.stringify(engineConfig(graphFolder)));
  try {
    const args = ['--config', configFile, '--concurrency', String(THREADS), pbfFile];
    await promisify(execFile)(path.join(programs, 'valhalla_build_tiles'), args, { cwd: folder, signal });
  } catch (error) {
    throw new OperatorError(`The road graph could not be built: ${error.stderr?.trim() || error.signal || error.code}`);
  }
  rmSync(configFile);
  return readdirSync(graphFolder, { recursive: true }).some((file) => file.endsWith('.gph'));
}
