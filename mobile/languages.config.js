const { LANGUAGES } = require('../domain/i18n/languages.js');

const PERMISSION_TEXTS = {
  NSCalendarsUsageDescription: 'calendar',
  NSCalendarsFullAccessUsageDescription: 'calendar',
  NSLocationWhenInUseUsageDescription: 'location',
  NSPhotoLibraryUsageDescription: 'photos',
  NSPhotoLibraryAddUsageDescription: 'savePhotos',
};

/** Android words its own permission prompts. */
function nativeTexts(language) {
  const { permissions = {} } = require(`../domain/i18n/words-${language}.js`).default;
  const texts = Object.entries(PERMISSION_TEXTS).map(([name, key]) => [name, permissions[key]]);
  return { ios: Object.fromEntries(texts.filter(([, text]) => text)) };
}

/** Tells iOS and Android which languages the app has, so that their settings offer a language for it alone. */
function withLanguages(config) {
  const languages = Object.keys(LANGUAGES);
  return {
    ...config,
    locales: Object.fromEntries(languages.map((language) => [language, nativeTexts(language)])),
    plugins: [...config.plugins, ['expo-localization', { supportsRTL: false, supportedLocales: languages }]],
  };
}

module.exports = { withLanguages };
