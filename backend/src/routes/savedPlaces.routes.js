import { z } from 'zod';
import { paging } from '../../../domain/schemas/common.js';
import { savedPlaceInput } from '../../../domain/schemas/places.js';
import * as savedPlaces from '../controllers/savedPlaces.controller.js';

export default [
  {
    method: 'get',
    path: '/saved-places',
    summary: 'Your saved places, last saved first.',
    query: z.object(paging),
    handler: savedPlaces.list,
  },
  {
    method: 'post',
    path: '/saved-places',
    summary: 'Save a place. Saving it again changes nothing.',
    body: savedPlaceInput,
    status: 201,
    handler: savedPlaces.save,
  },
  { method: 'delete', path: '/saved-places/:placeId', summary: 'Stop saving a place.', handler: savedPlaces.forget },
];
