import cors from 'cors';
import express from 'express';
import { notFound } from './http/errors.js';
import { serveRoute } from './http/serveRoute.js';
import { errorHandler } from './middleware/errorHandler.js';
import { signedOutTakeTurns } from './middleware/rateLimits.js';
import { apiHeaders, pageHeaders } from './middleware/securityHeaders.js';
import { webApp } from './middleware/webApp.js';
import { routes } from './routes/index.js';

const SLOW_MS = 250;

/** Logs the route's pattern, never the URL, which can hold an invite code or a search. Quick successes log at debug. */
const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    const level = res.statusCode >= 400 || ms >= SLOW_MS ? 'info' : 'debug';
    log[level]({ method: req.method, route: req.routePattern, status: res.statusCode, ms }, 'request');
  });
  next();
};

export function createApp(server) {
  const { settings, log } = server;
  const app = express();
  app.locals.routes = routes;
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.trustProxy);
  app.post('/api/routes', signedOutTakeTurns());
  app.use(logRequests(log));
  if (settings.corsOrigins)
    app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ['ETag', 'Server-Time', 'Content-Range'] }));

  const headers = apiHeaders(settings);
  for (const route of routes.filter(({ page }) => !page))
    app[route.method](`/api${route.path}`, headers, serveRoute(server, route));
  app.use('/api', headers, () => {
    throw notFound('API call');
  });

  app.use(pageHeaders(settings));
  for (const route of routes.filter(({ page }) => page)) app[route.method](route.path, serveRoute(server, route));
  app.use(webApp());
  app.use(() => {
    throw notFound('page');
  });
  app.use(errorHandler(log));
  return app;
}
