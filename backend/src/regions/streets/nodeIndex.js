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
  isSorted = true;

  add(id, lng, lat) {
    if (this.size === this.ids.length) this.ids = grown(this.ids);
    if (this.size * 2 + 2 > this.positions.length) this.positions = grown(this.positions);
    if (id < this.ids[this.size - 1]) this.isSorted = false;
    this.ids[this.size] = id;
    this.positions[this.size * 2] = Math.round(lng * UNITS_PER_DEGREE);
    this.positions[this.size * 2 + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.size++;
  }

  sort() {
    const { ids, positions } = this;
    const order = Uint32Array.from({ length: this.size }, (_, i) => i).sort((a, b) => ids[a] - ids[b]);
    this.ids = ids.map((_, i) => ids[order[i]]);
    this.positions = positions.map((_, i) => positions[order[i >> 1] * 2 + (i & 1)]);
    this.isSorted = true;
  }

  indexOf(id) {
    let [low, high] = [0, this.size - 1];
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] === id) return middle;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  /** The stretches of a way whose nodes are all known, each as `[lng, lat, lng, lat, …]`. */
  stretchesOf(refs) {
    if (!this.isSorted) this.sort();
    const stretches = [[]];
    for (const ref of refs) {
      const i = this.indexOf(ref);
      if (i >= 0) stretches.at(-1).push(this.positions[i * 2], this.positions[i * 2 + 1]);
      else if (stretches.at(-1).length > 0) stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 0);
  }
}
