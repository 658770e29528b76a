import L from 'leaflet';
import { labelsWithRoom } from '../../domain/geo/labels.js';
import { boxesOf, centredBox } from './boxes.js';
import { nearestCopy } from './longitudes.js';

// Wider than this, a city's sights would all stand on its own name.
const FROM_ZOOM = 10;
// The size of a landmark's button, and of a pin with its head above and its title below.
const ROOM = { landmark: { width: 104, height: 46, below: 10 }, pin: { width: 96, height: 92 } };

/** Where there are no streets, well-known sights give the pins something to stand among. */
export function createLandmarks(map, onPress) {
  map.createPane('landmarks').style.zIndex = 450;
  const markers = new Map();
  let state = { landmarks: [], pins: [], choices: [] };
  let isWanted = false;

  function addMarker({ id, name }, at) {
    const button = Object.assign(document.createElement('button'), { className: 'landmark' });
    button.append(Object.assign(document.createElement('span'), { textContent: name }));
    L.DomEvent.on(button, 'click dblclick', L.DomEvent.stopPropagation);
    button.addEventListener('click', () => onPress(id));
    const icon = L.divIcon({ html: button, className: 'anchor', iconSize: [0, 0] });
    return {
      button,
      marker: L.marker(at, { icon, pane: 'landmarks', keyboard: false, interactive: false }).addTo(map),
    };
  }

  /** The map's own buttons and notes, and the strips that the app lays its controls over. */
  function coveredParts(width, height) {
    const open = document.getElementById('overlay').getBoundingClientRect();
    const strips = [new DOMRect(0, 0, width, open.top), new DOMRect(0, open.bottom, width, height - open.bottom)];
    return [...boxesOf('#overlay > *, .ring-size span'), ...strips.map(centredBox)];
  }

  function inView() {
    if (!isWanted || map.getZoom() < FROM_ZOOM) return [];
    const middle = map.getCenter().lng;
    const placed = (point, { below = 0, ...size }) => {
      const at = [point.lat, nearestCopy(point.lng, middle)];
      return { ...point, at, ...size, ...map.latLngToContainerPoint(at).add([0, below]) };
    };
    const { x: width, y: height } = map.getSize();
    const isChosen = ({ id }) => id === state.selectedId;
    return labelsWithRoom(
      [...state.landmarks].sort((a, b) => isChosen(b) - isChosen(a)).map((landmark) => placed(landmark, ROOM.landmark)),
      [
        ...state.pins.map((pin) => placed(pin, ROOM.pin)),
        ...state.choices.map((choice) => placed(choice, ROOM.landmark)),
        ...coveredParts(width, height),
      ],
      { width, height },
    );
  }

  function draw() {
    const shown = new Map(inView().map((landmark) => [landmark.id, landmark]));
    for (const [id, { marker }] of markers) if (!shown.has(id) && markers.delete(id)) marker.remove();
    for (const [id, landmark] of shown) {
      if (!markers.has(id)) markers.set(id, addMarker(landmark, landmark.at));
      const { button, marker } = markers.get(id);
      marker.setLatLng(landmark.at);
      button.setAttribute('aria-pressed', id === state.selectedId);
    }
  }

  // The other parts of the page take their places first.
  const drawSoon = () => requestAnimationFrame(draw);
  map.on('moveend', drawSoon);
  return {
    show(next) {
      state = next;
      drawSoon();
    },
    showDetail(detail) {
      isWanted = detail !== 'streets';
      drawSoon();
    },
  };
}
