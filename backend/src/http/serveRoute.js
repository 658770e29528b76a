import { toInstant } from '../../../domain/dates.js';
import { meterWrites } from '../db/writeMeter.js';
import { authenticate, signInRequired } from '../middleware/authenticate.js';
import { fairShareOf } from '../middleware/fairShare.js';
import { runOnce } from '../middleware/idempotency.js';
import { readJsonBody, refuseNul } from '../middleware/jsonBody.js';
import { backlogOf } from '../middleware/overload.js';
import { limitRequests, withAttemptLimits } from '../middleware/rateLimits.js';
import { requireStorageBudget } from '../middleware/storageBudget.js';
import { authorizeTrip, withdrawPrivateContent } from '../middleware/tripAccess.js';
import { isSuspended } from '../models/suspensions.js';
import { tripTag } from '../views/trips.view.js';
import { forbidden, parseInput } from './errors.js';
import { clientHas, sendData, Serialized } from './respond.js';

// Some platforms write UUIDs in capitals.
const ID_PARAMS = ['id', 'placeId'];

/** Forms and URL builders send `tag=` for no tag. An empty search is still a search. */
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([name, value]) => value !== '' || name === 'q'));

/**
 * Declares a route, as in `get('/trips', trips.list, { summary, query })`.
 * docs/contributor/architecture.md lists the options.
 */
const declare = (method) => (path, handler, options) => ({ method, path, handler, ...options });

export const get = declare('get');
export const post = declare('post');
export const put = declare('put');
export const patch = declare('patch');
export const del = declare('delete');

/**
 * Turns a route declaration into an Express handler.
 * A write runs in one transaction, which is the only `db` that its handler sees.
 */
export function serveRoute(server, route) {
  const transactional = route.transaction ?? route.method !== 'get';
  const auth = route.auth ?? 'user';
  const removes = route.removes ?? route.method === 'delete';
  // Files, uploads, passwords and routing mostly wait, and have limits of their own.
  const mostlyWaits = (route.raw && !route.computes) || route.form || (route.transaction === false && !route.trip);
  const takesTurns = server.settings.rateLimits && !mostlyWaits;
  const backlog = backlogOf(server);

  /** The access check, then the controller, then the privacy step. */
  async function run(context) {
    if (route.trip) await authorizeTrip(context, route.trip, { lock: transactional });
    // A submission that was still arriving when its account was suspended would otherwise stay public.
    else if (transactional && (await isSuspended(context.db, context.user?.id))) throw signInRequired();
    const data = await route.handler(context);
    if (transactional) await withdrawPrivateContent(context);
    return data;
  }

  function perform(context, write) {
    const work = () => (transactional ? runOnce(context, write) : write(context));
    const done = route.limits ? withAttemptLimits(context, route.limits, work) : work();
    return mostlyWaits ? done : backlog.waitFor(done);
  }

  function reply({ req, res }, data) {
    if (!route.raw) sendData(req, res, route.status ?? 200, data);
  }

  /** The same call, counted against its caller's share of the server's time and storage. */
  async function answerWithin(share, context) {
    const meter = transactional && context.user && (await requireStorageBudget(context, { removes }));
    const data = await perform(context, async (inner) => {
      if (meter) await meterWrites(inner.db, meter);
      return share.charge(() => run(inner));
    });
    await share.charge(() => reply(context, data));
  }

  return async (req, res) => {
    req.routePattern = route.path;
    const now = server.now();
    res.setHeader('Server-Time', now);
    backlog.requireRoom();
    const user = auth === 'none' ? undefined : await backlog.waitFor(authenticate(server.db, req, now, route));
    const caller = user?.id ?? req.ip;
    await limitRequests(server, caller);
    if (!user && (auth === 'user' || auth === 'moderator')) throw signInRequired();
    if (auth === 'moderator' && !user.isModerator) throw forbidden('Only moderators can do this.');
    const etag = user?.polled && tripTag(user.polled);
    if (etag && clientHas(req, etag)) return reply({ req, res }, new Serialized('', etag));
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
      body: route.body && parseInput(route.body, await readJsonBody(req, res, route.maxBodyKb)),
    };
    if (!takesTurns) return reply(context, await perform(context, run));
    const share = fairShareOf(server, caller);
    return share.takeTurn(() => answerWithin(share, context), { isWrite: transactional });
  };
}
