import { fileURLToPath } from 'node:url';

const fromRoot = (relative) => fileURLToPath(new URL(`../../../${relative}`, import.meta.url));

export const STARTER_DIR = fromRoot('data/starter');
export const DIST_DIR = fromRoot('dist');
export const WEB_DIR = fromRoot('dist/web');
export const GAZETTEER_FILE = fromRoot('dist/gazetteer.sqlite');
