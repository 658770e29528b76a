import { sql } from '../db/kysely.js';

export function countAttempt(db, key, nowMs, windowMs) {
  const expired = sql`attempts."resetAtMs" <= ${nowMs}`;
  return db
    .insertInto('attempts')
    .values({ key, count: 1, resetAtMs: nowMs + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${expired} then 1 else attempts.count + 1 end`,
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
