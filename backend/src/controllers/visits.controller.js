import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { datePart, localTimeAt } from '../../../domain/localTime.js';
import { monthOf } from '../../../domain/places/visits.js';
import { visitReportOn } from '../../../domain/schemas/visits.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, limitReached, notFound, parseInput } from '../http/errors.js';
import { pageByOffset, readCursor, toPage } from '../http/paging.js';
import { countMarks, deleteMark, insertMark, listMarkedPlaces } from '../models/placeMarks.js';
import { findPlace } from '../models/places.js';
import { lockVenues } from '../models/venues.js';
import * as visitReports from '../models/visitReports.js';
import { zoneAt } from '../services/events/locality.js';
import { openPlace } from '../services/places/access.js';
import { marksOf } from '../services/places/marks.js';
import { presentPlaceTo, visitsOf } from '../views/places.view.js';
import { presentOwnVisitReport, presentVisitReport } from '../views/visits.view.js';

const monthAndId = z.tuple([z.string(), z.string()]);

const venueIdOf = (place) => place.duplicateOf ?? place.id;

/** The place that a write is about. One under review still counts, since the write may have waited for a signal. */
async function lockPlace(context) {
  await lockVenues(context.db);
  const place = await findPlace(context.db, context.params.id);
  if (!place) throw notFound('place');
  return place.source === 'user' ? openPlace(context, place.id) : place;
}

export async function list(context) {
  const { db, user, params, query } = context;
  const place = await openPlace(context, params.id);
  const venueId = venueIdOf(place);
  const after = readCursor(query.cursor, monthAndId);
  const rows = await visitReports.listVisitReports(db, venueId, { after, limit: query.limit + 1 });
  const { items, next } = toPage(rows, query.limit, (report) => [monthOf(report.visitedOn), report.id]);
  return {
    items: items.map((report) => presentVisitReport(user, report)),
    next,
    visits: visitsOf(place),
    answers: await visitReports.countAnswers(db, venueId),
  };
}

export async function listOwn({ db, user, query }) {
  const after = readCursor(query.cursor, z.string()) ?? undefined;
  const rows = await visitReports.listOwnVisitReports(db, user.id, { after, limit: query.limit + 1 });
  return toPage(rows.map(presentOwnVisitReport), query.limit, ({ id }) => id);
}

export async function save(context) {
  const { db, user, body, now } = context;
  const place = await lockPlace(context);
  if (place.source === 'user') throw new ApiError(400, 'not_listed', phrase('privatePin'));
  const fields = parseInput(visitReportOn(datePart(localTimeAt(now, zoneAt(place)))), body);

  const venueId = venueIdOf(place);
  const earlier = await visitReports.findOwnVisitReport(db, user.id, venueId);
  // A moderator must see what was reported.
  if (earlier?.hidden) throw new ApiError(403, 'report_hidden', phrase('reportHidden'));
  if (!earlier && (await visitReports.countOwnVisitReports(db, user.id)) >= LIMITS.visitReports)
    throw limitReached(phrase('mostVisitReports', { max: LIMITS.visitReports }));

  // It is filed on the listing that stands for the venue, so that whoever submitted a twin cannot carry it off.
  const id = earlier?.id ?? randomUUID();
  await visitReports.saveVisitReport(db, { ...fields, id, userId: user.id, placeId: venueId, venueId });
  return presentOwnVisitReport(await visitReports.findVisitReport(db, id));
}

export async function remove(context) {
  await visitReports.deleteVisitReport(context.db, context.user.id, venueIdOf(await lockPlace(context)));
}

export const listMarks = ({ db, user }) => marksOf(db, user.id);

export async function listMarked({ db, user, query }) {
  const { items, next } = await pageByOffset(query, (count) => listMarkedPlaces(db, user.id, count));
  return { items: items.map((place) => presentPlaceTo(user, place)), next };
}

export async function mark(context) {
  const { db, user, body } = context;
  const venueId = venueIdOf(await lockPlace(context));
  await deleteMark(db, user.id, venueId);
  if ((await countMarks(db, user.id)) >= LIMITS.placeMarks)
    throw limitReached(phrase('mostMarks', { max: LIMITS.placeMarks }));
  await insertMark(db, { userId: user.id, placeId: venueId, venueId, mark: body.mark });
  return { venueId, mark: body.mark };
}

export async function unmark(context) {
  await deleteMark(context.db, context.user.id, venueIdOf(await lockPlace(context)));
}
