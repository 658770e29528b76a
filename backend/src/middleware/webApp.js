import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { DEFAULT_LANGUAGE } from '../../../domain/i18n/languages.js';
import { WEB_DIR } from '../config/paths.js';

// Names under these folders carry a hash of their content.
const HASHED = /[\\/](_expo|assets)[\\/]/;
const SCRIPTS = '/_expo/static/js/web';

/** The address of each language's words in a web build. */
function wordsByLanguage(root) {
  const folder = path.join(root, SCRIPTS);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  const found = names.map((name) => /^words-([a-z]+)-\w+\.js$/.exec(name)).filter(Boolean);
  return Object.fromEntries(found.map(([name, language]) => [language, `${SCRIPTS}/${name}`]));
}

/** Serves the web build, whose scripts were compressed when it was made. Any path without an extension is a screen. */
export function webApp(root = WEB_DIR) {
  const words = wordsByLanguage(root);

  const setHeaders = (res, file) =>
    res.setHeader(
      'Cache-Control',
      HASHED.test(file.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  const files = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders, dotfiles: 'allow' },
  });

  function sendPage(req, res, next) {
    if (path.extname(req.path)) return next();
    // The app would ask for its words only once its own script had arrived, which costs a round trip.
    const likelyWords = words[req.acceptsLanguages(DEFAULT_LANGUAGE, ...Object.keys(words)) || DEFAULT_LANGUAGE];
    if (likelyWords) res.set('Link', `<${likelyWords}>; rel=preload; as=script`).vary('Accept-Language');
    return res.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
  }

  return express.Router().use(compression(), files).get('/{*screen}', sendPage);
}
