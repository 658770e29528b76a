import L from 'leaflet';
import { gathered, nearestCopy } from './longitudes.js';
import { STREET_ZOOM } from './tileSource.js';

const WORLD_VIEW = { lat: 30, lng: 5, zoom: 2 };
const TOWN_ZOOM = 13;
const CLOSEST_FIT = 16;
// A pin stands above its position. Below it are its caption and the map's credit.
const MARGIN = { side: 28, besideZoomButtons: 76, top: 56, bottom: 64 };
const LEAST_OPEN_HEIGHT = 60;

/** Decides what the map looks at, and tells `onViewChange` what that came to be. */
export function createCamera(map, onViewChange) {
  let state;
  let byUser = false;
  let hasUserMoved = false;

  function padding() {
    const { top, bottom } = state.insets;
    const hasZoomButtons = document.getElementById('zoomIn').offsetHeight > 0;
    const wanted = top + bottom + MARGIN.top + MARGIN.bottom;
    const share = Math.max(0, Math.min(1, (map.getSize().y - LEAST_OPEN_HEIGHT) / wanted));
    return {
      paddingTopLeft: [MARGIN.side, (top + MARGIN.top) * share],
      paddingBottomRight: [hasZoomButtons ? MARGIN.besideZoomButtons : MARGIN.side, (bottom + MARGIN.bottom) * share],
    };
  }

  // How far the middle of the uncovered part is from the middle of the map.
  const openOffset = () => L.point(0, (state.insets.top - state.insets.bottom) / 2);

  function boundsToFit({ pins, choices, lines, circle }) {
    if (circle) return L.latLng(circle).toBounds(circle.radiusM * 2);
    const fitted = [...pins, ...choices].filter(({ outlier }) => !outlier);
    const legs = lines.filter(({ journey }) => !journey);
    const points = [...fitted.map(({ lat, lng }) => [lat, lng]), ...legs.flatMap((line) => line.points)];
    return points.length > 0 ? L.latLngBounds(gathered(points)) : undefined;
  }

  function fit() {
    byUser = hasUserMoved = false;
    // The frame may have had no size yet when Leaflet last measured it.
    map.invalidateSize({ animate: false });
    // A frame on a covered screen is not told that it lost its size, so it asks to hear its size again.
    if (container.clientHeight === 0) {
      sizeWatcher.unobserve(container);
      sizeWatcher.observe(container);
    }
    const bounds = boundsToFit(state);
    if (bounds) return map.fitBounds(bounds, { ...padding(), maxZoom: CLOSEST_FIT, animate: false });
    const { lat, lng, zoom = TOWN_ZOOM } = state.center ?? WORLD_VIEW;
    map.setView(map.unproject(map.project([lat, lng], zoom).subtract(openOffset()), zoom), zoom, { animate: false });
  }

  function revealSelected() {
    const pin = [...state.pins, ...state.choices].find(({ id }) => id === state.selectedId);
    if (pin) map.panInside([pin.lat, nearestCopy(pin.lng, map.getCenter().lng)], padding());
  }

  function markAsUsers() {
    byUser = hasUserMoved = true;
  }
  map.on('userview dragstart dblclick boxzoomstart', markAsUsers);
  // A tap may drop a pin, and the map must not jump to it.
  map.on('click', () => (hasUserMoved = true));
  const container = map.getContainer();
  container.addEventListener('wheel', markAsUsers, { passive: true });
  container.addEventListener('touchmove', ({ touches }) => touches.length > 1 && markAsUsers(), { passive: true });
  container.addEventListener('keydown', ({ key }) => /^(Arrow.*|[-+=_])$/.test(key) && markAsUsers());

  map.on('moveend', () => {
    const middle = map.containerPointToLatLng(map.getSize().divideBy(2).add(openOffset()));
    const { lat, lng } = middle.wrap();
    const radiusM = Math.round(middle.distanceTo(map.containerPointToLatLng([0, state.insets.top])));
    onViewChange({ lat: Math.max(-90, Math.min(90, lat)), lng, radiusM, byUser });
    byUser = false;
  });

  // A map in a hidden tab has no size, and is fitted again once it has one.
  const sizeWatcher = new ResizeObserver(() => {
    if (!state || container.clientHeight === 0) return;
    map.invalidateSize({ animate: false });
    if (!hasUserMoved) fit();
  });
  sizeWatcher.observe(container);

  return {
    fit,
    /** Close up, a lone pin with no streets stands on nothing, so the view widens to the towns around it. */
    showStreetless(isStreetless) {
      const isLone = state?.pins.length === 1 && state.choices.length === 0 && !state.circle;
      if (isStreetless && !hasUserMoved && isLone && map.getZoom() > STREET_ZOOM)
        map.setZoomAround(state.pins[0], STREET_ZOOM, { animate: false });
    },
    show(next) {
      const before = state;
      state = next;
      const changed = (key) => JSON.stringify(before[key]) !== JSON.stringify(next[key]);
      const isEmpty = !boundsToFit(next);
      const wasEmpty = before && !boundsToFit(before);
      // Pins that arrive after the map has opened are fitted, unless the user has begun to look around.
      if (!before || changed('fitKey') || (isEmpty && changed('center')) || (wasEmpty && !isEmpty && !hasUserMoved))
        fit();
      if (!before || changed('selectedId') || changed('insets')) revealSelected();
    },
  };
}
