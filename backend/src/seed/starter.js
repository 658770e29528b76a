import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { existsSync } from 'node:fs';
import { toInstant } from '../../../domain/dates.js';
import { STARTER_DIR } from '../config/paths.js';
import { insertPlaces } from '../models/places.js';
import { isSeeded, markSeeded } from '../models/seeds.js';
import { placeFromOsm } from '../services/places/osmPlaces.js';
import { addRegion, currentRegions, regionsFolder } from '../regions/index.js';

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

const REGION_NAME = 'helsinki-centre';

/** Imports the starter extract of Helsinki on a server's first run. */
export async function seedStarterRegion(server) {
  // Kept beside the regions, not in the database: it must go if they do, and stay if the operator removes this one.
  const marker = path.join(regionsFolder(server), '.starter-imported');
  if (existsSync(marker)) return;
  try {
    if (!(await currentRegions(server)).some(({ name }) => name === REGION_NAME))
      await addRegion(server, { name: REGION_NAME, source: path.join(STARTER_DIR, `${REGION_NAME}.osm.pbf`) });
    await writeFile(marker, '');
  } catch (error) {
    server.log.error({ problem: error.message }, 'the starter region was not imported; the next start tries again');
  }
}
