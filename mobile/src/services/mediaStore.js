// Files are known by name only, because iOS moves the app's folder when the app is updated.
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { writeWhole } from './writeWhole';

function folder() {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name) => new File(folder(), name);

export const mediaStore = {
  /** Copies a picked photo in as an upright JPEG, since the server cannot read HEIC. */
  async importPhoto(name, { uri, width, height }, longestSide) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > longestSide) context.resize({ [width > height ? 'width' : 'height']: longestSide });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    context.release();
    image.release();
    await new File(saved.uri).move(fileNamed(name));
  },
  write: async (name, arrayBuffer) => writeWhole(fileNamed(name), new Uint8Array(arrayBuffer)),
  uriOf: async (name) => (fileNamed(name).exists ? fileNamed(name).uri : undefined),
  formPart: async (name) => ({ uri: fileNamed(name).uri, name: 'photo.jpg', type: 'image/jpeg' }),
  list: async () =>
    folder()
      .list()
      .map((file) => file.name),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
