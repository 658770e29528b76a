import { spawn } from 'node:child_process';
import { build } from './buildSteps.js';
import { phonePrograms } from './phonePrograms.js';
import { ensureProgram, FFMPEG, installPackages } from './setup.js';

await installPackages();
ensureProgram(FFMPEG);
await build();

console.log(`
The app needs Expo Go for SDK 57, which the stores may not have.
  Android: install it from https://expo.dev/go
  iPhone:  install it from https://sign.expo.dev, and sign in to one Expo account
           both in Expo Go and here, with \`npx expo login\`
Put the phone on this computer's Wi-Fi, then scan the QR code. docs/operator/phones.md has the rest.
`);

const children = phonePrograms({ port: process.env.PORT ?? '4000', serveArgs: process.argv.slice(2) }).map(
  ({ args, options, env }) => spawn(process.execPath, args, { ...options, env: { ...process.env, ...env } }),
);
for (const child of children) child.on('exit', () => children.forEach((other) => other.kill()));
