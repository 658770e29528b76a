// Leaflet comes first: protomaps-leaflet expects it as a global.
import L from 'leaflet';
import { PALETTES } from '../../domain/geo/palette.js';
import { createBasemap } from './basemap.js';
import { createCamera } from './camera.js';
import { createChoices } from './choices.js';
import { createControls } from './controls.js';
import { listen, tell } from './host.js';
import { createLandmarks } from './landmarks.js';
import { createLocator } from './locator.js';
import { createPins } from './pins.js';
import { createRings } from './rings.js';
import { createShapes } from './shapes.js';

const isStill = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = L.map('map', {
  center: [0, 0],
  zoom: 1,
  minZoom: 1,
  maxZoom: 19,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  zoomAnimation: !isStill,
  fadeAnimation: !isStill,
});

const camera = createCamera(map, (view) => tell({ type: 'viewChange', view }));
const controls = createControls(map, { onFit: camera.fit });
const shapes = createShapes(map);
const pins = createPins(map, (id) => tell({ type: 'pinPress', id }));
const choices = createChoices(map, (id) => tell({ type: 'choicePress', id }));
const landmarks = createLandmarks(map, (id) => tell({ type: 'landmarkPress', id }));
const rings = createRings(map);
const locator = createLocator(map);
const basemap = createBasemap(map, (detail) => {
  for (const part of [controls, landmarks]) part.showDetail(detail);
  for (const part of [camera, rings, locator]) part.showStreetless(detail === 'none' || detail === 'unreachable');
});

map.on('click', ({ latlng }) => {
  const { lat, lng } = latlng.wrap();
  tell({ type: 'mapPress', point: { lat, lng } });
});

listen({
  show({ state }) {
    const palette = PALETTES[state.dark ? 'dark' : 'light'];
    for (const [name, color] of Object.entries(palette)) document.body.style.setProperty(`--${name}`, color);
    for (const part of [controls, camera, shapes, pins, choices, landmarks, rings]) part.show(state);
    locator.setPalette(palette);
    basemap.show(palette, state.tileChanges);
  },
});
