import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '../../../domain/dates.js';
import { STARTER_DIR } from '../config/paths.js';
import { insertPlaces } from '../models/places.js';
import { isSeeded, markSeeded } from '../models/seeds.js';
import { placeFromOsm } from '../services/places/osmPlaces.js';

export async function seedStarterPlaces({ db, now }) {
  if (await isSeeded(db, 'starterPlaces')) return;
  const { date, features } = JSON.parse(await readFile(path.join(STARTER_DIR, 'gluten-free-places.geojson'), 'utf8'));
  const places = features.map(({ id, geometry, properties }) => {
    const [lng, lat] = geometry.coordinates;
    return placeFromOsm({ ...properties, osmId: id, lat, lng }, date, toInstant(now()));
  });
  await db.transaction().execute(async (trx) => {
    if (await markSeeded(trx, 'starterPlaces')) await insertPlaces(trx, places);
  });
}
