import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import { FEED_SORTS, PUBLISH_LIMITS, TRIP_TAGS } from '../community/publishing.js';
import { currentPassword } from './auth.js';
import { calendarDate, cityId, flag, id, optionalText, paging, point, searchText, switchedOn } from './common.js';

const tag = z.enum(TRIP_TAGS, { error: `A tag must be one of: ${TRIP_TAGS.join(', ')}.` });

export const publishChoices = z
  .object({
    summary: optionalText('summary', PUBLISH_LIMITS.summary),
    tags: z
      .array(tag, { error: 'tags must be a list.' })
      .max(PUBLISH_LIMITS.tags, refusal('tags', { max: PUBLISH_LIMITS.tags })),
    masks: z.record(id, flag, { error: 'masks must map stop ids to true (masked) or false (shown).' }),
    showReports: z.literal(false, { error: 'showReports can be switched on only by publishing.' }),
  })
  .partial();

export const publishRequest = publishChoices.extend({
  showReports: flag.optional(),
  fingerprint: z.string().max(40).optional(),
});

function dayCount(label) {
  const error = `${label} must be a whole number from 1 to ${LIMITS.tripDays}.`;
  return z.coerce.number({ error }).int({ error }).min(1, { error }).max(LIMITS.tripDays, { error });
}

export const feedQuery = z
  .object({
    q: searchText.default(''),
    cityId: cityId.optional(),
    tag: tag.optional(),
    dedicated: switchedOn('dedicated'),
    minDays: dayCount('minDays').optional(),
    maxDays: dayCount('maxDays').optional(),
    sort: z.enum(FEED_SORTS, { error: `sort must be one of: ${FEED_SORTS.join(', ')}.` }).default('newest'),
    near: point.optional(),
    ...paging,
    limit: paging.limit.unwrap().default(20),
  })
  .refine((query) => query.sort !== 'nearest' || query.near, {
    path: ['near'],
    error: 'Sorting by nearest needs near=lat,lng.',
  });

export const copyRequest = z.object({ id: id.optional(), startDate: calendarDate('firstDay') });

export const accountDeletion = z.object({ password: currentPassword });
