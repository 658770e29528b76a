import L from 'leaflet';
import { gathered, nearestCopy } from './longitudes.js';

/** The lines between stops, and the circle of an area. Their colours are in page.css. */
export function createShapes(map) {
  const group = L.layerGroup().addTo(map);
  let state = { lines: [] };
  let drawn;

  function draw() {
    const middle = map.getCenter().lng;
    const { circle } = state;
    const lines = state.lines
      .filter(({ points }) => points.length > 1)
      .map(({ points, dashed }) => {
        const path = gathered(points);
        const shift = nearestCopy(path[0][1], middle) - path[0][1];
        return { dashed, path: path.map(([lat, lng]) => [lat, lng + shift]) };
      });
    const centre = circle && [circle.lat, nearestCopy(circle.lng, middle)];
    const print = JSON.stringify([lines, circle, centre]);
    if (print === drawn) return;
    drawn = print;

    group.clearLayers();
    const stroke = (some, className) =>
      some.length > 0 &&
      group.addLayer(
        L.polyline(
          some.map(({ path }) => path),
          { className, interactive: false },
        ),
      );
    const solid = lines.filter(({ dashed }) => !dashed);
    if (circle) group.addLayer(L.circle(centre, { radius: circle.radiusM, className: 'area', interactive: false }));
    stroke(solid, 'route-edge');
    stroke(solid, 'route');
    stroke(
      lines.filter(({ dashed }) => dashed),
      'route dashed',
    );
  }

  map.on('moveend', draw);
  return {
    show(next) {
      state = next;
      draw();
    },
  };
}
