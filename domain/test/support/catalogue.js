import { LANGUAGES } from '../../i18n/languages.js';

export const PLURAL = /_(zero|one|other)$/;

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** A language's sentences by their whole keys. */
export const catalogueOf = async (language) => new Map(flatten((await LANGUAGES[language].load()).default));
