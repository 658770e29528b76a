import { chmod, constants, copyFile, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { Compression, TileType } from 'pmtiles';
import { OperatorError } from '../../http/errors.js';
import { openArchive } from '../tiles/archiveReader.js';
import { REGION_FILES } from '../catalog.js';

const READABLE = [Compression.None, Compression.Gzip, Compression.Brotli];

const unreadable = (error) => {
  throw new OperatorError(`The archive is damaged or cut short (${error.message}).`);
};

function checkSchema(layers) {
  if (!layers) return;
  const roads = layers.find(({ id }) => id === 'roads');
  if (!roads) {
    const names = layers.map(({ id }) => id).join(', ');
    throw new OperatorError(`The archive is not in the Protomaps basemap schema. Its layers are: ${names}.`);
  }
  // The map would draw it with no streets, since every style rule reads `kind`.
  if (roads.fields?.['pmap:kind'] && !roads.fields.kind)
    throw new OperatorError('The archive is in an old Protomaps basemap schema. Use one of version 4 or later.');
}

/** Copies a PMTiles archive in the Protomaps basemap schema into a region's folder. */
export async function adoptArchive(file, folder) {
  const archive = openArchive(file);
  const header = await archive.getHeader().catch(unreadable);
  if ((await stat(file)).size < header.tileDataOffset + header.tileDataLength)
    throw new OperatorError('The archive is cut short. Download it again.');
  if (header.tileType !== TileType.Mvt) throw new OperatorError('The archive holds pictures, not vector tiles.');
  if (!READABLE.includes(header.tileCompression))
    throw new OperatorError('The archive’s tiles must be compressed with gzip or brotli, or not at all.');
  checkSchema((await archive.getMetadata().catch(unreadable)).vector_layers);

  const target = path.join(folder, REGION_FILES.tiles);
  await (path.dirname(file) === folder ? rename(file, target) : copyFile(file, target, constants.COPYFILE_FICLONE));
  await chmod(target, 0o644);
  return { box: { south: header.minLat, north: header.maxLat, west: header.minLon, east: header.maxLon } };
}
