// Titles are drawn here and not by ffmpeg, whose text filter gives quotes, `%` and `:` special meanings.
import { FONT_FAMILY, loadSharpWithFonts, toMarkup } from './fonts.js';

export const FRAME = { width: 1080, height: 1920 };

const MARGIN = 84;
// Story players cover the top and bottom of the frame with their own controls.
const PHOTO_AREA = { top: 170, width: FRAME.width - 2 * MARGIN, height: 1216 };
const CAPTION = { gap: 48, height: 280 };
const ACCENT = '#AED581';

/** Draws `{ text, size, color }` lines, in smaller type until they fit the height. */
async function drawText(sharp, lines, maxHeight) {
  const text = lines
    .map((line) => `<span font="Bold ${line.size}" foreground="${line.color}">${toMarkup(line.text)}</span>`)
    .join('\n');
  const layout = { text, font: `${FONT_FAMILY} Bold`, width: PHOTO_AREA.width, align: 'centre', rgba: true };
  for (let dpi = 72; ; dpi = Math.floor(dpi * 0.85)) {
    const drawn = await sharp({ text: { ...layout, dpi, spacing: 14, wrap: 'word-char' } })
      .resize(FRAME.width, FRAME.height, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (drawn.info.height <= maxHeight || dpi < 20) return drawn;
  }
}

const centredLayer = ({ data, info: { width, height, channels } }, top) => ({
  input: data,
  raw: { width, height, channels },
  left: Math.round((FRAME.width - width) / 2),
  top: Math.max(0, Math.min(Math.round(top), FRAME.height - height)),
});

/** Writes the layers over a dark blur of the photo, which fills the frame whatever the photo's shape. */
async function compose(sharp, photo, layers, outFile) {
  const blur = await sharp(photo).resize(108, 192).blur(6).linear(0.38, 4).png().toBuffer();
  await sharp(blur)
    .resize(FRAME.width, FRAME.height, { kernel: 'cubic' })
    .composite(layers)
    .jpeg({ quality: 92, optimiseCoding: false })
    .toFile(outFile);
}

export async function drawOpening(photo, { kicker, title, footer }, outFile) {
  const sharp = await loadSharpWithFonts();
  const lines = [
    { text: kicker, size: 46, color: ACCENT },
    { text: title, size: 92, color: 'white' },
    { text: footer, size: 42, color: 'white' },
  ];
  const words = await drawText(sharp, lines, PHOTO_AREA.height);
  await compose(sharp, photo, [centredLayer(words, (FRAME.height - words.info.height) / 2)], outFile);
}

export async function drawSlide(photo, { kicker, title }, outFile) {
  const sharp = await loadSharpWithFonts();
  const picture = await sharp(photo)
    .resize(PHOTO_AREA.width, PHOTO_AREA.height, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lines = [
    { text: kicker, size: 38, color: ACCENT },
    { text: title, size: 56, color: 'white' },
  ];
  const words = await drawText(sharp, lines, CAPTION.height);
  const top = PHOTO_AREA.top + (PHOTO_AREA.height - picture.info.height) / 2;
  const layers = [centredLayer(picture, top), centredLayer(words, top + picture.info.height + CAPTION.gap)];
  await compose(sharp, photo, layers, outFile);
}
