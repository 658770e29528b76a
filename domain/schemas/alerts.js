import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import { isKnownZone } from '../localTime.js';
import { cityId, clockTime, id, latitude, longitude, requiredText } from './common.js';

export const newWishlistCity = z.object({ id: id.optional(), cityId });

const idsError = { error: `ids must be a list of at most ${LIMITS.pageSize} alert ids.` };
export const alertIds = z.object({ ids: z.array(id, idsError).max(LIMITS.pageSize, idsError) });

export const position = z.object({ lat: latitude, lng: longitude });

const zoneError = { error: 'timeZone must be a zone’s name, such as Europe/Rome.' };

export const quietHours = z
  .object({
    start: clockTime,
    end: clockTime,
    timeZone: z.string(zoneError).max(60, zoneError).refine(isKnownZone, zoneError),
  })
  .refine(({ start, end }) => start !== end, {
    path: ['end'],
    ...refusal('quietHours'),
  });

export const pushDevice = z.object({ token: requiredText('token', 500) });
