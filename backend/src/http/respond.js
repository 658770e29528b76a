import compression from 'compression';

const COMPRESS_FROM_BYTES = 4096;
const compress = compression({ level: 1 });

/** Data that is already JSON text, such as a cached trip. A matching `etag` gives a 304. */
export class Serialized {
  constructor(json, etag) {
    this.json = json;
    this.etag = etag;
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
  const body = `{"success":true,"data":${toJson(data)}}`;
  res.statusCode = status;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length < COMPRESS_FROM_BYTES) res.end(body);
  else compress(req, res, () => res.end(body));
}
