import { open } from 'node:fs/promises';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Compression, PMTiles, SharedPromiseCache } from 'pmtiles';

const DIRECTORIES_KEPT = 16;
const UNPACK = { [Compression.Gzip]: gunzipSync, [Compression.Brotli]: brotliDecompressSync };

async function unpack(buffer, compression) {
  if (compression === Compression.None || compression === Compression.Unknown) return buffer;
  if (!UNPACK[compression]) throw new Error('Tile archives must be compressed with gzip or brotli, or not at all.');
  return new Uint8Array(UNPACK[compression](buffer)).buffer;
}

/** A PMTiles file. It is opened for each read, so that removing its region leaves nothing to close. */
export function openArchive(file) {
  async function getBytes(offset, length) {
    const handle = await open(file);
    const { buffer, bytesRead } = await handle
      .read(new Uint8Array(length), 0, length, offset)
      .finally(() => handle.close());
    return { data: buffer.buffer.slice(0, bytesRead) };
  }
  return new PMTiles({ getKey: () => file, getBytes }, new SharedPromiseCache(DIRECTORIES_KEPT, true, unpack), unpack);
}
