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
import { get, post } from '../http/serveRoute.js';

export default [
  get('/search', search.find, {
    summary: 'Places, sights, streets, addresses and cities that match `q` as typed so far, best and nearest first.',
    query: searchQuery,
  }),
  get('/sights', search.listSights, {
    summary:
      'Sights and main stations around a point, best known first. `listedNearby` counts listed places within 1 km.',
    query: sightsQuery,
  }),
  get('/listing-coverage', search.showCoverage, {
    summary:
      'Whether venues around a point were ever loaded. Without `hasData`, an empty list of places means nothing.',
    query: coverageQuery,
  }),
  get('/reverse', search.reverseGeocode, {
    summary: 'The nearest address to a point, or null.',
    query: reverseQuery,
  }),
  post('/geocode', search.geocode, {
    summary: 'The position of each text, in order. A doubtful match is null, and so is any town but the one at `near`.',
    transaction: false,
    body: geocodeInput,
  }),
  get('/cities', search.listCities, {
    summary: 'Towns, islands and regions whose name starts with `q`, best first. A country gives its largest towns.',
    query: z.object({ q: searchText, limit: paging.limit.unwrap().default(8) }),
  }),
  get('/cities/:id', search.showCity, { summary: 'One town, island or region.' }),
];
