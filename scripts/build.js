import { build } from './buildSteps.js';

await build({ web: !process.argv.includes('--no-web') });
