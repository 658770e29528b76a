import { build } from './buildSteps.js';
import { ensureProgram, FFMPEG, installPackages } from './setup.js';

await installPackages();
ensureProgram(FFMPEG);
await build();
await import('../backend/cli.js');
