import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { WEB_DIR } from '../config/paths.js';

// Names under these folders carry a hash of their content.
const HASHED = /[\\/](_expo|assets)[\\/]/;

const setHeaders = (res, file) =>
  res.setHeader(
    'Cache-Control',
    HASHED.test(file.slice(WEB_DIR.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Serves the web build. Any path without an extension is one of the app's screens. */
export const webApp = () =>
  express
    .Router()
    .use(compression(), express.static(WEB_DIR, { setHeaders, dotfiles: 'allow' }))
    .get('/{*screen}', (req, res, next) => {
      if (path.extname(req.path)) return next();
      return res.sendFile('index.html', { root: WEB_DIR, headers: { 'Cache-Control': 'no-cache' } });
    });
