import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const PAGE = 'mobile/generated/mapPage.js';
// The web app's Content-Security-Policy allows this one inline script by its hash.
const SCRIPT_HASH = 'dist/map-script-hash.txt';
const TOKENS = 'mobile/src/theme/tokens.js';
const TARGET = ['safari15', 'chrome90'];

// Lucide's icon files hold their shapes as data, beside a React component that the page has no use for.
const shapesOnly = {
  name: 'shapes-only',
  setup(build) {
    build.onLoad({ filter: /createLucideIcon/ }, () => ({ contents: 'export default () => {}' }));
  },
};

async function run() {
  const esbuild = await import('esbuild');
  const bundle = async (file, options) =>
    (await esbuild.build({ entryPoints: [file], bundle: true, minify: true, write: false, target: TARGET, ...options }))
      .outputFiles[0].text;
  const load = async (file) =>
    import(`data:text/javascript,${encodeURIComponent(await bundle(file, { format: 'esm', plugins: [shapesOnly] }))}`);

  const { STOP_COLORS, STOP_ICON_NAMES, MODE_ICON_NAMES } = await load(TOKENS);
  const pinStyles = {};
  for (const [type, name] of Object.entries({ ...STOP_ICON_NAMES, ...MODE_ICON_NAMES })) {
    const { __iconNode: icon } = await load(`node_modules/lucide-react-native/dist/esm/icons/${name}.mjs`);
    const color = STOP_COLORS[type] ?? STOP_COLORS.transport;
    pinStyles[type] = { color, icon };
  }

  const script = await bundle('mobile/map/main.js', { define: { PIN_STYLES: JSON.stringify(pinStyles) } });
  const parts = {
    script,
    scriptHash: `'sha256-${hash('sha256', script, 'base64')}'`,
    style: await bundle('mobile/map/page.css', { loader: { '.png': 'empty' } }),
  };
  const html = readFileSync('mobile/map/page.html', 'utf8').replace(/\{\{(\w+)\}\}/g, (_, name) => parts[name]);
  mkdirSync('mobile/generated', { recursive: true });
  writeFileSync(PAGE, `export const MAP_PAGE = ${JSON.stringify(html)};\n`);
  writeFileSync(SCRIPT_HASH, parts.scriptHash);
}

export default {
  title: 'the map page',
  inputs: [
    'mobile/map',
    TOKENS,
    'domain/places/stopColors.js',
    'domain/geo/tiles.js',
    'domain/geo/labels.js',
    'domain/geo/palette.js',
  ],
  packages: ['leaflet', 'protomaps-leaflet', 'pmtiles', 'supercluster', 'lucide-react-native'],
  outputs: [PAGE, SCRIPT_HASH],
  run,
};
