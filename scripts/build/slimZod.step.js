import { readdirSync, readFileSync } from 'node:fs';

const SCHEMAS = 'domain/schemas';
const OUTPUT = 'mobile/generated/zod.js';

/** Metro bundles all of a library, and over half of zod is never used. mobile/metro.config.js takes this in its place. */
async function run() {
  const sources = readdirSync(SCHEMAS).map((file) => readFileSync(`${SCHEMAS}/${file}`, 'utf8'));
  const used = new Set(sources.flatMap((source) => [...source.matchAll(/\bz\s*\.(\w+)/g)].map(([, name]) => name)));
  const fields = [...used].sort().map((name) => `${name}: zod.${name}`);
  const esbuild = await import('esbuild');
  await esbuild.build({
    stdin: { contents: `import * as zod from 'zod'; export const z = { ${fields.join(', ')} };`, resolveDir: '.' },
    bundle: true,
    format: 'esm',
    outfile: OUTPUT,
  });
}

export default { title: 'the app’s part of zod', inputs: [SCHEMAS], packages: ['zod'], outputs: [OUTPUT], run };
