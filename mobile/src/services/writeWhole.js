/** Writes an expo-file-system File. On a full phone, a part that was written would pass for the whole from then on. */
export function writeWhole(file, bytes) {
  file.create({ overwrite: true });
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
}
