import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { build } from './buildSteps.js';
import { ensureProgram, FFMPEG, installPackages } from './setup.js';
import { EXPO_ENV, toolPath } from './shell.js';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!lanAddress) {
  console.error('This computer is on no network. Join the Wi-Fi that the phone is on, and try again.');
  process.exit(1);
}

await installPackages();
ensureProgram(FFMPEG);
await build();

const port = process.env.PORT ?? '4000';
const start = (args, options, env) => spawn(process.execPath, args, { ...options, env: { ...process.env, ...env } });
const children = [
  start(
    ['backend/cli.js', 'serve', ...process.argv.slice(2)],
    { stdio: ['ignore', 'inherit', 'inherit'] },
    { HOST: '0.0.0.0', PORT: port, LOG_LEVEL: 'warn' },
  ),
  start(
    [toolPath('expo', 'expo'), 'start', '--lan', '--go'],
    { stdio: 'inherit', cwd: 'mobile' },
    { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${port}` },
  ),
];
for (const child of children) child.on('exit', () => children.forEach((other) => other.kill()));
