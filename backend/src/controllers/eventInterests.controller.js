import { toInstant } from '../../../domain/dates.js';
import { isQuietNow } from '../../../domain/events/alerts.js';
import { eventStatus } from '../../../domain/events/events.js';
import { MOST_INTERESTS, reminderMoment } from '../../../domain/events/reminders.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, limitReached } from '../http/errors.js';
import { lockUsers } from '../models/alerts.js';
import { findQuietHours } from '../models/alertSettings.js';
import { deleteInterest, insertInterest, listInterests } from '../models/eventInterests.js';
import { findEvent } from '../models/events.js';
import { requireVisibleEvent } from '../services/events/access.js';
import { presentEvent } from '../views/events.view.js';

export async function list(context) {
  const { db, user, now, at } = context;
  const quietHours = await findQuietHours(db, user.id);
  const items = (await listInterests(db, user.id, at)).map((event) => {
    const status = eventStatus(event, now);
    return {
      ...(event.hidden ? { id: event.id, status } : presentEvent(event, context)),
      interestedAt: event.interestedAt,
      remindAt: status === 'scheduled' ? toInstant(reminderMoment(event, quietHours)) : null,
    };
  });
  return { items, next: null, isQuiet: isQuietNow(quietHours, now) };
}

export async function add({ db, user, params, now, at }) {
  const event = requireVisibleEvent(await findEvent(db, params.id), user);
  if (eventStatus(event, now) !== 'scheduled') throw new ApiError(409, 'event_over', phrase('eventOver'));
  await lockUsers(db, [user.id]);
  const others = (await listInterests(db, user.id, at)).filter(({ id }) => id !== event.id);
  if (others.length >= MOST_INTERESTS) throw limitReached(phrase('mostInterests', { max: MOST_INTERESTS }));
  await insertInterest(db, { userId: user.id, eventId: event.id, createdAt: at });
}

export async function remove({ db, user, params }) {
  await deleteInterest(db, user.id, params.id);
}
