import { toInstant } from '../../../../domain/dates.js';
import { findSubjects } from '../../models/alerts.js';
import { findNextDate } from '../../models/events.js';

/**
 * What alerts are about, by id, as at `nowMs`. A series has one alert, under its first date's id and revision. It
 * stands for the next date that is on, whose own id is `eventId`.
 */
export async function findSubjectsAt(db, refs, nowMs) {
  const subjects = await findSubjects(db, refs);
  for (const { id, seriesId, kind, revision } of [...subjects.values()]) {
    const next = seriesId === id && (await findNextDate(db, seriesId, toInstant(nowMs)));
    if (next) subjects.set(id, { ...next, id, eventId: next.id, kind, revision });
  }
  return subjects;
}

export const findSubjectAt = async (db, kind, refId, nowMs) =>
  (await findSubjectsAt(db, [{ kind, refId }], nowMs)).get(refId);
