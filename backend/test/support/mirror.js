import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { outlineOfBox } from '../../src/regions/outline.js';

/** A catalogue's entry. `outline` is a MultiPolygon's coordinates. */
export const catalogueEntry = (id, outline) => ({
  type: 'Feature',
  properties: { id, urls: { pbf: `${id}-latest.osm.pbf` } },
  geometry: { type: 'MultiPolygon', coordinates: outline },
});

/**
 * A download site on loopback, with a catalogue at `url` that lists one extract. As on real ones, `-latest` redirects
 * to a dated file, which takes ranges and has its MD5 beside it.
 *
 * Each of `faults` spoils one fetch of the file, in order: `drop` cuts the connection halfway, `stall` stops sending
 * there, `corrupt` changes the last byte, and `page` sends a web page. `fetches` lists each fetch's first byte.
 */
export async function startMirror(file, box) {
  let bytes, datedPath;
  let edition = 0;
  const mirror = {
    faults: [],
    fetches: [],
    userAgents: new Set(),
    hasChecksum: true,
    publish(newFile) {
      bytes = readFileSync(newFile);
      datedPath = `/files/extract-${(edition += 1)}.osm.pbf`;
    },
    close: () => host.close().closeAllConnections(),
  };

  function sendExtract(req, res) {
    const [fault, ETag] = [mirror.faults.shift(), `"${edition}"`];
    const start = req.headers['if-range'] === ETag ? Number(/\d+/.exec(req.headers.range)) : 0;
    mirror.fetches.push(start);
    if (fault === 'page') return res.end('<!doctype html><title>Downloads</title>');
    const rest = Buffer.from(bytes.subarray(start));
    if (fault === 'corrupt') rest[rest.length - 1] ^= 1;
    const range = start > 0 && { 'Content-Range': `bytes ${start}-${bytes.length - 1}/${bytes.length}` };
    res.writeHead(range ? 206 : 200, { ETag, 'Content-Length': rest.length, ...range });
    if (fault !== 'drop' && fault !== 'stall') return res.end(rest);
    res.write(rest.subarray(0, rest.length >> 1));
    // The pause lets the client store what it was sent.
    return fault === 'drop' && setTimeout(() => res.destroy(), 500);
  }

  const host = http.createServer((req, res) => {
    mirror.userAgents.add(req.headers['user-agent']);
    if (req.url === '/index-v1.json')
      res.end(JSON.stringify({ type: 'FeatureCollection', features: [catalogueEntry('extract', outlineOfBox(box))] }));
    else if (req.url === '/extract-latest.osm.pbf') res.writeHead(302, { Location: datedPath }).end();
    else if (req.url === datedPath) sendExtract(req, res);
    else if (req.url === `${datedPath}.md5` && mirror.hasChecksum) res.end(`${hash('md5', bytes)}  extract.osm.pbf\n`);
    else res.writeHead(404).end();
  });
  mirror.publish(file);
  await once(host.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mirror, { url: `http://127.0.0.1:${host.address().port}/index-v1.json` });
}
