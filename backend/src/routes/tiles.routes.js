import { statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { STREET_MAX_ZOOM } from '../../../domain/geo/tiles.js';
import { ApiError, parseInput } from '../http/errors.js';
import { WORLD_FILE } from '../regions/tiles/worldFiles.js';

const NO_SUCH_TILE = `A tile is zoom/x/y, with a zoom from 0 to ${STREET_MAX_ZOOM} and x and y inside the world.`;
const index = z
  .string()
  .regex(/^\d{1,5}$/, NO_SUCH_TILE)
  .transform(Number);
const tileAddress = z
  .object({ z: index, x: index, y: index })
  .refine((tile) => tile.z <= STREET_MAX_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z, NO_SUCH_TILE);

const tileService = () => import('../regions/tiles/serveTiles.js');

// None of these needs a sign-in, as published trips show a map to anyone.
export default [
  {
    method: 'get',
    path: '/tiles',
    auth: 'none',
    summary: 'The `boxes` that have street maps, a `version` that changes when any does, and a stamp for each.',
    handler: async ({ server }) => (await tileService()).tileCoverage(server),
  },
  {
    method: 'get',
    path: '/tiles/world',
    auth: 'none',
    raw: true,
    summary: 'The world map as one PMTiles archive. Takes a Range header.',
    handler({ req, res }) {
      const ranges = req.range(statSync(WORLD_FILE).size);
      if (ranges === -1) throw new ApiError(416, 'invalid_input', 'That range is outside the world map.');
      res.sendFile(WORLD_FILE, { dotfiles: 'allow', etag: false, lastModified: false });
    },
  },
  {
    method: 'get',
    path: '/tiles/:z/:x/:y',
    auth: 'none',
    raw: true,
    summary: 'A vector tile in the Protomaps basemap schema: streets inside a region, coast and towns everywhere.',
    async handler({ server, params, req, res }) {
      const tile = parseInput(tileAddress, params);
      const packed = await (await tileService()).packedTile(server, tile);
      res.type('application/vnd.mapbox-vector-tile').vary('Accept-Encoding');
      if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').end(packed);
      else res.end(gunzipSync(packed));
    },
  },
];
