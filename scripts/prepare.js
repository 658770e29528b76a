// npm runs this before it packs the project, also for an install from a git URL, so the package ships built.
import { build } from './buildSteps.js';
import { stampInstall } from './setup.js';

// `npm start` and `npm test` build for themselves, where their progress can be seen.
if (!process.env.PLANNER_SETUP) {
  await stampInstall();
  await build();
}
