// Keeps a stay's check-out and a journey's arrival in step with the stop's day.
import { movedDates, scheduleProblems } from '../../../../domain/trips/schedule.js';
import { invalidField } from '../../http/errors.js';
import { findDay } from '../../models/days.js';
import { listDatedStops, updateStop } from '../../models/stops.js';
import { timeZoneOfStop } from './stopDetails.js';

/** A removed day keeps the date that it had, and so does a stop that went back to being an idea. */
export const findDateOf = async (db, { tripId, dayId, lastDate }) =>
  dayId ? (await findDay(db, tripId, dayId)).date : lastDate;

const withOwnZone = (end) => end && { ...end, timeZone: timeZoneOfStop(end, null) };

/** Refuses a stop whose check-out or arrival is too early for a day with this date. */
export function requireSchedule(stop, date) {
  const zoned = { ...withOwnZone(stop), arrival: withOwnZone(stop.arrival) };
  const [problem] = Object.entries(scheduleProblems({ days: [{ id: stop.dayId, date }] }, zoned));
  if (problem) throw invalidField(...problem);
}

/**
 * Runs `work`, which moves stops between days or days between dates, and then moves each check-out and arrival as far
 * as its stop went. Deleted stops follow too, since they can be brought back. The stays in `keptIds` keep theirs.
 */
export async function withDatesFollowing({ db, trip }, work, keptIds = []) {
  const before = new Map((await listDatedStops(db, trip.id)).map((stop) => [stop.id, stop.date]));
  const result = await work();
  for (const stop of await listDatedStops(db, trip.id)) {
    if (keptIds.includes(stop.id) && stop.date <= stop.checkOutDate) continue;
    const moved = movedDates(stop, before.get(stop.id), stop.date);
    if (Object.keys(moved).length > 0) await updateStop(db, stop.id, moved);
  }
  return result;
}
