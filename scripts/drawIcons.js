// Redraws the icons and the splash mark: `node scripts/drawIcons.js`.
import sharp from 'sharp';
import { LOGO } from '../mobile/src/theme/logo.js';

const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${LOGO.pin}" fill="#FFFFFF"/><path d="${LOGO.leaf}" fill="${LOGO.leafColor}"/>
    <path d="${LOGO.stem}" fill="none" stroke="${LOGO.ground}" stroke-width="2.6" stroke-linecap="round"/>
  </g>`;

const draw = (name, size, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  ).toFile(`mobile/${name}.png`);

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${LOGO.ground}"/>`;

await draw('assets/icon', 1024, ground(0) + mark(0.95));
await draw('assets/mark', 1024, mark(0.68));
await draw('assets/favicon', 96, ground(24) + mark(1));
await draw('public/icons/apple-180', 180, ground(0) + mark(0.95));
for (const size of [192, 512]) await draw(`public/icons/round-${size}`, size, ground(24) + mark(1));
// Android may cut away all but a circle of 80% of the width.
await draw('public/icons/maskable-512', 512, ground(0) + mark(0.8));
