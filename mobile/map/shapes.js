import L from 'leaflet';
import { gathered, nearestCopy } from './longitudes.js';

const ARC_STEPS = 32;
const ARC_BOW = 0.12;

/** A journey's track is not known, so it is a bow that nobody takes for a road. The way back bows the other way. */
function arcBetween(ends) {
  const { SphericalMercator: projection } = L.Projection;
  const [from, to] = ends.map((end) => projection.project(L.latLng(end)));
  const along = to.subtract(from);
  const across = L.point(-along.y, along.x).multiplyBy(ARC_BOW);
  return Array.from({ length: ARC_STEPS + 1 }, (_, step) => {
    const share = step / ARC_STEPS;
    const point = from.add(along.multiplyBy(share)).add(across.multiplyBy(Math.sin(share * Math.PI)));
    const { lat, lng } = projection.unproject(point);
    return [lat, lng];
  });
}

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
      .map(({ points, dashed, journey }) => {
        const path = journey ? arcBetween(gathered(points)) : gathered(points);
        const shift = nearestCopy(path[0][1], middle) - path[0][1];
        return { dashed, journey, path: path.map(([lat, lng]) => [lat, lng + shift]) };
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
    const solid = lines.filter(({ dashed, journey }) => !dashed && !journey);
    if (circle) group.addLayer(L.circle(centre, { radius: circle.radiusM, className: 'area', interactive: false }));
    stroke(
      lines.filter(({ journey }) => journey),
      'journey',
    );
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
