// Metro bundles all of a library. Of those in LIST the app uses a small part, so esbuild makes a copy with only that,
// and mobile/metro.config.js takes the copy in the library's place.
import { readdirSync, readFileSync } from 'node:fs';

const LIST = 'mobile/slimLibraries.json';
const SOURCES = ['mobile/src', 'domain/schemas'];
const OUTPUT = 'mobile/generated/slim';
const libraries = JSON.parse(readFileSync(LIST, 'utf8'));

const readSources = () =>
  SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8')),
  ).join('\n');

const namesIn = (code, pattern) => [...new Set([...code.matchAll(pattern)].flatMap(([, names]) => names.split(',')))];

/** A module that exports what `code` takes from the library. zod's one export, `z`, holds all of it. */
function entryOf(library, code) {
  if (library === 'zod') {
    const fields = namesIn(code, /\bz\s*\.(\w+)/g).map((name) => `${name}: zod.${name}`);
    return `import * as zod from 'zod'; export const z = { ${fields.join()} };`;
  }
  const imported = namesIn(code, new RegExp(`\\{([^{}]+)\\} from '${library}'`, 'g'));
  const names = new Set(imported.flatMap((name) => name.match(/\w+/) ?? []));
  return `export { ${[...names].join()} } from '${library}';`;
}

async function run() {
  const esbuild = await import('esbuild');
  const code = readSources();
  for (const library of libraries) {
    await esbuild.build({
      stdin: { contents: entryOf(library, code), resolveDir: 'mobile' },
      bundle: true,
      format: 'esm',
      external: ['react', 'i18next', 'use-sync-external-store'],
      outfile: `${OUTPUT}/${library}.js`,
    });
  }
}

export default {
  title: 'the used parts of large libraries',
  inputs: [LIST, ...SOURCES, 'package-lock.json'],
  outputs: libraries.map((library) => `${OUTPUT}/${library}.js`),
  run,
};
