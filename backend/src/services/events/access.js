import { isOpenTo } from '../../../../domain/community/reports.js';
import { notFound, unavailable } from '../../http/errors.js';

/** Anyone may read an event, signed in or not, unless it is hidden. */
export function requireVisibleEvent(event, user) {
  if (!event) throw notFound('event');
  if (user ? !isOpenTo(user, event) : event.hidden) throw unavailable('event', event);
  return event;
}
