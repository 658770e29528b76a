const SLOW_MS = 250;

/** Logs the route's pattern, never the URL, which can hold an invite code or a search. Quick successes log at debug. */
export const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    const level = res.statusCode >= 400 || ms >= SLOW_MS ? 'info' : 'debug';
    log[level]({ method: req.method, route: req.routePattern, status: res.statusCode, ms }, 'request');
  });
  next();
};
