import { toInstant } from '../../../domain/dates.js';
import { authenticate, signInRequired } from '../middleware/authenticate.js';
import { runOnce } from '../middleware/idempotency.js';
import { readJsonBody, refuseNul } from '../middleware/jsonBody.js';
import { limitRequests, withAttemptLimits } from '../middleware/rateLimits.js';
import { authorizeTrip } from '../middleware/tripAccess.js';
import { withdrawFromPublication } from '../services/publicationPrivacy.js';
import { forbidden, parseInput } from './errors.js';
import { sendData } from './respond.js';

// Some platforms write UUIDs in capitals.
const ID_PARAMS = ['id', 'placeId'];

/** Forms and URL builders send `tag=` for no tag. An empty search is still a search. */
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([name, value]) => value !== '' || name === 'q'));

/**
 * Turns a route declaration into an Express handler. docs/architecture.md lists a declaration's keys.
 * A write runs in one transaction, which is the only `db` that its handler sees.
 */
export function serveRoute(server, route) {
  const transactional = route.transaction ?? route.method !== 'get';
  const auth = route.auth ?? 'user';

  async function run(context) {
    if (route.trip) await authorizeTrip(context, route.trip, { lock: transactional });
    const data = await route.handler(context);
    if (transactional && context.trip?.status === 'published')
      await withdrawFromPublication(context.db, context.trip.id);
    return data;
  }

  return async (req, res) => {
    req.routePattern = route.path;
    const now = server.now();
    res.setHeader('Server-Time', now);
    const user = auth === 'none' ? undefined : await authenticate(server.db, req, now);
    await limitRequests(server, user?.id ?? req.ip);
    if (!user && (auth === 'user' || auth === 'moderator')) throw signInRequired();
    if (auth === 'moderator' && !user.isModerator) throw forbidden('Only moderators can do this.');
    refuseNul(req.url);
    for (const name of ID_PARAMS) if (req.params[name]) req.params[name] = req.params[name].toLowerCase();

    const context = {
      server,
      db: server.db,
      req,
      res,
      user,
      now,
      at: toInstant(now),
      params: req.params,
      query: route.query && parseInput(route.query, withoutBlanks(req.query)),
      body: route.body && parseInput(route.body, await readJsonBody(req, res)),
    };
    const work = () => (transactional ? runOnce(context, run) : run(context));
    const data = await (route.limits ? withAttemptLimits(context, route.limits, work) : work());
    if (!route.raw) sendData(req, res, route.status ?? 200, data);
  };
}
