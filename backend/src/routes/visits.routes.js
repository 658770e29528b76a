import { z } from 'zod';
import { HOUR_MS } from '../../../domain/dates.js';
import { paging } from '../../../domain/schemas/common.js';
import { markInput, visitReportInput } from '../../../domain/schemas/visits.js';
import * as visits from '../controllers/visits.controller.js';
import { del, get, put } from '../http/serveRoute.js';
import { byUser } from '../middleware/rateLimits.js';

export default [
  get('/places/:id/visit-reports', visits.list, {
    summary: 'A venue’s visit reports, latest month first, with its `visits` and the totals of their `answers`.',
    query: z.object(paging),
  }),
  put('/places/:id/visit-report', visits.save, {
    summary: 'Make or replace your one report of a visit to a venue. Others see its month, and never who wrote it.',
    body: visitReportInput,
    limits: [{ name: 'visit-report', max: 60, windowMs: HOUR_MS, by: byUser }],
  }),
  del('/places/:id/visit-report', visits.remove, { summary: 'Delete your report of a venue.' }),
  get('/me/visit-reports', visits.listOwn, { summary: 'Your own visit reports.', query: z.object(paging) }),
  get('/me/place-marks', visits.listMarks, { summary: 'Your marks, by place id.' }),
  get('/me/marked-places', visits.listMarked, {
    summary: 'The places that you marked, by name.',
    query: z.object(paging),
  }),
  put('/places/:id/mark', visits.mark, {
    summary: 'Privately mark a venue `favourite`, or `never_again`, which leaves it out of your suggestions.',
    body: markInput,
  }),
  del('/places/:id/mark', visits.unmark, { summary: 'Remove your mark from a venue.' }),
];
