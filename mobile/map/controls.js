import L from 'leaflet';
import { svgIcon } from './pinElement.js';

const ICONS = {
  zoomIn: 'M5 12h14M12 5v14',
  zoomOut: 'M5 12h14',
  fit: 'M4 9V6a2 2 0 0 1 2-2h3M15 4h3a2 2 0 0 1 2 2v3M20 15v3a2 2 0 0 1-2 2h-3M9 20H6a2 2 0 0 1-2-2v-3M11 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
};

/** The buttons, scale, credit and notice that lie over the map. */
export function createControls(map, { onFit }) {
  const zoomBy = (step) => () => map.fire('userview').setZoom(map.getZoom() + step);
  const actions = { zoomIn: zoomBy(1), zoomOut: zoomBy(-1), fit: onFit };
  const byId = (id) => document.getElementById(id);
  let text;

  for (const [name, action] of Object.entries(actions)) {
    byId(name).append(svgIcon([['path', { d: ICONS[name] }]]));
    byId(name).addEventListener('click', action);
  }
  const scale = L.control.scale({ imperial: false, maxWidth: 64 }).addTo(map);
  byId('footer').prepend(scale.getContainer());

  function showNotice() {
    const notice = { none: text.noStreets, unreachable: text.streetsUnreachable }[document.body.dataset.detail] ?? '';
    if (byId('notice').textContent !== notice) byId('notice').textContent = notice;
  }

  return {
    show(state) {
      ({ text } = state);
      for (const name of Object.keys(actions)) byId(name).setAttribute('aria-label', text[name]);
      byId('credit').textContent = text.credit;
      showNotice();
      byId('map').setAttribute('aria-label', text.map);
      document.title = text.map;
      document.documentElement.lang = state.language;
      Object.assign(byId('overlay').style, { top: `${state.insets.top}px`, bottom: `${state.insets.bottom}px` });
    },
    showDetail(detail) {
      document.body.dataset.detail = detail;
      showNotice();
    },
  };
}
