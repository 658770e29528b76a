import { z } from 'zod';
import { PHOTO_LIMITS } from '../media/photos.js';
import { id, instant } from './common.js';

const namedId = (field) => z.guid({ error: `${field} must be a UUID.` }).toLowerCase();

/** A multipart form holds only text, so lists and maps arrive as JSON, or a list with commas between. */
const orJsonText = (schema) =>
  z.preprocess((value) => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      return value.split(',');
    }
  }, schema);

export const newPhotoInput = z.object({
  id: id.optional(),
  stopId: namedId('stopId'),
  takenAt: instant('takenAt').optional(),
});

export const photoFileQuery = z.object({
  size: z.enum(['full', 'small'], { error: 'size must be full or small.' }).default('full'),
});

export const coverInput = z.object({ photoId: namedId('photoId').nullable() });

export const reelsQuery = z.object({
  by: z.enum(['me', 'anyone'], { error: 'by must be me or anyone.' }).default('me'),
});

const countError = { error: `Pick from 1 to ${PHOTO_LIMITS.perReel} photos.` };

export const newReelInput = z.object({
  id: id.optional(),
  tripId: namedId('tripId'),
  photoIds: orJsonText(
    z
      .array(id, countError)
      .min(1, countError)
      .max(PHOTO_LIMITS.perReel, countError)
      .refine((ids) => new Set(ids).size === ids.length, { error: 'Pick each photo once.' }),
  ),
  stopIds: orJsonText(z.record(id, id, { error: 'stopIds must map photo ids to stop ids.' })).optional(),
});
