/* global PIN_STYLES -- each stop type's colour and icon, put in by the build from the app's tokens */

const OFF_COLOR = '#6B6B70';

function element(tag, className, text) {
  const made = Object.assign(document.createElement(tag), { className });
  if (text !== undefined) made.textContent = text;
  return made;
}

export function svgIcon(shapes) {
  const create = (tag, attributes) => {
    const made = document.createElementNS('http://www.w3.org/2000/svg', tag);
    for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, value);
    return made;
  };
  const svg = create('svg', { viewBox: '0 0 24 24', 'aria-hidden': 'true' });
  svg.append(...shapes.map(([tag, attributes]) => create(tag, attributes)));
  return svg;
}

function button(className, name, ...children) {
  const made = element('button', className);
  made.setAttribute('aria-label', name);
  made.append(...children);
  return made;
}

/** A pin's name for a screen reader, which cannot see the mark that stands for its `caution`. */
export const withCaution = (name, caution) => (caution ? `${name}. ${caution}` : name);

export function pinElement({ type, label, title, mark, caution }) {
  const { color, icon } = PIN_STYLES[type] ?? PIN_STYLES.other;
  const hasLabel = label !== undefined && label !== null && label !== '';
  const head = element('span', 'head');
  head.append(svgIcon(icon), hasLabel ? String(label) : '');
  if (mark || caution) head.append(element('span', 'mark', mark === 'off' ? '×' : '!'));
  const pin = button(
    'pin',
    withCaution(hasLabel ? `${label}. ${title}` : title, caution),
    element('span', 'stem'),
    head,
    element('span', 'title', title),
  );
  pin.style.setProperty('--pin', mark === 'off' ? OFF_COLOR : color);
  return pin;
}

export const clusterElement = (count, name) =>
  button('pin cluster', name, element('span', 'head', count > 999 ? '999+' : String(count)));

/** Shifts a pin from its true position, and stretches its stem back there. */
export function shiftPin(pin, { x, y }) {
  const HEAD_RISE = 24;
  const down = HEAD_RISE - y;
  pin.style.setProperty('--x', `${x}px`);
  pin.style.setProperty('--y', `${y - HEAD_RISE}px`);
  pin.style.setProperty('--stem', `${Math.hypot(x, down)}px`);
  pin.style.setProperty('--turn', `${Math.atan2(x, down)}rad`);
}
