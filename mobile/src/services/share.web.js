import { setStringAsync } from 'expo-clipboard';
import { safeFileName } from '../../../domain/text.js';

// The browser reads the file some time after the click.
const RELEASE_AFTER_MS = 60_000;

export async function shareFile({ name, mimeType, text, bytes, uri }) {
  const content = uri ? await (await fetch(uri)).blob() : (bytes ?? text);
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS);
}

export async function shareLink({ title, url }) {
  if (!navigator.share) return setStringAsync(url);
  // Closing the sheet rejects, and is not a failure.
  await navigator.share({ title, url }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  return false;
}
