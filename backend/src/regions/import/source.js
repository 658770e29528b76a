// Names the file that the operator gave, and says what it is.
import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { foldText } from '../../../../domain/text.js';
import { OperatorError } from '../../http/errors.js';

const NEEDED = 'Give an OpenStreetMap .osm.pbf extract or a .pmtiles archive.';

const WRONG_FILES = [
  [/^$/, 'The file is empty.'],
  [/^version https:\/\/git-lfs/, 'The file is a Git LFS pointer, not the data.'],
  [/^\s*<(!doctype|html)/i, 'The file is a web page. The download may have failed.'],
  [/^\s*<(\?xml|osm)/, 'The file is XML. Convert it with `osmium cat FILE -o NEW.osm.pbf`.'],
  [/^(.\x8b|BZh|PK)/, 'The file is a compressed archive. Unpack it first.'],
  [/^PM.\0/, 'The file is in an early PMTiles format. Use a current archive.'],
  [/^SQLite format/, 'The file is a SQLite database, such as MBTiles. Convert it with `pmtiles convert`.'],
];

export const isUrl = (source) => /^https?:\/\//i.test(source) && URL.canParse(source);

export const slugOf = (text) => foldText(text).replaceAll(' ', '-').slice(0, 60);

/** `berlin-latest.osm.pbf` and `berlin-270101.osm.pbf` are both `berlin`, so that one replaces the other. */
export const nameOfSource = (source) =>
  slugOf(
    path
      .basename(isUrl(source) ? new URL(source).pathname : source)
      .replace(/(-latest|-\d{6,8})?(\.osm)?\.(pbf|pmtiles)$/i, ''),
  );

/** `extract` or `archive`, by the file's first bytes. */
export async function kindOfFile(file) {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  const handle = await open(file).catch((error) => {
    throw new OperatorError(`The file cannot be read (${error.code}).`);
  });
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(64), 0, 64, 0).finally(() => handle.close());
  const start = buffer.toString('latin1', 0, bytesRead);
  if (start.startsWith('PMTiles')) return 'archive';
  if (start.startsWith('OSMHeader', 6)) return 'extract';
  const [, cause = 'The file is in an unknown format.'] = WRONG_FILES.find(([pattern]) => pattern.test(start)) ?? [];
  throw new OperatorError(`${cause} ${NEEDED}`);
}
