// How a rule says what is wrong. The words are in i18n/*/rules.js and refusals.js. Mistakes that only an API client
// can make are worded in their schemas instead.
import RULES from './i18n/en/rules.js';

/** Fills in a sentence that is in i18next's format, without the cost of loading i18next. */
export const fillIn = (text, values) =>
  text.replace(/{{(\w+)(, number)?}}/g, (_match, name, isNumber) =>
    isNumber ? values[name].toLocaleString('en') : values[name],
  );

function inEnglish(key, values) {
  const text = key.split('.').reduce((group, name) => group?.[name], RULES);
  return text ? fillIn(text, values) : values.defaultValue;
}

let translate = inEnglish;

/** The app gives its own words here, so its bundle leaves the English out (see mobile/metro.config.js). */
export function translateMessagesWith(translator) {
  translate = translator;
}

/** A `label` is a key of `rules.labels`, or else an API name that stays as it is. */
export const message = (key, { label, ...values } = {}) =>
  translate(key, { ...values, label: label && translate(`labels.${label}`, { defaultValue: label }) });

/** A sentence of `refusals`, as the message of an ApiError. The app writes it in its own language. */
export const phrase = (key, values) => ({ key, values });

/** For a zod check. The words are looked up when it fails, so they follow the app's language. */
export const refusal = (key, values) => ({ error: () => message(key, values) });

/** The first message for each field, keyed by its path. */
export function fieldErrors(error) {
  const fields = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
