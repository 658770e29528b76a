import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { refusal } from '../messages.js';
import { editStamp } from './common.js';
import { newStopInput, wholePoint } from './stops.js';

const IDEA_FIELDS = [
  ...['id', 'type', 'title', 'placeId', 'eventId', 'truckStopId', 'sourceSeen', 'lat', 'lng', 'address'],
  ...['note', 'notePrivate', 'link', 'phone', 'activity', 'durationMin', 'time', 'meal', 'mode', 'updatedAt'],
];

const shape = Object.fromEntries(IDEA_FIELDS.map((field) => [field, newStopInput.shape[field]]));

// The rows of an imported list have null for what is unknown.
const nullAsNone = (schema) => z.preprocess((value) => value ?? undefined, schema).optional();

export const newIdeaInput = z
  .object({ ...shape, address: nullAsNone(shape.address), note: nullAsNone(shape.note) })
  .refine(...wholePoint);

export const newIdeasInput = z.object({
  ideas: z
    .array(newIdeaInput, { error: 'Give ideas as a list.' })
    .max(LIMITS.ideasPerTrip, refusal('fullIdeas', { max: LIMITS.ideasPerTrip })),
  updatedAt: editStamp.updatedAt,
});
