import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { writeExtract } from '../../src/regions/extract/writeExtract.js';
import { CLI } from './process.js';

export const KAMP = { lat: 60.1681, lng: 24.9473 };
export const KIASMA = { lat: 60.172, lng: 24.937 };

/** Runs an operator's command on a test server's data. Gives `{ failed, output }`. */
export const admin = (api, ...args) =>
  new Promise((resolve) => {
    const env = { ...process.env, DATABASE_URL: '', ...api.env };
    execFile(process.execPath, [CLI, ...args], { env }, (error, out, errors) =>
      resolve({ failed: Boolean(error), output: out + errors }),
    );
  });

/** A point along the invented village's one road, which runs east for 10 steps of about 700 m. */
export const alongRoad = (step) => ({ lat: 48.5, lng: 10.5 + step * 0.01 });

/** Writes an extract of that village, as of `date`. Each of `venues` is `{ id, step, ...tags }`. */
export function villageExtract(api, date, venues = [], wayTags = { highway: 'residential', name: 'Hauptstraße' }) {
  const node = (id, step, tags) => ({ type: 'node', id, lat: alongRoad(step).lat, lon: alongRoad(step).lng, tags });
  const refs = Array.from({ length: 11 }, (_, step) => step + 1);
  const elements = [
    ...refs.map((id) => node(id, id - 1)),
    ...venues.map(({ id, step, ...tags }) => node(id, step, { amenity: 'restaurant', ...tags })),
    { type: 'way', id: 1, refs, tags: wayTags },
  ];
  const file = path.join(api.env.DATA_DIR, `${randomUUID()}.osm.pbf`);
  const box = { south: 48.4, north: 48.6, west: 10.4, east: 10.7 };
  writeExtract(file, { box, timestampMs: date && Date.parse(date) }, elements);
  return file;
}
