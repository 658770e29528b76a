import { randomUUID } from 'node:crypto';
import { textsIn } from '../db/columns.js';
import { sql } from '../db/kysely.js';
import { prepared, preparedOne } from '../db/prepared.js';
import { insertUnlessTaken, updateById } from './queries.js';

/** Call this in the transaction that causes the work. A job with an `id` that is already waiting is not added again. */
export const enqueueJob = (db, kind, payload = {}, { id = randomUUID(), runAtMs = 0 } = {}) =>
  insertUnlessTaken(db, 'jobs', { id, kind, payload: JSON.stringify(payload), runAtMs }, 'id');

const findDue = preparedOne((db, $) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', $.kind)
    .where('runAtMs', '<=', $.nowMs)
    .orderBy('runAtMs')
    .limit(1),
);

const selectKindsDue = prepared(
  (db, $) => sql`select value as kind from ${textsIn(db, $.kinds)}
    where (select min("runAtMs") from jobs where kind = value) <= ${$.nowMs}`,
);

/** One read for all kinds, since a server asks several times a second and mostly finds nothing. */
export const listKindsDue = async (db, kinds, nowMs) =>
  (await selectKindsDue(db, { kinds: JSON.stringify(kinds), nowMs })).map(({ kind }) => kind);

/** Claiming moves `runAtMs` to the end of the lease, so the job of a server that died comes due again. */
export async function claimJob(db, kind, nowMs, leaseMs) {
  const due = await findDue(db, { kind, nowMs });
  if (!due) return undefined;
  const job = await updateById(db, 'jobs', due.id, {
    claim: randomUUID(),
    runAtMs: nowMs + leaseMs,
    attempts: sql`attempts + 1`,
  })
    .where('runAtMs', '<=', nowMs)
    .returningAll()
    .executeTakeFirst();
  return job && { ...job, payload: JSON.parse(job.payload) };
}

/** Jobs that have run before, and whose next run, retry or end of lease is after `ms`. */
export const listJobsPutOffPast = (db, kinds, ms) =>
  db
    .selectFrom('jobs')
    .select(['id', 'kind', 'claim', 'runAtMs'])
    .where('kind', 'in', kinds)
    .where('runAtMs', '>', ms)
    .where('claim', 'is not', null)
    .execute();

export const rescheduleJob = (db, job, changes) =>
  updateById(db, 'jobs', job.id, changes).where('claim', '=', job.claim).execute();

export const deleteJob = (db, job) =>
  db.deleteFrom('jobs').where('id', '=', job.id).where('claim', '=', job.claim).execute();
