import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { writeExtract } from '../../src/regions/import/extract/writeExtract.js';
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

export const SALZBURG = { cityId: '2766824', destinationCity: 'Salzburg' };
export const PROVINCE_BOX = { south: 47.7, north: 47.9, west: 12.9, east: 14.1 };

/** A point along the invented province's main road, which runs east from Salzburg in steps of about 750 m. */
export const alongHighway = (step) => ({ lat: 47.8, lng: 13.04 + step * 0.01 });

/**
 * Writes an extract of that province into `folder`: 100 steps of main road, with a lane to the north at each end.
 * Each of `venues` is `{ id, step, ...tags }`, and is a building if it has a `building` tag.
 */
export function provinceExtract(folder, date, venues = []) {
  const node = (id, step, northBy, tags) => {
    const { lat, lng } = alongHighway(step);
    return { type: 'node', id, lat: lat + northBy, lon: lng, tags };
  };
  const way = (id, refs, tags) => ({ type: 'way', id, refs, tags });
  const steps = Array.from({ length: 100 }, (_, step) => step);
  const elements = [
    ...steps.map((step) => node(step + 1, step, 0)),
    ...steps.slice(1).map((step) => way(step, [step, step + 1], { highway: 'primary', name: 'Bundesstraße' })),
    ...[node(201, 0, 0.02), way(201, [1, 201], { highway: 'residential', name: 'Getreidegasse' })],
    ...[node(202, 99, 0.02), way(202, [100, 202], { highway: 'residential', name: 'Seeweg' })],
    ...[node(203, -2, -0.02), way(203, [1, 203], { highway: 'residential', name: 'Moosstraße' })],
    node(204, 0, 0.01, { tourism: 'hotel', name: 'Hotel Salzachblick' }),
    ...venues.flatMap(({ id, step, ...own }) => {
      const tags = { amenity: 'restaurant', ...own };
      if (!tags.building) return node(id, step, 0.001, tags);
      const [a, b, c] = [id * 10, id * 10 + 1, id * 10 + 2];
      return [node(a, step, 0.001), node(b, step, 0.002), node(c, step + 0.1, 0.002), way(id, [a, b, c, a], tags)];
    }),
  ].sort((a, b) => a.type.localeCompare(b.type) || a.id - b.id);
  const file = path.join(folder, 'province.osm.pbf');
  writeExtract(file, { box: PROVINCE_BOX, timestampMs: Date.parse(date) }, elements);
  return file;
}
