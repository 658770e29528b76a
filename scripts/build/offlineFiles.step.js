import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const WEB = 'dist/web';
const OUTPUT = `${WEB}/offline-files.js`;
const NOT_THE_APP = new Set(['offline-worker.js', 'offline-files.js', 'metadata.json']);
// Large, and of no use to most people.
const LOADED_ON_FIRST_USE = /^heic-/;
// The browser keeps these itself when it installs the app.
const FOR_INSTALLING = /^(icons[\\/]|manifest\.)/;
// The server sends these under the name of the script that they hold.
const COMPRESSED = /\.(br|gz)$/;
// Pictures for React Navigation's own header, which the app never shows.
const NEVER_SHOWN = /@react-navigation/;
// The worker fetches files in the list's order. Most people need these next, and then find them already there.
const NEEDED_SOON = /\/(TripScreen|mapPage|gestureParts)-/;
// A language's words, of which a browser keeps only those that it uses.
const languageOf = (file) => /\/words-([a-z]+)-[^/]+$/.exec(file)?.[1];

/** Lists the web build for mobile/public/offline-worker.js. A changed list is also what makes browsers update the worker. */
export default {
  title: 'the web app’s offline list',
  outputs: [OUTPUT],
  bundlesEarlierSteps: true,
  run() {
    const files = readdirSync(WEB, { recursive: true })
      .filter((file) => !NOT_THE_APP.has(file) && statSync(path.join(WEB, file)).isFile())
      .filter((file) => !LOADED_ON_FIRST_USE.test(path.basename(file)) && !FOR_INSTALLING.test(file))
      .filter((file) => !COMPRESSED.test(file) && !NEVER_SHOWN.test(file))
      .sort();
    const hash = createHash('sha1');
    for (const file of files) hash.update(file).update(readFileSync(path.join(WEB, file)));
    const all = files.map((file) => encodeURI(`/${file.split(path.sep).join('/')}`));
    const paths = all.filter((file) => !languageOf(file)).sort((a, b) => NEEDED_SOON.test(b) - NEEDED_SOON.test(a));
    const words = {};
    for (const file of all.filter(languageOf)) (words[languageOf(file)] ??= []).push(file);
    writeFileSync(OUTPUT, `self.offlineFiles = ${JSON.stringify({ version: hash.digest('hex'), paths, words })};\n`);
  },
};
