import { monthOf, QUESTIONS } from '../../../domain/places/visits.js';
import { pick } from '../http/respond.js';

const SHARED_FIELDS = ['id', 'outcome', ...QUESTIONS, 'comment'];

/** A report is health data, so others get its month and nothing that tells who wrote it or on which day. */
export const presentVisitReport = (user, report) => ({
  ...pick(report, SHARED_FIELDS),
  month: monthOf(report.visitedOn),
  isOwn: report.userId === user.id,
});

/** A report as only its author sees it. */
export const presentOwnVisitReport = (report) =>
  pick(report, [...SHARED_FIELDS, 'visitedOn', 'placeId', 'venueId', 'placeName', 'lat', 'lng', 'hidden', 'removed']);
