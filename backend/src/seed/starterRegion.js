import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STARTER_DIR } from '../config/paths.js';
import { addRegion, currentRegions, regionsFolder } from '../regions/index.js';

const NAME = 'helsinki-centre';

/** Imports the starter extract of Helsinki on a server's first run. */
export async function seedStarterRegion(server) {
  // Kept beside the regions, not in the database: it must go if they do, and stay if the operator removes this one.
  const marker = path.join(regionsFolder(server), '.starter-imported');
  if (existsSync(marker)) return;
  try {
    if (!(await currentRegions(server)).some(({ name }) => name === NAME))
      await addRegion(server, { name: NAME, source: path.join(STARTER_DIR, `${NAME}.osm.pbf`) });
    await writeFile(marker, '');
  } catch (error) {
    server.log.error({ problem: error.message }, 'the starter region was not imported; the next start tries again');
  }
}
