import path from 'node:path';
import { OperatorError } from '../../http/errors.js';
import { writeSearchIndex } from '../../models/regionIndexWriter.js';
import { boxOfMost, overlapOf, stretchBox } from '../boxes.js';
import { REGION_FILES } from '../catalog.js';
import { readEntries } from '../import/extract/readEntries.js';

const READING_SHARE = 0.7;

/** Some tools write more than the header's box says, so it is widened to hold every address. */
function coveredBox(entries, statedBox) {
  if (!statedBox) return boxOfMost(entries);
  const box = { ...statedBox };
  for (const { kind, lat, lng } of entries) if (kind === 'address') stretchBox(box, lat, lng);
  return box;
}

/** Writes a region's search index, and says what the extract holds. */
export function buildSearch({ folder, statedBox, onProgress, ...source }) {
  const { entries, extent, wayCount } = readEntries({
    ...source,
    onProgress: (share) => onProgress(share * READING_SHARE),
  });
  if (wayCount === 0) throw new OperatorError('The extract has no streets or buildings. It may be cut short.');
  writeSearchIndex(path.join(folder, REGION_FILES.search), entries, (share) =>
    onProgress(READING_SHARE + share * (1 - READING_SHARE)),
  );

  const counts = { poi: 0, street: 0, address: 0 };
  for (const { kind } of entries) counts[kind] += 1;
  return { counts, box: overlapOf(coveredBox(entries, statedBox), extent) ?? extent };
}
