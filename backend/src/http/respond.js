import compression from 'compression';
import { notFound } from './errors.js';

const COMPRESS_FROM_BYTES = 4096;
const compress = compression({ level: 1 });

const enveloped = (json) => `{"success":true,"data":${json}}`;

/** Data that is already JSON text, such as a cached trip. A matching `etag` gives a 304. */
export class Serialized {
  #body;

  constructor(json, etag) {
    this.json = json;
    this.etag = etag;
  }

  /** The whole reply as bytes. They are kept, since encoding the text is most of the cost of sending it again. */
  get body() {
    return (this.#body ??= Buffer.from(enveloped(this.json)));
  }
}

export const toJson = (data) => (data instanceof Serialized ? data.json : JSON.stringify(data ?? null));

// A proxy that compresses may weaken the tag, so it is looked for inside the header.
export const clientHas = (req, etag) => Boolean(req.headers['if-none-match']?.includes(etag));

export function sendData(req, res, status, data) {
  if (data instanceof Serialized && data.etag) {
    res.setHeader('ETag', data.etag);
    if (req.method === 'GET' && clientHas(req, data.etag)) {
      res.statusCode = 304;
      res.end();
      return;
    }
  }
  const body = data instanceof Serialized && data.etag ? data.body : enveloped(toJson(data));
  res.statusCode = status;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  sendText(req, res, body);
}

export function sendText(req, res, body) {
  if (body.length < COMPRESS_FROM_BYTES) res.end(body);
  else compress(req, res, () => res.end(body));
}

/** Sends a stored file, with the byte ranges that video players ask for. */
export const sendMediaFile = (res, file, what) =>
  new Promise((resolve, reject) => {
    // DATA_DIR may lie under a folder whose name starts with a dot.
    res.sendFile(file, { dotfiles: 'allow', cacheControl: false }, (error) => {
      if (!error || res.headersSent || error.code === 'ECONNABORTED') resolve();
      else reject(error.status === 404 ? notFound(what) : error);
    });
  });

/** Where people reach this server, for links. Without PUBLIC_URL it is the address that this request came to. */
export const publicOrigin = ({ server: { settings }, req }) =>
  settings.publicUrl ?? (req ? `${req.protocol}://${req.host}` : `http://localhost:${settings.port}`);

/** The named fields of a record. Views list what they send, so that a new column is private until it is listed. */
export function pick(record, fields) {
  const picked = {};
  for (const field of fields) picked[field] = record[field];
  return picked;
}
