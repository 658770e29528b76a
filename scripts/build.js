import { build } from './buildSteps.js';

await build({ except: process.argv.includes('--no-web') ? ['web'] : [] });
