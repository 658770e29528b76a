import { z } from 'zod';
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

const offsetKey = z.int().min(0).max(100_000);

/** Pages a list that is sorted outside the database. `first(count)` gives at least its first `count` items. */
export async function pageByOffset({ cursor, limit }, first) {
  const offset = readCursor(cursor, offsetKey) ?? 0;
  const rows = await first(offset + limit + 1);
  return toPage(rows.slice(offset), limit, () => offset + limit);
}
