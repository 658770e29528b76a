import { existsSync, mkdirSync } from 'node:fs';
import gazetteer from './build/gazetteer.step.js';
import mapPage from './build/mapPage.step.js';
import offlineFiles from './build/offlineFiles.step.js';
import sights from './build/sights.step.js';
import slimLibraries from './build/slimLibraries.step.js';
import web from './build/web.step.js';
import worldMap from './build/worldMap.step.js';
import { fingerprint, isStamped, stampAfter } from './stamps.js';

// In the order that they run. Each is named after its file.
const STEPS = { gazetteer, sights, worldMap, mapPage, slimLibraries, web, offlineFiles };

/**
 * Runs each step whose inputs changed. A step default-exports `{ title, inputs, packages, outputs, run }`
 * and imports packages only inside `run`, so that an up-to-date start stays quick.
 */
export async function build({ web = true } = {}) {
  mkdirSync('dist', { recursive: true });

  let earlierPrints = '';
  for (const [name, step] of Object.entries(STEPS)) {
    const { title, inputs = [], packages = [], outputs, bundlesEarlierSteps, run } = step;
    if (bundlesEarlierSteps && !web) continue;
    const manifests = packages.map((packageName) => `node_modules/${packageName}/package.json`);
    const print = fingerprint(
      [`scripts/build/${name}.step.js`, ...inputs, ...manifests],
      bundlesEarlierSteps ? earlierPrints : '',
    );
    earlierPrints += print;
    const stampFile = `dist/stamps/${name}.step.js`;
    if (isStamped(stampFile, print) && outputs.every((output) => existsSync(output))) continue;

    console.log(`Building ${title}…`);
    await stampAfter(stampFile, print, run);
  }
}
