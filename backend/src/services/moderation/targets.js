// The kinds of thing that can be reported, each read and flagged in the same way.
import { stopsOfSnapshot } from '../../../../domain/community/publishing.js';
import { moderationFlags } from '../../../../domain/community/reports.js';
import { monthOf } from '../../../../domain/places/visits.js';
import { findEvent, listDatesOfSeries, reviseTripsAtSeries } from '../../models/events.js';
import { enqueueJob } from '../../models/jobs.js';
import { findPublished } from '../../models/publications.js';
import { flagEvent, listReports, lockCaseIfAny } from '../../models/reports.js';
import { isSuspended } from '../../models/suspensions.js';
import { reviseTrips, updateTrip } from '../../models/trips.js';
import { findById } from '../../models/queries.js';
import { lockVenues } from '../../models/venues.js';
import { findVisitReport, flagVisitReport } from '../../models/visitReports.js';
import { findSubject, scheduleAlerts } from '../alerts/fanOut.js';
import { flagPlace, flagTruckStop } from '../places/submissions.js';

const findIn = (table, title, texts) => async (db, id) => {
  const row = await findById(db, table, id);
  if (!row || row.source === 'user') return undefined;
  return {
    authorId: row.createdBy,
    hidden: row.hidden,
    title: row[title],
    // What this record itself claims, which may not be the claim that its venue shows.
    gfLevel: row.ownLevel ?? row.gfLevel,
    texts: texts.map((column) => row[column]),
  };
};

const EVENT_TEXTS = ['venueName', 'address', 'description', 'link'];

// Hiding holds back or drops a subject's alerts, so they are resumed. Nobody who already has the alert gets a second.
const KINDS = {
  place: {
    find: findIn('places', 'name', ['address', 'gfNote', 'phone', 'website']),
    flag: (db, { targetId }, flags) => flagPlace(db, targetId, flags),
    // An imported place may be from the starter data or a first import, which alert nobody.
    async resumeAlerts(db, placeId) {
      if ((await findSubject(db, 'new_spot', placeId))?.source === 'community')
        await enqueueJob(db, 'place-added', { placeId });
    },
  },
  event: {
    /** Each date of a series can be edited by itself, so a moderator sees the texts of them all. */
    async find(db, id) {
      const target = await findIn('events', 'title', EVENT_TEXTS)(db, id);
      const dates = await listDatesOfSeries(db, id);
      const others = dates.flatMap((date) => ['title', ...EVENT_TEXTS].map((column) => date[column]));
      const isNew = (text) => text !== target.title && !target.texts.includes(text);
      return target && { ...target, texts: [...target.texts, ...new Set(others.filter(isNew))] };
    },
    async flag(db, { targetId }, flags) {
      await flagEvent(db, targetId, flags);
      await reviseTripsAtSeries(db, targetId);
    },
    resumeAlerts: async (db, eventId) => scheduleAlerts(db, await findSubject(db, 'event', eventId)),
  },
  truck_stop: {
    find: findIn('truckStops', 'truckName', ['address', 'gfNote']),
    flag: (db, { targetId }, flags) => flagTruckStop(db, targetId, flags),
    resumeAlerts: (db, truckStopId) => enqueueJob(db, 'truck-stop-added', { truckStopId }),
  },
  visit_report: {
    async find(db, id) {
      const report = await findVisitReport(db, id);
      if (!report) return undefined;
      const { userId, hidden, placeName, comment, venueId, outcome, visitedOn } = report;
      const visit = { placeId: venueId, outcome, month: monthOf(visitedOn) };
      return { authorId: userId, hidden, title: placeName, texts: [comment], visit };
    },
    async flag(db, { targetId }, flags) {
      await lockVenues(db);
      await flagVisitReport(db, targetId, flags);
    },
  },
  trip: {
    /** Read from the public snapshot, so a moderator sees nothing that the public could not. */
    async find(db, id) {
      const published = await findPublished(db, id);
      if (!published) return undefined;
      const { ownerId, tripId, hidden, snapshot } = published;
      const stopTitles = stopsOfSnapshot(snapshot).flatMap((stop) => stop.title ?? []);
      const texts = [snapshot.destinationCity, snapshot.summary, snapshot.note, stopTitles.slice(0, 12).join(' · ')];
      return { authorId: ownerId, tripId, hidden, title: snapshot.title, texts };
    },
    async flag(db, { tripId }, { hidden }) {
      await updateTrip(db, tripId, { hidden });
      await reviseTrips(db, [tripId]);
    },
  },
};

/** The target that a report is about. A series is reported and hidden as one, under its first date. */
export async function reportedKeyOf(db, { targetType, targetId }) {
  const event = targetType === 'event' ? await findEvent(db, targetId) : undefined;
  return { targetType, targetId: event?.seriesId ?? targetId };
}

/** `{ authorId, hidden, title, texts, gfLevel?, tripId?, visit? }`, or undefined when it is gone or was never public. */
export const findTarget = (db, { targetType, targetId }) => KINDS[targetType].find(db, targetId);

/**
 * Works out a target's flags afresh from its case, its reports and its author, and stores them. Call it after any of
 * those changes. Nothing else sets the flags, so lifting a suspension puts back exactly what was there.
 */
export async function settleTarget(db, key, { resumeAlerts = false } = {}) {
  const moderationCase = await lockCaseIfAny(db, key);
  const target = await findTarget(db, key);
  const flags = moderationFlags({
    caseState: moderationCase?.state,
    reports: moderationCase ? await listReports(db, moderationCase.id) : [],
    authorSuspended: await isSuspended(db, target?.authorId),
  });
  const kind = KINDS[key.targetType];
  // An unpublished trip keeps its flag, so that publishing it again does not get round a decision.
  const tripId = target?.tripId ?? moderationCase?.tripId;
  if (target || tripId) await kind.flag(db, { ...key, tripId }, flags);
  if (resumeAlerts && target?.hidden && !flags.hidden) await kind.resumeAlerts?.(db, key.targetId);
}
