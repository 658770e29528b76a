import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { paging, requiredText } from './common.js';
import { rangeEnd, venueTime } from './events.js';
import { changesTo, searchArea, venueClaim } from './places.js';

export const newTruckStopInput = z.object({
  truckName: requiredText('name', LIMITS.stopTitle),
  ...venueClaim,
  startsAt: venueTime('start'),
  endsAt: venueTime('end'),
});

export const truckStopChanges = changesTo(newTruckStopInput);

export const truckStopSearch = z.object({ ...searchArea, from: rangeEnd('from'), to: rangeEnd('to'), ...paging });
