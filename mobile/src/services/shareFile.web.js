import { safeFileName } from '../../../domain/media/fileNames.js';

// The browser reads the file some time after the click.
const RELEASE_AFTER_MS = 60_000;

export async function shareFile({ name, mimeType, text, uri }) {
  const content = uri ? await (await fetch(uri)).blob() : text;
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS);
}
