import { invalidField } from './errors.js';

const badCursor = () => invalidField('cursor', 'That cursor is not valid. Start the list again.');

/** Reads the sort key of the last item seen, checked against a zod schema. */
export function readCursor(cursor, keySchema) {
  if (!cursor) return null;
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    if (json.includes('\\u0000')) throw badCursor();
    return keySchema.parse(JSON.parse(json));
  } catch {
    throw badCursor();
  }
}

/** Makes a page from at least `limit + 1` sorted rows; the extra row only shows that more follow. */
export function toPage(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') : null;
  return { items, next };
}
