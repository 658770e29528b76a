// A map that does not move, as a list of SVG shapes: `{ tag, text?, ...attributes }`, the lowest first.
// The poster, the covers of trips, link previews and the printed plan are all drawn by this rule.
import { ON_STOP_COLOR, STOP_COLORS } from '../../places/stopColors.js';
import { labelsWithRoom } from '../labels.js';
import { PALETTES } from '../palette.js';
import { spotIn } from './frame.js';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const LETTERING = { tag: 'text', fontFamily: 'sans-serif', fontWeight: 'bold', textAnchor: 'middle' };
const PIN_RADIUS = 10;
const PIN_ROOM = 2 * PIN_RADIUS + 3;
const DOT_RADIUS = { besidePins: 4, alone: 6 };
const LETTER_WIDTH = { town: 6.5, sight: 4.6, credit: 4.3 };
const MOST_TOWNS = 6;
const LONGEST_TOWN_NAME = 20;
// A town this many pixels from a stop is taken to be the stop's own.
const VISITED_WITHIN = 8;
const MOST_SIGHTS = 10;
// Wider than this, a city's sights would all stand on its own name.
const SIGHTS_FROM_ZOOM = 9;
const DOT_SPACING = 12;
const CREDIT_HEIGHT = 12;

const hasStreets = (ground) => Boolean(ground.streets || ground.mainRoads);

/** Whether a frame with this ground has so little to go by that it should name its sights. */
export const wantsSights = (frame, ground) => frame.z >= SIGHTS_FROM_ZOOM && !hasStreets(ground);

/** Dots stand in for streets, as on the app's own map. */
function dottedPaper({ width, height }, inks) {
  const rows = Array.from({ length: height / DOT_SPACING + 1 }, (_, row) => `M6 ${6 + row * DOT_SPACING}H${width}`);
  return {
    tag: 'path',
    d: rows.join(''),
    ...LINE,
    stroke: inks.dots,
    strokeWidth: 2,
    strokeDasharray: `0.1 ${DOT_SPACING}`,
  };
}

function groundShapes({ width, height }, ground, inks) {
  const layer = (name, style) => (ground?.[name] ? [{ tag: 'path', d: ground[name], ...style }] : []);
  return [
    { tag: 'rect', width, height, fill: ground ? inks.water : inks.built },
    ...layer('earth', { fill: inks.built }),
    ...(ground && hasStreets(ground) ? [] : [dottedPaper({ width, height }, inks)]),
    ...layer('parks', { fill: inks.park }),
    ...layer('water', { fill: inks.water }),
    ...layer('rivers', { ...LINE, stroke: inks.water, strokeWidth: 1.5 }),
    ...layer('streets', { ...LINE, stroke: inks.road, strokeWidth: 1 }),
    ...layer('mainRoads', { ...LINE, stroke: inks.road, strokeWidth: 2.4 }),
  ];
}

/** Each spot, or the nearest point on a spiral around it that is inside the frame and clear of those before it. */
function keepApart(spots, { width, height }) {
  const placed = [];
  const isFree = ({ x, y }) =>
    Math.min(x, y, width - x, height - y) >= PIN_RADIUS &&
    placed.every((other) => Math.hypot(other.x - x, other.y - y) >= PIN_ROOM);
  for (const spot of spots) {
    const turned = (turn) => ({ x: spot.x + turn * Math.cos(turn), y: spot.y + turn * Math.sin(turn) });
    let turn = 0;
    while (turn < width && !isFree(turned(turn))) turn += 0.5;
    placed.push(turned(turn));
  }
  return placed;
}

const colorOf = ({ type }) => STOP_COLORS[type] ?? STOP_COLORS.other;

const disc = ({ x, y }, r, fill) => ({ tag: 'circle', cx: x, cy: y, r, fill, stroke: ON_STOP_COLOR, strokeWidth: 1.5 });

const pathThrough = (spots) => `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** The route's `line`, the `shapes` of its dots and pins, and their boxes as `marks`. */
function routeShapes(frame, points, inks) {
  const spots = points.map((point) => ({ ...point, ...spotIn(frame, point) }));
  const pins = spots.filter(({ label }) => label);
  const dots = spots.filter(({ label }) => !label);
  const heads = keepApart(pins, frame);
  const dotRadius = pins.length > 0 ? DOT_RADIUS.besidePins : DOT_RADIUS.alone;
  const line = { tag: 'path', ...LINE, stroke: inks.route, strokeWidth: 1.8, strokeDasharray: '1 4' };
  const boxAround = (radius) => (spot) => ({ x: spot.x, y: spot.y, width: 2 * radius, height: 2 * radius });
  return {
    marks: [...heads.map(boxAround(PIN_RADIUS)), ...dots.map(boxAround(dotRadius / 2))],
    line: spots.length > 1 ? [{ ...line, d: pathThrough(spots) }] : [],
    shapes: [
      ...dots.map((dot) => disc(dot, dotRadius, colorOf(dot))),
      ...pins.map((pin, i) => ({
        tag: 'path',
        d: pathThrough([pin, heads[i]]),
        ...LINE,
        stroke: colorOf(pin),
        strokeWidth: 1.5,
      })),
      ...pins.flatMap((pin, i) => [
        disc(heads[i], PIN_RADIUS, colorOf(pin)),
        {
          ...LETTERING,
          text: String(pin.label),
          x: heads[i].x,
          y: heads[i].y + 3.5,
          fill: ON_STOP_COLOR,
          fontSize: 10,
        },
      ]),
    ],
  };
}

const labelBox = (label, letterWidth) => ({ ...label, width: label.name.length * letterWidth + 8, height: 24 });

/** The towns that the route visits, each beside its mark, and then the others. The largest come first. */
function townLabels({ z }, towns, marks) {
  const labels = towns
    .filter(({ name }) => name.length <= LONGEST_TOWN_NAME)
    .sort((a, b) => b.rank - a.rank)
    .map((town) => labelBox(town, LETTER_WIDTH.town));
  const visited = marks.flatMap((mark) => {
    const label = labels.find(({ x, y }) => Math.hypot(x - mark.x, y - mark.y) < VISITED_WITHIN);
    return label ? [{ ...label, x: mark.x + label.width / 2 + mark.width / 2 + DOT_RADIUS.besidePins, y: mark.y }] : [];
  });
  const all = [...visited, ...labels.filter(({ minZoom }) => minZoom <= z)];
  return all.filter((label, i) => all.findIndex(({ name }) => name === label.name) === i);
}

/** A rim of the ground's colour keeps a text legible where the route or a street crosses it. */
const withRim = (text, inks) => [{ ...text, ...LINE, stroke: inks.built, strokeWidth: 2.5 }, text];

/** The towns, then the best-known sights, whose names fit in the frame clear of what is `taken`. */
function nameShapes(frame, { ground, sights, marks, taken }, inks) {
  const towns = labelsWithRoom(townLabels(frame, ground.towns, marks), taken, frame).slice(0, MOST_TOWNS);
  const sightBoxes = (wantsSights(frame, ground) ? sights : []).map((sight) =>
    labelBox({ name: sight.name, ...spotIn(frame, sight) }, LETTER_WIDTH.sight),
  );
  const named = labelsWithRoom(sightBoxes, [...taken, ...towns], frame).slice(0, MOST_SIGHTS);
  const written = (text) => withRim({ ...LETTERING, fill: inks.label, ...text }, inks);
  return [
    ...towns.flatMap(({ name, x, y }) => written({ text: name.toUpperCase(), x, y: y + 3, fontSize: 9 })),
    ...named.flatMap(({ name, x, y }) => [
      { tag: 'circle', cx: x, cy: y, r: 2.2, fill: inks.card, stroke: inks.route, strokeWidth: 1.2 },
      ...written({ text: name, x, y: y + 11, fontSize: 8, fontWeight: 'normal' }),
    ]),
  ];
}

function creditShapes({ width, height }, credit, inks) {
  const room = credit.length * LETTER_WIDTH.credit + 8;
  const lettering = { ...LETTERING, fontSize: 7.5, fontWeight: 'normal', textAnchor: 'end', fill: inks.label };
  return {
    taken: [{ x: width - room / 2, y: height - CREDIT_HEIGHT / 2, width: room, height: CREDIT_HEIGHT }],
    shapes: [{ ...lettering, text: credit, x: width - 6, y: height - 4 }],
  };
}

/**
 * The shapes of a map of `points`, each `{ lat, lng, type, label? }`, joined in order. One with a `label` is a pin that
 * shows it, and any other is a dot. `frame` is from `fitFrame`, and `ground` from `loadGround`: until there is one, the
 * route stands on plain paper. `sights` are named where there are no streets. No name goes in the top `clearTop`.
 */
export function drawMap({ frame, ground, points, sights = [], width, height, credit, clearTop = 0, dark = false }) {
  const inks = PALETTES[dark ? 'dark' : 'light'];
  const paper = groundShapes({ width, height }, ground, inks);
  if (!frame) return paper;
  const route = routeShapes(frame, points, inks);
  if (!ground) return [...paper, ...route.line, ...route.shapes];
  const footer = creditShapes(frame, credit, inks);
  const taken = [...route.marks, ...footer.taken, { x: width / 2, y: 0, width, height: 2 * clearTop }];
  const names = nameShapes(frame, { ground, sights, marks: route.marks, taken }, inks);
  return [...paper, ...route.line, ...names, ...route.shapes, ...footer.shapes];
}
