// A hash set of OpenStreetMap ids in shared memory, so that every worker thread reads the same copy.
// A Set would hold at most 2^24 ids, at several times the size.

const SLOTS_PER_ID = 1.6;
const EMPTY = 0;

function slotOf(set, id) {
  let slot = Math.floor(((Math.imul(id, 0x9e3779b1) >>> 0) / 2 ** 32) * set.length);
  while (set[slot] !== EMPTY && set[slot] !== id) slot = slot + 1 === set.length ? 0 : slot + 1;
  return slot;
}

/** The set of all the ids in some lists. */
export function idSetOf(lists) {
  const slots = Math.ceil(lists.reduce((sum, ids) => sum + ids.length, 0) * SLOTS_PER_ID) + 1;
  const set = new Float64Array(new SharedArrayBuffer(slots * Float64Array.BYTES_PER_ELEMENT));
  for (const ids of lists) for (const id of ids) set[slotOf(set, id)] = id;
  return set;
}

export const hasId = (set, id) => set[slotOf(set, id)] !== EMPTY;
