import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import bundledWorld from '../../generated/world.pmtiles';

/** Makes the world map readable with no connection. It ships in the app, so this only unpacks it. */
export async function saveWorldMap() {
  return new File((await Asset.fromModule(bundledWorld).downloadAsync()).localUri);
}

export async function readWorldMap(offset, length) {
  const handle = (await saveWorldMap()).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
