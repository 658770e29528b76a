// A tile is handled as geojson-vt's list of `{ type, geometry, tags }`, with the layer's name in `tags.layer`.
import { VectorTile } from '@mapbox/vector-tile';
import GeoJsonVt from 'geojson-vt';
import { PbfReader } from 'pbf';
import vtPbf from 'vt-pbf';
import { STREET_MAX_ZOOM } from '../../../../domain/geo/tiles.js';

export const EXTENT = 4096;
export const [POINT, LINE, POLYGON] = [1, 2, 3];

export const geoFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

/** Cuts GeoJSON features into tiles on demand. Gives a function from a tile to its features. */
export function slicer(features, options) {
  const index = new GeoJsonVt(
    { type: 'FeatureCollection', features },
    { indexMaxZoom: 0, maxZoom: STREET_MAX_ZOOM, ...options },
  );
  return ({ z, x, y }) => index.getTile(z, x, y)?.features ?? [];
}

export const shownAt =
  (z) =>
  ({ tags }) =>
    z >= (tags.min_zoom ?? 0) && z <= (tags.max_zoom ?? Infinity);

export function encodeTile(features, extent = EXTENT) {
  const layers = {};
  for (const { type, geometry, tags } of features) {
    const { layer, ...properties } = tags;
    (layers[layer] ??= { features: [] }).features.push({ type, geometry, tags: properties });
  }
  return vtPbf.fromGeojsonVt(layers, { version: 2, extent });
}

export const layersOf = (bytes) => new VectorTile(new PbfReader(bytes)).layers;

const mapFeatures = (bytes, convert) =>
  Object.entries(layersOf(bytes)).flatMap(([name, layer]) =>
    Array.from({ length: layer.length }, (_, i) => {
      const feature = layer.feature(i);
      return convert(feature, { ...feature.properties, layer: name });
    }),
  );

export const decodeTile = (bytes) =>
  mapFeatures(bytes, (feature, tags) => {
    const parts = feature.loadGeometry().map((part) => part.map(({ x, y }) => [x, y]));
    return { type: feature.type, geometry: feature.type === POINT ? parts.flat() : parts, tags };
  });

export const tileAsGeoJson = (bytes, { z, x, y }) =>
  mapFeatures(bytes, (feature, properties) => ({ ...feature.toGeoJSON(x, y, z), properties }));

const [NEAR, FAR] = [-64, EXTENT + 64];

/** Land under the whole tile. Seas are drawn over it, from the `water` layer. */
export const EARTH = {
  type: POLYGON,
  geometry: [
    [
      [NEAR, NEAR],
      [FAR, NEAR],
      [FAR, FAR],
      [NEAR, FAR],
      [NEAR, NEAR],
    ],
  ],
  tags: { layer: 'earth', kind: 'earth' },
};
