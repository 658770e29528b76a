// Runs before anything is installed, so it may import only Node's own modules.
import { existsSync } from 'node:fs';
import { findProgram, ROOT, run, runNpm } from './shell.js';
import { fingerprint, isStamped, stampAfter } from './stamps.js';

const INSTALL_STAMP = 'node_modules/.installed';

const installPrint = () => fingerprint(['package-lock.json'], process.versions.modules);

export const stampInstall = (work = () => {}) => stampAfter(INSTALL_STAMP, installPrint(), work);

export async function installPackages() {
  process.chdir(ROOT);
  if (isStamped(INSTALL_STAMP, installPrint())) return;
  console.log('Installing packages. The first time takes a few minutes…');
  await stampInstall(() =>
    runNpm([existsSync('node_modules') ? 'install' : 'ci', '--include=dev', '--foreground-scripts=false'], {
      env: { PLANNER_SETUP: '1' },
    }),
  );
}

export const CHROMIUM = {
  names: [
    process.env.CHROMIUM_PATH,
    // The same engine without a browser's windows, so each test starts sooner.
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].filter(Boolean),
  debian: 'chromium-headless-shell',
  brew: '--cask google-chrome',
  without: 'Browser tests are skipped',
};

export const FFMPEG = { names: ['ffmpeg'], debian: 'ffmpeg', brew: 'ffmpeg', without: 'Reels are off' };

/** The program's path. A missing one is installed when we are root on Debian; otherwise we say how, and what is off. */
export function ensureProgram({ names, debian, brew, without }) {
  if (!findProgram(names) && process.getuid?.() === 0 && existsSync('/etc/debian_version')) {
    console.log(`Installing ${debian} with apt…`);
    run('sh', ['-c', `(apt-get update -qq && apt-get install -y -qq ${debian}) || true`], {
      env: { DEBIAN_FRONTEND: 'noninteractive' },
    });
  }
  const found = findProgram(names);
  if (found) return found;

  const line = process.platform === 'darwin' ? `brew install ${brew}` : `sudo apt-get install ${debian}`;
  if (process.env.CI === 'true') {
    console.error(`${debian} is missing, and nothing may be skipped under CI. Install it with: ${line}`);
    process.exit(1);
  }
  console.warn(`${without}, because ${debian} is missing. Install it with: ${line}`);
  return undefined;
}
