import { tallyReasons } from '../../../../domain/community/reports.js';
import { findCaseOfTrip, listDecisions, listReports } from '../../models/reports.js';

/** Tells the owner of a hidden trip why. Reporters' own words could give them away, so only their reasons are told. */
export default async function moderation(db, trip) {
  const reported = trip.status === 'hidden' && trip.role === 'owner' && (await findCaseOfTrip(db, trip.id));
  if (!reported) return { moderation: null };
  const reviewed = reported.state === 'hidden';
  const reasons = tallyReasons(await listReports(db, reported.id)).map(({ reason }) => reason);
  const note = reviewed ? (await listDecisions(db, reported.id))[0].note : '';
  return { moderation: { reviewed, reasons, note } };
}
