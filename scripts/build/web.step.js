import { renameSync, rmSync } from 'node:fs';
import { compressScripts } from '../compressScripts.js';
import { runExpo } from '../shell.js';

const OUTPUT = 'dist/web';

export default {
  title: 'the web app',
  inputs: ['mobile', 'domain', 'package-lock.json', 'scripts/compressScripts.js'],
  outputs: [OUTPUT],
  bundlesEarlierSteps: true,
  async run() {
    // Built aside, so that a failed build leaves the last good one in service.
    runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
    await compressScripts('mobile/dist');
    rmSync(OUTPUT, { recursive: true, force: true });
    renameSync('mobile/dist', OUTPUT);
  },
};
