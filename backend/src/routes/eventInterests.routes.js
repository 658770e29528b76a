import * as interests from '../controllers/eventInterests.controller.js';
import { del, get, put } from '../http/serveRoute.js';

export default [
  get('/me/interests', interests.list, {
    summary: 'The events that you are interested in and that have not ended, each with its `remindAt`.',
  }),
  put('/events/:id/interest', interests.add, {
    summary: 'Keep an event in your list. Doing it again changes nothing.',
  }),
  del('/events/:id/interest', interests.remove, { summary: 'Take an event out of your list.' }),
];
