import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { outgoingFile } from './outgoingFiles';

/** Downloads straight to disk, so that the file's size does not matter, and opens the share sheet for it. */
export async function downloadFile({ url, name, mimeType }) {
  const file = outgoingFile(name);
  try {
    await File.downloadFileAsync(url, file, { idempotent: true });
  } catch (error) {
    // Android leaves what it had received.
    if (file.exists) file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
