import { randomUUID } from 'node:crypto';
import { newDay, planDateChange, withMovedNote, withoutMovedNote } from '../../../../domain/trips/days.js';
import { changeDetails, nextVersion } from '../../../../domain/trips/merging.js';
import { LIMITS } from '../../../../domain/limits.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { codePointCount } from '../../../../domain/text.js';
import { phrase } from '../../../../domain/messages.js';
import { ApiError, limitReached } from '../../http/errors.js';
import { recordChange } from '../../models/changes.js';
import { findDay, insertDays, listDays, saveDateChange, takeDateChange, updateDay } from '../../models/days.js';
import { listStops, savePositions } from '../../models/stops.js';
import { withDatesFollowing } from './stopSchedule.js';

const counted = (count, noun) => (count === 0 ? null : `${count} ${noun}${count === 1 ? '' : 's'}`);

function confirmationNeeded({ redatedStopCount, redatedNoteCount, displacedStops, removedDays, daysCutFromStart }) {
  const what = [counted(redatedStopCount, 'stop'), counted(redatedNoteCount, 'note')].filter(Boolean).join(' and ');
  const holdsSomething = (day) => Boolean(day.note) || displacedStops.some((stop) => stop.dayId === day.id);
  return new ApiError(409, 'confirm_dates', `${what} would change date. Confirm to go on.`, {
    redatedStopCount,
    redatedNoteCount,
    displacedStopCount: displacedStops.length,
    displacedNoteCount: removedDays.filter((day) => day.note).length,
    offersFirstDay: daysCutFromStart.some(holdsSomething),
  });
}

async function saveNote(context, day, changes, joined) {
  const { db, user, now } = context;
  if (codePointCount(changes.note) > LIMITS.note) {
    throw limitReached(phrase('movedNotesTooLong', { max: LIMITS.note }));
  }
  const version = nextVersion(day.updatedAt, {}, now);
  await updateDay(db, day.id, { ...changes, updatedBy: user.id, updatedAt: version });
  const { fields } = changeDetails(day, changes);
  await recordChange(context, 'day_changed', day.id, { date: day.date, version, joined, fields, before: {} });
  return version;
}

/** Stores a day's stops in this order. */
function saveOrder(db, dayId, stops) {
  if (stops.length > LIMITS.stopsPerDay) {
    throw limitReached(phrase('dayOverfull', { stops: stops.length, max: LIMITS.stopsPerDay }));
  }
  const placed = stops.map((stop, orderIndex) =>
    stop.dayId === dayId && stop.orderIndex === orderIndex ? stop : { ...stop, dayId, orderIndex },
  );
  return savePositions(db, stops, placed);
}

/** Removes days, and gives their stops and notes to `day`. Returns what Undo needs to know about that day. */
async function gather(context, day, removedDays, { grouped, inFront }) {
  const { db } = context;
  const [own, moved] = [grouped.get(day.id) ?? [], removedDays.flatMap(({ id }) => grouped.get(id))];
  await saveOrder(db, day.id, inFront ? [...moved, ...own] : [...own, ...moved]);
  for (const { id } of removedDays) await updateDay(db, id, { removed: true, movedTo: day.id });

  const written = removedDays.filter(({ note }) => note);
  const joined = written.map(({ id }) => id);
  const note = written.reduce((gathered, removed) => ({ ...gathered, ...withMovedNote(gathered, removed) }), day);
  const version =
    written.length > 0 && (await saveNote(context, day, { note: note.note, notePrivate: note.notePrivate }, joined));
  return {
    dayId: day.id,
    notePrivate: day.notePrivate,
    version,
    from: removedDays.map(({ id }) => ({ id, stopIds: grouped.get(id).map((stop) => stop.id) })),
  };
}

/** `moveTo: 'first'` sends what was on days cut from the start to the first day. All else goes to the last. */
export async function changeTripDates(context, stored, range, { confirm, moveTo }) {
  const { db, trip, user, at } = context;
  const [oldDays, stops] = [await listDays(db, trip.id), await listStops(db, trip.id)];
  const plan = planDateChange({ days: oldDays, stops }, range);
  const days = plan.slots.map(({ date, day }) =>
    day ? { ...day, date } : newDay({ id: randomUUID(), tripId: trip.id, date }, { userId: user.id, at }),
  );

  const grouped = stopsByDay(oldDays, stops);
  const toFirst = moveTo === 'first' && days.length > 1 ? plan.daysCutFromStart : [];
  const toLast = plan.removedDays.filter((day) => !toFirst.includes(day));
  // A stay that is still under way on the day that takes it only starts later, so it keeps its check-out.
  const shortenedIds = plan.daysCutFromStart.flatMap((day) => {
    const { date } = toFirst.includes(day) ? days[0] : days.at(-1);
    return grouped.get(day.id).flatMap((stop) => (stop.checkOutDate > date ? stop.id : []));
  });

  const gathered = [];
  async function rearrange() {
    const added = days.filter((_day, i) => !plan.slots[i].day);
    if (added.length > 0) await insertDays(db, added);
    for (const { date, day } of plan.slots) if (day && day.date !== date) await updateDay(db, day.id, { date });
    if (toFirst.length > 0) gathered.push(await gather(context, days[0], toFirst, { grouped, inFront: true }));
    if (toLast.length > 0) gathered.push(await gather(context, days.at(-1), toLast, { grouped }));
  }
  await withDatesFollowing(context, rearrange, shortenedIds);
  const { carriedCity } = plan;
  if (carriedCity) await updateDay(db, carriedCity.dayId, { cityId: carriedCity.cityId });

  // Asked last, so that nobody confirms a change that is then refused. A refusal rolls everything back.
  if (plan.redatedStopCount + plan.redatedNoteCount > 0 && !confirm) throw confirmationNeeded(plan);
  await saveDateChange(db, trip.id, {
    outline: { startDate: stored.startDate, endDate: stored.endDate },
    title: { from: stored.title, to: context.body.title },
    days: oldDays.map(({ id, date }) => ({ id, date })),
    gathered,
    shortenedIds,
    carriedCity,
  });
}

/** Gives back to the removed days whatever of theirs is still on the day that took it. */
async function scatter(context, { dayId, notePrivate, version, from }) {
  const { db, trip } = context;
  const day = await findDay(db, trip.id, dayId);
  const stops = (await listStops(db, trip.id)).filter((stop) => stop.dayId === dayId);
  const returning = new Set(from.flatMap(({ stopIds }) => stopIds));
  let { note } = day;
  for (const { id, stopIds } of from) {
    await saveOrder(
      db,
      id,
      stops.filter((stop) => stopIds.includes(stop.id)),
    );
    note = withoutMovedNote(note, await findDay(db, trip.id, id));
  }
  await saveOrder(
    db,
    dayId,
    stops.filter((stop) => !returning.has(stop.id)),
  );
  if (note !== day.note)
    await saveNote(context, day, { note, notePrivate: day.updatedAt === version ? notePrivate : day.notePrivate }, []);
}

async function restoreDays(context, earlier) {
  const { db, trip } = context;
  for (const gathered of earlier.gathered) await scatter(context, gathered);
  for (const { id, date } of earlier.days) await updateDay(db, id, { date, removed: false, movedTo: null });

  const days = await listDays(db, trip.id);
  const added = days.filter((day) => !earlier.days.some(({ id }) => id === day.id));
  const lastDay = days.find(({ id }) => id === earlier.days.at(-1).id);
  const grouped = stopsByDay(days, await listStops(db, trip.id));
  if (added.length > 0) await gather(context, lastDay, added, { grouped });

  const { dayId, cityId } = earlier.carriedCity ?? {};
  if (days.some((day) => day.id === dayId && day.cityId === cityId)) await updateDay(db, dayId, { cityId: null });
}

/** Takes back the trip's latest change of dates, and keeps what was added since. Gives the trip's fields to store. */
export async function undoDateChange(context, stored) {
  const earlier = await takeDateChange(context.db, context.trip.id);
  if (!earlier) throw new ApiError(409, 'nothing_to_undo', phrase('nothingToUndo'));
  await withDatesFollowing(context, () => restoreDays(context, earlier), earlier.shortenedIds);
  return { ...earlier.outline, ...(stored.title === earlier.title.to && { title: earlier.title.from }) };
}
