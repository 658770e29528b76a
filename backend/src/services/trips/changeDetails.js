import { TEXT_FIELDS } from '../../../../domain/typedText.js';

/** For a trip's history: the `fields` that an edit alters, and the text that they held `before`, to restore. */
export function changeDetails(stored, changes) {
  const fields = Object.keys(changes).filter((field) => changes[field] !== stored[field]);
  const overwritten = TEXT_FIELDS.filter((field) => fields.includes(field) && stored[field]);
  return { fields, before: Object.fromEntries(overwritten.map((field) => [field, stored[field]])) };
}
