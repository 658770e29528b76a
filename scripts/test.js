// `npm test` runs every suite; `npm test -- lint app` runs only those named.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { build } from './buildSteps.js';
import { CHROMIUM, ensureProgram, FFMPEG, installPackages } from './setup.js';
import { run, runExpo, runTool } from './shell.js';

// Left to themselves, Node and jest keep one core free.
const CORES = availableParallelism();

function testArgs(folder) {
  const files = readdirSync(folder).filter((name) => name.endsWith('.test.js'));
  return ['--test', '--test-reporter=spec', `--test-concurrency=${CORES}`, ...files.map((name) => `${folder}/${name}`)];
}

const nodeTests = (folder, env) => run(process.execPath, testArgs(folder), { env });

const SUITES = {
  lint() {
    runTool('eslint', 'eslint', ['.', '--max-warnings', '0', '--concurrency', 'auto']);
    runTool('prettier', 'prettier', ['--check', '--log-level', 'warn', '.']);
  },
  domain: () => nodeTests('domain/test'),
  sqlite: () => nodeTests('backend/test', { TEST_DATABASE_URL: '' }),
  postgres() {
    if (process.env.TEST_DATABASE_URL) nodeTests('backend/test');
    else console.log('Set TEST_DATABASE_URL to run the API tests on PostgreSQL too. .ci/run does.');
  },
  app: () => runTool('jest', 'jest', [`--maxWorkers=${CORES}`], { cwd: 'mobile' }),
  browser() {
    if (ensureProgram(CHROMIUM))
      runTool('@playwright/test', 'playwright', ['test'], { env: { TEST_DATABASE_URL: '' } });
  },
};

// Slow, so they run only when named, as .ci/run does.
const RELEASE_SUITES = {
  phones() {
    nodeTests('e2e/phones');
    runExpo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      '.expo/export',
      ...(process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ]);
  },
  // Needs Debian's webkit2gtk-driver, xvfb and xauth.
  webkit: () =>
    run('xvfb-run', ['--auto-servernum', process.execPath, ...testArgs('e2e/webkit')], {
      env: { TEST_DATABASE_URL: '' },
    }),
  cluster() {
    if (!process.env.TEST_DATABASE_URL) throw new Error('Two servers need PostgreSQL. Set TEST_DATABASE_URL.');
    runTool('@playwright/test', 'playwright', ['test', '--grep', 'acceptance']);
  },
  package: () => nodeTests('e2e/package'),
};
const ALL = { ...SUITES, ...RELEASE_SUITES };

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => name in ALL)) {
  console.error(`The suites are: ${Object.keys(ALL).join(', ')}.`);
  process.exit(1);
}

await installPackages();
ensureProgram(FFMPEG);
await build();
for (const name of chosen) {
  console.log(`\n── ${name} ──`);
  const started = Date.now();
  ALL[name]();
  console.log(`── ${name} took ${Math.round((Date.now() - started) / 1000)} s ──`);
}
