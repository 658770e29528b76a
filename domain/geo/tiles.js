/** The bundled world map ends at this zoom. Closer tiles come from the server. */
export const WORLD_MAX_ZOOM = 7;
/** The closest tiles that exist, as in the Protomaps basemap. The map enlarges them beyond it. */
export const STREET_MAX_ZOOM = 15;

/** How many new areas of streets one account can ask for in a day. */
export const MAP_AREAS_PER_DAY = 20;

const MERCATOR_MAX_LAT = 85.05;

export const tileKey = ({ z, x, y }) => `${z}-${x}-${y}`;

export function tileAt({ lat, lng }, z) {
  const sine = Math.sin((Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat)) * Math.PI) / 180);
  const index = (share) => Math.max(0, Math.min(2 ** z - 1, Math.floor(share * 2 ** z)));
  return { z, x: index(lng / 360 + 0.5), y: index(0.5 - Math.atanh(sine) / (2 * Math.PI)) };
}

/** The tile at the wider zoom `z` that contains `tile`. */
export const ancestorAt = (tile, z) => ({ z, x: tile.x >> (tile.z - z), y: tile.y >> (tile.z - z) });

export function* tilesInBox({ south, north, west, east }, z) {
  const first = tileAt({ lat: north, lng: west }, z);
  const last = tileAt({ lat: south, lng: east }, z);
  for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) yield { z, x, y };
}

export const childrenOf = ({ z, x, y }) =>
  [0, 1, 2, 3].map((corner) => ({ z: z + 1, x: x * 2 + (corner & 1), y: y * 2 + (corner >> 1) }));

/** Whether a region with this box can have anything in a tile. Its shapes and labels reach a little past the box. */
export function mayDrawOn({ south, north, west, east }, { z, x, y }) {
  const first = tileAt({ lat: north, lng: west }, z);
  const last = tileAt({ lat: south, lng: east }, z);
  return x >= first.x - 1 && x <= last.x + 1 && y >= first.y - 1 && y <= last.y + 1;
}

/** Changes only when the world map or a region that draws on the tile does. `coverage` is the reply of `GET /tiles`. */
export const tileVersion = ({ worldStamp, boxes, stamps }, tile) =>
  boxes.reduce((sum, box, i) => (mayDrawOn(box, tile) ? sum + stamps[i] : sum), worldStamp).toString(36);
