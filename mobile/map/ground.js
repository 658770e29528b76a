import { leafletLayer, TileCache, View } from 'protomaps-leaflet';
import { STREET_MAX_ZOOM } from '../../domain/geo/tiles.js';
import { labelRules } from './labelRules.js';
import { paintRules } from './paintRules.js';

/** Tiles are drawn 512 pixels wide, so their zoom is one less than the map's. */
export const ZOOM_OFFSET = 1;
const TILE_PIXELS = 512;
const MAX_PIXEL_RATIO = 2;

/** Draws a tile source on a map, and gives the layer. */
export function addGround(map, source, palette) {
  const layer = leafletLayer({
    sources: {},
    paintRules: paintRules(palette),
    labelRules: labelRules(palette),
    backgroundColor: palette.land,
    devicePixelRatio: Math.min(MAX_PIXEL_RATIO, Math.ceil(window.devicePixelRatio)),
    maxZoom: map.options.maxZoom,
    updateWhenIdle: false,
    updateWhenZooming: false,
  });
  layer.views.set('', new View(new TileCache(source, TILE_PIXELS), STREET_MAX_ZOOM, ZOOM_OFFSET));
  return layer.addTo(map);
}
