import L from 'leaflet';
import Supercluster from 'supercluster';
import { nearestCopy } from './longitudes.js';
import { clusterElement, pinElement, shiftPin } from './pinElement.js';
import { isTitleBetterBelow, PIN_ROOM, roomForCaptions, spread } from './spread.js';

// More pins than this cannot be spread out legibly, so they are clustered even unasked.
const MOST_SPREAD = 30;
// Closer to an edge than this, a title centred on its pin would be cut off.
const TITLE_REACH = 64;
const CLUSTERS = { radius: 56, extent: 256, maxZoom: 16, minPoints: 3 };

// At this zoom or wider, moving a pin aside carries it kilometres, onto another town.
const TOWN_ZOOM = 10;
const TOWN_FIT = { padding: [72, 96], maxZoom: 16 };

function clusterOptions({ cluster, groupTowns, pins }) {
  const isCrowded = cluster || pins.length > MOST_SPREAD;
  if (groupTowns) return { ...CLUSTERS, radius: PIN_ROOM, minPoints: 2, ...(!isCrowded && { maxZoom: TOWN_ZOOM }) };
  return isCrowded ? CLUSTERS : undefined;
}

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

  /** A town's pins are shown whole in one tap. Any other cluster opens as far as it takes to split. */
  function openCluster(clusterId, at) {
    const splitZoom = clusters.getClusterExpansionZoom(clusterId);
    if (!state.groupTowns || map.getZoom() > TOWN_ZOOM) return map.setView(at, splitZoom);
    const members = clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties);
    const bounds = L.latLngBounds(members.map(({ lat, lng }) => [lat, nearestCopy(lng, at.lng)]));
    const fitZoom = Math.min(
      TOWN_FIT.maxZoom,
      map.getBoundsZoom(bounds, false, L.point(TOWN_FIT.padding).multiplyBy(2)),
    );
    return map.setView(bounds.getCenter(), Math.max(splitZoom, fitZoom));
  }

  function addMarker({ pin, clusterId, count, at }) {
    const button = pin ? pinElement(pin) : clusterElement(count, state.text.cluster.replace('#', count));
    L.DomEvent.on(button, 'click dblclick', L.DomEvent.stopPropagation);
    button.addEventListener('click', () => {
      if (pin) return onPress(pin.id);
      map.fire('userview');
      openCluster(clusterId, button.marker.getLatLng());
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
      if (['cluster', 'groupTowns', 'pins'].some((key) => JSON.stringify(next[key]) !== JSON.stringify(state[key]))) {
        const points = next.pins.map((pin) => ({
          type: 'Feature',
          properties: pin,
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        }));
        const options = clusterOptions(next);
        clusters = options && new Supercluster(options).load(points);
      }
      state = next;
      draw();
    },
  };
}
