import { sql } from '../db/kysely.js';

/** Adds `amount` to the key's count in its present window, and gives `{ count, resetAtMs }`. */
export function countAttempt(db, key, nowMs, windowMs, amount = 1) {
  // A window that ends too far ahead was begun while the clock was wrong.
  const expired = sql`attempts."resetAtMs" not between ${nowMs + 1} and ${nowMs + 2 * windowMs}`;
  return db
    .insertInto('attempts')
    .values({ key, count: amount, resetAtMs: nowMs + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${expired} then 0 else attempts.count end + excluded.count`,
        resetAtMs: sql`case when ${expired} then excluded."resetAtMs" else attempts."resetAtMs" end`,
      }),
    )
    .returning(['count', 'resetAtMs'])
    .executeTakeFirstOrThrow();
}

export const refundAttempt = (db, key) =>
  db
    .updateTable('attempts')
    .set({ count: sql`count - 1` })
    .where('key', '=', key)
    .execute();

export const deleteExpiredAttempts = (db, nowMs) => db.deleteFrom('attempts').where('resetAtMs', '<=', nowMs).execute();
