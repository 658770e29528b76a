// Other apps are given files by their address, so each is written to the cache first. One can hold a recovery code or
// the whole account, and the share sheet does not say when it has been read, so they are removed later.
import { Directory, File, Paths } from 'expo-file-system';

export const outgoingFolder = () => new Directory(Paths.cache, 'outgoing');

export function outgoingFile(name) {
  outgoingFolder().create({ idempotent: true });
  return new File(outgoingFolder(), name);
}
