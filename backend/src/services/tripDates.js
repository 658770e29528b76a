import { randomUUID } from 'node:crypto';
import { mergeNotes, newDay, planDateChange } from '../../../domain/days.js';
import { nextVersion } from '../../../domain/lastWriteWins.js';
import { LIMITS } from '../../../domain/limits.js';
import { stopsOfDay } from '../../../domain/ordering.js';
import { codePointCount } from '../../../domain/text.js';
import { ApiError, limitReached } from '../http/errors.js';
import { insertDays, listDays, updateDay } from '../models/days.js';
import { listStops, savePositions } from '../models/stops.js';

function confirmationNeeded({ redatedStopCount, displacedStops }) {
  const message = `${redatedStopCount} ${redatedStopCount === 1 ? 'stop' : 'stops'} would change date. Confirm to go on.`;
  return new ApiError(409, 'confirm_dates', message, { redatedStopCount, displacedStopCount: displacedStops.length });
}

export async function changeTripDates({ db, trip, user, now, at }, range, confirmed) {
  const stops = await listStops(db, trip.id);
  const plan = planDateChange({ days: await listDays(db, trip.id), stops }, range);
  const days = plan.slots.map(
    ({ date, day }) => day ?? newDay({ id: randomUUID(), tripId: trip.id, date }, { userId: user.id, at }),
  );
  const lastDay = days.at(-1);

  const alreadyThere = stopsOfDay(stops, lastDay.id).length;
  const total = alreadyThere + plan.displacedStops.length;
  if (total > LIMITS.stopsPerDay) {
    throw limitReached(
      `The last day would have ${total} stops, and a day holds at most ${LIMITS.stopsPerDay}. Move or delete some first.`,
    );
  }
  const merged = plan.removedDays.some((day) => day.note) && mergeNotes([lastDay, ...plan.removedDays]);
  if (merged && codePointCount(merged.note) > LIMITS.note) {
    throw limitReached(
      `The notes of the removed days do not fit in the last day’s: a note holds at most ${LIMITS.note.toLocaleString('en')} characters. Shorten some first.`,
    );
  }
  if (plan.redatedStopCount > 0 && !confirmed) throw confirmationNeeded(plan);

  const added = days.filter((_day, i) => !plan.slots[i].day);
  if (added.length > 0) await insertDays(db, added);
  for (const { date, day } of plan.slots) if (day && day.date !== date) await updateDay(db, day.id, { date });
  for (const day of plan.removedDays) await updateDay(db, day.id, { removed: true });

  if (merged) {
    const updatedAt = nextVersion(lastDay.updatedAt, {}, now);
    await updateDay(db, lastDay.id, { ...merged, updatedBy: user.id, updatedAt });
  }
  await savePositions(
    db,
    [],
    plan.displacedStops.map((stop, i) => ({ id: stop.id, dayId: lastDay.id, orderIndex: alreadyThere + i })),
  );
}
