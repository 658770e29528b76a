// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

/** A phone's screen reader takes its language from the system. */
export function declareLanguage() {}
