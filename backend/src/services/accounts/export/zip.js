import { open } from 'node:fs/promises';
import { addAbortSignal, Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Gives nothing for a file that has been deleted since it was listed. */
async function contentOf({ text, file }) {
  if (!file) return Readable.from([Buffer.from(text)]);
  const handle = await open(file).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
  return handle?.createReadStream();
}

async function fill(zip, entries, signal) {
  for await (const entry of entries) {
    const content = await contentOf(entry);
    if (!content) continue;
    // Photos and videos are compressed already.
    zip.addReadStream(addAbortSignal(signal, content), entry.name, { compress: !entry.file });
    await finished(content);
  }
  zip.end();
}

/**
 * Writes a zip of `entries`, each `{ name, text }` or `{ name, file }`. The next is asked for only when the last has
 * been read, so a slow reader costs no memory. A failure cuts the download off, so that a part never passes for the whole.
 */
export async function writeZip(entries, destination) {
  const zip = new ZipFile();
  const stop = new AbortController();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  const filled = fill(zip, entries, stop.signal).catch(fail);
  try {
    await pipeline(zip.outputStream, destination);
  } catch (error) {
    // The reader has left, which is no fault of the server's.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  } finally {
    stop.abort();
    await filled;
  }
}
