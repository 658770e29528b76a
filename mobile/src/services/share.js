import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { safeFileName } from '../../../domain/text.js';
import { outgoingFile } from './outgoingFiles';

/** Opens the share sheet for `text`, `bytes` or the file at `uri`, under this file name. On the web it downloads. */
export async function shareFile({ name, mimeType, text, bytes, uri }) {
  const file = outgoingFile(safeFileName(name));
  if (file.exists) file.delete();
  if (uri) {
    await new File(uri).copy(file);
  } else {
    file.create();
    file.write(bytes ?? text);
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the share sheet. Resolves to whether the link was copied instead, which only a browser does. */
export async function shareLink({ title, url }) {
  // Android's sheet has no field for a link.
  await Share.share(Platform.select({ ios: { url }, default: { title, message: url } }));
  return false;
}
