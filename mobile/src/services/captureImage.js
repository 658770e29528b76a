import { captureRef } from 'react-native-view-shot';
import { outgoingFile } from './outgoingFiles';

// No shared file can have this name, since `safeFileName` leaves no underscore.
const NAME = 'captured_view.png';

/** The address of a PNG of the view. view-shot's own file would lie outside what Expo Go lets a project read. */
export async function captureImage(ref, options) {
  const base64 = await captureRef(ref, { ...options, format: 'png', result: 'base64' });
  const file = outgoingFile(NAME);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}
