import { notFound } from './errors.js';

/** Sends a stored file, with the byte ranges that video players ask for. */
export const sendMediaFile = (res, file, what) =>
  new Promise((resolve, reject) => {
    // DATA_DIR may lie under a folder whose name starts with a dot.
    res.sendFile(file, { dotfiles: 'allow', cacheControl: false }, (error) => {
      if (!error || res.headersSent || error.code === 'ECONNABORTED') resolve();
      else reject(error.status === 404 ? notFound(what) : error);
    });
  });
