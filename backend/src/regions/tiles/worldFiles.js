import path from 'node:path';
import { DIST_DIR } from '../../config/paths.js';

/** The world at wide zooms: the same file that the app bundles. */
export const WORLD_FILE = path.join(DIST_DIR, 'world.pmtiles');
/** The whole coast and every town, at one zoom on a fine grid. */
export const COAST_FILE = path.join(DIST_DIR, 'coast.pmtiles');
