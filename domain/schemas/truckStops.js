import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import { calendarDate, instant, paging, requiredText } from './common.js';
import { searchArea, venueClaim } from './places.js';

function moment(label) {
  const { error } = refusal('dateAndTime', { label });
  const wall = z.iso.datetime({ local: true, precision: -1, error }).regex(/^(19|20|21).*\d$/, { error });
  return z.union([instant(label), wall], { error });
}

/** A time with no zone, as YYYY-MM-DDTHH:mm, is read on the clocks where the truck stops. */
export const newTruckStopInput = z.object({
  truckName: requiredText('name', LIMITS.stopTitle),
  ...venueClaim,
  startsAt: moment('start'),
  endsAt: moment('end'),
});

export const truckStopSearch = z.object({
  ...searchArea,
  from: calendarDate('from').optional(),
  to: calendarDate('to').optional(),
  ...paging,
});
