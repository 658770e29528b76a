import { z } from 'zod';
import { cityId, paging, searchText } from '../../../domain/schemas/common.js';
import { notFound, parseInput } from '../http/errors.js';
import { findCity, suggestCities } from '../services/search/gazetteer.js';

export default [
  {
    method: 'get',
    path: '/cities',
    summary: 'Towns, islands and regions whose name starts with `q`, best first. A country gives its largest towns.',
    query: z.object({ q: searchText, limit: paging.limit.unwrap().default(8) }),
    handler: ({ query }) => ({ items: suggestCities(query.q, query.limit), next: null }),
  },
  {
    method: 'get',
    path: '/cities/:id',
    summary: 'One town, island or region.',
    handler({ params }) {
      const city = findCity(parseInput(cityId, params.id));
      if (!city) throw notFound('city');
      return city;
    },
  },
];
