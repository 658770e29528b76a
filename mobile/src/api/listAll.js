import { LIMITS } from '../../../domain/limits.js';
import { api } from './client';

/** Every item of a paged list that one user made, and so stays short. */
export async function listAll(path) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
