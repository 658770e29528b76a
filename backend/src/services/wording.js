// The words of what the server writes for a reader: pages, previews and the printed plan. API messages stay English.
import { createFormats } from '../../../domain/i18n/formats.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../../domain/i18n/languages.js';

const translators = new Map();

async function loadTranslator(language) {
  const [{ createInstance }, { default: translation }, { default: english }] = await Promise.all([
    import('i18next'),
    LANGUAGES[language].load(),
    LANGUAGES[DEFAULT_LANGUAGE].load(),
  ]);
  const resources = { [DEFAULT_LANGUAGE]: { translation: english }, [language]: { translation } };
  // Whoever writes the page or file escapes the text for it.
  const options = { lng: language, fallbackLng: DEFAULT_LANGUAGE, resources, interpolation: { escapeValue: false } };
  return createInstance().init(options);
}

/** `t` and every format of domain/i18n/formats.js, for one reader. */
export async function wordingFor(language = DEFAULT_LANGUAGE, { miles = false, hour12 = false } = {}) {
  if (!translators.has(language)) translators.set(language, loadTranslator(language));
  const t = await translators.get(language);
  const formats = createFormats({ t, language: () => language, usesMiles: () => miles, uses12Hours: () => hour12 });
  return { t, language, ...formats };
}

/** The language that a request asks for with `?lang=`, or else in its `Accept-Language`. */
export function languageOf(req) {
  const offered = Object.keys(LANGUAGES);
  return offered.find((language) => language === req.query.lang) ?? (req.acceptsLanguages(offered) || DEFAULT_LANGUAGE);
}
