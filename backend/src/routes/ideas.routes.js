import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { paging } from '../../../domain/schemas/common.js';
import { newIdeaInput, newIdeasInput } from '../../../domain/schemas/ideas.js';
import { removalBasis, stopEdit } from '../../../domain/schemas/stops.js';
import * as ideas from '../controllers/ideas.controller.js';
import * as stops from '../controllers/stops.controller.js';
import { del, get, patch, post, put } from '../http/serveRoute.js';

const editIdea = { action: 'edit', via: 'stops' };
// A heart is a vote and changes nothing of the plan, so viewers have one too.
const heartIdea = { action: 'read', via: 'stops' };

export default [
  get('/trips/:id/ideas', ideas.list, {
    summary: 'The trip’s ideas, in the order that they were added.',
    trip: { action: 'read' },
    query: z.object(paging),
  }),
  post('/trips/:id/ideas', ideas.create, {
    summary: 'Add an idea. One that the trip already has, with no new note or link, is given back instead.',
    trip: { action: 'edit' },
    body: newIdeaInput,
    status: 201,
  }),
  post('/trips/:id/ideas/batch', ideas.createMany, {
    summary: 'Add all of `ideas` or none, leaving out those that are already ideas or stops.',
    trip: { action: 'edit' },
    body: newIdeasInput,
    maxBodyKb: LIMITS.ideasBatchKb,
    status: 201,
  }),
  patch('/ideas/:id', stops.update, {
    summary: 'Change an idea, by the same rules as a stop. A `dayId` makes it a stop of that day, with the same id.',
    trip: editIdea,
    body: stopEdit,
  }),
  del('/ideas/:id', stops.remove, {
    summary: 'Delete an idea. Gives it with `deletedAt`.',
    trip: editIdea,
    body: removalBasis,
  }),
  post('/ideas/:id/restore', stops.restore, { summary: 'Undo an idea’s deletion.', trip: editIdea }),
  put('/ideas/:id/heart', ideas.heart, { summary: 'Heart an idea. Gives its `hearts`.', trip: heartIdea }),
  del('/ideas/:id/heart', ideas.unheart, { summary: 'Take the caller’s heart off an idea.', trip: heartIdea }),
];
