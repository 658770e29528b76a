import { renameSync, rmSync } from 'node:fs';
import { runExpo } from '../shell.js';

const OUTPUT = 'dist/web';

export default {
  title: 'the web app',
  inputs: ['mobile', 'domain', 'package-lock.json'],
  outputs: [OUTPUT],
  bundlesEarlierSteps: true,
  run() {
    // Built aside, so that a failed build leaves the last good one in service.
    runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
    rmSync(OUTPUT, { recursive: true, force: true });
    renameSync('mobile/dist', OUTPUT);
  },
};
