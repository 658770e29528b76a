import L from 'leaflet';
import { labelsWithRoom } from '../../domain/geo/labels.js';
import { boxesOf } from './boxes.js';
import { nearestCopy } from './longitudes.js';
import { svgIcon, withCaution } from './pinElement.js';
import { spread } from './spread.js';

/* global PIN_STYLES */

const ROOM = { choice: { width: 36, height: 36 }, caption: { width: 104, height: 16 } };
// A caption stands this far below its position.
const CAPTION_DROP = 27;
// Two places at one address never part by zooming. From this zoom, moving one aside takes it only a few doors along.
const SPREAD_FROM_ZOOM = 17;
const MOST_SPREAD = 30;

/**
 * Places that could be added to a plan. Each is on its own position, under the plan's pins. Earlier ones get a
 * button, and a name where that fits too. The rest are dots until the map is zoomed in, and at last move aside.
 */
export function createChoices(map, onPress) {
  map.createPane('choices').style.zIndex = 550;
  const markers = new Map();
  let state = { choices: [] };

  function addMarker({ id, type, title, at }) {
    const { color, icon } = PIN_STYLES[type] ?? PIN_STYLES.other;
    const disc = Object.assign(document.createElement('span'), { className: 'disc' });
    disc.append(svgIcon(icon), Object.assign(document.createElement('span'), { className: 'mark', textContent: '!' }));
    const button = Object.assign(document.createElement('button'), { className: 'choice' });
    button.append(disc, Object.assign(document.createElement('span'), { className: 'name', textContent: title }));
    button.style.setProperty('--pin', color);
    L.DomEvent.on(button, 'click dblclick', L.DomEvent.stopPropagation);
    button.addEventListener('click', () => onPress(id));
    const anchor = L.divIcon({ html: button, className: 'anchor', iconSize: [0, 0] });
    const marker = L.marker(at, { icon: anchor, pane: 'choices', keyboard: false, interactive: false }).addTo(map);
    return { button, marker };
  }

  /** Moves the choices in view clear of the plan's pins and of each other. */
  function spreadOut(choices) {
    const inView = choices.filter(({ at }) => map.getBounds().contains(at)).slice(0, MOST_SPREAD);
    const heads = boxesOf('.pin .head');
    const shifts = spread([...heads, ...inView]).slice(heads.length);
    return choices.map((choice) => {
      const shift = shifts[inView.indexOf(choice)];
      return shift ? { ...choice, ...map.containerPointToLatLng([choice.x + shift.x, choice.y + shift.y]) } : choice;
    });
  }

  function draw() {
    const middle = map.getCenter().lng;
    const placed = (point, size, drop = 0) => {
      const at = [point.lat, nearestCopy(point.lng, middle)];
      return { ...point, at, ...size, ...map.latLngToContainerPoint(at).add([0, drop]) };
    };
    const isChosen = ({ id }) => id === state.selectedId || id === state.pointedId;
    const { x: width, y: height } = map.getSize();
    const inPlace = state.choices.map((choice) => placed(choice, ROOM.choice));
    const choices =
      map.getZoom() < SPREAD_FROM_ZOOM ? inPlace : spreadOut(inPlace).map((choice) => placed(choice, ROOM.choice));
    const taken = boxesOf('.pin .head, #overlay > *');
    const roomy = labelsWithRoom(choices, taken, { width, height });
    const captions = roomy.map((choice) => placed(choice, ROOM.caption, CAPTION_DROP));
    const named = labelsWithRoom(captions, [...taken, ...roomy], { width, height });
    const [allIds, roomyIds, namedIds] = [choices, roomy, named].map((list) => new Set(list.map(({ id }) => id)));

    for (const [id, { marker }] of markers) if (!allIds.has(id) && markers.delete(id)) marker.remove();
    for (const choice of choices) {
      if (!markers.has(choice.id)) markers.set(choice.id, addMarker(choice));
      const { button, marker } = markers.get(choice.id);
      const isButton = isChosen(choice) || roomyIds.has(choice.id);
      marker.setLatLng(choice.at).setZIndexOffset((isButton ? 10_000 : 0) + (isChosen(choice) ? 10_000 : 0));
      button.setAttribute('aria-label', withCaution(choice.label ?? choice.title, choice.caution));
      button.classList.toggle('has-caution', Boolean(choice.caution));
      button.classList.toggle('hollow', Boolean(choice.hollow));
      button.inert = !isButton;
      button.setAttribute('aria-pressed', isChosen(choice));
      button.classList.toggle('is-named', namedIds.has(choice.id));
    }
  }

  // The pins and the map's own controls take their places first.
  const drawSoon = () => requestAnimationFrame(draw);
  map.on('moveend', drawSoon);
  return {
    show(next) {
      state = next;
      document.body.classList.toggle('has-choices', next.choices.length > 0);
      drawSoon();
    },
  };
}
