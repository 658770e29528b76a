import { STREET_MAX_ZOOM, tileKey, tilesInBox } from '../../domain/geo/tiles.js';
import { addGround, ZOOM_OFFSET } from './ground.js';
import { canGetTile, STREET_ZOOM, tileSource } from './tileSource.js';

const RETRY_MS = 10_000;

/** The ground under the pins. `onDetail` hears `streets`, `none`, `unreachable`, or `wide` where no streets are due. */
export function createBasemap(map, onDetail) {
  let layer;
  let palette;
  let tileChanges;
  let seen = new Map();

  function tilesInView() {
    // A little inside the edge, as Leaflet does not load a tile that overlaps by less than a pixel.
    const bounds = map.wrapLatLngBounds(map.getBounds().pad(-0.02));
    const box = { south: bounds.getSouth(), north: bounds.getNorth(), west: bounds.getWest(), east: bounds.getEast() };
    const zoom = Math.min(STREET_MAX_ZOOM, Math.round(map.getZoom()) - ZOOM_OFFSET);
    return [...tilesInBox(box, zoom)].map((tile) => seen.get(tileKey(tile)));
  }

  function reportDetail() {
    if (map.getZoom() < STREET_ZOOM) return onDetail('wide');
    const tiles = tilesInView();
    if (tiles.some((tile) => tile?.hasStreets)) onDetail('streets');
    else if (tiles.every(Boolean)) onDetail(tiles.some((tile) => tile.isStandIn) ? 'unreachable' : 'none');
  }

  function draw() {
    const facts = (seen = new Map());
    const source = tileSource((tile, found) => {
      facts.set(tileKey(tile), { tile, ...found });
      reportDetail();
    });
    layer?.remove();
    layer = addGround(map, source, palette);
  }

  // Sharpens the map by itself once the connection is back.
  setInterval(async () => {
    const standIn = layer && tilesInView().find((tile) => tile?.isStandIn);
    if (standIn && (await canGetTile(standIn.tile))) draw();
  }, RETRY_MS);
  map.on('moveend', reportDetail);

  return {
    /** Draws again in a new palette, and each time that the server's tiles have changed. */
    show(nextPalette, nextTileChanges) {
      if (nextPalette === palette && nextTileChanges === tileChanges) return;
      [palette, tileChanges] = [nextPalette, nextTileChanges];
      draw();
    },
  };
}
