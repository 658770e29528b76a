import { z } from 'zod';
import { readCursor, toPage } from './paging.js';

const offsetKey = z.int().min(0).max(100_000);

/** Pages a list that is sorted outside the database. `first(count)` gives at least its first `count` items. */
export async function pageByOffset({ cursor, limit }, first) {
  const offset = readCursor(cursor, offsetKey) ?? 0;
  const rows = await first(offset + limit + 1);
  return toPage(rows.slice(offset), limit, () => offset + limit);
}
