/** Each language's own name for itself, and its words. They are loaded only when someone reads in it. */
export const LANGUAGES = {
  en: { name: 'English', load: () => import('./en/index.js') },
};

export const DEFAULT_LANGUAGE = 'en';
