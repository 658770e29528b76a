import { elementsOf, TYPE_ORDER } from '../import/extract/readExtract.js';
import { writeExtract } from '../import/extract/writeExtract.js';

const compare = (a, b) => TYPE_ORDER[a.type] - TYPE_ORDER[b.type] || a.id - b.id;

function* merged(sources, onProgress) {
  const shares = sources.map(() => 0);
  const follow = (i) => (share) => {
    shares[i] = share;
    onProgress(shares.reduce((sum, one) => sum + one) / shares.length);
  };
  const readers = sources.map(({ file, dataDate }, i) => {
    const elements = elementsOf(file, { onProgress: follow(i) });
    return { elements, dataDate, next: elements.next().value };
  });

  // Some tools shorten a road at the extract's edge, so of two copies from one day the longer is the whole road.
  const isLongerCopy = (a, b) => a.dataDate === b.dataDate && a.next.refs?.length > b.next.refs?.length;
  for (;;) {
    let first;
    for (const reader of readers) {
      if (!reader.next) continue;
      const order = first ? compare(reader.next, first.next) : -1;
      if (order < 0 || (order === 0 && isLongerCopy(reader, first))) first = reader;
    }
    if (!first) return;
    const element = first.next;
    for (const reader of readers)
      while (reader.next && compare(reader.next, element) === 0) reader.next = reader.elements.next().value;
    yield element;
  }
}

/** Joins extracts, each a `{ file, dataDate }`, into one. An element that several hold is taken from the newest. */
export function mergeRoads({ sources, outFile, onProgress }) {
  const newestFirst = sources.toSorted((a, b) => b.dataDate.localeCompare(a.dataDate));
  writeExtract(outFile, {}, merged(newestFirst, onProgress));
}
