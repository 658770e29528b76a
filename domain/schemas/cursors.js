import { z } from 'zod';

/** The cursor of a list that is sorted by an instant, and then by id. */
export const instantAndId = z.tuple([z.string(), z.string()]);
