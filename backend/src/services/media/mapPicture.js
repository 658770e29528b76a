import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { hasLocation } from '../../../../domain/geo/points.js';
import { drawMap, wantsSights } from '../../../../domain/geo/staticMap/drawing.js';
import { fitFrame } from '../../../../domain/geo/staticMap/frame.js';
import { packedTile } from '../../regions/index.js';
import { sightsAround } from '../search/sights.js';
import { FONT_FAMILY, loadSharpWithFonts, toMarkup } from './fonts.js';

const SIGHTS_WITHIN_M = 20_000;
const unpack = promisify(gunzip);

/** The SVG shapes of a map, from this server's tiles and sights. `map` is as for `mapPicture`. */
export async function mapShapes(server, map) {
  // The tile decoder is loaded on first use, so that the server starts without it.
  const { loadGround } = await import('../../../../domain/geo/staticMap/ground.js');
  const points = map.points.filter(hasLocation);
  const frame = fitFrame({ ...map, points });
  const readTile = async (tile) => ({ tile, bytes: await unpack(await packedTile(server, tile)) });
  const ground = frame && (await loadGround(frame, readTile));
  const sights = ground && wantsSights(frame, ground) ? sightsAround(points[0], SIGHTS_WITHIN_M) : [];
  return drawMap({ ...map, points, frame, ground, sights });
}

const hyphenated = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

// Only a shape's text comes from outside. Its attributes are numbers, paths and colours of our own.
function elementOf({ tag, text = '', ...attributes }) {
  if (tag === 'text') attributes.fontFamily = FONT_FAMILY;
  const written = Object.entries(attributes).map(([name, value]) => `${hyphenated(name)}="${value}"`);
  return `<${tag} ${written.join(' ')}>${toMarkup(text)}</${tag}>`;
}

/**
 * A picture of `points`, each `{ lat, lng, type, label? }`, joined in order on their map. With no points it shows the
 * country around `centre`. `credit` is the reader's wording of `map.credit`. The picture has `scale` pixels for each
 * unit of `width` and `height`, and its `format` is `png` or `jpeg`.
 */
export async function mapPicture(server, { scale = 2, format = 'png', ...map }) {
  const [shapes, sharp] = await Promise.all([mapShapes(server, map), loadSharpWithFonts()]);
  const size = `width="${map.width * scale}" height="${map.height * scale}" viewBox="0 0 ${map.width} ${map.height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.map(elementOf).join('')}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().toFormat(format).toBuffer();
}
