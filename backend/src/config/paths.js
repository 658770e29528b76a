import path from 'node:path';
import { fileURLToPath } from 'node:url';

const fromRoot = (relative) => fileURLToPath(new URL(`../../../${relative}`, import.meta.url));

export const STARTER_DIR = fromRoot('data/starter');
export const DIST_DIR = fromRoot('dist');
export const WEB_DIR = fromRoot('dist/web');
export const GAZETTEER_FILE = fromRoot('dist/gazetteer.sqlite');

/** A path from the command line. npm runs scripts in the package's folder, and keeps the caller's in INIT_CWD. */
export const typedPath = (given) => path.resolve(process.env.INIT_CWD ?? '', given);
