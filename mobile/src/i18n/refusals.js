import { DEFAULT_LANGUAGE } from '../../../domain/i18n/languages.js';
import { i18n } from '.';

/** A refusal of the server's in the app's language: its own sentence if it names one, or else its code's. */
export function refusalText({ code, message, phrase }) {
  // Waiting edits are sent as the app starts, which can be before it has any words.
  if ((i18n.resolvedLanguage ?? DEFAULT_LANGUAGE) === DEFAULT_LANGUAGE) return message;
  const keys = [`refusals.${phrase?.key}`, `refusals.codes.${code}`, 'common.unexpected'];
  return i18n.t(keys, { replace: phrase?.values });
}

/** The body of a refusal, with its message and those of its fields in the app's language. */
export function translateRefusal(body) {
  if (!body?.message) return body;
  const message = refusalText(body);
  const { fields } = body.data ?? {};
  if (!fields) return { ...body, message };
  const texts = Object.entries(fields).map(([field, text]) => [
    field,
    text === body.message ? message : refusalText({ code: body.code, message: text }),
  ]);
  return { ...body, message, data: { ...body.data, fields: Object.fromEntries(texts) } };
}
