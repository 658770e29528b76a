import { setImmediate as breathe } from 'node:timers/promises';
import { LISTED_WITHIN_M } from '../../../domain/geo/sights.js';
import {
  coverageQuery,
  geocodeInput,
  reverseQuery,
  searchQuery,
  sightsQuery,
} from '../../../domain/schemas/geography.js';
import { countListedNear } from '../models/listedNearby.js';
import { describePoint, geocodeText, ownTownNamed, searchText } from '../services/search/geocode.js';
import { hasVenueData } from '../services/search/coverage.js';
import { sightsAround } from '../services/search/sights.js';

export default [
  {
    method: 'get',
    path: '/search',
    summary: 'Places, sights, streets, addresses and cities that match `q` as typed so far, best and nearest first.',
    query: searchQuery,
    handler: async ({ server, user, query: { q, near, limit } }) => ({
      items: await searchText(server, q, { near, limit, userId: user.id }),
      next: null,
    }),
  },
  {
    method: 'get',
    path: '/sights',
    summary:
      'Sights and main stations around a point, best known first. `listedNearby` counts listed places within 1 km.',
    query: sightsQuery,
    async handler({ db, user, query: { near, radiusKm, limit } }) {
      const sights = sightsAround(near, radiusKm * 1000).slice(0, limit);
      const counts = await countListedNear(db, sights, { radiusM: LISTED_WITHIN_M, userId: user.id });
      return { items: sights.map((sight, i) => ({ ...sight, listedNearby: counts[i] })), next: null };
    },
  },
  {
    method: 'get',
    path: '/listing-coverage',
    summary:
      'Whether venues around a point were ever loaded. Without `hasData`, an empty list of places means nothing.',
    query: coverageQuery,
    handler: async ({ server, user, query }) => ({ hasData: await hasVenueData(server, query.near, user.id) }),
  },
  {
    method: 'get',
    path: '/reverse',
    summary: 'The nearest address to a point, or null.',
    query: reverseQuery,
    handler: ({ server, query }) => describePoint(server, query.at),
  },
  {
    method: 'post',
    path: '/geocode',
    summary: 'The position of each text, in order. A doubtful match is null, and so is any town but the one at `near`.',
    transaction: false,
    body: geocodeInput,
    async handler({ server, body }) {
      const items = [];
      for (const text of body.texts) {
        items.push(ownTownNamed(text, body.near) ?? (await geocodeText(server, text, body.near)));
        await breathe();
      }
      return { items };
    },
  },
];
