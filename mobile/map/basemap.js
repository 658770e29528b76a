import { leafletLayer, TileCache, View } from 'protomaps-leaflet';
import { STREET_MAX_ZOOM, tileKey, tilesInBox } from '../../domain/tiles.js';
import { labelRules } from './labelRules.js';
import { paintRules } from './paintRules.js';
import { canGetTile, STREET_ZOOM, tileSource } from './tileSource.js';

// Tiles are drawn 512 pixels wide, so their zoom is one less than the map's.
const TILE_PIXELS = 512;
const ZOOM_OFFSET = 1;
const RETRY_MS = 10_000;
const MAX_PIXEL_RATIO = 2;

/** The ground under the pins. `onDetail` hears `streets`, `none`, `unreachable`, or `wide` where no streets are due. */
export function createBasemap(map, onDetail) {
  let layer;
  let palette;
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
    layer = leafletLayer({
      sources: {},
      paintRules: paintRules(palette),
      labelRules: labelRules(palette),
      backgroundColor: palette.land,
      devicePixelRatio: Math.min(MAX_PIXEL_RATIO, Math.ceil(window.devicePixelRatio)),
      maxZoom: map.getMaxZoom(),
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    layer.views.set('', new View(new TileCache(source, TILE_PIXELS), STREET_MAX_ZOOM, ZOOM_OFFSET));
    layer.addTo(map);
  }

  // Sharpens the map by itself once the connection is back.
  setInterval(async () => {
    const standIn = layer && tilesInView().find((tile) => tile?.isStandIn);
    if (standIn && (await canGetTile(standIn.tile))) draw();
  }, RETRY_MS);
  map.on('moveend', reportDetail);

  return {
    setPalette(next) {
      if (next === palette) return;
      palette = next;
      draw();
    },
  };
}
