import helmet from 'helmet';

const isHttps = (settings) => Boolean(settings.tls || settings.publicUrl?.startsWith('https:'));

export const pageHeaders = (settings) =>
  helmet({
    strictTransportSecurity: isHttps(settings),
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': isHttps(settings) ? [] : null,
      },
    },
  });

/** The API answers with data only, so it needs few headers and allows nothing to run. */
export const apiHeaders = (settings) => (req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  res.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  if (isHttps(settings)) res.setHeader('Strict-Transport-Security', 'max-age=31536000');
  next();
};
