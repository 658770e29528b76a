// No one font has every script, and pdfkit does not fall back from one font to another.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** A font is read on first use. One with no `bold` file is made bold by stroking its outline. */
function typeface(regular, bold) {
  const opened = new Map();
  return (isBold) => {
    const file = (isBold && bold) || regular;
    if (!opened.has(file)) opened.set(file, openSync(resolve(file)));
    return opened.get(file);
  };
}

// The next font has Latin too, but takes eight times as long to shape it.
const LATIN = typeface(
  '@expo-google-fonts/hind/400Regular/Hind_400Regular.ttf',
  '@expo-google-fonts/hind/700Bold/Hind_700Bold.ttf',
);
// Greek, Cyrillic, Armenian, Georgian, Hebrew, Ethiopic, Thai, Lao, Khmer, Sinhala and the scripts of India.
const MANY_SCRIPTS = typeface(
  '@expo-google-fonts/google-sans/400Regular/GoogleSans_400Regular.ttf',
  '@expo-google-fonts/google-sans/700Bold/GoogleSans_700Bold.ttf',
);
const ARABIC_AND_SYMBOLS = typeface('dejavu-fonts-ttf/ttf/DejaVuSans.ttf', 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');
const BURMESE = typeface('@expo-google-fonts/padauk/Padauk_400Regular.ttf');
const CHINESE = typeface(
  '@expo-google-fonts/chocolate-classical-sans/400Regular/ChocolateClassicalSans_400Regular.ttf',
);
const SIMPLIFIED_CHINESE = typeface('@expo-google-fonts/zcool-xiaowei/400Regular/ZCOOLXiaoWei_400Regular.ttf');
const JAPANESE = typeface('@expo-google-fonts/kosugi-maru/400Regular/KosugiMaru_400Regular.ttf');
const KOREAN = typeface('@expo-google-fonts/gowun-dodum/400Regular/GowunDodum_400Regular.ttf');

// Chinese and Japanese share characters but draw some of them differently, so the language says which comes first.
const inOrder = (language) => [
  ...[LATIN, MANY_SCRIPTS, ARABIC_AND_SYMBOLS, BURMESE],
  ...(language === 'ja' ? [JAPANESE, CHINESE] : [CHINESE, JAPANESE]),
  ...[KOREAN, SIMPLIFIED_CHINESE],
];

/** The first `font` that has all of `text`, and whether it `needsStroke` to look bold. Undefined when none has. */
export function fontFor(text, { bold, language }) {
  const codePoints = Array.from(text, (character) => character.codePointAt(0));
  const face = inOrder(language).find((one) => codePoints.every((code) => one(bold).hasGlyphForCodePoint(code)));
  return face && { font: face(bold), needsStroke: Boolean(bold) && face(true) === face(false) };
}
