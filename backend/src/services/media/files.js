// Each photo and each reel has one folder, DATA_DIR/media/<trip id>/<random key>/, and a finished file never changes.
import { randomBytes } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';

export const newMediaKey = () => randomBytes(16).toString('hex');

export const mediaPath = ({ settings }, ...parts) => path.join(settings.dataDir, 'media', ...parts);

export const photoFile = (server, photo, size) => mediaPath(server, photo.tripId, photo.remoteKey, `${size}.jpg`);

export const reelVideoFile = (server, reel) => mediaPath(server, reel.tripId, reel.mediaKey, 'reel.mp4');

/** Holds a reel's photos until its render ends. */
export const reelSourceFolder = (server, reel) => mediaPath(server, reel.tripId, reel.mediaKey, 'sources');

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function flushToDisk(file) {
  const handle = await open(file, 'r');
  await handle
    .sync()
    // Windows cannot flush a folder or a file opened for reading.
    .catch((error) => error.code === 'EPERM' || Promise.reject(error))
    .finally(() => handle.close());
}

/** Writes a file that survives a power cut, along with the folders that had to be made for it. */
export async function writeDurably(file, bytes) {
  const firstMade = await mkdir(path.dirname(file), { recursive: true });
  const handle = await open(file, 'w');
  try {
    await handle.writeFile(bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
  const top = path.dirname(firstMade ?? file);
  for (let folder = path.dirname(file); folder.length >= top.length; folder = path.dirname(folder))
    await flushToDisk(folder);
}
