/** Each language's own name for itself, and its words. They are loaded only when someone reads in it. */
export const LANGUAGES = {
  en: { name: 'English', load: () => import('./words-en.js') },
  de: { name: 'Deutsch', load: () => import('./words-de.js') },
  fr: { name: 'Français', load: () => import('./words-fr.js') },
  it: { name: 'Italiano', load: () => import('./words-it.js') },
  es: { name: 'Español', load: () => import('./words-es.js') },
};

export const DEFAULT_LANGUAGE = 'en';
