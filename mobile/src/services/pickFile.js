import { getDocumentAsync } from 'expo-document-picker';

/**
 * Lets the user choose a file, and gives its `size` and the `formPart` that uploads it, or null if they choose none.
 * Any file is offered, because a phone knows no type for KML, GPX or GeoJSON and would grey them out.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.length) return null;
  const [{ uri, name, size, file }] = assets;
  // Only a browser gives a `file`. A phone's upload reads from the address of the copy.
  return { name, size, formPart: file ?? { uri, name, type: 'application/octet-stream' } };
}
