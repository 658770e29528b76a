import L from 'leaflet';
import Supercluster from 'supercluster';
import { nearestCopy } from './longitudes.js';
import { clusterElement, pinElement, shiftPin } from './pinElement.js';
import { isTitleBetterBelow, roomForCaptions, spread } from './spread.js';

// More pins than this cannot be spread out legibly, so they are clustered even unasked.
const MOST_SPREAD = 30;
// Closer to an edge than this, a title centred on its pin would be cut off.
const TITLE_REACH = 64;
const CLUSTERS = { radius: 56, extent: 256, maxZoom: 16, minPoints: 3 };

const pinItem = (pin) => ({ key: JSON.stringify(pin), pin, at: [pin.lat, pin.lng] });

function edgeAt(x, width) {
  if (x < 0 || x > width) return 'beyond';
  if (x < TITLE_REACH) return 'left';
  return x > width - TITLE_REACH ? 'right' : '';
}

export function createPins(map, onPress) {
  const markers = new Map();
  let state = { pins: [] };
  let clusters;

  function clusteredItems() {
    const view = map.getBounds().pad(0.3);
    const found = clusters.getClusters(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      Math.round(map.getZoom()),
    );
    const items = found.map(({ properties, geometry }) => {
      if (!properties.cluster) return pinItem(properties);
      const { cluster_id: clusterId, point_count: count } = properties;
      return {
        key: `${clusterId} ${count} ${geometry.coordinates}`,
        clusterId,
        count,
        at: [...geometry.coordinates].reverse(),
      };
    });
    const selected = state.pins.find(({ id }) => id === state.selectedId);
    return !selected || items.some(({ pin }) => pin?.id === selected.id) ? items : [...items, pinItem(selected)];
  }

  function addMarker({ pin, clusterId, count, at }) {
    const button = pin ? pinElement(pin) : clusterElement(count, state.text.cluster.replace('#', count));
    L.DomEvent.on(button, 'click dblclick', L.DomEvent.stopPropagation);
    button.addEventListener('click', () => {
      if (pin) return onPress(pin.id);
      map.fire('userview');
      map.setView(button.marker.getLatLng(), clusters.getClusterExpansionZoom(clusterId));
    });
    const icon = L.divIcon({ html: button, className: 'anchor', iconSize: [0, 0] });
    button.marker = L.marker(at, { icon, keyboard: false, interactive: false }).addTo(map);
    return button;
  }

  function draw() {
    const items = clusters ? clusteredItems() : state.pins.map(pinItem);
    const keys = new Set(items.map(({ key }) => key));
    for (const [key, button] of markers) if (!keys.has(key) && markers.delete(key)) button.marker.remove();

    const middle = map.getCenter().lng;
    const positions = items.map(({ at: [lat, lng] }) => [lat, nearestCopy(lng, middle)]);
    const pixels = positions.map((at) => map.project(at).round());
    const shifts = spread(pixels);
    const heads = pixels.map((pixel, i) => pixel.add(shifts[i]));
    const hasRoom = roomForCaptions(heads);
    items.forEach((item, i) => {
      if (!markers.has(item.key)) markers.set(item.key, addMarker(item));
      const button = markers.get(item.key);
      const isSelected = Boolean(item.pin) && item.pin.id === state.selectedId;
      if (item.pin) button.setAttribute('aria-pressed', isSelected);
      button.marker.setLatLng(positions[i]).setZIndexOffset(isSelected ? 10_000 : 0);
      button.classList.toggle('has-room', hasRoom[i]);
      button.classList.toggle('title-below', isSelected && isTitleBetterBelow(heads[i], heads));
      const { x } = map.latLngToContainerPoint(positions[i]).add(shifts[i]);
      button.dataset.edge = edgeAt(x, map.getSize().x);
      shiftPin(button, shifts[i]);
    });
  }

  map.on('moveend', draw);

  return {
    show(next) {
      if (next.cluster !== state.cluster || JSON.stringify(next.pins) !== JSON.stringify(state.pins)) {
        const points = next.pins.map((pin) => ({
          type: 'Feature',
          properties: pin,
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        }));
        clusters = next.cluster || points.length > MOST_SPREAD ? new Supercluster(CLUSTERS).load(points) : undefined;
      }
      state = next;
      draw();
    },
  };
}
