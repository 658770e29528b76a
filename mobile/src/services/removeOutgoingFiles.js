import { outgoingFolder } from './outgoingFiles';

export async function removeOutgoingFiles() {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
}
