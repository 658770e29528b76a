/** Screen readers, hyphenation and the browser's offer to translate go by this. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
