import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import helmet from 'helmet';
import { DIST_DIR } from '../config/paths.js';

// The map is an inline page in an iframe, which inherits this policy. The build records its script's hash.
const MAP_SCRIPT_HASH = path.join(DIST_DIR, 'map-script-hash.txt');
const mapScript = () => (existsSync(MAP_SCRIPT_HASH) ? [readFileSync(MAP_SCRIPT_HASH, 'utf8')] : []);

const isHttps = (settings) => Boolean(settings.tls || settings.publicUrl?.startsWith('https:'));

export const pageHeaders = (settings) =>
  helmet({
    strictTransportSecurity: isHttps(settings),
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", ...mapScript()],
        // The HEIC decoder starts its worker from a blob.
        'worker-src': ["'self'", 'blob:'],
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
