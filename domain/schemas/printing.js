import { z } from 'zod';
import { switchedOn } from './common.js';

export const PAPERS = ['a4', 'letter'];

export const printOptions = z.object({
  paper: z
    .string()
    .toLowerCase()
    .pipe(z.enum(PAPERS, { error: 'paper must be a4 or letter.' }))
    .default('a4'),
  largeType: switchedOn('largeType'),
  privateNotes: switchedOn('privateNotes'),
  bookings: switchedOn('bookings'),
  miles: switchedOn('miles'),
  hour12: switchedOn('hour12'),
  lang: z.string().max(20).optional(),
});
