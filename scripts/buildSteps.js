import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { fingerprint, isStamped, stampAfter } from './stamps.js';

const FOLDER = 'scripts/build';

/**
 * Runs each `build/*.step.js` whose inputs changed. A step default-exports `{ title, order, inputs, packages, outputs, run }`
 * and imports packages only inside `run`, so that an up-to-date start stays quick.
 */
export async function build({ web = true } = {}) {
  const names = readdirSync(FOLDER).filter((name) => name.endsWith('.step.js'));
  const steps = await Promise.all(names.map(async (name) => ({ name, ...(await import(`./build/${name}`)).default })));
  mkdirSync('dist', { recursive: true });

  let earlierPrints = '';
  for (const { name, title, inputs = [], packages = [], outputs, bundlesEarlierSteps, run } of steps.sort(
    (a, b) => a.order - b.order,
  )) {
    if (bundlesEarlierSteps && !web) continue;
    const manifests = packages.map((packageName) => `node_modules/${packageName}/package.json`);
    const print = fingerprint([`${FOLDER}/${name}`, ...inputs, ...manifests], bundlesEarlierSteps ? earlierPrints : '');
    earlierPrints += print;
    const stampFile = `dist/stamps/${name}`;
    if (isStamped(stampFile, print) && outputs.every((output) => existsSync(output))) continue;

    console.log(`Building ${title}…`);
    await stampAfter(stampFile, print, run);
  }
}
