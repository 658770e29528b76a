// Redraws the app's icon and splash mark: `node scripts/drawIcons.js`.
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
  ).toFile(`mobile/assets/${name}.png`);

await draw('icon', 1024, `<rect width="100" height="100" fill="${LOGO.ground}"/>${mark(0.95)}`);
await draw('mark', 1024, mark(0.68));
await draw('favicon', 96, `<rect width="100" height="100" rx="24" fill="${LOGO.ground}"/>${mark(1)}`);
