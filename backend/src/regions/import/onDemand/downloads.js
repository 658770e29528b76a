// The catalogue and the extracts that were fetched for MAP_SOURCE, kept in `DATA_DIR/downloads` so that each is fetched
// once. Every address has a folder with its file and a note of when it was last checked and used.
import { hash } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { removeFolder } from '../../../services/media/files.js';
import { unlessMissing } from '../../catalog.js';
import { download, readNote } from '../download.js';

const NOTE_FILE = 'note.json';

const downloadsFolder = (server) => path.join(server.settings.dataDir, 'downloads');

export const downloadFolderOf = (server, url) => path.join(downloadsFolder(server), hash('sha1', url).slice(0, 16));

/**
 * The `file` fetched from `url`, and the `finalUrl` that it came from. A copy on disk is used as it is unless
 * `isDue({ file, checkedAtMs })`, and also when the mirror then fails. The other options are those of `download`.
 */
export async function cachedDownload(server, url, { isDue, ...options }) {
  const folder = downloadFolderOf(server, url);
  const [file, noteFile] = [path.join(folder, 'data'), path.join(folder, NOTE_FILE)];
  await mkdir(folder, { recursive: true });
  let note = existsSync(file) ? await readNote(noteFile) : undefined;

  if (!note || (await isDue({ file, checkedAtMs: note.checkedAtMs }))) {
    const held = note?.fetched;
    const fetched = await download(url, file, { ...options, held }).catch((error) => {
      if (!held || options.signal.aborted) throw error;
      server.log.warn({ url, problem: error.message }, 'a download was not renewed, so the older copy is used');
      return held;
    });
    note = { fetched, checkedAtMs: server.now() };
  }
  await writeFile(noteFile, JSON.stringify({ ...note, usedAtMs: server.now() }), { flush: true });
  return { file, finalUrl: note.fetched.url };
}

export const forgetDownload = (server, url) => removeFolder(downloadFolderOf(server, url));

/** Each download's `folder` and `usedAtMs`. One that was never finished counts as used when it was begun. */
export function listDownloads(server) {
  const root = downloadsFolder(server);
  const folders = unlessMissing(() => readdirSync(root), []).map((entry) => path.join(root, entry));
  return Promise.all(
    folders.map(async (folder) => ({
      folder,
      usedAtMs: (await readNote(path.join(folder, NOTE_FILE)))?.usedAtMs ?? (await stat(folder)).mtimeMs,
    })),
  );
}
