// The work of scanExtract.js on a few blocks of an extract, in a worker thread.
// Each pass gives `visitors` for walkBlock, which put what they find into named lists.
import { OperatorError } from '../../../http/errors.js';
import { emptyBox, stretchBox } from '../../boxes.js';
import { walkBlock } from './blockCursor.js';
import { hasId } from './idSet.js';
import { newestEditIn, notSorted, readBlocks } from './readExtract.js';
import { dataFrames } from './writeExtract.js';

// The elements that the routing engine needs. Each test takes a cursor of blockCursor.js.
const MAIN_ROAD = /^(motorway|trunk|primary|secondary)(_link)?$/;
const CROSSINGS = ['ferry', 'shuttle_train'];

const isCrossing = (way) => CROSSINGS.includes(way.tag('route'));

const isRoad = (way) => way.tag('highway') !== undefined || isCrossing(way);

/** A road that a drive from one town to another is likely to take. */
const isMainRoad = (way) => MAIN_ROAD.test(way.tag('highway') ?? '') || isCrossing(way);

const isTurnRule = (relation) => relation.tag('type')?.startsWith('restriction') ?? false;

const GLUTEN_KEY = 'diet:gluten_free';

/** Elements that have the gluten tag, or once had it. One with no tags at all may only have been filtered. */
const isVenue = (element, known) =>
  element.hasTags() && (element.tag(GLUTEN_KEY) !== undefined || hasId(known[element.type], element.id));

const PASSES = {
  /** Every block: the nodes in the cut, and the venues that are nodes or relations. */
  survey({ box, known }, found) {
    const addVenue = (element) => isVenue(element, known) && found.venues.push(element.copy());
    let lastId = -Infinity;
    return {
      node(node) {
        const { id, lat, lon } = node;
        if (id < lastId) throw notSorted();
        lastId = id;
        stretchBox(found.extent, lat, lon);
        addVenue(node);
        if (!box || lat < box.south || lat > box.north || lon < box.west || lon > box.east) return;
        found.ids.cut.push(id);
        found.elements.cut.push(node.copy());
      },
      relation: addVenue,
    };
  },

  /** Without `cutNodes`, the whole extract is the cut. */
  ways({ cutNodes, outlineWays, known, wanted }, found) {
    function keepRoad(name, way) {
      found.elements[name].push(way.copy());
      found.ids[name].push(way.id);
      for (const ref of way.refs) found.nodeIds[name].push(ref);
    }
    return {
      way(way) {
        const isInCut = !cutNodes || way.refs.some((ref) => hasId(cutNodes, ref));
        if (isInCut && cutNodes) {
          found.ids.cut.push(way.id);
          found.elements.cut.push(way.copy());
        }
        if (wanted.roads && isInCut && isRoad(way)) keepRoad('roads', way);
        if (wanted.mainRoads && isMainRoad(way)) keepRoad('mainRoads', way);
        if (isVenue(way, known)) found.venues.push(way.copy());
        if (hasId(outlineWays, way.id)) found.outlines.push(way.copy());
      },
    };
  },

  /** Relations, and the nodes that the ways turned out to need. */
  rest({ cutNodes, ways, nodes }, found) {
    return {
      node(node) {
        for (const name in nodes) if (hasId(nodes[name], node.id)) found.elements[name].push(node.copy());
      },
      relation(cursor) {
        const relation = cursor.copy();
        const wayIds = relation.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
        const isInCut = ({ type, ref }) => type !== 'relation' && hasId(type === 'way' ? ways.cut : cutNodes, ref);
        if (cutNodes && relation.members.some(isInCut)) found.elements.cut.push(relation);
        if (!isTurnRule(cursor) || wayIds.length === 0) return;
        for (const name of ['roads', 'mainRoads'])
          if (wayIds.every((id) => hasId(ways[name], id))) found.elements[name].push(relation);
      },
    };
  },
};

const listsNamed = (...names) => Object.fromEntries(names.map((name) => [name, []]));
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

function scanBlocks({ pass, file, blocks, input }) {
  const found = {
    elements: listsNamed('cut', 'roads', 'mainRoads', 'corners'),
    ids: listsNamed('cut', 'roads', 'mainRoads'),
    nodeIds: listsNamed('roads', 'mainRoads'),
    venues: [],
    outlines: [],
    extent: emptyBox(),
    newestEditMs: 0,
  };
  const visitors = PASSES[pass](input, found);
  const types = readBlocks(file, blocks, (bytes) => {
    if (input.withInfo) found.newestEditMs = Math.max(found.newestEditMs, newestEditIn(bytes));
    return walkBlock(bytes, visitors);
  });

  const { elements, ids, nodeIds, ...rest } = found;
  const { corners, ...written } = elements;
  const framesOf = (type) => mapValues(written, (list) => dataFrames(list.filter((one) => one.type === type)));
  return {
    ...rest,
    types,
    corners,
    frames: { node: framesOf('node'), way: framesOf('way'), relation: framesOf('relation') },
    ids: mapValues(ids, (list) => Float64Array.from(list)),
    nodeIds: mapValues(nodeIds, (list) => Float64Array.from(list)),
  };
}

export default function run(task) {
  try {
    return scanBlocks(task);
  } catch (error) {
    // An error loses its class on the way out of a thread.
    if (error instanceof OperatorError) return { problem: error.message, code: error.code };
    throw error;
  }
}
