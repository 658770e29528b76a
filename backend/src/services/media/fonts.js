import { createRequire } from 'node:module';
import { loadSharp } from './images.js';

// A server may have no fonts of its own. Each letter is drawn from a font that has it.
const FONT_FILES = [
  'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf', // Latin, Greek, Cyrillic, Arabic, Hebrew, Armenian, Georgian and Lao
  '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf',
  '@expo-google-fonts/hind/700Bold/Hind_700Bold.ttf', // Devanagari
  '@expo-google-fonts/kosugi-maru/400Regular/KosugiMaru_400Regular.ttf', // Japanese
  '@expo-google-fonts/zcool-xiaowei/400Regular/ZCOOLXiaoWei_400Regular.ttf', // Simplified Chinese
  '@expo-google-fonts/gowun-dodum/400Regular/GowunDodum_400Regular.ttf', // Korean
];

export const FONT_FAMILY = 'DejaVu Sans';

let fontsLoaded;

/** sharp takes one font file with each text, and keeps it for as long as the process runs. */
async function loadFonts() {
  const sharp = await loadSharp();
  const { resolve } = createRequire(import.meta.url);
  for (const file of FONT_FILES)
    await sharp({ text: { text: 'A', fontfile: resolve(file) } })
      .raw()
      .toBuffer();
  return sharp;
}

/** sharp, ready to draw text in any of the fonts. */
export const loadSharpWithFonts = () => (fontsLoaded ??= loadFonts());

// The fonts have no emoji, and would draw a box for each.
const EMOJI = /\p{Emoji_Presentation}\u200D?|\p{Extended_Pictographic}\uFE0F\u200D?|\uFE0F/gu;

/** Text as Pango's markup and SVG take it. */
export const toMarkup = (text) =>
  text
    .replace(EMOJI, '')
    .replace(/[\p{Cc}\uFFFE\uFFFF]+/gu, ' ')
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);
