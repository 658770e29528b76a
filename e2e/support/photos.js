import { jpeg } from '../../backend/test/support/media.js';
import { button } from './fixtures.js';

/** Picks a file with the visible attach button: these bytes, or a drawn photo. */
export async function attachPhoto(page, bytes) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Attach photos/).click();
  await (await choosing).setFiles({ name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: bytes ?? (await jpeg()) });
}
