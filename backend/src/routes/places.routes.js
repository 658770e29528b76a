import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import {
  newPlaceInput,
  placeChanges,
  placeSearch,
  savedPlaceInput,
  suggestionSearch,
} from '../../../domain/schemas/places.js';
import * as places from '../controllers/places.controller.js';
import { del, get, patch, post } from '../http/serveRoute.js';
import { correctionLimit, submissionLimit } from '../middleware/rateLimits.js';

export default [
  get('/places', places.list, {
    summary:
      'Public places around a point, one for each venue, nearest first, each with `distanceM`. With no `near`, the newest. `q` searches names and kinds of food, `hours=true` adds today’s `hours` and `timeZone`, and `openNow=true` keeps those listed as open.',
    query: placeSearch,
  }),
  get('/places/suggestions', places.suggest, {
    summary:
      'Places with a gluten-free listing around a point, dedicated ones first and unconfirmed ones last, one for each chain. With `date`, each has its `hours`.',
    query: suggestionSearch,
  }),
  get('/places/:id', places.show, { summary: 'One place.' }),
  post('/places', places.create, {
    summary: 'Add a public place, or with `source: "user"` a private pin, which is also saved.',
    body: newPlaceInput,
    limits: [submissionLimit],
    status: 201,
  }),
  patch('/places/:id', places.update, {
    summary: 'Correct a place or private pin that you added.',
    body: placeChanges,
    limits: [correctionLimit],
  }),
  del('/places/:id', places.withdraw, {
    summary: 'Withdraw a place or private pin that you added. Stops there stay, without its claim.',
  }),
  get('/saved-places', places.listSaved, {
    summary: 'Your saved places, last saved first.',
    query: z.object(paging),
  }),
  post('/saved-places', places.save, {
    summary: 'Save a place. Saving it again changes nothing.',
    body: savedPlaceInput,
    status: 201,
  }),
  del('/saved-places/:placeId', places.unsave, { summary: 'Stop saving a place.' }),
];
