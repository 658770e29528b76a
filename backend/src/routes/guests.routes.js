import { guestChoices } from '../../../domain/schemas/trips.js';
import * as guests from '../controllers/guests.controller.js';
import { get, patch } from '../http/serveRoute.js';

const page = (path, handler, summary) => get(path, handler, { summary, page: true, auth: 'none', raw: true });

export default [
  patch('/members/:id/guest-link', guests.update, {
    summary: 'Choose whether a guest link shows `privateNotes` and `bookings`, and whether its holder `mayJoin`.',
    trip: { action: 'manage', via: 'tripMembers' },
    body: guestChoices,
  }),
  get('/guest/:token', guests.show, {
    summary: 'The plan behind a guest link, with its `days` and `stops`. Its ETag gives 304 while it is unchanged.',
    auth: 'none',
  }),
  page('/guest/:token', guests.sendPage, 'The page of a guest link.'),
  page('/guest/:token/maps/:day', guests.sendMap, 'The map of one day, counted from 1, on a guest’s page.'),
  page('/guest/:token/join', guests.join, 'Leads to the invite for the guest’s own seat, if the owner allows it.'),
];
