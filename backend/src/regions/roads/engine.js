import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** The folder of Valhalla's programs, or undefined where the optional package has no build. */
export function engineFolder() {
  try {
    const root = path.dirname(require.resolve('@valhallajs/valhallajs'));
    return require(path.join(root, 'lib/binary-path.js')).getBinaryDir(root);
  } catch {
    return undefined;
  }
}

/**
 * valhalla.json holds Valhalla's defaults, which it otherwise needs Python to print. One matters:
 * `search_cutoff` is 1 km, since at 35 km a point outside the graph snaps to its edge and gets a wrong time.
 */
export function engineConfig(graphFolder) {
  const config = JSON.parse(readFileSync(new URL('valhalla.json', import.meta.url)));
  config.mjolnir.tile_dir = graphFolder;
  return config;
}
