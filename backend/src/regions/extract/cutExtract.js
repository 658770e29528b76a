import { OperatorError } from '../../http/errors.js';
import { boxHolds } from '../boxes.js';
import { NodeIndex } from '../streets/nodeIndex.js';
import { elementsOf } from './readExtract.js';
import { writeExtract } from './writeExtract.js';

// Roads just outside the box are kept, since a drive between two points inside it may use them.
const MARGIN_DEGREES = 0.02;

/** The router drops a whole road if one node is missing, so a road that leaves the box ends at its edge. */
function longestKnownRun(refs, isKnown) {
  let [longest, start] = [[], 0];
  for (let end = 0; end <= refs.length; end += 1) {
    if (end < refs.length && isKnown(refs[end])) continue;
    if (end - start > longest.length) longest = refs.slice(start, end);
    start = end + 1;
  }
  return longest;
}

/** Copies the part of an extract that is in `box`, in one pass. Gives the time of the newest edit, if `withInfo`. */
export function cutExtract({ pbfFile, outFile, box, maxBytes, withInfo, onProgress }) {
  const wider = {
    south: box.south - MARGIN_DEGREES,
    north: box.north + MARGIN_DEGREES,
    west: box.west - MARGIN_DEGREES,
    east: box.east + MARGIN_DEGREES,
  };
  const kept = { node: new NodeIndex(), way: new NodeIndex(), relation: new NodeIndex() };
  const hasNode = (id) => kept.node.indexOf(id) >= 0;
  let newestEditMs = 0;

  const partInside = {
    node: (node) => boxHolds(wider, { lat: node.lat, lng: node.lon }) && node,
    way(way) {
      if (!way.refs.some(hasNode)) return false;
      if (!way.tags?.highway) return way;
      const refs = longestKnownRun(way.refs, hasNode);
      return refs.length > 1 && { ...way, refs };
    },
    relation: (relation) => relation.members.some(({ type, ref }) => kept[type].indexOf(ref) >= 0) && relation,
  };

  function* inside() {
    for (const element of elementsOf(pbfFile, { withInfo, onProgress })) {
      newestEditMs = Math.max(newestEditMs, element.info?.timestamp ?? 0);
      const part = partInside[element.type](element);
      if (!part) continue;
      kept[element.type].add(element.id, 0, 0);
      yield part;
    }
  }

  writeExtract(outFile, { box }, inside(), (size) => {
    if (size > maxBytes)
      throw new OperatorError('That part of the extract is still too large. Choose a smaller --radius or --box.');
  });
  if (kept.way.size === 0) throw new OperatorError('The extract has no streets in that area. Check --around or --box.');
  return { newestEditMs };
}
