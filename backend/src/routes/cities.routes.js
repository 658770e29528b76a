import { z } from 'zod';
import { cityId, paging, searchText } from '../../../domain/schemas/common.js';
import { notFound, parseInput } from '../http/errors.js';
import { findCity, suggestCities } from '../services/gazetteer.js';

export default [
  {
    method: 'get',
    path: '/cities',
    summary: 'Towns whose name starts with `q`, in any of their languages, best first. A country gives its largest.',
    query: z.object({ q: searchText, limit: paging.limit.unwrap().default(8) }),
    handler: ({ query }) => ({ items: suggestCities(query.q, query.limit), next: null }),
  },
  {
    method: 'get',
    path: '/cities/:id',
    summary: 'One town.',
    handler({ params }) {
      const city = findCity(parseInput(cityId, params.id));
      if (!city) throw notFound('city');
      return city;
    },
  },
];
