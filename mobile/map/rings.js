import L from 'leaflet';
import { nearestCopy } from './longitudes.js';

const STEPS_M = [25, 50, 100, 250, 500, 1000, 2500, 5000, 10_000];
const LEAST_GAP = 56;
const RINGS = [1, 2, 3, 4];

/** Where there are no streets, rings around the chosen pin, or else the first, show how far the others are. */
export function createRings(map) {
  const group = L.layerGroup().addTo(map);
  map.createPane('rings').style.zIndex = 300;
  let state = { pins: [] };
  let isWanted = false;
  let drawn;

  function ringsInView() {
    const chosen = state.pins.find(({ id }) => id === state.selectedId);
    const pin = chosen ?? (state.cluster ? undefined : (state.pins[0] ?? state.center));
    if (!isWanted || !pin || state.circle) return undefined;
    const centre = L.latLng(pin.lat, nearestCopy(pin.lng, map.getCenter().lng));
    const leastM = centre.distanceTo(map.unproject(map.project(centre).add([LEAST_GAP, 0])));
    const stepM = STEPS_M.find((step) => step >= leastM) ?? STEPS_M.at(-1);
    return { centre, stepM, side: centre.lng > map.getCenter().lng ? 'west' : 'east' };
  }

  function addRing({ centre, side }, radius) {
    const shared = { pane: 'rings', interactive: false };
    group.addLayer(L.circle(centre, { ...shared, radius, className: 'ring' }));
    const [unit, value] = radius < 1000 ? ['metres', radius] : ['kilometres', radius / 1000];
    const html = Object.assign(document.createElement('span'), { textContent: state.text[unit].replace('#', value) });
    html.setAttribute('aria-hidden', 'true');
    const icon = L.divIcon({ html, className: `ring-size ${side}`, iconSize: [0, 0] });
    // On a diagonal, which is clear of the pin and its caption, and towards the middle of the map.
    const square = centre.toBounds(radius * Math.SQRT2);
    const at = side === 'east' ? square.getNorthEast() : square.getNorthWest();
    group.addLayer(L.marker(at, { ...shared, icon, keyboard: false }));
  }

  function draw() {
    const rings = ringsInView();
    const print = JSON.stringify(rings);
    if (print === drawn) return;
    drawn = print;
    group.clearLayers();
    if (rings) for (const count of RINGS) addRing(rings, rings.stepM * count);
  }

  map.on('moveend', draw);
  return {
    show(next) {
      state = next;
      draw();
    },
    showStreetless(isStreetless) {
      isWanted = isStreetless;
      draw();
    },
  };
}
