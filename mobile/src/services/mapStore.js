import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from './writeWhole';

// Not the cache folder, which the system may empty just before a flight.
function folder() {
  const directory = new Directory(Paths.document, 'map');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name) => new File(folder(), name);

/** Named pieces of map, kept on the device. `read` gives undefined for one that is missing. */
export const mapStore = {
  list: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  async read(name) {
    const file = fileNamed(name);
    return file.exists ? file.bytes() : undefined;
  },
  write: async (name, bytes) => writeWhole(fileNamed(name), bytes),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
