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
import { correctionLimit, submissionLimit } from '../middleware/rateLimits.js';

export default [
  {
    method: 'get',
    path: '/places',
    summary:
      'Public places around a point, one for each venue, nearest first, each with `distanceM`. With no `near`, the newest.',
    query: placeSearch,
    handler: places.list,
  },
  {
    method: 'get',
    path: '/places/suggestions',
    summary: 'Places with a gluten-free listing around a point, dedicated ones first and unconfirmed ones last.',
    query: suggestionSearch,
    handler: places.suggest,
  },
  { method: 'get', path: '/places/:id', summary: 'One place.', handler: places.show },
  {
    method: 'post',
    path: '/places',
    summary: 'Add a public place, or with `source: "user"` a private pin, which is also saved.',
    body: newPlaceInput,
    limits: [submissionLimit],
    status: 201,
    handler: places.create,
  },
  {
    method: 'patch',
    path: '/places/:id',
    summary: 'Correct a place or private pin that you added.',
    body: placeChanges,
    limits: [correctionLimit],
    handler: places.update,
  },
  {
    method: 'delete',
    path: '/places/:id',
    summary: 'Withdraw a place or private pin that you added. Stops there stay, without its claim.',
    handler: places.withdraw,
  },
  {
    method: 'get',
    path: '/saved-places',
    summary: 'Your saved places, last saved first.',
    query: z.object(paging),
    handler: places.listSaved,
  },
  {
    method: 'post',
    path: '/saved-places',
    summary: 'Save a place. Saving it again changes nothing.',
    body: savedPlaceInput,
    status: 201,
    handler: places.save,
  },
  { method: 'delete', path: '/saved-places/:placeId', summary: 'Stop saving a place.', handler: places.unsave },
];
