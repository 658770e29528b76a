/** Positions are whole numbers of ten-millionths of a degree, as in the extract. */
export const UNITS_PER_DEGREE = 1e7;

function grown(array) {
  const larger = new array.constructor(Math.ceil(array.length * 1.5));
  larger.set(array);
  return larger;
}

/** Node positions by id, in 16 bytes a node. A Map of objects takes ten times that. */
export class NodeIndex {
  ids = new Float64Array(1024);
  positions = new Int32Array(2048);
  size = 0;
  lastFound = 0;

  /** Ids come in rising order. Merged extracts can hold a node twice. */
  add(id, lng, lat) {
    if (this.size > 0 && id === this.ids[this.size - 1]) this.size--;
    if (this.size === this.ids.length) this.ids = grown(this.ids);
    if (this.size * 2 + 2 > this.positions.length) this.positions = grown(this.positions);
    this.ids[this.size] = id;
    this.positions[this.size * 2] = Math.round(lng * UNITS_PER_DEGREE);
    this.positions[this.size * 2 + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.size++;
  }

  /** A way's nodes were mostly made one after another, so the search begins beside the last one found. */
  indexOf(id) {
    const { lastFound } = this;
    const gap = id - this.ids[lastFound];
    let low = gap >= 0 ? lastFound : Math.max(0, lastFound + gap);
    let high = Math.min(this.size - 1, gap >= 0 ? lastFound + gap : lastFound);
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] === id) return (this.lastFound = middle);
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  /** The stretches of a way whose nodes are all known, each as `[lng, lat, lng, lat, …]`. */
  stretchesOf(refs) {
    const stretches = [];
    let stretch = null;
    for (const ref of refs) {
      const i = this.indexOf(ref);
      if (i < 0) stretch = null;
      else {
        if (!stretch) stretches.push((stretch = []));
        stretch.push(this.positions[i * 2], this.positions[i * 2 + 1]);
      }
    }
    return stretches;
  }
}

export const joinStretches = (stretches) => (stretches.length === 1 ? stretches[0] : stretches.flat());
