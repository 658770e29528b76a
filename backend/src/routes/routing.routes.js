import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { routeQuery, routesInput, shorterOrderInput } from '../../../domain/schemas/geography.js';
import { tooFast } from '../http/errors.js';
import { perServer } from '../runtime.js';
import { proposeOrder, routeBetween, routeEach } from '../regions/roads/routing.js';

const LEGS_PER_MINUTE = 4000;

const legLimiter = perServer(() => new RateLimiterMemory({ points: LEGS_PER_MINUTE, duration: 60 }));

/** A batch is one request but the work of many. */
async function countLegs({ server, user, req }, count) {
  if (!server.settings.rateLimits) return;
  await legLimiter(server)
    .consume(user?.id ?? req.ip, count)
    .catch((state) => Promise.reject(tooFast(state.msBeforeNext)));
}

export default [
  {
    method: 'get',
    path: '/route',
    summary: 'The driving route between two points. Its `polyline` is encoded with six decimals.',
    query: routeQuery,
    handler: ({ server, query }) => routeBetween(server, query.from, query.to),
  },
  {
    method: 'post',
    path: '/routes',
    summary: 'The driving route for each pair of points, in order. Open to all, for published trips.',
    auth: 'optional',
    transaction: false,
    body: routesInput,
    async handler(context) {
      await countLegs(context, context.body.pairs.length);
      return { items: await routeEach(context.server, context.body.pairs, { isSignedIn: Boolean(context.user) }) };
    },
  },
  {
    method: 'post',
    path: '/routes/shorter-order',
    summary: 'A quicker order in which to drive to some points, as indexes. `fixed` points keep their place.',
    transaction: false,
    body: shorterOrderInput,
    async handler(context) {
      await countLegs(context, context.body.points.length ** 2);
      return proposeOrder(context.server, context.body.points);
    },
  },
];
