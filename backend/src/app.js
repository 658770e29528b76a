import cors from 'cors';
import express from 'express';
import { collectDefaults } from './config/discover.js';
import { notFound } from './http/errors.js';
import { serveRoute } from './http/serveRoute.js';
import { errorHandler } from './middleware/errorHandler.js';
import { logRequests } from './middleware/requestLog.js';
import { apiHeaders, pageHeaders } from './middleware/securityHeaders.js';
import { signedOutTakeTurns } from './middleware/takeTurns.js';
import { webApp } from './middleware/webApp.js';

export const loadRoutes = () => collectDefaults(new URL('routes/', import.meta.url), '.routes.js');

const resourceOf = (route) => route.path.split('/')[1];

// Express tries routes one by one, and these take most of the traffic.
const BUSIEST = ['trips', 'stops'];
const busiestFirst = (a, b) => BUSIEST.includes(resourceOf(b)) - BUSIEST.includes(resourceOf(a));

export async function createApp(server) {
  const { settings, log } = server;
  const routes = (await loadRoutes()).sort(busiestFirst);

  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', settings.trustProxy);
  app.post('/api/routes', signedOutTakeTurns());
  app.use(logRequests(log));
  if (settings.corsOrigins) app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ['ETag', 'Server-Time'] }));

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
