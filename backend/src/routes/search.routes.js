import { z } from 'zod';
import { paging, searchText } from '../../../domain/schemas/common.js';
import {
  coverageQuery,
  geocodeInput,
  reverseQuery,
  searchQuery,
  sightsQuery,
} from '../../../domain/schemas/geography.js';
import * as search from '../controllers/search.controller.js';

export default [
  {
    method: 'get',
    path: '/search',
    summary: 'Places, sights, streets, addresses and cities that match `q` as typed so far, best and nearest first.',
    query: searchQuery,
    handler: search.find,
  },
  {
    method: 'get',
    path: '/sights',
    summary:
      'Sights and main stations around a point, best known first. `listedNearby` counts listed places within 1 km.',
    query: sightsQuery,
    handler: search.listSights,
  },
  {
    method: 'get',
    path: '/listing-coverage',
    summary:
      'Whether venues around a point were ever loaded. Without `hasData`, an empty list of places means nothing.',
    query: coverageQuery,
    handler: search.showCoverage,
  },
  {
    method: 'get',
    path: '/reverse',
    summary: 'The nearest address to a point, or null.',
    query: reverseQuery,
    handler: search.reverseGeocode,
  },
  {
    method: 'post',
    path: '/geocode',
    summary: 'The position of each text, in order. A doubtful match is null, and so is any town but the one at `near`.',
    transaction: false,
    body: geocodeInput,
    handler: search.geocode,
  },
  {
    method: 'get',
    path: '/cities',
    summary: 'Towns, islands and regions whose name starts with `q`, best first. A country gives its largest towns.',
    query: z.object({ q: searchText, limit: paging.limit.unwrap().default(8) }),
    handler: search.listCities,
  },
  {
    method: 'get',
    path: '/cities/:id',
    summary: 'One town, island or region.',
    handler: search.showCity,
  },
];
