import L from 'leaflet';
import { WORLD_MAX_ZOOM } from '../../domain/geo/tiles.js';
import { addGround } from './ground.js';
import { tileSource } from './tileSource.js';

// Within the bundled world map, so it needs no connection.
const ZOOM = WORLD_MAX_ZOOM;
const LEAST_OPEN_HEIGHT = 320;
const CORNERS = ['bottom-right', 'top-left', 'bottom-left'];
const CAPTION_ROOM = 32;

const isNear = (box, other) =>
  other.right + CAPTION_ROOM > box.left &&
  other.left - CAPTION_ROOM < box.right &&
  other.bottom + CAPTION_ROOM > box.top &&
  other.top - CAPTION_ROOM < box.bottom;

/** Where there are no streets, a small map in a free corner shows the coast and towns around the view. */
export function createLocator(map) {
  const frame = document.getElementById('locator');
  let small;
  let ground;
  let palette;
  let isWanted = false;

  function takeFreeCorner() {
    const pins = [...document.querySelectorAll('.pin')].map((pin) => pin.getBoundingClientRect());
    return CORNERS.some((corner) => {
      frame.dataset.corner = corner;
      const box = frame.getBoundingClientRect();
      return !pins.some((pin) => isNear(box, pin));
    });
  }

  function draw() {
    frame.hidden = !isWanted || frame.parentElement.clientHeight < LEAST_OPEN_HEIGHT;
    frame.hidden ||= !takeFreeCorner();
    if (frame.hidden) return;
    small ??= L.map(frame, {
      maxZoom: ZOOM,
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      trackResize: false,
    });
    small.invalidateSize({ pan: false }).setView(map.getCenter(), ZOOM, { animate: false });
    ground ??= addGround(small, tileSource(), palette);
  }

  map.on('moveend', draw);
  return {
    setPalette(next) {
      if (next !== palette) {
        palette = next;
        ground?.remove();
        ground = undefined;
      }
      draw();
    },
    showStreetless(isStreetless) {
      isWanted = isStreetless;
      draw();
    },
  };
}
